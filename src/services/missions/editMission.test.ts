import { createTestServices } from '@test/support/createTestServices';
import { createSavedPhoto, insertMission, listPhotos } from '@test/support/records';
import { markPhotosTrashed } from '@/services/photos/trash';
import { projectToMercator } from '@/utils/mercator';
import { appendPoint, createMission, deleteMission, deletePoint, renameMission } from './editMission';
import { findMissionSummary, listMissionSummaries } from './missionQueries';
import { getPoint, listPointSummaries } from './pointQueries';

const POSITION = { lat: 45.7, lon: 3.1 };

const buildPoints = (length) =>
  Array.from({ length }, (_, index) => ({ name: `P${index}`, ...POSITION, importedAttributes: { type: 'Wood' } }));

let services;

beforeEach(async () => {
  services = await createTestServices();
});

const listPointNames = (missionId) => listPointSummaries(services.database, missionId).map(({ name }) => name);

describe('createMission', () => {
  it('stores 2,000 points in route order', () => {
    const points = buildPoints(2000);

    expect(listPointNames(createMission(services, { name: 'East', points }))).toEqual(points.map(({ name }) => name));
  });

  it('stores the attributes and the map position of a point', () => {
    const missionId = createMission(services, { name: 'East', points: buildPoints(1) });

    expect(getPoint(services.database, listPointSummaries(services.database, missionId)[0].id)).toMatchObject({
      ...projectToMercator(POSITION),
      importedAttributes: { type: 'Wood' },
    });
  });

  it('creates an open mission without a file', () => {
    createMission(services, { name: '  East  side ' });

    expect(listMissionSummaries(services.database)).toMatchObject([
      { name: 'East side', sourceFile: '', status: 'open', pointCount: 0, visitedCount: 0 },
    ]);
  });

  it('stores nothing if the last insert fails', () => {
    const points = [...buildPoints(150), { ...buildPoints(1)[0], name: null }];

    expect(() => createMission(services, { name: 'East', points })).toThrow('NOT NULL');
    expect(listMissionSummaries(services.database)).toEqual([]);
  });
});

describe('listMissionSummaries', () => {
  it('lists open missions first, by latest activity', () => {
    insertMission(services, { name: 'Completed', status: 'completed', points: [{ visited: true, visitedAt: 9 }] });
    insertMission(services, { name: 'Created', createdAt: 2 });
    insertMission(services, { name: 'Visited', createdAt: 1, points: [{ visited: true, visitedAt: 3 }, {}] });

    expect(listMissionSummaries(services.database).map(({ name }) => name)).toEqual([
      'Visited',
      'Created',
      'Completed',
    ]);
  });
});

describe('renameMission and deleteMission', () => {
  it.each([renameMission, deleteMission])('%p leaves the photos unchanged', async (changeMission) => {
    const { mission, points } = insertMission(services);
    const photo = await createSavedPhoto(services, { pointId: points[0].id });
    changeMission(services, mission.id, 'Renamed');

    expect(listPhotos(services)).toEqual([photo]);
  });

  it('deletes the points with their mission', () => {
    const { mission } = insertMission(services);
    deleteMission(services, mission.id);

    expect(listPointNames(mission.id)).toEqual([]);
  });
});

describe('appendPoint', () => {
  it('appends after the last point, even after deletions', () => {
    const { mission, points } = insertMission(services, { points: [{}, {}, {}] });
    deletePoint(services, points[0].id);
    deletePoint(services, points[1].id);
    appendPoint(services, mission.id, 'Extra', POSITION);

    expect(listPointNames(mission.id)).toEqual(['P-003', 'Extra']);
  });

  it('reopens a completed mission', () => {
    const { mission } = insertMission(services, { status: 'completed', points: [{ visited: true }] });
    appendPoint(services, mission.id, 'Extra', POSITION);

    expect(findMissionSummary(services.database, mission.id).status).toBe('open');
  });

  it('refuses a 2,001st point', () => {
    const missionId = createMission(services, { name: 'East', points: buildPoints(2000) });

    expect(() => appendPoint(services, missionId, 'Extra', POSITION)).toThrow('pointCount=2001');
  });
});

describe('deletePoint', () => {
  it('completes the mission when the remaining points are visited', () => {
    const { mission, points } = insertMission(services, { points: [{ visited: true }, {}] });
    deletePoint(services, points[1].id);

    expect(findMissionSummary(services.database, mission.id).status).toBe('completed');
  });

  it('refuses a point whose photo can be restored from the trash', async () => {
    const { points } = insertMission(services);
    markPhotosTrashed(services.database, [(await createSavedPhoto(services, { pointId: points[0].id })).id]);

    expect(() => deletePoint(services, points[0].id)).toThrow('Point has linked photos');
  });
});

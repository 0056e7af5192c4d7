import { listMissionPoints } from '@dev/sampleData/listMissionPoints';
import { createTestServices } from '@test/support/createTestServices';
import { createSavedPhoto, insertMission, listPhotos } from '@test/support/records';
import { projectToMercator } from '@/utils/mercator';
import { createMission, deleteMission, renameMission, updateMission } from './editMission';
import { appendPoint, deletePoint } from './editPoints';
import { findMissionSummary, listArchivedMissions, listMissionSummaries } from './missionQueries';
import { getPoint, isPointNameTaken } from './pointQueries';

const POSITION = { lat: 45.7, lon: 3.1 };

const buildPoints = (length) =>
  Array.from({ length }, (_, index) => ({ name: `P${index}`, ...POSITION, importedAttributes: { type: 'Wood' } }));

let services;

beforeEach(async () => {
  services = await createTestServices();
});

const listPointNames = (missionId) => listMissionPoints(services.database, missionId).map(({ name }) => name);

describe('createMission', () => {
  it('stores 2,000 points in route order', async () => {
    const points = buildPoints(2000);

    expect(listPointNames(await createMission(services, { name: 'East', points }))).toEqual(
      points.map(({ name }) => name),
    );
  });

  it('stores the attributes and the map position of a point', async () => {
    const missionId = await createMission(services, { name: 'East', points: buildPoints(1) });

    expect(getPoint(services.database, listMissionPoints(services.database, missionId)[0].id)).toMatchObject({
      ...projectToMercator(POSITION),
      importedAttributes: { type: 'Wood' },
    });
  });

  it('creates an open mission without a file', async () => {
    await createMission(services, { name: '  East  side ' });

    expect(listMissionSummaries(services.database)).toMatchObject([
      { name: 'East side', sourceFile: '', status: 'open', pointCount: 0, visitedCount: 0 },
    ]);
  });

  it('stores nothing if the last insert fails', async () => {
    const points = [...buildPoints(150), { ...buildPoints(1)[0], name: null }];

    await expect(createMission(services, { name: 'East', points })).rejects.toThrow('NOT NULL constraint failed');
    expect(listMissionSummaries(services.database)).toEqual([]);
  });
});

describe('listMissionSummaries', () => {
  it('lists open missions first, by latest activity', () => {
    insertMission(services, { name: 'Completed', points: [{ visited: true, visitedAt: 9 }] });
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
    await changeMission(services, mission.id, 'Renamed');

    expect(listPhotos(services)).toEqual([photo]);
  });

  it('deletes the points with their mission', async () => {
    const { mission } = insertMission(services);
    await deleteMission(services, mission.id);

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
    const { mission } = insertMission(services, { points: [{ visited: true }] });
    appendPoint(services, mission.id, 'Extra', POSITION);

    expect(findMissionSummary(services.database, mission.id).status).toBe('open');
  });

  it('refuses a 2,001st point', async () => {
    const missionId = await createMission(services, { name: 'East', points: buildPoints(2000) });

    expect(() => appendPoint(services, missionId, 'Extra', POSITION)).toThrow('pointCount=2001');
  });
});

describe('deletePoint', () => {
  it('leaves the mission a change to export', () => {
    const { mission, points } = insertMission(services, { points: [{}, {}] });
    deletePoint(services, points[1].id);

    expect(listMissionPoints(services.database, mission.id)).toMatchObject([{ hasUnexportedChange: true }]);
  });

  it('completes the mission when the remaining points are visited', () => {
    const { mission, points } = insertMission(services, { points: [{ visited: true }, {}] });
    deletePoint(services, points[1].id);

    expect(findMissionSummary(services.database, mission.id).status).toBe('completed');
  });
});

describe('archiving', () => {
  it.each([
    [listMissionSummaries, ['Current']],
    [listArchivedMissions, ['Archived']],
  ])('%p returns %j', (listMissions, expectedNames) => {
    insertMission(services, { name: 'Current' });
    updateMission(services, insertMission(services, { name: 'Archived' }).mission.id, { isArchived: true });

    expect(listMissions(services.database).map(({ name }) => name)).toEqual(expectedNames);
  });
});

describe('isPointNameTaken', () => {
  it.each([
    ['another point in another case', 'p-002', true],
    ['the ignored point', 'P-001', false],
    ['a point of another mission', 'Elsewhere', false],
  ])('for the name of %s (%s), returns %s', (_description, name, expected) => {
    const { mission, points } = insertMission(services, { points: [{}, {}] });
    insertMission(services, { points: [{ name: 'Elsewhere' }] });

    expect(isPointNameTaken(services, mission.id, name, points[0].id)).toBe(expected);
  });
});

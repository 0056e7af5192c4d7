import fc from 'fast-check';
import { createTestServices } from '@test/support/createTestServices';
import { importListedMission } from '@test/support/missionUpdates';
import { captureDraftPhoto, createSavedPhoto } from '@test/support/records';
import { readRevision } from '@/services/database/versionedTables';
import { appendPoint, renamePoint } from '@/services/missions/editPoints';
import { findMission } from '@/services/missions/missionQueries';
import { recordVisit } from '@/services/missions/pointVisits';
import { findPhoto } from '@/services/photos/photoQueries';
import { findRevisedMission } from './missionUpdateQueries';
import { hasListChanges, isChanged, isMoved } from './planMissionUpdate';

const formatList = (...rows) => ['name,lat,lon,code', ...rows].join('\n');
const [ROW_A, ROW_B, ROW_C] = ['A,45.1,3,k1', 'B,45.101,3,k2', 'C,45.102,3,k3'];
const REVISED_LIST = formatList('D,45.103,3,k4', 'A,45.1001,3,k1', 'B,45.101,3,k9');
const AMBIGUOUS_LIST = formatList('A,45.2,3,k5', 'A,45.3,3,k6', ROW_B);

let services, mission;

beforeEach(async () => {
  services = await createTestServices();
  mission = await importListedMission(services, formatList(ROW_A, ROW_B, ROW_C));
});

describe('mission update', () => {
  it('previews the added, moved, changed and removed points', async () => {
    const { addedPoints, revisions, removedPoints } = await mission.planUpdate(REVISED_LIST);

    expect(addedPoints).toMatchObject([{ name: 'D' }]);
    expect(revisions.filter(isMoved)).toMatchObject([
      { storedPoint: { name: 'A' }, movedDistanceM: expect.closeTo(11.12) },
    ]);
    expect(revisions.filter(isChanged)).toMatchObject([
      { storedPoint: { name: 'B' }, valueChanges: [{ header: 'code', previousValue: 'k2', nextValue: 'k9' }] },
    ]);
    expect(removedPoints).toMatchObject([{ name: 'C' }]);
  });

  it('applies them in the order of the list, and keeps the progress', async () => {
    const { id } = mission.getPoint('A');
    recordVisit(services, id, 'done');

    await mission.applyUpdate(REVISED_LIST);

    expect(mission.listPoints()).toMatchObject([
      { name: 'D', lat: 45.103, visited: false },
      { id, lat: 45.1001, visited: true },
      { name: 'B', importedAttributes: { code: 'k9' }, searchText: 'b k9' },
    ]);
  });

  it('changes nothing if a write fails', async () => {
    const previousPoints = mission.listPoints();
    services.connection.run("create trigger failure before update on missions begin select raise(abort, 'full'); end");

    await expect(mission.applyUpdate(REVISED_LIST)).rejects.toThrow();

    expect(mission.listPoints()).toEqual(previousPoints);
  });

  it('refuses to pass 2,000 points with those that it keeps', async () => {
    recordVisit(services, mission.getPoint('A').id, 'done');
    const rows = Array.from({ length: 2000 }, (_, index) => `P${index},45.2,3,`);

    await expect(mission.applyUpdate(formatList(...rows))).rejects.toThrow('pointCount=2001');
  });

  it('keeps a point whose row has lost its position', async () => {
    await mission.applyUpdate(formatList(ROW_A, 'B,,3,k2', ROW_C));

    expect(mission.listNames()).toEqual(['A', 'B', 'C']);
  });

  it('ignores the rounding of a position, and matches a name in another case', async () => {
    const { revisions } = await mission.planUpdate(formatList('a,45.100001,3,k1'));

    expect(revisions).toMatchObject([{ storedPoint: { name: 'A' }, movedDistanceM: null }]);
  });

  it('changes nothing a second time, whatever the lists', async () => {
    const row = fc
      .tuple(
        fc.constantFrom('A', 'B', 'C', 'Point 2', ''),
        fc.constantFrom(45.1, 45.1001, 45.2),
        fc.constantFrom('x', 'y', ''),
      )
      .map(([name, lat, code]) => `${name},${lat},3,${code}`);
    const list = fc.array(row, { minLength: 1, maxLength: 5 }).map((rows) => formatList(...rows));
    const columnMapping = { nameColumnIndex: 0, latColumnIndex: 1, lonColumnIndex: 2 };

    await fc.assert(
      fc.asyncProperty(list, list, fc.constantFrom(null, 'code'), async (firstList, revisedList, keyHeader) => {
        const { missionId, listPoints, planUpdate, applyUpdate } = await importListedMission(services, firstList, {
          columnMapping,
        });
        recordVisit(services, listPoints()[0].id, 'done');
        appendPoint(services, missionId, 'C', { lat: 45.1, lon: 3 });
        await applyUpdate(revisedList, { keyHeader });
        const revision = readRevision(services.database);

        expect(hasListChanges(await planUpdate(revisedList, { keyHeader }))).toBe(false);
        await applyUpdate(revisedList, { keyHeader });
        expect(readRevision(services.database)).toBe(revision);
      }),
      { numRuns: 60 },
    );
  });
});

describe('mission update: work done on site', () => {
  it.each([
    ['a survey', (pointId) => createSavedPhoto(services, { pointId })],
    ['a survey in progress', (pointId) => captureDraftPhoto(services, { pointId })],
    ['a visit', (pointId) => recordVisit(services, pointId, 'inaccessible')],
  ])('keeps and labels a removed point that has %s', async (_description, recordWork) => {
    await recordWork(mission.getPoint('C').id);

    await mission.applyUpdate(formatList(ROW_A, ROW_B));

    expect(mission.getPoint('C').isRemovedFromList).toBe(true);
  });

  it('drops the label when the point returns to the list', async () => {
    recordVisit(services, mission.getPoint('C').id, 'done');
    await mission.applyUpdate(formatList(ROW_A, ROW_B));

    await mission.applyUpdate(formatList(ROW_A, ROW_B, ROW_C));

    expect(mission.listPoints()).toMatchObject([{}, {}, { name: 'C', visited: true, isRemovedFromList: false }]);
  });

  it.each([
    ['omits', []],
    ['adopts', ['S,45.2001,3,k7']],
  ])('keeps one point added on site when the list %s it', async (_description, rows) => {
    const id = appendPoint(services, mission.missionId, 'S', { lat: 45.2, lon: 3 });

    await mission.applyUpdate(formatList(ROW_A, ...rows));

    expect(mission.listPoints()).toMatchObject([{ name: 'A' }, { id, lat: 45.2, isRemovedFromList: false }]);
  });

  it.each(['A', 'A bis'])('matches a point renamed on site with the listed name %s', async (listedName) => {
    const { id } = mission.getPoint('A');
    renamePoint(services, id, 'A bis');

    await mission.applyUpdate(formatList(`${listedName},45.1001,3,k1`));

    expect(mission.listPoints()).toMatchObject([{ id, name: 'A bis', listedName, lat: 45.1001 }]);
  });
});

describe('mission update: matching', () => {
  it('renames a point and its photos through a key column, which it remembers', async () => {
    const photo = await createSavedPhoto(services, { pointId: mission.getPoint('A').id });

    await mission.applyUpdate(formatList('Z,45.1,3,k1', ROW_B, ROW_C), { keyHeader: 'code' });

    expect(mission.listNames()).toEqual(['Z', 'B', 'C']);
    expect(findPhoto(services.database, photo.id).pointName).toBe('Z');
    expect(findMission(services.database, mission.missionId).importSettings.keyHeader).toBe('code');
  });

  it('reports a key that two rows share', async () => {
    expect((await mission.planUpdate(AMBIGUOUS_LIST)).ambiguousKeys).toMatchObject([{ key: 'A' }]);
  });

  it('leaves a point as it is when two rows share its key', async () => {
    const previousPoint = mission.getPoint('A');

    await mission.applyUpdate(AMBIGUOUS_LIST);

    expect(mission.listPoints()).toMatchObject([previousPoint, { name: 'B' }]);
  });

  it('tells points of one name apart by their position', async () => {
    const poles = await importListedMission(services, formatList('Pole,45.1,3,k1', 'Pole,45.2,3,k2'));
    const { id } = poles.listPoints()[1];

    await poles.applyUpdate(formatList('Pole,45.2,3,k9'));

    expect(poles.listPoints()).toMatchObject([{ id, importedAttributes: { code: 'k9' } }]);
  });

  it('keeps the numbers of unnamed points when a row is inserted above them', async () => {
    const unnamed = await importListedMission(services, 'lat,lon\n45.1,3\n45.2,3');

    await unnamed.applyUpdate('lat,lon\n45.3,3\n45.1,3\n45.2,3');

    expect(unnamed.listNames()).toEqual(['Point 3', 'Point 1', 'Point 2']);
  });

  it('finds no change when points named Point 2 share a position with an unnamed row', async () => {
    const list = formatList('Point 2,45.1,3,', ',45.1,3,', 'Point 2,45.1,3,');
    const numbered = await importListedMission(services, list);

    expect(hasListChanges(await numbered.planUpdate(list))).toBe(false);
  });

  it('matches a listed point before a removed one at the same position', async () => {
    const unnamed = await importListedMission(services, 'lat,lon\n45.1,3\n45.2,3\n45.1,3');
    const list = 'lat,lon\n45.2,3\n45.1,3';
    recordVisit(services, unnamed.getPoint('Point 3').id, 'done');

    await unnamed.applyUpdate(list);

    expect(hasListChanges(await unnamed.planUpdate(list))).toBe(false);
  });

  it('does not choose between two identical points of an ambiguous key', async () => {
    const poles = await importListedMission(services, formatList(ROW_A, ROW_B, ROW_A));

    const { ambiguousKeys } = await poles.planUpdate(formatList(ROW_B, ROW_A, 'A,45.2,3,k5'));

    expect(ambiguousKeys[0].storedPoints).toHaveLength(2);
  });

  it('reuses the name column, the system and the filter, in reordered columns', async () => {
    const mapped = await importListedMission(
      services,
      'Nom;Qui;Tag;X;Y\na;Léa;T1;700000;6600000\nb;Tom;T2;700100;6600000',
      {
        columnMapping: { nameColumnIndex: 2, latColumnIndex: 4, lonColumnIndex: 3 },
        crs: 'EPSG:2154',
        rowFilter: { columnIndex: 1, values: ['Léa'] },
      },
    );

    await mapped.applyUpdate(
      'Y;X;Tag;Nom;Qui\n6600000;700000;T1;a;Léa\n6600000;700100;T2;b;Tom\n6600000;700200;T3;c;Léa',
    );

    expect(mapped.listNames()).toEqual(['T1', 'T3']);
  });

  it.each([
    ['in its area', 45.1, 'North'],
    ['elsewhere', 47, undefined],
  ])('recognizes the mission of a list with its names %s', (_description, lat, expectedName) => {
    const points = ['A', 'B', 'D'].map((name) => ({ name, lat, lon: 3 }));

    expect(findRevisedMission(services.database, points)?.name).toBe(expectedName);
  });
});

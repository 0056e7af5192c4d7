import { drizzle } from 'drizzle-orm/sql-js';
import fc from 'fast-check';
import { createTestServices } from '@test/support/createTestServices';
import { buildCriteria, insertPhotoRows, listIds } from '@test/support/library';
import { insertMission } from '@test/support/records';
import { photos } from '@/services/database/schema';
import { buildGridRows } from './buildGridRows';
import { countLibraryPhotos } from './libraryCounts';
import { UNASSIGNED_KEY } from './libraryGroups';
import { readLibraryPage } from './readLibraryPage';
import { listGroupMembers } from './selectionQueries';

const GROUPINGS = ['day', 'point', 'mission', 'template'];

let services;

beforeEach(async () => {
  services = await createTestServices();
});

const readPage = (options, limit = 100) => readLibraryPage(services.database, buildCriteria(options), limit);

const countPage = ({ criteria, namedGroups }) =>
  countLibraryPhotos(
    services.database,
    criteria,
    namedGroups.map(({ groupKey }) => groupKey),
  );

describe('readLibraryPage', () => {
  it.each([
    [2, true],
    [3, false],
  ])('with 3 photos and limit=%i, returns hasMore=%s', (limit, expected) => {
    insertPhotoRows(services, [{}, {}, {}]);

    expect(readPage({}, limit).hasMore).toBe(expected);
  });

  it('does not report an empty library when only the search has no match', () => {
    insertPhotoRows(services, [{}]);

    expect(readPage({ searchQuery: 'absent' })).toMatchObject({ photos: [], isLibraryEmpty: false });
  });

  it('reports an empty library when every photo is trashed', () => {
    insertPhotoRows(services, [{ status: 'trashed' }]);

    expect(readPage().isLibraryEmpty).toBe(true);
  });
});

describe('grouping by mission', () => {
  it('lists the latest mission first, its newest photo first, and the photos without a mission last', () => {
    const [unassigned, newestOfA, photoOfB, oldestOfA] = insertPhotoRows(services, [
      {},
      { missionId: 'a' },
      { missionId: 'b' },
      { missionId: 'a' },
    ]);

    expect(listIds(readPage({ grouping: 'mission' }).photos)).toEqual(
      listIds([newestOfA, oldestOfA, photoOfB, unassigned]),
    );
  });
});

describe('grouping by point', () => {
  it('lists the latest point first, its photos in the order taken, and the photos without a point last', () => {
    const [unassigned, newestOfA, photoOfB, oldestOfA] = insertPhotoRows(services, [
      {},
      { pointId: 'a' },
      { pointId: 'b' },
      { pointId: 'a' },
    ]);

    expect(listIds(readPage({ grouping: 'point' }).photos)).toEqual(
      listIds([oldestOfA, newestOfA, photoOfB, unassigned]),
    );
  });

  it('names a point with the current name of its mission', () => {
    const { points } = insertMission(services, { name: 'Renamed' });
    insertPhotoRows(services, [{ pointId: points[0].id, pointName: 'P-001', missionName: 'North' }]);

    expect(readPage({ grouping: 'point' }).namedGroups).toEqual([
      { groupKey: points[0].id, name: 'P-001', missionName: 'Renamed', isDeleted: false },
    ]);
  });

  it('names a deleted point from its stamp', () => {
    insertPhotoRows(services, [{ pointId: 'a', pointName: 'P-001', missionName: 'North' }]);

    expect(readPage({ grouping: 'point' }).namedGroups).toEqual([
      { groupKey: 'a', name: 'P-001', missionName: 'North', isDeleted: true },
    ]);
  });
});

describe('for any library and grouping', () => {
  // Few distinct hours give equal timestamps, and the offsets make local dates differ from the UTC order.
  const photoValues = fc.record({
    createdAt: fc.nat(8).map((step) => Date.UTC(2027, 0, 1, step * 6)),
    utcOffsetMinutes: fc.constantFrom(-600, 0, 660),
    missionId: fc.constantFrom(null, 'north', 'south'),
    pointId: fc.constantFrom(null, 'first', 'second', 'third'),
    templateId: fc.constantFrom(null, 'poles', 'chambers'),
    status: fc.constantFrom('active', 'active', 'trashed'),
  });

  const assertProperty = (checkLibrary) =>
    fc.assert(
      fc.property(fc.array(photoValues), fc.constantFrom(...GROUPINGS), (overrides, grouping) => {
        services.database.delete(photos).run();
        const rows = insertPhotoRows(services, overrides);
        checkLibrary({ rows, grouping, page: readPage({ grouping }) });
      }),
      { numRuns: 50 },
    );

  it('lists each active photo once', () =>
    assertProperty(({ rows, page }) => {
      expect(listIds(page.photos).sort()).toEqual(listIds(rows.filter(({ status }) => status === 'active')).sort());
    }));

  it('returns a prefix of the full result for a smaller limit', () =>
    assertProperty(({ grouping, page }) => {
      expect(readPage({ grouping }, 3).photos).toEqual(page.photos.slice(0, 3));
    }));

  it('has one header for each counted group', () =>
    assertProperty(({ page }) => {
      const headers = buildGridRows(page.photos).filter(({ kind }) => kind === 'header');
      const { countsByGroupKey } = countPage(page);

      expect(headers.map(({ key }) => key).sort()).toEqual(Object.keys(countsByGroupKey).sort());
    }));

  it('counts as many photos in a group as selecting it returns', () =>
    assertProperty(({ page }) => {
      const { countsByGroupKey } = countPage(page);

      for (const [groupKey, photoCount] of Object.entries(countsByGroupKey)) {
        expect(listGroupMembers(services, page.criteria, groupKey)).toHaveLength(photoCount);
      }
    }));
});

describe('buildGridRows', () => {
  it('fills rows of three and starts a new row for each group', () => {
    const groupedPhotos = [...'aaaab'].map((groupKey, index) => ({ id: String(index), groupKey }));

    const rows = buildGridRows(groupedPhotos).map((row) => (row.kind === 'header' ? row.key : listIds(row.photos)));

    expect(rows).toEqual(['a', ['0', '1', '2'], ['3'], 'b', ['4']]);
  });
});

describe('query plan of the photo rows', () => {
  const dateRange = { startDate: '2026-01-01', endDate: '2026-12-31' };

  it.each([
    ['photosByDay', {}],
    ['photosByDay', { searchQuery: 'pole', accuracyClasses: ['good', 'fair'], dateRange }],
    ['photosByMission', { missionId: UNASSIGNED_KEY }],
    ['photosByTemplate', { templateId: 'poles' }],
  ])('reads %s without sorting for %j', (indexName, options) => {
    insertPhotoRows(services, [{ note: 'pole', templateId: 'poles' }]);
    const logQuery = jest.fn();
    readLibraryPage(drizzle(services.connection, { logger: { logQuery } }), buildCriteria(options), 10);
    const [query, parameters] = logQuery.mock.lastCall;

    const [{ values: steps }] = services.connection.exec(`explain query plan ${query}`, parameters);

    expect(steps.map((step) => step.at(-1)).filter((detail) => /photos|B-TREE/.test(detail))).toEqual([
      expect.stringContaining(`SEARCH photos USING INDEX ${indexName}`),
    ]);
  });
});

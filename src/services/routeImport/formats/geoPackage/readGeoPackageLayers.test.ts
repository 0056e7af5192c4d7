import initSqlJs from 'sql.js';
import { matchPoint, parseRouteContent, POLES, readRouteFixture } from '@test/support/routeFiles';

const parseEditedFixture = async (statements) => {
  const connection = new (await initSqlJs()).Database(readRouteFixture('poles.gpkg'));
  connection.exec(statements);
  return parseRouteContent(connection.export());
};

it('takes the only point layer, in its declared system', async () => {
  expect(await parseRouteContent(readRouteFixture('poles.gpkg'))).toMatchObject({
    layerName: 'poles',
    crs: 'EPSG:2154',
    points: POLES.map((pole) => matchPoint(pole)),
  });
});

it('reads a table whose name holds SQL', async () => {
  const result = await parseEditedFixture(`
    ALTER TABLE poles RENAME TO "a""; DROP TABLE zones; --";
    UPDATE gpkg_geometry_columns SET table_name = 'a"; DROP TABLE zones; --' WHERE table_name = 'poles'`);

  expect(result.points).toHaveLength(3);
});

it('reads each row of several pages once', async () => {
  const { points } = await parseEditedFixture(`
    WITH RECURSIVE numbers(n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM numbers WHERE n < 447)
    INSERT INTO poles (fid, geom, name) SELECT 10 * n, geom, 'P' || n FROM numbers, poles WHERE fid = 1`);

  expect([points.length, new Set(points.map(({ name }) => name)).size]).toEqual([450, 450]);
});

it('skips a row without a geometry', async () => {
  const { skippedRows } = await parseEditedFixture('UPDATE poles SET geom = NULL WHERE fid = 1');

  expect(skippedRows).toEqual([{ rowNumber: 1, name: '0747699', skipReason: 'missing_coordinate' }]);
});

it('asks for an undefined system', async () => {
  const result = await parseEditedFixture('UPDATE gpkg_geometry_columns SET srs_id = -1');

  expect(result).toMatchObject({ status: 'needsMapping', suggestedCrs: 'EPSG:2154' });
});

it('rejects another SQLite file', async () => {
  expect((await parseEditedFixture('DROP TABLE gpkg_geometry_columns')).rejectionReason).toBe('unrecognized_format');
});

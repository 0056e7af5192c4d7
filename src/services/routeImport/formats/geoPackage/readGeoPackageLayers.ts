import type { DeclaredCrs } from '@/services/projection/resolveDeclaredCrs';
import type { SqlRow, TemporaryDatabase } from '@/types/storage.types';
import { createStageReporter } from '@/utils/createProgressReporter';
import { createMalformedFileError, RouteRejectionError } from '../../routeRejectionError';
import { assertTableSize, createEmptyGeometry, type ReadContext, type SourceLayer } from '../../sourceLayer';
import { createFeatureLayerBuilder, type FeatureProperty } from '../createFeatureLayerBuilder';
import { readGeoPackageGeometry } from './readGeoPackageGeometry';

type QueryRows = TemporaryDatabase['queryRows'];

export const SQLITE_SIGNATURE = 'SQLite format 3\0';

const PAGE_ROW_COUNT = 200;
const POINT_TYPE_PATTERN = /POINT/i;
const SHAPE_TYPE_PATTERN = /STRING|POLYGON|CURVE|SURFACE/i;
// A view is left out: it runs the file's own SQL, which need not terminate.
const FEATURE_TABLES_QUERY = `
  SELECT table_name, column_name, geometry_type_name, srs_id, organization, organization_coordsys_id, definition
  FROM gpkg_geometry_columns LEFT JOIN gpkg_spatial_ref_sys USING (srs_id)
  WHERE table_name COLLATE NOCASE IN (SELECT name FROM sqlite_master WHERE type = 'table')`;

const quoteIdentifier = (name: string): string => `"${name.replaceAll('"', '""')}"`;

/** The identifiers 0 and -1 stand for an undefined system. */
const readDeclaredCrs = (table: SqlRow): DeclaredCrs | null =>
  Number(table.srs_id) > 0
    ? { code: `${String(table.organization)}:${String(table.organization_coordsys_id)}`, wkt: String(table.definition) }
    : null;

const listProperties = (row: SqlRow): FeatureProperty[] =>
  Object.entries(row).map(([name, value]) => ({ name, text: typeof value === 'object' ? '' : String(value) }));

const readFeatureTable = async (queryRows: QueryRows, table: SqlRow, context: ReadContext): Promise<SourceLayer> => {
  const name = String(table.table_name);
  const geometryType = String(table.geometry_type_name);
  const builder = createFeatureLayerBuilder(context);
  const [countRow] = await queryRows(`SELECT count(*) AS rowCount FROM ${quoteIdentifier(name)}`);
  const rowCount = Number(countRow?.rowCount);
  if ((builder.readsShapes ? POINT_TYPE_PATTERN : SHAPE_TYPE_PATTERN).test(geometryType)) {
    if (!builder.readsShapes) builder.countShapes(rowCount);
    return builder.buildLayer(name, null);
  }

  assertTableSize(rowCount, 0);
  const pageQuery = `
    SELECT *, CAST(_rowid_ AS TEXT) AS jalonRowId, ${quoteIdentifier(String(table.column_name))} AS jalonGeometry
    FROM ${quoteIdentifier(name)} WHERE _rowid_ > CAST(? AS INTEGER) ORDER BY _rowid_ LIMIT ${PAGE_ROW_COUNT}`;
  let lastRowId = String(Number.MIN_SAFE_INTEGER);
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex += PAGE_ROW_COUNT) {
    await context.reportProgress(rowIndex / rowCount);
    for (const { jalonRowId, jalonGeometry, ...row } of await queryRows(pageQuery, [lastRowId])) {
      const geometry = ArrayBuffer.isView(jalonGeometry)
        ? readGeoPackageGeometry(jalonGeometry)
        : createEmptyGeometry();
      builder.addFeature(listProperties(row), geometry);
      lastRowId = String(jalonRowId);
    }
  }
  return builder.buildLayer(name, readDeclaredCrs(table));
};

export const readGeoPackageLayers = async (bytes: Uint8Array, context: ReadContext): Promise<SourceLayer[]> => {
  const database = await context.openTemporaryDatabase(bytes);
  const queryRows: QueryRows = (source, parameters) =>
    database.queryRows(source, parameters).catch(() => Promise.reject(createMalformedFileError()));
  try {
    const catalogTables = await queryRows(
      "SELECT 1 FROM sqlite_master WHERE type = 'table' AND name IN ('gpkg_geometry_columns', 'gpkg_spatial_ref_sys')",
    );
    if (catalogTables.length < 2) throw new RouteRejectionError({ rejectionReason: 'unrecognized_format' });

    const tables = await queryRows(FEATURE_TABLES_QUERY);
    const layers: SourceLayer[] = [];
    for (const [index, table] of tables.entries()) {
      const reportProgress = createStageReporter(context.reportProgress, index, tables.length);
      layers.push(await readFeatureTable(queryRows, table, { ...context, reportProgress }));
    }
    return layers;
  } finally {
    await database.close();
  }
};

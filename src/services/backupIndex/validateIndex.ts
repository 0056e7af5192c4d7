import { sql, type SQL } from 'drizzle-orm';
import { countRows } from '@/services/database/selectValues';
import { ORIGINAL_FILE_NAME, PHOTOS_DIRECTORY } from '@/services/photos/photoFiles';
import type { Database, DatabaseFile } from '@/types/storage.types';
import { BACKED_UP_TABLE_NAMES, getTableShape, type ColumnShape } from './backupTables';
import { forEachRowBatch, type BatchCallback } from './mergeSql';

const MAX_TIMESTAMP = Date.UTC(9999, 0);
const MAX_UTC_OFFSET_MINUTES = 24 * 60;

const ARRAY_COLUMNS = 'fields spanFields photoSteps skippedSteps annotationStrokes strokes photoIds spans'.split(' ');
const OBJECT_COLUMNS = 'versionVector stampOptions templateValues templateInputs importedAttributes'.split(' ');

const buildTypeRule = ({ name, dataType }: ColumnShape): string => {
  const column = `source."${name}"`;
  if (dataType === 'string') return `typeof(${column}) = 'text'`;
  // Text and blobs sort after every number, so a range test checks the type too.
  if (dataType !== 'json')
    return `${column} between ${name.endsWith('At') ? `-${MAX_TIMESTAMP} and ${MAX_TIMESTAMP}` : '-1e308 and 1e308'}`;
  if (ARRAY_COLUMNS.includes(name)) return `json_type(${column}) = 'array'`;
  return OBJECT_COLUMNS.includes(name) ? `json_type(${column}) = 'object'` : `json_valid(${column})`;
};

const buildColumnRule = (column: ColumnShape): string =>
  column.notNull ? buildTypeRule(column) : `source."${column.name}" is null or ${buildTypeRule(column)}`;

/** Confines `path` to the directory of `photoId`. */
const buildPathRule = (path: string, photoId: string, kind: string): string => {
  const directory = `'${PHOTOS_DIRECTORY}/' || ${photoId} || '/'`;
  return `instr(${path}, ${directory} || '${kind}-') = 1
    and ltrim(substr(${path}, length(${directory}) + 1), '0123456789abcdef-.ghijklmnopqrstuvwxyz') = ''`;
};

const buildPositionRule = (lat: string, lon: string): string => `abs(${lat}) <= 90 and abs(${lon}) <= 180`;

const FIELDS_RULE = `not exists (select 1 from json_each(fields) where
  (json_type(value, '$.id'), json_type(value, '$.label'), json_type(value, '$.choices')) is not ('text', 'text', 'array'))`;

const TABLE_RULES: Record<string, string[]> = {
  appSettings: [
    `key <> 'retentionDays' or value ->> '$' between 1 and 36500`,
    `key <> 'language' or value ->> '$' in ('system', 'en', 'fr')`,
    `key <> 'units' or value ->> '$' in ('m', 'ft')`,
  ],
  templates: [FIELDS_RULE],
  templateVersions: [FIELDS_RULE],
  missionPoints: [buildPositionRule('listedLat', 'listedLon')],
  pointVisits: [`outcome is null or outcome in ('done', 'inaccessible', 'notFound')`],
  surveys: [`state in ('open', 'saved', 'discarded')`],
  photos: [
    // The id is a directory name, which must be unique on a case-insensitive drive.
    `length(id) = 36 and ltrim(id, '0123456789abcdef-') = ''`,
    `status in ('active', 'trashed')`,
    `accuracyClass in ('good', 'fair', 'poor', 'none')`,
    `abs(utcOffsetMinutes) <= ${MAX_UTC_OFFSET_MINUTES}`,
    `lat is null or ${buildPositionRule('lat', 'lon')}`,
    `originalPath = '${PHOTOS_DIRECTORY}/' || id || '/${ORIGINAL_FILE_NAME}'`,
    `stampedPath is null or ${buildPathRule('stampedPath', 'id', 'stamped')}`,
    `thumbnailPath is null or ${buildPathRule('thumbnailPath', 'id', 'thumbnail')}`,
  ],
  voiceNotes: [buildPathRule('path', 'photoId', 'voice')],
  photoDrafts: [
    `voiceNote is null or voiceNote ->> 'photoId' = photoId and ${buildPathRule(`(voiceNote ->> 'path')`, 'photoId', 'voice')}`,
  ],
};

/** Rejects if SQLite finds a damaged page or a dangling reference, or if a view could stand in for a table. */
export const assertIndexIntegrity = async ({ queryRows }: DatabaseFile): Promise<void> => {
  const [fault] = await queryRows(`
    select quick_check as description from pragma_quick_check where quick_check <> 'ok'
    union all select 'dangling reference in ' || "table" from pragma_foreign_key_check
    union all select 'view ' || name from sqlite_master where type = 'view'
    limit 1`);
  if (fault) throw new Error(`Invalid index: ${String(fault.description)}`);
};

const buildViolationTest = (tableName: string): SQL => {
  const rules = [...getTableShape(tableName).columns.map(buildColumnRule), ...(TABLE_RULES[tableName] ?? [])];
  return sql.raw(`(${rules.map((rule) => `(${rule})`).join(' and ')}) is not true`);
};

/** Throws if a `source` row that matches `condition` has a wrong type or range, or a path outside its photo's directory. */
export const assertRowsValid = (database: Database, tableName: string, condition: SQL): void => {
  const invalidRows = sql`main.${sql.identifier(tableName)} source where ${condition} and ${buildViolationTest(tableName)}`;
  const invalidCount = countRows(database, invalidRows);
  if (invalidCount > 0) throw new Error(`Invalid rows: tableName=${tableName}, invalidCount=${invalidCount}`);
};

export const assertIndexRowsValid = async (indexDatabase: Database, onBatchEnd: BatchCallback): Promise<void> => {
  const validInfo = sql`backupInfo where abs(createdAt) <= ${MAX_TIMESTAMP} and json_type(retainedFileNames) = 'array'`;
  if (countRows(indexDatabase, validInfo) !== 1) throw new Error('Invalid rows: tableName=backupInfo');
  for (const tableName of BACKED_UP_TABLE_NAMES) {
    // Fails on a missing column, even if the table is empty.
    assertRowsValid(indexDatabase, tableName, sql`source.rowid is null`);
    await forEachRowBatch(indexDatabase, tableName, onBatchEnd, (isInBatch) =>
      assertRowsValid(indexDatabase, tableName, isInBatch),
    );
  }
};

import { getTableColumns, getTableName, max } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Database } from '@/types/storage.types';
import * as schema from './schema';

/** A table whose rows have a `versionVector` and whose changes are logged in `rowChanges`. */
export interface VersionedTable {
  tableName: string;
  keyColumn: string;
  /** The columns that hold the user's work. The others are derived from it, or record what the app did with it. */
  contentColumns: string[];
}

const describeTable = <Table extends SQLiteTable>(
  table: Table,
  otherColumns: (keyof Table['_']['columns'])[] = [],
  keyColumn = 'id',
): VersionedTable => ({
  tableName: getTableName(table),
  keyColumn,
  contentColumns: Object.keys(getTableColumns(table)).filter(
    (column) => ![keyColumn, 'versionVector', ...otherColumns].includes(column),
  ),
});

/** Each table follows those that it references. */
export const VERSIONED_TABLES = [
  describeTable(schema.appSettings, [], 'key'),
  describeTable(schema.templates, ['updatedAt']),
  describeTable(schema.missions),
  describeTable(schema.missionLayers),
  describeTable(schema.missionPoints, [
    'hasUnexportedChange',
    'isStale',
    'lat',
    'lon',
    'mercatorX',
    'mercatorY',
    'measuredAccuracyM',
    'visited',
    'visitedAt',
    'visitOutcome',
    'visitComment',
    'photoCount',
    'noFixCount',
    'defectCount',
    'missingSteps',
    'blankFieldLabels',
    'isSurveyMissing',
    'searchText',
  ]),
  describeTable(schema.pointVisits, ['exportedAt']),
  describeTable(schema.surveys, ['isCurrent', 'updatedAt', 'exportedAt', 'defectCount', 'searchText']),
  describeTable(schema.spans),
  describeTable(schema.photos, [
    'editedAt',
    'exportedAt',
    'searchText',
    'originalSize',
    'originalSha256',
    'originalState',
    'backupLocation',
    'stampedPath',
    'thumbnailPath',
    'stampedSize',
    'stampedCrc32',
    'stampedSha256',
    'stampRevision',
    'renderedRevision',
    'renderedLimits',
  ]),
];

/** Returns a number that increases with each change to the content of a versioned table. */
export const readRevision = (database: Database): number =>
  database
    .select({ revision: max(schema.rowChanges.revision) })
    .from(schema.rowChanges)
    .all()[0]?.revision ?? 0;

import { getTableConfig, type SQLiteColumn } from 'drizzle-orm/sqlite-core';
import * as schema from '@/services/database/schema';
import { VERSIONED_TABLES, type VersionedTable } from '@/services/database/versionedTables';

/** Rows without a version, which are copied with the version of their owner that wins. */
export const OWNED_TABLES = [
  { tableName: 'surveyDrafts', ownerTable: 'surveys', ownerColumn: 'surveyId' },
  { tableName: 'voiceNotes', ownerTable: 'photos', ownerColumn: 'photoId' },
  { tableName: 'photoDrafts', ownerTable: 'photos', ownerColumn: 'photoId' },
  { tableName: 'annotationDrafts', ownerTable: 'photos', ownerColumn: 'photoId' },
];

/** Versioned rows that are part of their parent. Deleting one is an edit, so a restore does not offer it back. */
export const CHILD_TABLES = [
  { tableName: 'pointVisits', parentTable: 'missionPoints', parentColumn: 'pointId' },
  { tableName: 'spans', parentTable: 'surveys', parentColumn: 'surveyId' },
];

/**
 * Each table follows those that it references. A test fails for a table of the schema that is neither here nor known
 * to be local to one phone. A table that is not versioned or owned needs a rule in `mergeUnversionedRows`.
 */
export const BACKED_UP_TABLE_NAMES = [
  'templateVersions',
  ...[...VERSIONED_TABLES, ...OWNED_TABLES].map(({ tableName }) => tableName),
  'photoSequences',
  'deliveredFiles',
];

export type ColumnShape = Pick<SQLiteColumn, 'name' | 'dataType' | 'notNull'>;

interface TableShape {
  columns: ColumnShape[];
  columnNames: string[];
  keyNames: string[];
}

const SHAPES_BY_NAME = new Map(
  Object.values(schema).map((table): [string, TableShape] => {
    const { name, columns, primaryKeys } = getTableConfig(table);
    const keyColumns = primaryKeys[0]?.columns ?? columns.filter(({ primary }) => primary);
    const listNames = (namedColumns: ColumnShape[]): string[] => namedColumns.map((column) => column.name);
    return [name, { columns, columnNames: listNames(columns), keyNames: listNames(keyColumns) }];
  }),
);

export const getTableShape = (tableName: string): TableShape => {
  const shape = SHAPES_BY_NAME.get(tableName);
  if (!shape) throw new Error(`Table not found: tableName=${tableName}`);
  return shape;
};

export const getVersionedTable = (tableName: string): VersionedTable => {
  const table = VERSIONED_TABLES.find((candidate) => candidate.tableName === tableName);
  if (!table) throw new Error(`Table is not versioned: tableName=${tableName}`);
  return table;
};

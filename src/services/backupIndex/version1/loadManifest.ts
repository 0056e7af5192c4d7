import { sql } from 'drizzle-orm';
import { selectValues } from '@/services/database/selectValues';
import { applyMigrationSql } from '@/services/migration/migrateDatabase';
import type { Database } from '@/types/storage.types';
import { initializeIndex, writeIndexInfo } from '../indexDatabase';
import type { BatchCallback } from '../mergeSql';
import { readManifest, type ManifestRow } from './readManifest';

const HEADER_TABLE_NAMES = ['templates', 'missions', 'missionPoints', 'photoSequences'] as const;

const toSqlValue = (value: unknown = null): unknown => {
  if (typeof value === 'boolean') return Number(value);
  return typeof value === 'object' && value !== null ? JSON.stringify(value) : value;
};

/** Values are bound, because SQLite's JSON parser may round a coordinate differently, which would be a conflict. */
const createRowInserter = (database: Database): ((tableName: string, row: ManifestRow) => void) => {
  const columnsByTable = new Map<string, string[]>();
  return (tableName, row) => {
    const columnNames =
      columnsByTable.get(tableName) ??
      selectValues(database, sql`select name as value from pragma_table_info(${tableName})`);
    columnsByTable.set(tableName, columnNames);
    database.run(
      sql`insert into ${sql.identifier(tableName)} values ${columnNames.map((name) => toSqlValue(row[name]))}`,
    );
  };
};

/** Makes the empty `database` an index: it loads a manifest into the version 1 schema, and runs the app's migrations. */
export const loadManifest = async (
  database: Database,
  bytes: Uint8Array,
  onBatchEnd: BatchCallback,
  isPhotoIncluded: (photoId: string) => boolean = () => true,
): Promise<void> => {
  const insertRow = createRowInserter(database);
  database.run(sql`PRAGMA foreign_keys = OFF`);
  database.run(sql`begin`);
  applyMigrationSql(database, 1);
  database.run(sql`create table manifestFiles (photoId text, fileSizes text)`);

  const header = await readManifest(bytes, async ({ photo, voiceNote, draft, fileSizes }) => {
    await onBatchEnd();
    if (!isPhotoIncluded(photo.id)) return;
    insertRow('photos', photo);
    insertRow('manifestFiles', { photoId: photo.id, fileSizes });
    if (voiceNote) insertRow('voiceNotes', voiceNote);
    if (draft) insertRow('photoDrafts', draft);
  });
  for (const [key, value] of Object.entries(header.settings)) {
    insertRow('appSettings', { key, value: JSON.stringify(value) });
  }
  for (const tableName of HEADER_TABLE_NAMES) {
    for (const row of header[tableName]) {
      insertRow(tableName, row);
      await onBatchEnd();
    }
  }
  database.run(sql`commit`);

  await initializeIndex(database);
  database.run(sql`
    insert into backupFiles (photoId, fileName, sizeBytes)
    select photoId, key, value from manifestFiles, json_each(fileSizes)`);
  database.run(sql`drop table manifestFiles`);
  writeIndexInfo(database, { createdAt: header.createdAt, retainedFileNames: [] });
};

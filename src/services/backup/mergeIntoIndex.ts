import { sql, type SQL } from 'drizzle-orm';
import { CHILD_TABLES, getTableShape, OWNED_TABLES } from '@/services/backupIndex/backupTables';
import {
  buildEqualityTest,
  buildRowPairs,
  buildRowRelation,
  copyRows,
  forEachRowBatch,
  type BatchCallback,
  type RowRelation,
} from '@/services/backupIndex/mergeSql';
import { mergeUnversionedRows } from '@/services/backupIndex/mergeUnversionedRows';
import { assertRowsValid } from '@/services/backupIndex/validateIndex';
import { selectValues } from '@/services/database/selectValues';
import { VERSIONED_TABLES, type VersionedTable } from '@/services/database/versionedTables';
import type { Database } from '@/types/storage.types';

interface MergeResult {
  /** Rows of the index that the phone's have replaced without descending from them. */
  conflictCount: number;
  /** Rows of the index that descend from the phone's, and so were kept. */
  newerRowCount: number;
}

const deleteIndexRows = (database: Database, tableName: string, condition: SQL): void => {
  database.run(sql`
    delete from backup.${sql.identifier(tableName)}
    where rowid in (select source.rowid from ${buildRowPairs('backup', tableName)} where ${condition})`);
};

/** Remembers which discarded surveys were once saved, since only those can be restored as a point's record. */
const recordDeletedSurveys = (database: Database, isCopied: SQL): void => {
  const copiedPairs = sql`${buildRowPairs('main', 'surveys')} where ${isCopied}`;
  database.run(sql`
    insert or ignore into backup.deletedSurveys
    select source.id from ${copiedPairs} and source.state = 'discarded' and target.state = 'saved'`);
  database.run(sql`
    delete from backup.deletedSurveys where id in (select source.id from ${copiedPairs} and +source.state = 'saved')`);
};

const copyChangedRows = async (
  database: Database,
  table: VersionedTable,
  result: MergeResult,
  onBatchEnd: BatchCallback,
): Promise<void> => {
  const { tableName } = table;
  const rowPairs = buildRowPairs('main', tableName);
  const isIncluded = tableName === 'photos' ? sql`source.status <> 'deleted'` : sql`true`;
  const isChanged = sql`${isIncluded} and not ${buildEqualityTest(getTableShape(tableName).columnNames)}`;
  // Two phones create the row of one setting independently, so its versions cannot be compared.
  const relation = tableName === 'appSettings' ? sql`'newer'` : buildRowRelation(table);

  await forEachRowBatch(database, `main.${tableName}`, onBatchEnd, async (isInBatch) => {
    const rowids = selectValues<number>(
      database,
      sql`select source.rowid as value from ${rowPairs} where ${isInBatch} and ${isChanged}`,
    );
    if (rowids.length === 0) return;

    const isListed = sql.raw(`source.rowid in (${rowids.join()})`);
    const relations = selectValues<RowRelation>(
      database,
      sql`select ${relation} as value from ${rowPairs} where ${isListed}`,
    );
    result.conflictCount += relations.filter((value) => value === 'conflict').length;
    result.newerRowCount += relations.filter((value) => value === 'older').length;

    // A restore would refuse the whole index for one such row.
    assertRowsValid(database, tableName, isListed);
    await onBatchEnd();
    const isCopied = sql`${isListed} and ${relation} <> 'older'`;
    if (tableName === 'surveys') recordDeletedSurveys(database, isCopied);
    copyRows(database, 'main', tableName, isCopied);
  });
};

/** Makes the index's rows of an owner those of the phone, unless the index has kept another version of that owner. */
const mirrorOwnedRows = async (database: Database, onBatchEnd: BatchCallback): Promise<void> => {
  // Only one draft can be the capturing one, and the index may keep a draft that the phone has lost.
  database.run(sql`update backup.surveyDrafts set isCapturing = false`);
  for (const { tableName, ownerTable, ownerColumn } of OWNED_TABLES) {
    const differsUnderSameOwner = sql`not ${buildEqualityTest(getTableShape(tableName).columnNames)} and ${sql.raw(
      `exists (select 1 from main.${ownerTable} phoneOwner join backup.${ownerTable} using (id, versionVector)
        where phoneOwner.id = source.${ownerColumn})`,
    )}`;
    await forEachRowBatch(database, `backup.${tableName}`, onBatchEnd, (isInBatch) =>
      deleteIndexRows(database, tableName, sql`${isInBatch} and ${differsUnderSameOwner}`),
    );
    await forEachRowBatch(database, `main.${tableName}`, onBatchEnd, (isInBatch) =>
      copyRows(database, 'main', tableName, sql`${isInBatch} and ${differsUnderSameOwner}`),
    );
  }
};

/** Returns whether the phone has a row that the migration wrote, in which case its database has not been emptied. */
const hasMigratedRows = (database: Database): boolean =>
  VERSIONED_TABLES.some(
    ({ tableName, keyColumn }) =>
      database.all(sql`
        select 1 from main.${sql.identifier(tableName)} source where not exists (
          select 1 from main.rowChanges where tableName = ${tableName} and rowKey = source.${sql.identifier(keyColumn)})
        limit 1`).length > 0,
  );

/** A row that the phone lacks stays in the index. It counts as deleted only if the phone has logged its deletion. */
const recordDeletions = async (
  database: Database,
  infersDeletions: boolean,
  onBatchEnd: BatchCallback,
): Promise<void> => {
  for (const { tableName, keyColumn } of VERSIONED_TABLES) {
    const key = sql.identifier(keyColumn);
    const table = sql.identifier(tableName);
    const isLogged = sql`${key} in (select rowKey from main.rowChanges where tableName = ${tableName} and isDeleted)`;
    database.run(sql`
      delete from backup.deletedRows
      where tableName = ${tableName} and exists (select 1 from main.${table} where ${key} = rowKey)`);
    database.run(sql`
      insert or ignore into backup.deletedRows select ${tableName}, ${key}, versionVector from backup.${table}
      where ${infersDeletions ? sql`${key} not in (select ${key} from main.${table})` : isLogged}`);
    await onBatchEnd();
  }
  for (const { tableName, parentTable, parentColumn } of CHILD_TABLES) {
    database.run(sql`
      delete from backup.${sql.identifier(tableName)}
      where id in (select rowKey from backup.deletedRows where tableName = ${tableName})
        and ${sql.identifier(parentColumn)} not in (select rowKey from backup.deletedRows where tableName = ${parentTable})`);
  }
};

/** An export deletes the record of a file once it has told the office of its removal. Recovery knows no records. */
const deleteReportedDeliveries = (database: Database, onBatchEnd: BatchCallback): Promise<void> => {
  const hasPhoneHistory = sql`coalesce(
    (select versionVector ->> 'created' from main.photos where id = source.photoId),
    (select isDeleted from main.rowChanges where tableName = 'photos' and rowKey = source.photoId))`;
  return forEachRowBatch(database, 'backup.deliveredFiles', onBatchEnd, (isInBatch) =>
    deleteIndexRows(database, 'deliveredFiles', sql`${isInBatch} and target.path is null and ${hasPhoneHistory}`),
  );
};

/**
 * Merges the phone's rows into the attached index. `isOwnManifest` is true if the index comes from this installation's
 * version 1 manifest. Version 1 logged no deletions, and the migration may have grouped its photos into other surveys.
 */
export const mergeIntoIndex = async (
  database: Database,
  isOwnManifest: boolean,
  onBatchEnd: BatchCallback,
): Promise<MergeResult> => {
  const result: MergeResult = { conflictCount: 0, newerRowCount: 0 };
  await deleteReportedDeliveries(database, onBatchEnd);
  await mergeUnversionedRows(database, 'main', onBatchEnd);
  for (const table of VERSIONED_TABLES) await copyChangedRows(database, table, result, onBatchEnd);
  await mirrorOwnedRows(database, onBatchEnd);

  const infersDeletions = isOwnManifest && hasMigratedRows(database);
  // These surveys were derived from photos, by recovery or by the migration, and those photos now belong to others.
  const isDerived = sql`(source.versionVector = '{}' or ${infersDeletions ? sql`target.id is null` : sql`false`})`;
  const hasNoPhoto = sql`not exists (select 1 from backup.photos where surveyId = source.id)`;
  await forEachRowBatch(database, 'backup.surveys', onBatchEnd, (isInBatch) =>
    deleteIndexRows(database, 'surveys', sql`${isInBatch} and ${isDerived} and ${hasNoPhoto}`),
  );
  await recordDeletions(database, infersDeletions, onBatchEnd);
  return result;
};

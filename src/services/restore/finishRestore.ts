import { sql } from 'drizzle-orm';
import { readLastBackup, readReplicaId, writeLastBackup } from '@/services/backup/backupStatus';
import { getVersionedTable } from '@/services/backupIndex/backupTables';
import { buildEqualityTest, buildRowPairs, forEachRowBatch, type BatchCallback } from '@/services/backupIndex/mergeSql';
import type { Services } from '@/services/createServices';
import { readRevision, VERSIONED_TABLES } from '@/services/database/versionedTables';
import type { DamageReport, ValidBackup } from '@/types/backup.types';
import type { Database } from '@/types/storage.types';

/** For each table with an export mark, the columns besides its content that change when the mark is cleared. */
const EDIT_TIME_COLUMNS = { photos: ['editedAt'], surveys: ['updatedAt'], pointVisits: [] };

/** A row that is the same on both sides has been exported if either side says so. */
export const mergeExportMarks = async (database: Database, onBatchEnd: BatchCallback): Promise<void> => {
  for (const [tableName, editTimeColumns] of Object.entries(EDIT_TIME_COLUMNS)) {
    const table = sql.identifier(tableName);
    const isSameRow = buildEqualityTest([...getVersionedTable(tableName).contentColumns, ...editTimeColumns]);
    await forEachRowBatch(database, `main.${tableName}`, onBatchEnd, (isInBatch) => {
      database.run(sql`
        update main.${table} as source set exportedAt = target.exportedAt from backup.${table} target
        where ${isInBatch} and target.id = source.id and +source.exportedAt is null and +target.exportedAt is not null
          and ${isSameRow}`);
    });
  }
};

/**
 * Makes `backup` the phone's last backup, unless its database has one from another installation. The rows that `backup`
 * lacks are logged again, so that they are the ones that count as not backed up.
 */
export const recordAsLastBackup = async (
  services: Services,
  { createdAt, location, photoCount, installationId }: ValidBackup,
  damage: DamageReport,
  onBatchEnd: BatchCallback,
): Promise<void> => {
  const { database } = services;
  const replicaId = readReplicaId(database);
  const lastBackup = await readLastBackup(services);
  if (lastBackup?.replicaId === replicaId && lastBackup?.installationId !== installationId) return;

  const revision = readRevision(database);
  for (const { tableName, keyColumn, contentColumns } of VERSIONED_TABLES) {
    await forEachRowBatch(database, `main.${tableName}`, onBatchEnd, (isInBatch) => {
      database.run(sql`
        insert or replace into main.rowChanges (tableName, rowKey, isDeleted)
        select ${tableName}, source.${sql.identifier(keyColumn)}, false from ${buildRowPairs('main', tableName)}
        where ${isInBatch} and not ${buildEqualityTest(contentColumns)}`);
    });
  }
  const knownState = lastBackup?.createdAt === createdAt ? lastBackup : null;
  await writeLastBackup(services, {
    createdAt,
    location,
    photoCount,
    installationId,
    replicaId,
    revision,
    checkedAt: knownState?.checkedAt,
    damagedFileCount: Math.max(damage.fileCount, knownState?.damagedFileCount ?? 0),
    damagedPhotoIds: [...new Set([...damage.photoIds, ...(knownState?.damagedPhotoIds ?? [])])],
  });
};

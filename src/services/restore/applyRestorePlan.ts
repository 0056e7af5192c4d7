import { sql } from 'drizzle-orm';
import { addRestoredDirectoryName } from '@/services/backup/backupStatus';
import { runDriveTask } from '@/services/backup/runDriveTask';
import { createDirectoryCache } from '@/services/backupIndex/backupLayout';
import { withAttachedIndex } from '@/services/backupIndex/indexDatabase';
import type { BatchCallback } from '@/services/backupIndex/mergeSql';
import { mergeUnversionedRows } from '@/services/backupIndex/mergeUnversionedRows';
import { createDamageReport, isSourceFile, reportDamagedFiles } from '@/services/backupIndex/photoFileSets';
import { CHANGE_TOPICS, type Services } from '@/services/createServices';
import { refreshPointStates } from '@/services/database/refreshPointStates';
import { runYieldingTransaction } from '@/services/database/runYieldingTransaction';
import { countRows } from '@/services/database/selectValues';
import { readRevision, VERSIONED_TABLES } from '@/services/database/versionedTables';
import { assertFreeSpace } from '@/services/storage/freeSpace';
import type { ValidBackup } from '@/types/backup.types';
import type { RestoreChoices, RestorePlan, RestoreResult } from '@/types/restore.types';
import type { Database } from '@/types/storage.types';
import type { TaskControl } from '@/types/task.types';
import { createProgressReporter, SHORT_YIELD_INTERVAL_MS, type ProgressReporter } from '@/utils/createProgressReporter';
import { recordAsLastBackup, mergeExportMarks } from './finishRestore';
import { deletePlannedRows, listPlannedRows, PLAN_LISTS, resolvePlan, type PlannedRow } from './plannedRows';
import { computeRestoreSize, planRestore } from './planRestore';
import { listNextPhotoBatch, restorePhotoBatch } from './restorePhotoBatch';
import { restoreDeletedSurveys, restorePoints, restoreSpans, restoreSurveys, restoreTemplates } from './restoreRecords';
import { restoreSettings } from './restoreSettings';
import { writePlannedRows } from './writePlannedRows';

const ROWS_PER_BATCH = 100;

/** A survey that has planned photos is written with them. The other surveys, and what depends on them, follow. */
const LATE_TABLE_NAMES = ['surveys', 'spans', PLAN_LISTS.deletedSurveys];
const EARLY_TABLE_NAMES = VERSIONED_TABLES.map(({ tableName }) => tableName).filter(
  (tableName) => tableName !== 'photos' && !LATE_TABLE_NAMES.includes(tableName),
);

/** The tables that need more than `writePlannedRows`. */
const BATCH_WRITERS: Record<string, (transaction: Database, rows: PlannedRow[]) => void> = {
  templates: restoreTemplates,
  missionPoints: restorePoints,
  surveys: restoreSurveys,
  spans: restoreSpans,
  [PLAN_LISTS.deletedSurveys]: restoreDeletedSurveys,
};

const restoreTable = async (database: Database, tableName: string, onBatchEnd: BatchCallback): Promise<void> => {
  const writeBatch =
    BATCH_WRITERS[tableName] ?? ((transaction, rows) => writePlannedRows(transaction, tableName, rows));
  const listNextBatch = (): PlannedRow[] => listPlannedRows(database, tableName, sql`true`, ROWS_PER_BATCH);
  for (let rows = listNextBatch(); rows.length > 0; rows = listNextBatch()) {
    writeBatch(database, rows);
    deletePlannedRows(database, rows);
    refreshPointStates(database);
    await onBatchEnd();
  }
};

/** Uses one transaction, so that no mission is left with part of its points. */
const restoreTables = (database: Database, tableNames: string[], onBatchEnd: BatchCallback): Promise<void> =>
  runYieldingTransaction(database, async () => {
    for (const tableName of tableNames) await restoreTable(database, tableName, onBatchEnd);
  });

const restorePhotos = async (
  services: Services,
  indexDatabase: Database,
  backup: ValidBackup,
  reportProgress: ProgressReporter,
): Promise<Omit<RestoreResult, 'updatedRowCount'>> => {
  const { database } = services;
  const drive = { backup, directoryCache: createDirectoryCache(backup.directory) };
  const result = { addedPhotoCount: 0, repairedPhotoCount: 0, damage: createDamageReport() };
  const photoCount = countRows(database, sql`backup.plannedRows where tableName = 'photos'`);
  let processedCount = 0;

  for (let rows = listNextPhotoBatch(database); rows.length > 0; rows = listNextPhotoBatch(database)) {
    const reportBatchProgress: ProgressReporter = (fraction) =>
      reportProgress((processedCount + fraction * rows.length) / photoCount);
    const stagedPhotos = await restorePhotoBatch(services, drive, rows, reportBatchProgress);
    for (const { row, stagedFiles, missingFiles } of stagedPhotos) {
      if (row.action === 'add') result.addedPhotoCount += 1;
      if (row.action === 'files' && stagedFiles.length > 0) result.repairedPhotoCount += 1;
      const damagedFiles = missingFiles.filter((file) => isSourceFile(file) || file.copyDigest);
      reportDamagedFiles(result.damage, indexDatabase, row.rowKey, damagedFiles);
    }
    processedCount += rows.length;
    await reportProgress(processedCount / photoCount);
  }
  return result;
};

/** Commits photos in batches, so a restore that is interrupted keeps its work and the next one adds the rest. */
export const applyRestorePlan = async (
  services: Services,
  confirmedPlan: RestorePlan,
  choices: RestoreChoices,
  control: TaskControl,
): Promise<RestoreResult> => {
  const { database, fileStorage, changes } = services;
  const { backup, revision } = confirmedPlan;
  // An outdated plan would overwrite what has changed since. In the new one, that is a conflict that the phone wins.
  const plan = revision === readRevision(database) ? confirmedPlan : await planRestore(services, backup, control);
  const reportProgress = createProgressReporter(control, SHORT_YIELD_INTERVAL_MS);
  const reportStart = (): Promise<void> => reportProgress(0);
  const reportEnd = (): Promise<void> => reportProgress(1);

  const restoreContent = async (indexDatabase: Database): Promise<RestoreResult> => {
    resolvePlan(database, choices);
    const updatedRowCount = countRows(
      database,
      sql`backup.plannedRows where action in ('update', 'remove', 'takeBackup')`,
    );
    await reportStart();
    const updatedSettingCount = restoreSettings(database);
    await mergeUnversionedRows(database, 'backup', reportStart);
    await restoreTables(database, EARLY_TABLE_NAMES, reportStart);
    const photoResult = await restorePhotos(services, indexDatabase, backup, reportProgress);
    await restoreTables(database, LATE_TABLE_NAMES, reportEnd);
    await mergeExportMarks(database, reportEnd);
    await recordAsLastBackup(services, backup, photoResult.damage, reportEnd);
    return { ...photoResult, updatedRowCount: updatedRowCount + updatedSettingCount };
  };

  return runDriveTask(services, 'backup.errors.readFailed', async () => {
    await assertFreeSpace(fileStorage, computeRestoreSize(plan, choices));
    await addRestoredDirectoryName(services, backup.directory.name);
    try {
      return await withAttachedIndex(services, backup.stagingPath, restoreContent);
    } finally {
      CHANGE_TOPICS.forEach((topic) => changes.emit(topic));
    }
  });
};

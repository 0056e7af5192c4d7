import { sql } from 'drizzle-orm';
import type { DirectoryCache } from '@/services/backupIndex/backupLayout';
import type { Services } from '@/services/createServices';
import { refreshPointStates } from '@/services/database/refreshPointStates';
import { runYieldingTransaction } from '@/services/database/runYieldingTransaction';
import { runPhotoBatch } from '@/services/photos/photoBatchJournal';
import { PHOTOS_DIRECTORY } from '@/services/photos/photoFiles';
import type { ValidBackup } from '@/types/backup.types';
import type { Database } from '@/types/storage.types';
import { createProgressReporter, SHORT_YIELD_INTERVAL_MS, type ProgressReporter } from '@/utils/createProgressReporter';
import { mapInBatches } from '@/utils/mapInBatches';
import { isAdded, listPlannedRows, listRowKeys, PLAN_LISTS, selectRowKeys, type PlannedRow } from './plannedRows';
import { readFileSetPairs } from './readFileSetPairs';
import { installPhotoFiles, stagePhotoFiles, type PhotoJob, type StagedPhoto } from './stagePhotoFiles';
import { writePhotoRows } from './writePhotoRows';

const PHOTOS_PER_BATCH = 100;

/** Returns the next photos of the plan. A survey's photos are in one batch, so no commit leaves a survey half restored. */
export const listNextPhotoBatch = (database: Database): PlannedRow[] => {
  const firstIds = sql`select rowKey from backup.plannedRows where tableName = 'photos' order by rowid limit ${PHOTOS_PER_BATCH}`;
  const surveyIds = sql`select surveyId from backup.photos where id in (${firstIds})`;
  return listPlannedRows(
    database,
    'photos',
    sql`rowKey in (select id from backup.photos where surveyId in (${surveyIds}))`,
  );
};

const listPhotoJobs = (database: Database, rows: PlannedRow[]): PhotoJob[] => {
  const phoneIds = listRowKeys(rows.filter((row) => !isAdded(row)));
  const freedIds = listRowKeys(
    listPlannedRows(database, PLAN_LISTS.freedImages, sql`rowKey in ${selectRowKeys(rows)}`),
  );
  const pairs = new Map(
    readFileSetPairs(database, listRowKeys(rows), phoneIds).map((pair) => [pair.backupSet.photoId, pair]),
  );
  return rows.map((row) => {
    const pair = pairs.get(row.rowKey);
    if (!pair) throw new Error(`Planned photo is not in the index: photoId=${row.rowKey}`);
    return { ...pair, row, includesFreedImages: freedIds.includes(row.rowKey) };
  });
};

/** A drive that has been unplugged must not be taken for one whose files are missing. */
const assertDriveConnected = ({ indexFile }: ValidBackup): void => {
  if (!indexFile.file.getSize()) throw new Error(`Index is no longer available: fileName=${indexFile.fileName}`);
};

/** Stages and verifies the files of `rows`, moves them into place, and only then commits the rows. */
export const restorePhotoBatch = async (
  services: Services,
  { backup, directoryCache }: { backup: ValidBackup; directoryCache: DirectoryCache },
  rows: PlannedRow[],
  reportProgress: ProgressReporter,
): Promise<StagedPhoto[]> => {
  const { database, fileStorage, temporaryFiles } = services;
  const batchDirectory = temporaryFiles.createStagingPath();
  const stagedPhotos: StagedPhoto[] = [];

  const installBatch = async (): Promise<void> => {
    for (const stagedPhoto of stagedPhotos) {
      await installPhotoFiles(services, stagedPhoto, `${batchDirectory}/${stagedPhoto.row.rowKey}`);
      await reportProgress(1);
    }
    if (stagedPhotos.some(({ stagedFiles }) => stagedFiles.length > 0)) await fileStorage.syncPaths([PHOTOS_DIRECTORY]);
    // This reporter has no signal, so a cancellation does not roll back a batch whose files are in place.
    const reportWriteProgress = createProgressReporter({}, SHORT_YIELD_INTERVAL_MS);
    // Not `commitWrite`: refreshing the screens after each batch would take longer than the batch.
    await runYieldingTransaction(database, async () => {
      await writePhotoRows(database, stagedPhotos, () => reportWriteProgress(1));
      refreshPointStates(database);
    });
  };

  try {
    const jobs = await mapInBatches(
      rows,
      (batch) => listPhotoJobs(database, batch),
      () => reportProgress(0),
    );
    for (const job of jobs) {
      const stagedPhoto = await stagePhotoFiles(services, directoryCache, job, `${batchDirectory}/${job.row.rowKey}`);
      if (stagedPhoto.missingFiles.length > 0) assertDriveConnected(backup);
      stagedPhotos.push(stagedPhoto);
      await reportProgress(stagedPhotos.length / rows.length);
    }
    const listIds = (hasDirectory: boolean): string[] =>
      stagedPhotos.filter((photo) => photo.hasDirectory === hasDirectory).map(({ row }) => row.rowKey);
    await runPhotoBatch(services, { addedPhotoIds: listIds(false), changedPhotoIds: listIds(true) }, installBatch);
    return stagedPhotos;
  } finally {
    fileStorage.deleteDirectory(batchDirectory);
  }
};

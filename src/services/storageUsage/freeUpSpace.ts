import { and, sql } from 'drizzle-orm';
import { backUpPhotoFiles } from '@/services/backup/backUpPhotoFiles';
import { withNewBackup } from '@/services/backup/createBackup';
import { runDriveTask } from '@/services/backup/runDriveTask';
import { createDirectoryCache, getPhotoSegments } from '@/services/backupIndex/backupLayout';
import { withAttachedIndex } from '@/services/backupIndex/indexDatabase';
import { buildEqualityTest, buildRowPairs, forEachRowBatch, type BatchCallback } from '@/services/backupIndex/mergeSql';
import { isFullSizeImage, readPhotoFileSets } from '@/services/backupIndex/photoFileSets';
import type { Services } from '@/services/createServices';
import { isInList } from '@/services/database/conditions';
import { photos } from '@/services/database/schema';
import { countRows, selectValues } from '@/services/database/selectValues';
import { readRevision } from '@/services/database/versionedTables';
import { readIntactOriginal } from '@/services/photos/originalIntegrity';
import { runPhotoBatch } from '@/services/photos/photoBatchJournal';
import { countPhotos, getPhoto } from '@/services/photos/photoQueries';
import type { PhotoFileSet, ValidBackup } from '@/types/backup.types';
import type { ExternalDirectory } from '@/types/externalStorage.types';
import type { ImageRemovalPlan } from '@/types/storageUsage.types';
import type { TaskControl } from '@/types/task.types';
import { createProgressReporter, createStageReporter, type ProgressReporter } from '@/utils/createProgressReporter';

const PHOTOS_PER_BATCH = 100;

const IS_REMOVABLE = sql`source.originalState = 'present' and source.renderedRevision = source.stampRevision
  and ${buildEqualityTest(['versionVector', 'stampedPath'])}
  and source.surveyId not in (select surveyId from main.surveyDrafts)`;

/** The background job may not have reached a migrated photo yet, and a version 1 backup has no hash for its copy. */
const hashPendingOriginals = async (
  services: Services,
  photoIds: string[],
  onPhotoEnd: BatchCallback,
): Promise<void> => {
  for (const photoId of photoIds) {
    const photo = getPhoto(services.database, photoId);
    if (photo.originalSha256 === null) await readIntactOriginal(services, photo);
    await onPhotoEnd();
  }
};

/** Reads the drive's copies of both images. Resolves to their size, or to null unless they equal the phone's. */
const verifyImageCopies = async (
  services: Services,
  { files }: PhotoFileSet,
  directory: ExternalDirectory,
): Promise<number | null> => {
  const images = files.filter(isFullSizeImage);
  const { verifiedFiles } = await backUpPhotoFiles(services, images, directory, 'content');
  const equalFiles = verifiedFiles.filter(({ sha256, rowDigest }) => sha256 === rowDigest.sha256);
  return equalFiles.length === images.length ? equalFiles.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0) : null;
};

const findRemovablePhotos = async (
  services: Services,
  { directory }: ValidBackup,
  missionId: string | null,
  reportProgress: ProgressReporter,
): Promise<Omit<ImageRemovalPlan, 'backupLocation' | 'revision'>> => {
  const { database } = services;
  const { ensureDirectory } = createDirectoryCache(directory);
  const isCandidate = sql`+source.missionId is ${missionId} and +source.status = 'active' and source.originalState <> 'freed'`;
  const candidateCount = countRows(database, sql`main.photos source where ${isCandidate}`);
  const photoIds: string[] = [];
  let sizeBytes = 0;
  const onBatchEnd = (): Promise<void> => reportProgress(photoIds.length / Math.max(1, candidateCount));

  await forEachRowBatch(database, 'main.photos', onBatchEnd, async (isInBatch) => {
    const batchIds = selectValues(
      database,
      sql`select source.id as value from ${buildRowPairs('main', 'photos')} where ${isInBatch} and ${isCandidate} and ${IS_REMOVABLE}`,
    );
    await hashPendingOriginals(services, batchIds, onBatchEnd);
    for (const fileSet of readPhotoFileSets(database, 'main', batchIds)) {
      const imageBytes = await verifyImageCopies(services, fileSet, ensureDirectory(getPhotoSegments(fileSet.photoId)));
      if (imageBytes !== null) photoIds.push(fileSet.photoId);
      sizeBytes += imageBytes ?? 0;
      await onBatchEnd();
    }
  });
  const unexportedCount = countPhotos(database, and(isInList(photos.id, photoIds), sql`+exportedAt is null`));
  return { photoIds, sizeBytes, unexportedCount, skippedCount: candidateCount - photoIds.length };
};

/** Backs up to `pickedDirectory`, then reads back the images of a mission's photos. Removes nothing. */
export const planImageRemoval = (
  services: Services,
  pickedDirectory: ExternalDirectory,
  missionId: string | null,
  control: TaskControl,
): Promise<ImageRemovalPlan> =>
  runDriveTask(services, 'backup.errors.writeFailed', () => {
    const backupControl = { ...control, onProgress: (fraction: number) => control.onProgress(fraction / 2) };
    const reportCheckProgress = createStageReporter(createProgressReporter(control), 1, 2);
    const revision = readRevision(services.database);
    const checkImages = async (_result: unknown, backup: ValidBackup): Promise<ImageRemovalPlan> => ({
      ...(await withAttachedIndex(services, backup.stagingPath, () =>
        findRemovablePhotos(services, backup, missionId, reportCheckProgress),
      )),
      backupLocation: backup.location,
      revision,
    });
    return withNewBackup(services, pickedDirectory, backupControl, checkImages);
  });

/** Marks the plan's photos as freed, unless they have changed since, and then deletes their full-size images. */
export const removePhotoImages = (
  services: Services,
  { photoIds, backupLocation, revision }: ImageRemovalPlan,
  control: TaskControl,
): Promise<void> =>
  services.photoFileLock.runExclusively(async () => {
    const reportProgress = createProgressReporter(control);
    const isUnchanged = sql`not exists (
      select 1 from rowChanges where tableName = 'photos' and rowKey = photos.id and +revision > ${revision})`;
    try {
      for (let offset = 0; offset < photoIds.length; offset += PHOTOS_PER_BATCH) {
        await reportProgress(offset / photoIds.length);
        const changedPhotoIds = photoIds.slice(offset, offset + PHOTOS_PER_BATCH);
        await runPhotoBatch(services, { addedPhotoIds: [], changedPhotoIds }, () => {
          services.database
            .update(photos)
            .set({ originalState: 'freed', backupLocation })
            .where(and(isInList(photos.id, changedPhotoIds), isUnchanged))
            .run();
        });
      }
    } finally {
      services.changes.emit('photos');
    }
  });

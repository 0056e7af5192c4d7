import type { Services } from '@/services/createServices';
import { deleteUnreferencedFiles } from '@/services/photos/fileCleanup';
import { replayPhotoBatch } from '@/services/photos/photoBatchJournal';
import { purgeExpiredPhotos } from '@/services/photos/trash';
import { attemptEach } from '@/services/storage/attemptEach';
import { purgeDiscardedSurveys } from '@/services/surveys/deleteSurvey';
import { yieldToEventLoop } from '@/utils/scheduling';
import { recoverPhotos } from './recoverPhotos';
import { recoverStagedCapture } from './recoverStagedCapture';

/**
 * Start-up maintenance. Runs every step, then rejects if one has failed.
 * The background jobs resume renders and deletions.
 */
export const reconcileStorage = async (services: Services): Promise<void> => {
  const { fileStorage, photoFileLock } = services;
  const { deleteStaleFiles, replayJournal } = services.temporaryFiles;
  const deleteUnreferencedRenders = (photoId: string): Promise<void> =>
    photoFileLock.runExclusively(() => deleteUnreferencedFiles(services, 'render', photoId));

  const steps = [
    // First, because it frees space for the other steps.
    deleteStaleFiles,
    () => replayJournal('voice', (photoId) => deleteUnreferencedFiles(services, 'voice', photoId)),
    () => replayJournal('capture', (photoId, entryPath) => recoverStagedCapture(fileStorage, photoId, entryPath)),
    () =>
      photoFileLock.runExclusively(() =>
        replayJournal('batch', (_batchId, entryPath) => replayPhotoBatch(services, entryPath)),
      ),
    () => purgeExpiredPhotos(services),
    () => recoverPhotos(services),
    () => purgeDiscardedSurveys(services),
    () => replayJournal('render', deleteUnreferencedRenders),
  ];
  await yieldToEventLoop();
  await attemptEach(steps, (runStep) => runStep());
};

import { recoverStagedCapture } from '@/services/capture/recoverStagedCapture';
import type { Services } from '@/services/createServices';
import { attemptEach } from '@/services/storage/attemptEach';
import { yieldToEventLoop } from '@/utils/scheduling';
import { deleteUnreferencedFiles } from './fileCleanup';
import { recoverPhotos } from './recoverPhotos';
import { purgeExpiredPhotos } from './trash';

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
    () => purgeExpiredPhotos(services),
    () => recoverPhotos(services),
    () => replayJournal('render', deleteUnreferencedRenders),
  ];
  await yieldToEventLoop();
  await attemptEach(steps, (runStep) => runStep());
};

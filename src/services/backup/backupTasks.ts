import type { ParseKeys } from 'i18next';
import type { Services } from '@/services/createServices';
import { isStorageFull } from '@/services/storage/freeSpace';
import type { TaskControl } from '@/types/task.types';
import { CancellationError, getErrorMessage, throwIfAborted, UserFacingError } from '@/utils/errors';
import { yieldToEventLoop } from '@/utils/scheduling';

const ITEMS_PER_YIELD = 10;

/** Processes `items` in order. A cancellation takes effect between two items. */
export const processWithProgress = async <Item>(
  items: Item[],
  { signal, onProgress }: TaskControl,
  processItem: (item: Item) => Promise<void> | void,
): Promise<void> => {
  for (const [index, item] of items.entries()) {
    throwIfAborted(signal);
    await processItem(item);
    onProgress((index + 1) / items.length);
    if ((index + 1) % ITEMS_PER_YIELD === 0) await yieldToEventLoop();
  }
  throwIfAborted(signal);
};

/**
 * Runs `task` while no render or deletion runs, because both change files. The platforms have no common code for a
 * full, read-only or disconnected drive, so a failure without a known cause is explained by `failureKey`.
 */
export const runDriveTask = async <Result>(
  { photoFileLock, fileStorage }: Services,
  failureKey: ParseKeys,
  task: () => Promise<Result>,
): Promise<Result> => {
  try {
    return await photoFileLock.runExclusively(task);
  } catch (error) {
    const hasKnownCause =
      error instanceof UserFacingError || error instanceof CancellationError || (await isStorageFull(fileStorage));
    throw hasKnownCause ? error : new UserFacingError(getErrorMessage(error), failureKey);
  }
};

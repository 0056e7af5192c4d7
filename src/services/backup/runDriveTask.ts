import type { ParseKeys } from 'i18next';
import { rethrowLocalFailure } from '@/services/backupIndex/rethrowLocalFailure';
import type { Services } from '@/services/createServices';
import { isDatabaseDamaged } from '@/services/database/databaseDamage';
import { getErrorMessage, UserFacingError } from '@/utils/errors';
import { yieldToEventLoop } from '@/utils/scheduling';

/**
 * Runs `task` while no render or deletion runs, because both change files. The platforms have no common code for a
 * full, read-only or disconnected drive, so a failure without a known cause is explained by `failureKey`.
 */
export const runDriveTask = async <Result>(
  services: Services,
  failureKey: ParseKeys,
  task: () => Promise<Result>,
): Promise<Result> => {
  await yieldToEventLoop();
  try {
    return await services.photoFileLock.runExclusively(task);
  } catch (error) {
    if (error instanceof UserFacingError || isDatabaseDamaged(services.database, error)) throw error;
    await rethrowLocalFailure(services, error);
    throw new UserFacingError(getErrorMessage(error), failureKey);
  }
};

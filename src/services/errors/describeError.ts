import { i18n } from '@/i18n/i18n';
import { isStorageFull } from '@/services/storage/freeSpace';
import type { FileStorage } from '@/types/storage.types';
import { getErrorMessage, UserFacingError } from '@/utils/errors';

/** Returns the cause and the remedy in the user's language. */
export const describeError = async (
  fileStorage: FileStorage,
  error: unknown,
): Promise<{ message: string; detail?: string }> => {
  if (error instanceof UserFacingError) return { message: i18n.t(error.messageKey, error.messageValues) };
  if (await isStorageFull(fileStorage)) return { message: i18n.t('errors.storageFull') };
  return { message: i18n.t('errors.unexpected'), detail: getErrorMessage(error) };
};

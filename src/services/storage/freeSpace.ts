import type { ParseKeys } from 'i18next';
import { formatByteSize } from '@/i18n/localizedFormats';
import type { FileStorage } from '@/types/storage.types';
import { UserFacingError } from '@/utils/errors';

export const BYTES_PER_MEGABYTE = 1_000_000;
export const LOW_STORAGE_BYTES = 200 * BYTES_PER_MEGABYTE;

const FULL_STORAGE_BYTES = 20 * BYTES_PER_MEGABYTE;

/** Explains a failed write. The platforms' error messages are localized and have no common code. */
export const isStorageFull = async (fileStorage: FileStorage): Promise<boolean> =>
  (await fileStorage.getFreeBytes()) < FULL_STORAGE_BYTES;

/** Rejects unless `sizeBytes` can be written without filling the storage. */
export const assertFreeSpace = async (
  fileStorage: FileStorage,
  sizeBytes: number,
  messageKey: ParseKeys = 'errors.notEnoughSpace',
): Promise<void> => {
  const freeBytes = await fileStorage.getFreeBytes();
  const requiredBytes = sizeBytes + FULL_STORAGE_BYTES;
  if (freeBytes >= requiredBytes) return;
  throw new UserFacingError(
    `Insufficient storage: requiredBytes=${requiredBytes}, freeBytes=${freeBytes}`,
    messageKey,
    {
      requiredSize: formatByteSize(requiredBytes),
      freeSize: formatByteSize(freeBytes),
    },
  );
};

import { formatByteSize } from '@/i18n/localizedFormats';
import type { FileStorage } from '@/types/storage.types';
import { UserFacingError } from '@/utils/errors';

export const BYTES_PER_MEGABYTE = 1_000_000;
export const LOW_STORAGE_BYTES = 200 * BYTES_PER_MEGABYTE;

const FULL_STORAGE_BYTES = 20 * BYTES_PER_MEGABYTE;

/** Explains a failed write. The platforms' error messages are localized and have no common code. */
export const isStorageFull = (fileStorage: FileStorage): boolean =>
  (fileStorage.getFreeBytes() ?? Infinity) < FULL_STORAGE_BYTES;

/** Throws unless `sizeBytes` can be written without filling the storage. */
export const assertFreeSpace = (fileStorage: FileStorage, sizeBytes: number): void => {
  const freeBytes = fileStorage.getFreeBytes() ?? Infinity;
  const requiredBytes = sizeBytes + FULL_STORAGE_BYTES;
  if (freeBytes >= requiredBytes) return;
  throw new UserFacingError(
    `Insufficient storage: requiredBytes=${requiredBytes}, freeBytes=${freeBytes}`,
    'errors.notEnoughSpace',
    {
      requiredSize: formatByteSize(requiredBytes),
      freeSize: formatByteSize(freeBytes),
    },
  );
};

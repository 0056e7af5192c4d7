import type { Services } from '@/services/createServices';
import { isStorageFull } from '@/services/storage/freeSpace';
import { CancellationError } from '@/utils/errors';

/** Rejects with `error` if it comes from a cancellation or a full phone, and so says nothing about the drive. */
export const rethrowLocalFailure = async ({ fileStorage }: Services, error: unknown): Promise<void> => {
  if (error instanceof CancellationError || (await isStorageFull(fileStorage))) throw error;
};

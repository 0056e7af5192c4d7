import type { Services } from '@/services/createServices';
import type { ExportArchive } from '@/types/export.types';
import type { ExternalDirectory } from '@/types/externalStorage.types';
import { CancellationError, getErrorMessage, UserFacingError } from '@/utils/errors';

/**
 * Moves `archive` into `directory` and resolves to its name there. A native copy cannot be interrupted, so `signal`
 * takes effect when the copy ends, by deleting it.
 */
export const saveArchive = async (
  { fileStorage }: Services,
  archive: ExportArchive,
  directory: ExternalDirectory,
  signal: AbortSignal,
): Promise<string> => {
  let savedName: string;
  try {
    [savedName = archive.fileName] = await directory.copyFromStorage([archive.path]);
  } catch (error) {
    throw new UserFacingError(
      `Archive copy failed: directory=${directory.name}, cause=${getErrorMessage(error)}`,
      'exporting.saveFailed',
      { directoryName: directory.name },
    );
  } finally {
    fileStorage.deleteFile(archive.path);
  }

  if (signal.aborted) {
    directory.listEntries().files.get(savedName)?.delete();
    throw new CancellationError();
  }
  return savedName;
};

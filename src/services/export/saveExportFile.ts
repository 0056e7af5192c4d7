import type { Services } from '@/services/createServices';
import type { ExportFile } from '@/types/export.types';
import type { ExternalDirectory } from '@/types/externalStorage.types';
import { CancellationError, getErrorMessage, UserFacingError } from '@/utils/errors';

/**
 * Moves `file` into `directory` and resolves to its name there. A native copy cannot be interrupted, so `signal`
 * takes effect when the copy ends, by deleting it.
 */
export const saveExportFile = async (
  { fileStorage }: Services,
  file: ExportFile,
  directory: ExternalDirectory,
  signal: AbortSignal,
): Promise<string> => {
  let savedName: string;
  try {
    [savedName = file.fileName] = await directory.copyFromStorage([file.path]);
  } catch (error) {
    throw new UserFacingError(
      `Export copy failed: directory=${directory.name}, cause=${getErrorMessage(error)}`,
      file.saveFailureKey,
      { directoryName: directory.name },
    );
  } finally {
    fileStorage.deleteFile(file.path);
  }

  if (signal.aborted) {
    directory.listEntries().files.get(savedName)?.delete();
    throw new CancellationError();
  }
  return savedName;
};

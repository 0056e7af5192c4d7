import type { Services } from '@/services/createServices';
import type { FileProducer } from '@/types/export.types';
import type { ExternalDirectory } from '@/types/externalStorage.types';
import type { TaskControl } from '@/types/task.types';
import { getErrorMessage, throwIfAborted, UserFacingError } from '@/utils/errors';

const deleteCopies = (directory: ExternalDirectory, fileNames: string[]): void => {
  try {
    const { files } = directory.listEntries();
    for (const fileName of fileNames) files.get(fileName)?.delete();
  } catch {
    // The drive has been removed, which the caller's own error reports.
  }
};

/**
 * Moves each file into `directory` as soon as it is written, so that the phone holds one at a time. A failure or a
 * cancellation deletes the copies. A native copy cannot be interrupted, so a cancellation takes effect when it ends.
 */
export const saveFilesToDirectory = async <Result>(
  { fileStorage }: Services,
  directory: ExternalDirectory,
  { writeFiles, saveFailureKey }: FileProducer<Result>,
  control: TaskControl,
): Promise<{ fileNames: string[]; result: Result }> => {
  const fileNames: string[] = [];
  const moveFile = async (path: string): Promise<void> => {
    try {
      fileNames.push(...(await directory.copyFromStorage([path])));
    } catch (error) {
      throw new UserFacingError(
        `File copy failed: directory=${directory.name}, cause=${getErrorMessage(error)}`,
        saveFailureKey,
        { directoryName: directory.name },
      );
    } finally {
      fileStorage.deleteFile(path);
    }
    throwIfAborted(control.signal);
  };

  try {
    return { fileNames, result: await writeFiles(control, moveFile) };
  } catch (error) {
    deleteCopies(directory, fileNames);
    throw error;
  }
};

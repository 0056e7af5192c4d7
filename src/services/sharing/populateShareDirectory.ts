import type { Services } from '@/services/createServices';

/** Runs `writeFiles` on a new share directory, and deletes the directory if it fails or is cancelled. */
export const populateShareDirectory = async <Result>(
  { fileStorage, temporaryFiles }: Services,
  writeFiles: (directory: string) => Promise<Result>,
): Promise<Result> => {
  const directory = temporaryFiles.createShareDirectoryPath();
  try {
    return await writeFiles(directory);
  } catch (error) {
    fileStorage.deleteDirectory(directory);
    throw error;
  }
};

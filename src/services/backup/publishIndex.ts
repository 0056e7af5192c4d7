import { assertNamesPreserved, formatIndexName, listIndexFiles } from '@/services/backupIndex/backupLayout';
import { computeIndexChecksum } from '@/services/backupIndex/indexDatabase';
import { rethrowLocalFailure } from '@/services/backupIndex/rethrowLocalFailure';
import { copyIndexFile } from '@/services/backupIndex/stageIndex';
import type { Services } from '@/services/createServices';
import type { BackupSource, IndexFile, StagedIndex } from '@/types/backup.types';
import { getErrorMessage, UserFacingError } from '@/utils/errors';

const KEPT_INDEX_COUNT = 3;

/** Version 1 manifests are never deleted. */
const pruneIndexFiles = ({ directory, installationId }: BackupSource, retainedFileNames: string[]): void =>
  listIndexFiles(directory)
    .filter((indexFile) => indexFile.installationId === installationId && indexFile.checksum !== null)
    .filter(({ fileName }) => !retainedFileNames.includes(fileName))
    .slice(KEPT_INDEX_COUNT)
    .forEach(({ file }) => file.delete());

const readIndexBack = async (
  services: Services,
  { directory }: BackupSource,
  fileName: string,
  stagingPath: string,
): Promise<IndexFile> => {
  try {
    const indexFile = listIndexFiles(directory).find((candidate) => candidate.fileName === fileName);
    if (!indexFile) throw new Error(`Index not found after write: fileName=${fileName}`);
    await copyIndexFile(services, indexFile, stagingPath);
    return indexFile;
  } catch (error) {
    await rethrowLocalFailure(services, error);
    throw new UserFacingError(getErrorMessage(error), 'backup.errors.unverified');
  }
};

/**
 * Moves the staged index to the drive under a new name, reads it back to its staging path, and only then deletes the
 * installation's oldest indexes. The phone holds one copy at a time, since it may be almost full.
 */
export const publishIndex = async (
  services: Services,
  source: BackupSource,
  { stagingPath, retainedFileNames }: StagedIndex,
): Promise<IndexFile> => {
  const { fileStorage, temporaryFiles } = services;
  const sequenceNumber = (listIndexFiles(source.directory)[0]?.sequenceNumber ?? 0) + 1;
  const checksum = await computeIndexChecksum(services, stagingPath);
  const fileName = formatIndexName(source.installationId, sequenceNumber, checksum);

  const outputDirectory = temporaryFiles.createStagingPath();
  try {
    await fileStorage.moveFile(stagingPath, `${outputDirectory}/${fileName}`);
    assertNamesPreserved([fileName], await source.directory.copyFromStorage([`${outputDirectory}/${fileName}`]));
  } finally {
    fileStorage.deleteDirectory(outputDirectory);
  }

  const indexFile = await readIndexBack(services, source, fileName, stagingPath);
  pruneIndexFiles(source, retainedFileNames);
  return indexFile;
};

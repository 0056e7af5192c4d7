import {
  createDirectoryCache,
  formatLocation,
  getInstallationDirectoryName,
  listIndexFiles,
} from '@/services/backupIndex/backupLayout';
import {
  createEmptyIndex,
  readIndexSummary,
  withAttachedIndex,
  writeIndexInfo,
} from '@/services/backupIndex/indexDatabase';
import type { Services } from '@/services/createServices';
import { readRevision } from '@/services/database/versionedTables';
import { removeDeletedPhotos } from '@/services/photos/removeDeletedPhotos';
import type { BackupResult, BackupSource, IndexFile, StagedIndex, ValidBackup } from '@/types/backup.types';
import type { ExternalDirectory } from '@/types/externalStorage.types';
import type { TaskControl } from '@/types/task.types';
import { createProgressReporter, SHORT_YIELD_INTERVAL_MS } from '@/utils/createProgressReporter';
import { UserFacingError } from '@/utils/errors';
import { backUpLibraryFiles } from './backUpLibraryFiles';
import { ensureInstallationId, listRestoredDirectoryNames, readReplicaId, writeLastBackup } from './backupStatus';
import { requireValidBackup, stageLatestBackup } from './findBackups';
import { mergeIntoIndex } from './mergeIntoIndex';
import { publishIndex } from './publishIndex';
import { runDriveTask } from './runDriveTask';

/** The share of the progress bar before the files, and again after them. */
const INDEX_FRACTION = 0.03;

interface BaseIndex extends Pick<StagedIndex, 'stagingPath' | 'retainedFileNames'> {
  /** Null if the index is empty or comes from another installation. */
  ownIndexFile: IndexFile | null;
}

/**
 * A phone backs up to its own directory or, failing that, to one that it has restored, whose files it then shares.
 * The picker reopens where it was last used, so the user may pick that directory and not its parent.
 */
const openBackupDirectory = async (
  services: Services,
  pickedDirectory: ExternalDirectory,
): Promise<ExternalDirectory> => {
  const ownName = getInstallationDirectoryName(await ensureInstallationId(services));
  const knownNames = [ownName, ...(await listRestoredDirectoryNames(services))];
  if (pickedDirectory.name === ownName) return pickedDirectory;
  if (listIndexFiles(pickedDirectory).length > 0) {
    if (knownNames.includes(pickedDirectory.name)) return pickedDirectory;
    throw new UserFacingError(
      `Directory belongs to another installation: name=${pickedDirectory.name}`,
      'backup.errors.otherInstallation',
    );
  }
  const { findDirectory, ensureDirectory } = createDirectoryCache(pickedDirectory);
  return ensureDirectory([knownNames.find((name) => findDirectory([name])) ?? ownName]);
};

/** Stages the index to merge into: the installation's latest, else the directory's latest, else an empty one. */
const stageBaseIndex = async (services: Services, source: BackupSource, control: TaskControl): Promise<BaseIndex> => {
  const reportProgress = createProgressReporter(control);
  const indexFiles = listIndexFiles(source.directory);
  const ownFiles = indexFiles.filter(({ installationId }) => installationId === source.installationId);
  const isOwn = ownFiles.length > 0;
  const backup = await stageLatestBackup(services, source, isOwn ? ownFiles : indexFiles, {
    onBatchEnd: () => reportProgress(0),
    skipsRowValidation: isOwn,
  });
  if (backup.status === 'valid' || backup.status === 'newerFormat') {
    const { stagingPath, indexFile, retainedFileNames, damagedFileNames } = requireValidBackup(backup);
    // An index that could not be read this time may be readable later.
    return isOwn
      ? { stagingPath, ownIndexFile: indexFile, retainedFileNames: [...retainedFileNames, ...damagedFileNames] }
      : { stagingPath, ownIndexFile: null, retainedFileNames: [] };
  }

  const stagingPath = services.temporaryFiles.createStagingPath();
  await createEmptyIndex(services, stagingPath);
  return { stagingPath, ownIndexFile: null, retainedFileNames: ownFiles.map(({ fileName }) => fileName) };
};

const updateIndex = (
  services: Services,
  directory: ExternalDirectory,
  { stagingPath, ownIndexFile, retainedFileNames }: BaseIndex,
  control: TaskControl,
): Promise<{ index: StagedIndex; result: BackupResult }> =>
  withAttachedIndex(services, stagingPath, async (indexDatabase) => {
    const isOwnManifest = ownIndexFile?.checksum === null;
    const reportMergeProgress = createProgressReporter(control, SHORT_YIELD_INTERVAL_MS);
    const { conflictCount, newerRowCount } = await mergeIntoIndex(services.database, isOwnManifest, () =>
      reportMergeProgress(INDEX_FRACTION),
    );
    const reportFileProgress = createProgressReporter(control);
    const fileResult = await backUpLibraryFiles(services, indexDatabase, directory, (fraction) =>
      reportFileProgress(INDEX_FRACTION + fraction * (1 - 2 * INDEX_FRACTION)),
    );

    const overwrittenNames = conflictCount > 0 && ownIndexFile ? [ownIndexFile.fileName] : [];
    writeIndexInfo(indexDatabase, {
      createdAt: Date.now(),
      retainedFileNames: [...retainedFileNames, ...overwrittenNames],
    });
    const index = { stagingPath, ...readIndexSummary(indexDatabase) };
    return { index, result: { ...fileResult, newerRowCount, photoCount: index.photoCount } };
  });

/** Backs up, then calls `processBackup` while the new index is still staged. Runs inside `runDriveTask`. */
export const withNewBackup = async <Result>(
  services: Services,
  pickedDirectory: ExternalDirectory,
  control: TaskControl,
  processBackup: (result: BackupResult, backup: ValidBackup) => Promise<Result> | Result,
): Promise<Result> => {
  const { database, fileStorage } = services;
  const directory = await openBackupDirectory(services, pickedDirectory);
  const installationId = await ensureInstallationId(services);
  const source = { directory, installationId, location: formatLocation(pickedDirectory, directory) };
  await removeDeletedPhotos(services);
  const revision = readRevision(database);

  const baseIndex = await stageBaseIndex(services, source, control);
  try {
    const { index, result } = await updateIndex(services, directory, baseIndex, control);
    const indexFile = await publishIndex(services, source, index);
    await writeLastBackup(services, {
      createdAt: index.createdAt,
      location: source.location,
      photoCount: index.photoCount,
      installationId,
      replicaId: readReplicaId(database),
      revision,
      damagedFileCount: result.damage.fileCount,
      damagedPhotoIds: result.damage.photoIds,
    });
    return await processBackup(result, {
      ...source,
      ...index,
      status: 'valid',
      indexFile,
      isRetained: false,
      damagedFileNames: [],
    });
  } finally {
    fileStorage.deleteFile(baseIndex.stagingPath);
  }
};

/** Merges the phone into its previous index, copies the files that the drive lacks, and writes the result as a new index. */
export const createBackup = (
  services: Services,
  pickedDirectory: ExternalDirectory,
  control: TaskControl,
): Promise<BackupResult> =>
  runDriveTask(services, 'backup.errors.writeFailed', () =>
    withNewBackup(services, pickedDirectory, control, (result) => result),
  );

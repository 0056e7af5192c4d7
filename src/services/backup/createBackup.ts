import type { Services } from '@/services/createServices';
import type { BackupManifest, BackupResult } from '@/types/backup.types';
import type { ExternalDirectory } from '@/types/externalStorage.types';
import type { TaskControl } from '@/types/task.types';
import { UserFacingError } from '@/utils/errors';
import {
  assertNamesPreserved,
  createDirectoryIndex,
  formatManifestName,
  getInstallationDirectoryName,
  getPhotoSegments,
  listManifestFiles,
} from './backupLayout';
import { backUpPhotoFiles } from './backUpPhotoFiles';
import { listPhotoRows, readStandaloneRows } from './backupQueries';
import { getInstallationId, writeLastBackup } from './backupStatus';
import { processWithProgress, runDriveTask } from './backupTasks';
import { readBackup } from './findBackups';
import { BACKUP_FORMAT_VERSION } from './parseManifest';

/** The picker reopens where it was last used, so the user may pick an installation's directory and not its parent. */
const openInstallationDirectory = (pickedDirectory: ExternalDirectory, installationId: string): ExternalDirectory => {
  const directoryName = getInstallationDirectoryName(installationId);
  if (pickedDirectory.name === directoryName) return pickedDirectory;
  if (listManifestFiles(pickedDirectory).length > 0) {
    throw new UserFacingError(
      `Directory belongs to another installation: name=${pickedDirectory.name}`,
      'backup.errors.otherInstallation',
    );
  }
  return createDirectoryIndex(pickedDirectory).ensureDirectory([directoryName]);
};

const writeManifest = async (
  { fileStorage, temporaryFiles }: Services,
  directory: ExternalDirectory,
  manifest: BackupManifest,
): Promise<void> => {
  const fileName = formatManifestName((listManifestFiles(directory)[0]?.sequenceNumber ?? 0) + 1);
  const stagingDirectory = temporaryFiles.createStagingPath();
  const stagingPath = `${stagingDirectory}/${fileName}`;
  try {
    fileStorage.writeFile(stagingPath, JSON.stringify(manifest));
    assertNamesPreserved([fileName], await directory.copyFromStorage([stagingPath]));
  } finally {
    fileStorage.deleteDirectory(stagingDirectory);
  }
};

const assertNewestManifestValid = async (directory: ExternalDirectory): Promise<void> => {
  const backup = await readBackup(directory);
  if (backup.status === 'valid' && backup.damagedManifestNames.length === 0) return;
  throw new UserFacingError(`Invalid manifest after write: directory=${directory.name}`, 'backup.errors.unverified');
};

/** Copies the files that the drive lacks, then writes a new manifest and reads it back as a restore would. */
export const createBackup = (
  services: Services,
  pickedDirectory: ExternalDirectory,
  control: TaskControl,
): Promise<BackupResult> =>
  runDriveTask(services, 'backup.errors.writeFailed', async () => {
    const { database, fileStorage } = services;
    const directory = openInstallationDirectory(pickedDirectory, await getInstallationId(services));
    const directoryIndex = createDirectoryIndex(directory);
    const photoRows = listPhotoRows(database);
    const manifest: BackupManifest = {
      formatVersion: BACKUP_FORMAT_VERSION,
      createdAt: Date.now(),
      ...readStandaloneRows(database),
      photos: [],
    };
    const result: BackupResult = { photoCount: photoRows.length, copiedBytes: 0, damagedFiles: [] };

    await processWithProgress(photoRows, control, async (rows) => {
      const photoDirectory = directoryIndex.ensureDirectory(getPhotoSegments(rows.photo.id));
      const { fileSizes, copiedBytes, damagedFiles } = await backUpPhotoFiles(fileStorage, rows, photoDirectory);
      manifest.photos.push({ ...rows, fileSizes });
      result.copiedBytes += copiedBytes;
      result.damagedFiles.push(...damagedFiles);
    });

    await writeManifest(services, directory, manifest);
    await assertNewestManifestValid(directory);
    await writeLastBackup(services, {
      createdAt: manifest.createdAt,
      location: directory === pickedDirectory ? directory.name : `${pickedDirectory.name} / ${directory.name}`,
      photoCount: result.photoCount,
    });
    return result;
  });

import type { Services } from '@/services/createServices';
import { BYTES_PER_MEGABYTE } from '@/services/storage/freeSpace';
import type { FoundBackup, ManifestParseResult, ValidBackup } from '@/types/backup.types';
import type { ExternalDirectory, ExternalFile } from '@/types/externalStorage.types';
import type { TaskControl } from '@/types/task.types';
import { UserFacingError } from '@/utils/errors';
import { hasInstallationName, listManifestFiles } from './backupLayout';
import { processWithProgress, runDriveTask } from './backupTasks';
import { parseManifest } from './parseManifest';

const MAX_MANIFEST_BYTES = 200 * BYTES_PER_MEGABYTE;

const readManifest = async (file: ExternalFile): Promise<ManifestParseResult> => {
  try {
    return file.getSize() > MAX_MANIFEST_BYTES ? { status: 'damaged' } : parseManifest(await file.readBytes());
  } catch {
    return { status: 'damaged' };
  }
};

/** Reads the newest valid manifest of an installation. A newer format has no fallback, since an update can read it. */
export const readBackup = async (directory: ExternalDirectory): Promise<FoundBackup> => {
  const damagedManifestNames: string[] = [];
  for (const { fileName, file } of listManifestFiles(directory)) {
    const result = await readManifest(file);
    if (result.status === 'valid') return { ...result, directory, damagedManifestNames };
    if (result.status === 'newerFormat') return { ...result, directory };
    damagedManifestNames.push(fileName);
  }
  return { status: damagedManifestNames.length > 0 ? 'damaged' : 'incomplete', directory };
};

const listInstallationDirectories = (pickedDirectory: ExternalDirectory): ExternalDirectory[] =>
  listManifestFiles(pickedDirectory).length > 0
    ? [pickedDirectory]
    : [...pickedDirectory.listEntries().directories.values()].filter(hasInstallationName);

const getCreationTime = (backup: FoundBackup): number => (backup.status === 'valid' ? backup.manifest.createdAt : 0);

/** Resolves to one backup for each installation in `pickedDirectory`, newest first. Rejects if there is none. */
export const findBackups = (
  services: Services,
  pickedDirectory: ExternalDirectory,
  control: TaskControl,
): Promise<FoundBackup[]> =>
  runDriveTask(services, 'backup.errors.readFailed', async () => {
    const directories = listInstallationDirectories(pickedDirectory);
    if (directories.length === 0) {
      throw new UserFacingError(`No backup found: directory=${pickedDirectory.name}`, 'backup.errors.notFound');
    }
    const backups: FoundBackup[] = [];
    await processWithProgress(directories, control, async (directory) => {
      backups.push(await readBackup(directory));
    });
    return backups.sort((first, second) => getCreationTime(second) - getCreationTime(first));
  });

/** Throws the cause if `backup` cannot be restored. */
export const requireValidBackup = (backup: FoundBackup): ValidBackup => {
  if (backup.status === 'valid') return backup;
  throw new UserFacingError(
    `Invalid backup: status=${backup.status}, directory=${backup.directory.name}`,
    `backup.errors.${backup.status}`,
  );
};

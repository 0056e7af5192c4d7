import { formatLocation, hasInstallationName, listIndexFiles } from '@/services/backupIndex/backupLayout';
import { stageIndex, type StagingOptions } from '@/services/backupIndex/stageIndex';
import type { Services } from '@/services/createServices';
import type { BackupSource, FoundBackup, IndexFile, ValidBackup } from '@/types/backup.types';
import type { ExternalDirectory } from '@/types/externalStorage.types';
import type { TaskControl } from '@/types/task.types';
import { createProgressReporter, SHORT_YIELD_INTERVAL_MS } from '@/utils/createProgressReporter';
import { UserFacingError } from '@/utils/errors';
import { groupByKey } from '@/utils/groupByKey';
import { runDriveTask } from './runDriveTask';

/** Stages the first valid one of `indexFiles`. A newer format has no fallback, since an update can read it. */
export const stageLatestBackup = async (
  services: Services,
  source: BackupSource,
  indexFiles: IndexFile[],
  options: StagingOptions,
): Promise<FoundBackup> => {
  const damagedFileNames: string[] = [];
  for (const indexFile of indexFiles) {
    const result = await stageIndex(services, source.directory, indexFile, options);
    if (result === 'newerFormat') return { ...source, status: result };
    if (result !== 'damaged')
      return { ...source, ...result, status: 'valid', indexFile, isRetained: false, damagedFileNames };
    damagedFileNames.push(indexFile.fileName);
  }
  return { ...source, status: indexFiles.length > 0 ? 'damaged' : 'incomplete' };
};

/** Deletes the staged indexes of `backups`. */
export const releaseBackups = ({ fileStorage }: Services, backups: FoundBackup[]): void => {
  for (const backup of backups) if (backup.status === 'valid') fileStorage.deleteFile(backup.stagingPath);
};

const listBackupDirectories = (pickedDirectory: ExternalDirectory): ExternalDirectory[] =>
  listIndexFiles(pickedDirectory).length > 0
    ? [pickedDirectory]
    : [...pickedDirectory.listEntries().directories.values()].filter(hasInstallationName);

const listBackupSources = (pickedDirectory: ExternalDirectory): { source: BackupSource; indexFiles: IndexFile[] }[] =>
  listBackupDirectories(pickedDirectory).flatMap((directory) => {
    const location = formatLocation(pickedDirectory, directory);
    const filesByInstallation = groupByKey(listIndexFiles(directory), ({ installationId }) => installationId);
    if (filesByInstallation.size === 0)
      return [{ source: { directory, location, installationId: '' }, indexFiles: [] }];
    return [...filesByInstallation].map(([installationId, indexFiles]) => ({
      source: { directory, location, installationId },
      indexFiles,
    }));
  });

const getSortTime = (backup: FoundBackup): number =>
  backup.status === 'valid' && !backup.isRetained ? backup.createdAt : -1;

/**
 * Resolves to the latest backup of each installation in `pickedDirectory`, newest first, then the earlier ones that
 * these retain. Rejects if there is none. The caller passes the result to `releaseBackups`.
 */
export const findBackups = (
  services: Services,
  pickedDirectory: ExternalDirectory,
  control: TaskControl,
): Promise<FoundBackup[]> =>
  runDriveTask(services, 'backup.errors.readFailed', async () => {
    const sources = listBackupSources(pickedDirectory);
    if (sources.length === 0) {
      throw new UserFacingError(`No backup found: directory=${pickedDirectory.name}`, 'backup.errors.notFound');
    }

    const reportProgress = createProgressReporter(control, SHORT_YIELD_INTERVAL_MS);
    const backups: FoundBackup[] = [];
    try {
      for (const [index, { source, indexFiles }] of sources.entries()) {
        const onBatchEnd = (): Promise<void> => reportProgress((index + 0.5) / sources.length);
        const latestBackup = await stageLatestBackup(services, source, indexFiles, { onBatchEnd });
        backups.push(latestBackup);
        if (latestBackup.status !== 'valid') continue;

        const retainedFiles = indexFiles.filter(({ fileName }) => latestBackup.retainedFileNames.includes(fileName));
        for (const indexFile of retainedFiles) {
          const backup = await stageLatestBackup(services, source, [indexFile], { onBatchEnd });
          if (backup.status === 'valid') backups.push({ ...backup, isRetained: true });
        }
      }
    } catch (error) {
      releaseBackups(services, backups);
      throw error;
    }
    return backups.sort((first, second) => getSortTime(second) - getSortTime(first));
  });

/** Throws the cause if `backup` cannot be restored. */
export const requireValidBackup = (backup: FoundBackup): ValidBackup => {
  if (backup.status === 'valid') return backup;
  throw new UserFacingError(
    `Invalid backup: status=${backup.status}, directory=${backup.directory.name}`,
    `backup.errors.${backup.status}`,
  );
};

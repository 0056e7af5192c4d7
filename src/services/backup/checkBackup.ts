import { sql } from 'drizzle-orm';
import { createDirectoryCache, getPhotoSegments } from '@/services/backupIndex/backupLayout';
import { withAttachedIndex } from '@/services/backupIndex/indexDatabase';
import { forEachRowBatch } from '@/services/backupIndex/mergeSql';
import {
  createDamageReport,
  isSourceFile,
  readPhotoFileSets,
  reportDamagedFiles,
} from '@/services/backupIndex/photoFileSets';
import type { Services } from '@/services/createServices';
import { countRows, selectValues } from '@/services/database/selectValues';
import type { CheckResult, PhotoFile, PhotoFileSet, ValidBackup } from '@/types/backup.types';
import type { Database } from '@/types/storage.types';
import type { TaskControl } from '@/types/task.types';
import { createProgressReporter } from '@/utils/createProgressReporter';
import { backUpPhotoFiles } from './backUpPhotoFiles';
import { readLastBackup, writeLastBackup } from './backupStatus';
import { runDriveTask } from './runDriveTask';

/** Returns the source files that were already damaged on the phone when the backup was made. */
const listUncopiedFiles = ({ files, originalState }: PhotoFileSet): PhotoFile[] =>
  files.filter(
    (file) => !file.copyDigest && isSourceFile(file) && (originalState !== 'freed' || file.kind === 'voice'),
  );

const checkFiles = async (
  services: Services,
  indexDatabase: Database,
  { directory }: ValidBackup,
  control: TaskControl,
): Promise<CheckResult> => {
  const { database } = services;
  const { ensureDirectory } = createDirectoryCache(directory);
  const reportProgress = createProgressReporter(control);
  const result: CheckResult = { fileCount: 0, repairedCount: 0, damage: createDamageReport() };
  const photoCount = countRows(database, sql`backup.photos`);
  let processedCount = 0;
  const onBatchEnd = (): Promise<void> => reportProgress(processedCount / photoCount);

  await forEachRowBatch(database, 'backup.photos', onBatchEnd, async (isInBatch) => {
    const photoIds = selectValues(database, sql`select id as value from backup.photos source where ${isInBatch}`);
    for (const fileSet of readPhotoFileSets(database, 'backup', photoIds)) {
      const files = fileSet.files.filter(({ copyDigest }) => copyDigest);
      const photoDirectory = ensureDirectory(getPhotoSegments(fileSet.photoId));
      const { copiedFiles, missingFiles } = await backUpPhotoFiles(services, files, photoDirectory, 'content');
      result.fileCount += files.length;
      result.repairedCount += copiedFiles.length;
      reportDamagedFiles(result.damage, indexDatabase, fileSet.photoId, [
        ...missingFiles,
        ...listUncopiedFiles(fileSet),
      ]);
      processedCount += 1;
      await onBatchEnd();
    }
  });
  return result;
};

/** Reads and hashes every file of `backup`, deleted photos included, and repairs what the phone still has intact. */
export const checkBackup = (services: Services, backup: ValidBackup, control: TaskControl): Promise<CheckResult> =>
  runDriveTask(services, 'backup.errors.checkFailed', async () => {
    const result = await withAttachedIndex(services, backup.stagingPath, (indexDatabase) =>
      checkFiles(services, indexDatabase, backup, control),
    );
    const lastBackup = await readLastBackup(services);
    if (lastBackup?.installationId !== backup.installationId) return result;

    if (lastBackup.createdAt === backup.createdAt) {
      await writeLastBackup(services, {
        ...lastBackup,
        checkedAt: Date.now(),
        damagedFileCount: result.damage.fileCount,
        damagedPhotoIds: result.damage.photoIds,
      });
    } else if (backup.damagedFileNames.length > 0) {
      await writeLastBackup(services, { ...lastBackup, damagedFileCount: backup.damagedFileNames.length });
    }
    return result;
  });

import type { Services } from '@/services/createServices';
import { insertRows } from '@/services/database/insertRows';
import { appSettings, missionPoints, missions, photoSequences, templates } from '@/services/database/schema';
import { assertFreeSpace } from '@/services/storage/freeSpace';
import type { RestorePlan, RestoreResult, StandaloneRows } from '@/types/backup.types';
import type { Database } from '@/types/storage.types';
import type { TaskControl } from '@/types/task.types';
import { processWithProgress, runDriveTask } from './backupTasks';
import { runPhotoRestoreJob } from './runPhotoRestoreJob';

const RESTORED_TOPICS = ['templates', 'missions', 'photos'] as const;

const insertStandaloneRows = (transaction: Database, rows: StandaloneRows): void => {
  const settingRows = Object.entries(rows.settings).map(([key, value]) => ({ key, value }));
  insertRows(transaction, appSettings, settingRows);
  insertRows(transaction, templates, rows.templates);
  insertRows(transaction, missions, rows.missions);
  insertRows(transaction, missionPoints, rows.missionPoints);
  insertRows(transaction, photoSequences, rows.photoSequences);

};

/** Commits one photo at a time, so a restore that is interrupted keeps its work and the next one adds the rest. */
export const applyRestorePlan = (services: Services, plan: RestorePlan, control: TaskControl): Promise<RestoreResult> =>
  runDriveTask(services, 'backup.errors.readFailed', async () => {
    const { database, fileStorage, changes } = services;
    await assertFreeSpace(fileStorage, plan.sizeBytes);
    database.transaction((transaction) => insertStandaloneRows(transaction, plan));

    const result: RestoreResult = { photoCount: 0, damagedFiles: [...plan.damagedFiles] };
    try {
      await processWithProgress(plan.photoJobs, control, async (job) => {
        const { photoCount, damagedFiles } = await runPhotoRestoreJob(services, job);
        result.photoCount += photoCount;
        result.damagedFiles.push(...damagedFiles);
      });
      return result;
    } finally {
      RESTORED_TOPICS.forEach((topic) => changes.emit(topic));
    }
  });

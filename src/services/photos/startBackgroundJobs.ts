import type { Services } from '@/services/createServices';
import { reportDatabaseDamage } from '@/services/database/databaseDamage';
import { createOriginalHasher } from './createOriginalHasher';
import { removeDeletedPhotosInBackground } from './removeDeletedPhotos';

/** Consecutive edits of a photo share one render. */
export const JOB_DEBOUNCE_MS = 500;

/** Runs pending deletions, renders and hashes now and after each change, until the returned function is called. */
export const startBackgroundJobs = (services: Services): (() => void) => {
  const { changes, renderQueue } = services;
  const hashNextOriginals = createOriginalHasher(services);
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  const runJobs = async (): Promise<void> => {
    try {
      await removeDeletedPhotosInBackground(services);
      if ((await renderQueue.renderNextPhoto()) || (await hashNextOriginals())) scheduleJobs();
    } catch (error) {
      // A rebuild stops the jobs and closes their connection.
      if (!isStopped && !reportDatabaseDamage(services, error, 'background')) throw error;
    }
  };

  const scheduleJobs = (): void => {
    clearTimeout(timer);
    if (!isStopped) timer = setTimeout(() => void runJobs(), JOB_DEBOUNCE_MS);
  };

  scheduleJobs();
  const unsubscribe = changes.subscribe(scheduleJobs);
  return () => {
    isStopped = true;
    clearTimeout(timer);
    unsubscribe();
  };
};

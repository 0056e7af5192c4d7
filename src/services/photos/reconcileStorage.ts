import type { Services } from '@/services/createServices';
import { yieldToEventLoop } from '@/utils/scheduling';
import { recoverPhotos } from './recoverPhotos';
import { purgeExpiredPhotos } from './trash';

/** Start-up maintenance. The render queue resumes renders and deletions by itself. */
export const reconcileStorage = async (services: Services): Promise<void> => {
  await yieldToEventLoop();
  services.temporaryFiles.deleteStaleFiles();
  purgeExpiredPhotos(services);
  await yieldToEventLoop();
  await recoverPhotos(services);
};

import { eq } from 'drizzle-orm';
import type { CoreServices } from '@/services/createServices';
import { photos } from '@/services/database/schema';
import { yieldToEventLoop } from '@/utils/scheduling';
import { deletePhotoRow } from './deletePhotoRow';
import { getPhotoDirectory } from './photoFiles';

/** Removes the directory of each photo marked `deleted`, and its row last, so that an interrupted run resumes. */
export const removeDeletedPhotos = async ({ database, fileStorage }: CoreServices): Promise<void> => {
  for (const { id } of database.select({ id: photos.id }).from(photos).where(eq(photos.status, 'deleted')).all()) {
    try {
      fileStorage.deleteDirectory(getPhotoDirectory(id));
      deletePhotoRow(database, id);
    } catch {
      // The row stays hidden, and the next run retries. One failure must not block the other jobs.
    }
    await yieldToEventLoop();
  }
};

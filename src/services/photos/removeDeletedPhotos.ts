import { and, eq } from 'drizzle-orm';
import type { CoreServices } from '@/services/createServices';
import { photos } from '@/services/database/schema';
import { yieldToEventLoop } from '@/utils/scheduling';
import { getPhotoDirectory } from './photoFiles';

/** Removes the directory of each photo marked `deleted`, and its row last, so that an interrupted run resumes. */
export const removeDeletedPhotos = async ({ database, fileStorage }: CoreServices): Promise<void> => {
  const isDeleted = eq(photos.status, 'deleted');
  for (const { id } of database.select({ id: photos.id }).from(photos).where(isDeleted).all()) {
    try {
      database.transaction((transaction) => {
        // The status is read again because a backup restore can reactivate the photo between iterations.
        const removedRows = transaction
          .delete(photos)
          .where(and(eq(photos.id, id), isDeleted))
          .returning({ id: photos.id })
          .all();
        if (removedRows.length > 0) fileStorage.deleteDirectory(getPhotoDirectory(id));
      });
    } catch {
      // The row stays hidden, and the next run retries. One failure must not block the other jobs.
    }
    await yieldToEventLoop();
  }
};

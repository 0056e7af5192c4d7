import { and, eq } from 'drizzle-orm';
import type { CoreServices } from '@/services/createServices';
import { photos } from '@/services/database/schema';
import { yieldToEventLoop } from '@/utils/scheduling';
import { deletePhotoRow } from './deletePhotoRow';
import { getPhotoDirectory } from './photoFiles';
import { countPhotos } from './photoQueries';

const isPhotoDeleted = eq(photos.status, 'deleted');

const listDeletedPhotos = ({ database }: CoreServices): { id: string }[] =>
  database.select({ id: photos.id }).from(photos).where(isPhotoDeleted).all();

/** Removes the photo's directory, and its row last, so that an interrupted removal resumes. */
const removeDeletedPhoto = async ({ database, fileStorage }: CoreServices, photoId: string): Promise<void> => {
  await yieldToEventLoop();
  try {
    // A restore may have brought the photo back since it was listed.
    if (countPhotos(database, and(eq(photos.id, photoId), isPhotoDeleted)) === 0) return;
    fileStorage.deleteDirectory(getPhotoDirectory(photoId));
    deletePhotoRow(database, photoId);
  } catch {
    // The row stays hidden, and the next run retries. One failure must not block the other jobs.
  }
};

/** For a caller that holds `photoFileLock`. */
export const removeDeletedPhotos = async (services: CoreServices): Promise<void> => {
  for (const { id } of listDeletedPhotos(services)) await removeDeletedPhoto(services, id);
};

/** Takes `photoFileLock` for one photo at a time, so that a share or a move does not wait for the whole trash. */
export const removeDeletedPhotosInBackground = async (services: CoreServices): Promise<void> => {
  for (const { id } of listDeletedPhotos(services)) {
    await services.photoFileLock.runExclusively(() => removeDeletedPhoto(services, id));
  }
};

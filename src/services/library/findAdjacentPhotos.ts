import type { Services } from '@/services/createServices';
import { findPhoto } from '@/services/photos/photoQueries';
import type { LibraryCriteria } from '@/types/library.types';
import type { PhotoList } from '@/types/navigation.types';
import type { Database } from '@/types/storage.types';
import { FIRST_PAGE_SIZE, readLibraryPage } from './readLibraryPage';

export interface AdjacentPhotos {
  previousPhotoId: string | null;
  nextPhotoId: string | null;
}

/** Returns the first ids of the result, up to at least the one that follows `photoId`. */
const listLeadingPhotoIds = (database: Database, criteria: LibraryCriteria, photoId: string): string[] => {
  if (findPhoto(database, photoId)?.status !== 'active') return [];
  for (let limit = FIRST_PAGE_SIZE; ; limit *= 2) {
    const { photos, hasMore } = readLibraryPage(database, criteria, limit);
    const photoIds = photos.map(({ id }) => id);
    if (!hasMore || photoIds.slice(0, -1).includes(photoId)) return photoIds;
  }
};

export const findAdjacentPhotos = ({ database }: Services, list: PhotoList, photoId: string): AdjacentPhotos => {
  const photoIds = 'photoIds' in list ? list.photoIds : listLeadingPhotoIds(database, list.criteria, photoId);
  const index = photoIds.indexOf(photoId);
  if (index === -1) return { previousPhotoId: null, nextPhotoId: null };
  return { previousPhotoId: photoIds[index - 1] ?? null, nextPhotoId: photoIds[index + 1] ?? null };
};

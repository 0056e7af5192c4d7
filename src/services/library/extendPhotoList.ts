import type { Services } from '@/services/createServices';
import type { PhotoList } from '@/types/navigation.types';
import { FIRST_PAGE_SIZE, readLibraryPage } from './readLibraryPage';

/** Appends the next photos that match `criteria`. A listed photo stays, even if an edit has made it stop matching. */
export const extendPhotoList = ({ database }: Services, { photoIds, criteria }: Required<PhotoList>): PhotoList => {
  const { photos, hasMore } = readLibraryPage(database, criteria, photoIds.length + FIRST_PAGE_SIZE);
  return {
    photoIds: [...new Set([...photoIds, ...photos.map(({ id }) => id)])],
    criteria: hasMore ? criteria : undefined,
  };
};

import type { Photo } from '@/types/photo.types';

/** Returns the stamped image to show in place of an original that is damaged or freed, or null if there is none. */
export const findSubstituteImagePath = ({
  originalState,
  stampedPath,
  thumbnailPath,
}: Pick<Photo, 'originalState' | 'stampedPath' | 'thumbnailPath'>): string | null =>
  ({ present: null, damaged: stampedPath, freed: thumbnailPath })[originalState];

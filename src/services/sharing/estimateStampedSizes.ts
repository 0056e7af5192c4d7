import type { Photo } from '@/types/photo.types';
import type { FileStorage } from '@/types/storage.types';

interface StampedSizes {
  stampedBytes: number;
  /** The part of `stampedBytes` that is not on disk yet. */
  pendingRenderBytes: number;
}

/** Sums the sizes of the stamped JPEGs. A photo that has never been rendered counts as the size of its original. */
export const estimateStampedSizes = (
  fileStorage: FileStorage,
  photos: Pick<Photo, 'stampedSize' | 'originalPath'>[],
): StampedSizes => {
  let renderedBytes = 0;
  let pendingRenderBytes = 0;
  for (const { stampedSize, originalPath } of photos) {
    if (stampedSize === null) pendingRenderBytes += fileStorage.getFileSize(originalPath) ?? 0;
    else renderedBytes += stampedSize;
  }
  return { stampedBytes: renderedBytes + pendingRenderBytes, pendingRenderBytes };
};

import { getPhotoDirectory, ORIGINAL_FILE_NAME } from '@/services/photos/photoFiles';
import type { FileStorage } from '@/types/storage.types';
import { isCompleteJpeg } from '@/utils/jpegSegments';

/**
 * Moves a capture that an earlier launch staged into `photos/`, where `recoverPhotos` finds it. The image can be
 * truncated, because Android copies the camera's file if it cannot rename it.
 */
export const recoverStagedCapture = async (
  fileStorage: FileStorage,
  photoId: string,
  stagingDirectory: string,
): Promise<void> => {
  const imagePath = `${stagingDirectory}/${ORIGINAL_FILE_NAME}`;
  if (fileStorage.getFileSize(imagePath) === null) return;
  if (isCompleteJpeg(await fileStorage.readFile(imagePath))) {
    await fileStorage.moveDirectory(stagingDirectory, getPhotoDirectory(photoId));
  }
};

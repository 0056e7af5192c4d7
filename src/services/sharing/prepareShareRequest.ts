import type { Services } from '@/services/createServices';
import { reservePhotoNames } from '@/services/fileNames/reservePhotoNames';
import { findPhotoDraft, getPhoto } from '@/services/photos/photoQueries';
import { assertFreeSpace } from '@/services/storage/freeSpace';
import type { Photo } from '@/types/photo.types';
import type { SharedFile, ShareRequest } from '@/types/storage.types';
import type { TaskControl } from '@/types/task.types';
import { throwIfAborted, UserFacingError } from '@/utils/errors';
import { populateShareDirectory } from './populateShareDirectory';

export const MAX_SHARED_PHOTO_COUNT = 100;

const copyStampedFiles = async (
  { database, fileStorage, renderQueue }: Services,
  sharedPhotos: Photo[],
  directory: string,
  { signal, onProgress }: TaskControl,
): Promise<ShareRequest> => {
  const photoIds = sharedPhotos.map(({ id }) => id);
  const getName = await reservePhotoNames(database, photoIds);
  const files: SharedFile[] = [];
  const messageLines: string[] = [];

  for (const photoId of photoIds) {
    const photo = await renderQueue.ensureRendered(photoId);
    const fileName = `${getName(photoId).baseName}.jpg`;
    await fileStorage.copyFile(photo.stampedPath, `${directory}/${fileName}`);
    throwIfAborted(signal);
    files.push({ uri: fileStorage.getUri(`${directory}/${fileName}`), fileName });
    if (photo.note !== '') messageLines.push(photoIds.length === 1 ? photo.note : `${fileName}: ${photo.note}`);
    onProgress(files.length / photoIds.length);
  }
  return { files, mimeType: 'image/jpeg', message: messageLines.join('\n') };
};

/** Copies the current stamped JPEG of each active photo to a share directory, and collects the notes as text. */
export const prepareShareRequest = async (
  services: Services,
  photoIds: string[],
  control: TaskControl,
): Promise<ShareRequest> => {
  if (photoIds.length > MAX_SHARED_PHOTO_COUNT) {
    throw new UserFacingError(
      `Too many photos to share: photoCount=${photoIds.length}, maxCount=${MAX_SHARED_PHOTO_COUNT}`,
      'exporting.tooManyToShare',
      { photoCount: photoIds.length, maxCount: MAX_SHARED_PHOTO_COUNT },
    );
  }
  const { database, fileStorage } = services;
  // Photo Detail shows the note and the annotation of a draft, which the stamped JPEG would lack.
  const draftPhotoId = photoIds.find((photoId) => findPhotoDraft(database, photoId));
  if (draftPhotoId !== undefined) {
    throw new UserFacingError(`Photo has a draft: photoId=${draftPhotoId}`, 'photo.finishSurveyToShare');
  }
  const activePhotos = photoIds.map((id) => getPhoto(database, id)).filter(({ status }) => status === 'active');
  // A photo that has never been rendered needs a stamped JPEG and its copy, each about the size of its original.
  const requiredBytes = activePhotos
    .map(({ stampedSize, originalPath }) => stampedSize ?? 2 * (fileStorage.getFileSize(originalPath) ?? 0))
    .reduce((sum, sizeBytes) => sum + sizeBytes, 0);
  await assertFreeSpace(fileStorage, requiredBytes);
  return populateShareDirectory(services, (directory) => copyStampedFiles(services, activePhotos, directory, control));
};

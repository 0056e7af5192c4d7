import type { Services } from '@/services/createServices';
import { getPhoto } from '@/services/photos/photoQueries';
import type { SharedFile, ShareRequest } from '@/types/storage.types';
import type { TaskControl } from '@/types/task.types';
import { throwIfAborted } from '@/utils/errors';

/** Copies the current stamped JPEG of each active photo to a share directory, and collects the notes as text. */
export const prepareShareRequest = async (
  { database, fileStorage, temporaryFiles, renderQueue }: Services,
  photoIds: string[],
  { signal, onProgress }: TaskControl,
): Promise<ShareRequest> => {
  const activePhotoIds = photoIds.filter((photoId) => getPhoto(database, photoId).status === 'active');
  const directory = temporaryFiles.createShareDirectoryPath();
  const files: SharedFile[] = [];
  const messageLines: string[] = [];

  for (const photoId of activePhotoIds) {
    const photo = await renderQueue.ensureRendered(photoId);
    throwIfAborted(signal);
    const fileName = `${files.length + 1}_${photo.localDate}.jpg`;
    await fileStorage.copyFile(photo.stampedPath, `${directory}/${fileName}`);
    files.push({ uri: fileStorage.getUri(`${directory}/${fileName}`), fileName });
    if (photo.note !== '') messageLines.push(activePhotoIds.length === 1 ? photo.note : `${fileName}: ${photo.note}`);
    onProgress(files.length / activePhotoIds.length);
  }
  return { files, mimeType: 'image/jpeg', message: messageLines.join('\n') };
};

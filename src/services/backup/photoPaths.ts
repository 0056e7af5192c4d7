import { CAPTURE_FILE_NAME, getPhotoDirectory } from '@/services/photos/photoFiles';
import { getFileName } from '@/services/storage/getFileName';
import type { PhotoRows, RestorableFile } from '@/types/backup.types';
import type { Photo } from '@/types/photo.types';

/** Returns the paths of the photo's files that the app cannot generate again. */
export const listIrreplaceablePaths = ({ photo, voiceNote, draft }: PhotoRows): string[] =>
  [photo.originalPath, voiceNote?.path, draft?.voiceNote?.path].filter((path) => path !== undefined);

/** Returns the paths of the photo's current files, without superseded revisions. */
export const listPhotoPaths = (rows: PhotoRows): string[] => {
  const { id, stampedPath, thumbnailPath } = rows.photo;
  const generatedPaths = [`${getPhotoDirectory(id)}/${CAPTURE_FILE_NAME}`, stampedPath, thumbnailPath];
  return [...new Set([...listIrreplaceablePaths(rows), ...generatedPaths.filter((path) => path !== null)])];
};

export const includesPath = (files: RestorableFile[], path: string | null): boolean =>
  path !== null && files.some(({ fileName }) => fileName === getFileName(path));

/** A photo is restorable as long as one of its two full-size images is. */
export const includesImage = (files: RestorableFile[], photo: Photo): boolean =>
  includesPath(files, photo.originalPath) || includesPath(files, photo.stampedPath);

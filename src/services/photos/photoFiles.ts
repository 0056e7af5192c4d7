import { v4 as createUuid } from 'uuid';
import type { FileStorage } from '@/types/storage.types';

export const PHOTOS_DIRECTORY = 'photos';
export const ORIGINAL_FILE_NAME = 'original.jpg';
export const CAPTURE_FILE_NAME = 'capture.json';

const REVISED_FILE_EXTENSIONS = { stamped: 'jpg', thumbnail: 'jpg', voice: 'm4a' } as const;

type RevisedFileKind = keyof typeof REVISED_FILE_EXTENSIONS;

export const getPhotoDirectory = (photoId: string): string => `${PHOTOS_DIRECTORY}/${photoId}`;

/** Returns a new path for each revision, so that no file is overwritten. */
export const createRevisionPath = (photoId: string, kind: RevisedFileKind): string =>
  `${getPhotoDirectory(photoId)}/${kind}-${createUuid()}.${REVISED_FILE_EXTENSIONS[kind]}`;

/** Returns the paths of the photo's files of `kinds`, whether or not a row refers to them. */
export const listRevisionPaths = (
  fileStorage: FileStorage,
  photoId: string,
  kinds: readonly RevisedFileKind[],
): string[] => {
  const directory = getPhotoDirectory(photoId);
  return fileStorage
    .listDirectory(directory)
    .filter((fileName) => kinds.some((kind) => fileName.startsWith(`${kind}-`)))
    .map((fileName) => `${directory}/${fileName}`);
};

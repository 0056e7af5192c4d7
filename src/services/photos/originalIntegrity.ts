import { eq } from 'drizzle-orm';
import type { CoreServices } from '@/services/createServices';
import { photos } from '@/services/database/schema';
import type { Photo } from '@/types/photo.types';
import type { FileStorage } from '@/types/storage.types';
import { isCompleteJpeg, isJpeg } from '@/utils/jpegSegments';

export type OriginalDigest = Pick<Photo, 'originalSize' | 'originalSha256'>;

type VerifiablePhoto = OriginalDigest & Pick<Photo, 'id' | 'originalPath' | 'originalState'>;

/** Measures a new capture. A truncated JPEG gets no digest, so `readIntactOriginal` finds it damaged. */
export const computeOriginalDigest = async (
  { fileStorage, computeSha256 }: CoreServices,
  path: string,
): Promise<OriginalDigest> => {
  const bytes = await fileStorage.readFile(path);
  return isJpeg(bytes) && !isCompleteJpeg(bytes)
    ? { originalSize: null, originalSha256: null }
    : { originalSize: bytes.length, originalSha256: await computeSha256(bytes) };
};

/** A check that reads no content. False means that the original is missing or has changed. */
export const hasExpectedOriginalSize = (fileStorage: FileStorage, photo: VerifiablePhoto): boolean => {
  const size = fileStorage.getFileSize(photo.originalPath);
  return size !== null && size === (photo.originalSize ?? size);
};

/**
 * Resolves to the original's content, or to null if it is missing or damaged, and updates `originalState`. An original
 * without a digest is given one if it is a complete JPEG. `photo` must not be `freed`.
 */
export const readIntactOriginal = async (
  services: CoreServices,
  photo: VerifiablePhoto,
): Promise<Uint8Array | null> => {
  const { database, fileStorage, computeSha256, changes } = services;
  const exists = fileStorage.getFileSize(photo.originalPath) !== null;
  const bytes = exists ? await fileStorage.readFile(photo.originalPath) : new Uint8Array();
  const digest = { originalSize: bytes.length, originalSha256: await computeSha256(bytes) };
  const isIntact =
    photo.originalSha256 === null ? isCompleteJpeg(bytes) : digest.originalSha256 === photo.originalSha256;
  const originalState = isIntact ? 'present' : 'damaged';

  if (isIntact && photo.originalSha256 === null)
    database.update(photos).set(digest).where(eq(photos.id, photo.id)).run();
  if (originalState !== photo.originalState) {
    database.update(photos).set({ originalState }).where(eq(photos.id, photo.id)).run();
    changes.emit('photos');
  }
  return isIntact ? bytes : null;
};

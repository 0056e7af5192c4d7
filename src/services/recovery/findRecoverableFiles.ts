import { v4 as createUuid } from 'uuid';
import type { Services } from '@/services/createServices';
import { listRevisionPaths } from '@/services/photos/photoFiles';
import { computeCrc32 } from '@/services/storage/computeCrc32';
import type { Photo, VoiceNote } from '@/types/photo.types';
import { isCompleteJpeg } from '@/utils/jpegSegments';
import { VOICE_BYTES_PER_SECOND } from '@/utils/voiceBitRate';

/** Resolves to a voice note for the longest recording in the photo's directory. Its duration is estimated from its size. */
export const findRecoverableVoiceNote = async (
  { fileStorage, computeSha256 }: Services,
  { id: photoId, createdAt }: Pick<Photo, 'id' | 'createdAt'>,
): Promise<VoiceNote | null> => {
  const getSize = (path: string): number => fileStorage.getFileSize(path) ?? 0;
  const [path] = listRevisionPaths(fileStorage, photoId, ['voice']).sort(
    (first, second) => getSize(second) - getSize(first),
  );
  if (path === undefined) return null;

  const durationSec = Math.max(1, Math.round(getSize(path) / VOICE_BYTES_PER_SECOND));
  return {
    id: createUuid(),
    photoId,
    path,
    durationSec,
    createdAt,
    sha256: await computeSha256(await fileStorage.readFile(path)),
  };
};

/** Reads the whole file only if it does not end with an end-of-image marker. */
const isCompleteJpegFile = async ({ fileStorage }: Services, path: string): Promise<boolean> => {
  const sizeBytes = fileStorage.getFileSize(path) ?? 0;
  if (sizeBytes < 2) return false;
  const [firstByte, secondByte] = fileStorage.readFileRange(path, sizeBytes - 2, 2);
  return (firstByte === 0xff && secondByte === 0xd9) || isCompleteJpeg(await fileStorage.readFile(path));
};

/** If the original is missing or truncated and a stamped JPEG survives, resolves to the columns that keep the latter. */
export const findRecoverableRender = async (
  services: Services,
  photoId: string,
  originalPath: string,
): Promise<Partial<Photo> | null> => {
  const { fileStorage, computeSha256 } = services;
  const [stampedPath] = listRevisionPaths(fileStorage, photoId, ['stamped']);
  if (stampedPath === undefined || (await isCompleteJpegFile(services, originalPath))) return null;

  const jpeg = await fileStorage.readFile(stampedPath);
  if (!isCompleteJpeg(jpeg)) return null;
  return {
    originalState: 'damaged',
    stampedPath,
    thumbnailPath: listRevisionPaths(fileStorage, photoId, ['thumbnail'])[0] ?? null,
    stampedSize: jpeg.length,
    stampedCrc32: await computeCrc32(jpeg),
    stampedSha256: await computeSha256(jpeg),
  };
};

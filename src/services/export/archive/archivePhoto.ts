import { eq } from 'drizzle-orm';
import { strToU8 } from 'fflate';
import type { Services } from '@/services/createServices';
import { photos } from '@/services/database/schema';
import { readIntactOriginal } from '@/services/photos/originalIntegrity';
import { getPhoto } from '@/services/photos/photoQueries';
import type { PhotoEntry } from '@/types/export.types';
import { invalidateStamps } from '../restampPhotos';
import type { PartWriter } from './createPartWriter';
import { inspectPhotoFiles, omitFile } from './inspectPhotoFiles';
import { findIncludedPath, getArchivePath } from './photoEntries';

/** The stored CRC-32 is used only for content that has the stored SHA-256, which the phone computes natively. */
const addStampedJpeg = async (
  { fileStorage, computeSha256 }: Services,
  writer: PartWriter,
  entry: PhotoEntry,
): Promise<'added' | 'damaged' | 'oversized'> => {
  const { stampedPath, stampedCrc32, stampedSha256 } = entry.photo;
  if (stampedPath === null || stampedCrc32 === null) return 'damaged';
  const bytes = await fileStorage.readFile(stampedPath);
  if (bytes.length > (entry.sizeLimits.maxFileSizeBytes ?? Infinity)) return 'oversized';
  const sha256 = await computeSha256(bytes);
  if (sha256 !== stampedSha256) return 'damaged';
  await writer.addFile(getArchivePath(entry, 'image'), bytes, { crc32: stampedCrc32, sha256 });
  return 'added';
};

const addOtherFiles = async (services: Services, writer: PartWriter, entry: PhotoEntry): Promise<PhotoEntry> => {
  const { photo, voiceNote } = entry;
  const notePath = findIncludedPath(entry, 'note');
  if (notePath) await writer.addFile(notePath, strToU8(photo.note));

  const voicePath = findIncludedPath(entry, 'voice');
  if (voicePath && voiceNote) await writer.addFile(voicePath, await services.fileStorage.readFile(voiceNote.path));

  const originalPath = findIncludedPath(entry, 'original');
  if (!originalPath) return entry;
  const originalBytes = await readIntactOriginal(services, photo);
  if (!originalBytes) return omitFile(entry, 'original', 'damaged');
  await writer.addFile(originalPath, originalBytes, { sha256: photo.originalSha256 ?? undefined });
  return entry;
};

/**
 * Adds the files of an inspected `entry`, and resolves to it without those that turn out to be damaged. A stamped JPEG
 * that is damaged or larger than `maxFileSizeBytes` is rendered again, once.
 */
export const archivePhoto = async (services: Services, writer: PartWriter, entry: PhotoEntry): Promise<PhotoEntry> => {
  if (entry.includedKinds.length === 0) return entry;
  if ((await addStampedJpeg(services, writer, entry)) === 'added') {
    return addOtherFiles(services, writer, entry);
  }

  invalidateStamps(services.database, eq(photos.id, entry.photo.id));
  const renderedEntry = await inspectPhotoFiles(services, {
    ...entry,
    photo: getPhoto(services.database, entry.photo.id),
  });
  const outcome = await addStampedJpeg(services, writer, renderedEntry);
  return outcome === 'added' ? addOtherFiles(services, writer, renderedEntry) : omitFile(entry, 'image', outcome);
};

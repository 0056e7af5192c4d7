import type { Services } from '@/services/createServices';
import { readPhotoFile } from '@/services/photos/photoFiles';
import { findVoiceNote } from '@/services/photos/photoQueries';
import type { ArchivedPhoto } from '@/types/export.types';
import type { ArchiveWriter } from './createArchiveWriter';

interface PhotoEntryRequest {
  photoId: string;
  baseName: string;
  includesOriginal: boolean;
}

/** Adds a photo's current stamped JPEG, its notes and optionally its original to `archive`. */
export const archivePhoto = async (
  { database, fileStorage, renderQueue }: Services,
  archive: ArchiveWriter,
  { photoId, baseName, includesOriginal }: PhotoEntryRequest,
): Promise<ArchivedPhoto> => {
  const photo = await renderQueue.ensureRendered(photoId);
  const readFile = (path: string): Promise<Uint8Array> => readPhotoFile(fileStorage, photo, path);

  const imagePath = `photos/${baseName}.jpg`;
  const storedChecksums = { crc32: photo.stampedCrc32, sha256: photo.stampedSha256 };
  await archive.addFile(imagePath, await readFile(photo.stampedPath), storedChecksums);

  if (photo.note !== '') await archive.addText(`notes/${baseName}.txt`, photo.note);

  const storedVoiceNote = photo.voiceNoteId === null ? null : findVoiceNote(database, photoId);
  const voicePath = `notes/${baseName}.m4a`;
  if (storedVoiceNote) await archive.addFile(voicePath, await readFile(storedVoiceNote.path));

  const originalPath = includesOriginal ? `originals/${baseName}.jpg` : null;
  if (originalPath !== null) await archive.addFile(originalPath, await readFile(photo.originalPath));

  const voiceNote = storedVoiceNote && { path: voicePath, durationSec: storedVoiceNote.durationSec };
  return { photo, baseName, imagePath, originalPath, voiceNote };
};

import { isInList } from '@/services/database/conditions';
import { voiceNotes } from '@/services/database/schema';
import { reservePhotoNames } from '@/services/fileNames/reservePhotoNames';
import type { DeliveredFileKind } from '@/types/delivery.types';
import type { PhotoEntry } from '@/types/export.types';
import type { Photo, VoiceNote } from '@/types/photo.types';
import type { Database } from '@/types/storage.types';
import { mapInBatches } from '@/utils/mapInBatches';

const FILE_LOCATIONS: Record<DeliveredFileKind, { directory: string; extension: string }> = {
  image: { directory: 'photos', extension: 'jpg' },
  note: { directory: 'notes', extension: 'txt' },
  voice: { directory: 'notes', extension: 'm4a' },
  original: { directory: 'originals', extension: 'jpg' },
};

/** Returns a path from the archive's root. */
export const getArchivePath = ({ relativePath }: Pick<PhotoEntry, 'relativePath'>, kind: DeliveredFileKind): string =>
  `${FILE_LOCATIONS[kind].directory}/${relativePath}.${FILE_LOCATIONS[kind].extension}`;

/** Returns null if the archive has no such file for `entry`. */
export const findIncludedPath = (entry: PhotoEntry, kind: DeliveredFileKind): string | null =>
  entry.includedKinds.includes(kind) ? getArchivePath(entry, kind) : null;

export const listFileKinds = (
  { note, voiceNoteId }: Pick<Photo, 'note' | 'voiceNoteId'>,
  includesOriginal: boolean,
): DeliveredFileKind[] => {
  const kinds: DeliveredFileKind[] = ['image'];
  if (note !== '') kinds.push('note');
  if (voiceNoteId !== null) kinds.push('voice');
  if (includesOriginal) kinds.push('original');
  return kinds;
};

/** Reserves the names of `photos`, and lists the files that each should have. No file is read. */
export const reservePhotoEntries = async (
  database: Database,
  photos: Photo[],
  includesOriginals: boolean,
  yieldIfBusy: () => Promise<void>,
): Promise<PhotoEntry[]> => {
  const getName = await reservePhotoNames(
    database,
    photos.map(({ id }) => id),
    yieldIfBusy,
  );
  const buildEntries = (batch: Photo[]): PhotoEntry[] => {
    const voiceNoteIds = batch.flatMap(({ voiceNoteId }) => voiceNoteId ?? []);
    const recordings: VoiceNote[] = database
      .select()
      .from(voiceNotes)
      .where(isInList(voiceNotes.id, voiceNoteIds))
      .all();
    return batch.map((photo) => ({
      ...getName(photo.id),
      photo,
      voiceNote: recordings.find(({ id }) => id === photo.voiceNoteId) ?? null,
      includedKinds: listFileKinds(photo, includesOriginals),
      problems: [],
    }));
  };
  return mapInBatches(photos, buildEntries, yieldIfBusy);
};

import type { DeliveredFileKind } from '@/types/delivery.types';
import type { PhotoEntry } from '@/types/export.types';
import type { Photo } from '@/types/photo.types';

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

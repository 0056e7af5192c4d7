import { strToU8 } from 'fflate';
import type { Services } from '@/services/createServices';
import { hasExpectedOriginalSize } from '@/services/photos/originalIntegrity';
import { hasCurrentRender, isRenderedWithLimits } from '@/services/photos/renderPhoto';
import type { DeliveredFileKind } from '@/types/delivery.types';
import type { FileProblem, PhotoEntry } from '@/types/export.types';
import type { Photo } from '@/types/photo.types';
import { UserFacingError } from '@/utils/errors';

/** Records that a file cannot be delivered. Without its image, none of a photo's files is. */
export const omitFile = (entry: PhotoEntry, kind: DeliveredFileKind, reason: FileProblem['reason']): PhotoEntry =>
  kind === 'image'
    ? { ...entry, includedKinds: [], problems: [{ kind, reason }] }
    : {
        ...entry,
        includedKinds: entry.includedKinds.filter((includedKind) => includedKind !== kind),
        problems: [...entry.problems, { kind, reason }],
      };

/** Resolves to null if the original is damaged and no stamped JPEG is left. */
const ensureStampedJpeg = async (services: Services, { photo, sizeLimits }: PhotoEntry): Promise<Photo | null> => {
  const { fileStorage, renderQueue } = services;
  const isReady =
    isRenderedWithLimits(photo, sizeLimits) &&
    hasExpectedOriginalSize(fileStorage, photo) &&
    hasCurrentRender(fileStorage, photo);
  // The queue would read the row again, which for thousands of photos is a quarter of the export's time.
  if (isReady) return photo;
  try {
    return await renderQueue.ensureRendered(photo.id);
  } catch (error) {
    if (error instanceof UserFacingError && error.messageKey === 'photoFiles.damagedError') return null;
    throw error;
  }
};

/** Renders the stamped JPEG if it is outdated, and finds the problems that show without reading the files. */
export const inspectPhotoFiles = async (services: Services, entry: PhotoEntry): Promise<PhotoEntry> => {
  if (entry.photo.originalState === 'freed') return omitFile(entry, 'image', 'freed');
  const photo = await ensureStampedJpeg(services, entry);
  if (!photo) return omitFile(entry, 'image', 'damaged');

  let inspectedEntry: PhotoEntry = { ...entry, photo };
  if (photo.originalState === 'damaged') {
    const reason = photo.renderedRevision < photo.stampRevision ? 'outdatedCopy' : 'lastGoodCopy';
    inspectedEntry.problems = [{ kind: 'image', reason }, ...entry.problems.filter(({ kind }) => kind !== 'image')];
    if (entry.includedKinds.includes('original')) inspectedEntry = omitFile(inspectedEntry, 'original', 'damaged');
  }
  const hasVoiceFile = entry.voiceNote !== null && Boolean(services.fileStorage.getFileSize(entry.voiceNote.path));
  return entry.includedKinds.includes('voice') && !hasVoiceFile
    ? omitFile(inspectedEntry, 'voice', 'missing')
    : inspectedEntry;
};

/** `entry` has been inspected, and `kind` is one of its `includedKinds`. */
export const measureFile = (
  { fileStorage }: Services,
  { photo, voiceNote }: PhotoEntry,
  kind: DeliveredFileKind,
): number => {
  switch (kind) {
    case 'image':
      return photo.stampedSize ?? 0;
    case 'note':
      return strToU8(photo.note).length;
    case 'voice':
      return (voiceNote && fileStorage.getFileSize(voiceNote.path)) ?? 0;
    case 'original':
      return photo.originalSize ?? fileStorage.getFileSize(photo.originalPath) ?? 0;
  }
};

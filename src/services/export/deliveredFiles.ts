import { and, eq } from 'drizzle-orm';
import { isInList } from '@/services/database/conditions';
import { deliveredFiles } from '@/services/database/schema';
import type { DeliveredFile } from '@/types/delivery.types';
import type { FileChange, PhotoEntry, WrittenArchive } from '@/types/export.types';
import type { Photo } from '@/types/photo.types';
import type { Database } from '@/types/storage.types';
import { mapInBatches } from '@/utils/mapInBatches';
import { getArchivePath, listFileKinds } from './archive/photoEntries';
import { buildWithdrawnCondition } from './exportQueries';

/** Returns the path under which the office holds each of `photos` for its mission, by photo id. */
export const listDeliveredImagePaths = (database: Database, photos: Photo[]): [string, string][] => {
  const missionIdsByPhoto = new Map(photos.map(({ id, missionId }) => [id, missionId ?? '']));
  return database
    .select()
    .from(deliveredFiles)
    .where(and(isInList(deliveredFiles.photoId, [...missionIdsByPhoto.keys()]), eq(deliveredFiles.kind, 'image')))
    .all()
    .filter(({ photoId, missionId }) => missionIdsByPhoto.get(photoId) === missionId)
    .map(({ photoId, path }) => [photoId, path]);
};

/** `entry` is that of the photo of `file`, if it is in the archive. Returns null if `file` is still valid. */
const findChange = (
  { checksumsByPath }: WrittenArchive,
  file: DeliveredFile,
  entry?: PhotoEntry,
): FileChange | null => {
  const currentPath =
    entry && listFileKinds(entry.photo, true).includes(file.kind) ? getArchivePath(entry, file.kind) : null;
  const sha256 = checksumsByPath.get(file.path);
  if (currentPath === file.path) {
    const hasNewContent = sha256 !== undefined && file.sha256 !== null && sha256 !== file.sha256;
    return hasNewContent ? { file, kind: 'replaced', newPath: null } : null;
  }
  if (sha256 !== undefined) return { file, kind: 'replaced', newPath: currentPath };
  return { file, kind: currentPath === null ? 'deleted' : 'renamed', newPath: currentPath };
};

/** Lists the delivered files that `archive` renames or replaces, and those whose photo has left its missions. */
export const listFileChanges = async (
  database: Database,
  archive: WrittenArchive,
  yieldIfBusy: () => Promise<void>,
): Promise<FileChange[]> => {
  const archivedEntries = archive.entries.filter(({ includedKinds }) => includedKinds.length > 0);
  const entriesByPhotoId = new Map(archivedEntries.map((entry) => [entry.photo.id, entry]));
  const listChanges = (files: DeliveredFile[]): FileChange[] =>
    files.flatMap((file) => findChange(archive, file, entriesByPhotoId.get(file.photoId)) ?? []);

  const listEntryChanges = (photoIds: string[]): FileChange[] =>
    listChanges(database.select().from(deliveredFiles).where(isInList(deliveredFiles.photoId, photoIds)).all());
  const entryChanges = await mapInBatches([...entriesByPhotoId.keys()], listEntryChanges, yieldIfBusy);

  const isWithdrawn = buildWithdrawnCondition(archive.scope, archive.content.missions);
  const withdrawnFiles = database.select().from(deliveredFiles).where(isWithdrawn).all();
  return entryChanges.concat(listChanges(withdrawnFiles.filter(({ photoId }) => !entriesByPhotoId.has(photoId))));
};

import { isInList } from '@/services/database/conditions';
import { voiceNotes } from '@/services/database/schema';
import { removeNumberSuffix, reservePhotoNames } from '@/services/fileNames/reservePhotoNames';
import { readDeliverySettings } from '@/services/settings/readDeliverySettings';
import type { ExportContent, PhotoEntry } from '@/types/export.types';
import type { Photo } from '@/types/photo.types';
import type { Database } from '@/types/storage.types';
import { groupByKey } from '@/utils/groupByKey';
import { mapInBatches } from '@/utils/mapInBatches';
import { listDeliveredImagePaths } from '../deliveredFiles';
import { getArchivePath, listFileKinds } from './photoEntries';

/**
 * Returns the delivered photos outside the scope that an edit has renamed, or that have lost or gained the unsuffixed name
 * of their step. They are sent again, since another photo could otherwise overwrite the office's only copy.
 */
const listDisplacedPhotos = async (
  database: Database,
  content: ExportContent,
  yieldIfBusy: () => Promise<void>,
): Promise<Photo[]> => {
  await yieldIfBusy();
  const scopePhotos = new Set(content.photos);
  const otherPhotos = content.surveys.flatMap(({ photos }) => photos).filter((photo) => !scopePhotos.has(photo));
  const pathsByPhotoId = new Map(
    await mapInBatches(otherPhotos, (batch) => listDeliveredImagePaths(database, batch), yieldIfBusy),
  );
  const editedPhotos = otherPhotos.filter(({ id, exportedAt }) => exportedAt === null && pathsByPhotoId.has(id));
  const affectedPointIds = new Set(content.photos.concat(editedPhotos).map(({ pointId }) => pointId));
  const candidates = otherPhotos.flatMap((photo) => {
    const path = pathsByPhotoId.get(photo.id);
    return path && (affectedPointIds.has(photo.pointId) || path !== removeNumberSuffix(path)) ? { photo, path } : [];
  });

  const getName = await reservePhotoNames(
    database,
    candidates.map(({ photo }) => photo.id),
    yieldIfBusy,
  );
  return candidates.flatMap(({ photo, path }) => {
    const newPath = getArchivePath(getName(photo.id), 'image');
    if (newPath === path) return [];
    return photo.exportedAt === null || removeNumberSuffix(newPath) === removeNumberSuffix(path) ? photo : [];
  });
};

/** Reserves the names of the photos to archive, and lists the files that each should have. No file is read. */
export const reservePhotoEntries = async (
  database: Database,
  content: ExportContent,
  includesOriginals: boolean,
  yieldIfBusy: () => Promise<void>,
): Promise<PhotoEntry[]> => {
  const photos = (await listDisplacedPhotos(database, content, yieldIfBusy)).concat(content.photos);
  await yieldIfBusy();
  // Naming a photo reads every photo of its point, so a point should not span several batches.
  const pointGroups = [...groupByKey(photos, ({ pointId, surveyId }) => pointId ?? surveyId).values()];
  await yieldIfBusy();
  const getName = await reservePhotoNames(
    database,
    pointGroups.flat().map(({ id }) => id),
    yieldIfBusy,
  );
  const appSettings = readDeliverySettings(database, null);
  const settingsByMissionId = new Map(content.missions.map(({ id }) => [id, readDeliverySettings(database, id)]));
  const buildEntries = (batch: Photo[]): PhotoEntry[] => {
    const voiceNoteIds = batch.flatMap(({ voiceNoteId }) => voiceNoteId ?? []);
    const recordings = database.select().from(voiceNotes).where(isInList(voiceNotes.id, voiceNoteIds)).all();
    return batch.map((photo) => ({
      ...getName(photo.id),
      photo,
      voiceNote: recordings.find(({ id }) => id === photo.voiceNoteId) ?? null,
      sizeLimits: settingsByMissionId.get(photo.missionId ?? '') ?? appSettings,
      includedKinds: listFileKinds(photo, includesOriginals),
      problems: [],
    }));
  };
  return mapInBatches(photos, buildEntries, yieldIfBusy);
};

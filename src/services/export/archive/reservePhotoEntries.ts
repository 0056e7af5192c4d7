import { isInList } from '@/services/database/conditions';
import { voiceNotes } from '@/services/database/schema';
import { reservePhotoNames } from '@/services/fileNames/reservePhotoNames';
import { readDeliverySettings } from '@/services/settings/readDeliverySettings';
import type { ExportContent, PhotoEntry } from '@/types/export.types';
import type { Photo } from '@/types/photo.types';
import type { Database } from '@/types/storage.types';
import { groupByKey } from '@/utils/groupByKey';
import { mapInBatches } from '@/utils/mapInBatches';
import { listFileKinds } from './photoEntries';

/** Reserves the names of the photos to archive, and lists the files that each should have. No file is read. */
export const reservePhotoEntries = async (
  database: Database,
  { photos, missions }: ExportContent,
  includesOriginals: boolean,
  yieldIfBusy: () => Promise<void>,
): Promise<PhotoEntry[]> => {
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
  const settingsByMissionId = new Map(missions.map(({ id }) => [id, readDeliverySettings(database, id)]));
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

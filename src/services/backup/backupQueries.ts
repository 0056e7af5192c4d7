import { and, eq, ne } from 'drizzle-orm';
import {
  appSettings,
  missionPoints,
  missions,
  photoDrafts,
  photos,
  photoSequences,
  templates,
  voiceNotes,
} from '@/services/database/schema';
import type { PhotoRows, StandaloneRows } from '@/types/backup.types';
import type { Database } from '@/types/storage.types';

/** `settings` has only those that the user has changed. */
export const readStandaloneRows = (database: Database): StandaloneRows => {
  const settingRows = database.select().from(appSettings).all();
  return {
    settings: Object.fromEntries(settingRows.map(({ key, value }) => [key, value])),
    templates: database.select().from(templates).all(),
    missions: database.select().from(missions).all(),
    missionPoints: database.select().from(missionPoints).all(),
    photoSequences: database.select().from(photoSequences).all(),
  };
};

/** Returns the active and the trashed photos. */
export const listPhotoRows = (database: Database): PhotoRows[] =>
  database
    .select({ photo: photos, voiceNote: voiceNotes, draft: photoDrafts })
    .from(photos)
    .leftJoin(voiceNotes, eq(voiceNotes.photoId, photos.id))
    .leftJoin(photoDrafts, and(eq(photoDrafts.photoId, photos.id), eq(photoDrafts.isNewPhoto, true)))
    .where(ne(photos.status, 'deleted'))
    .all();

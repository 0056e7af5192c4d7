import { count, desc, eq, sql, type SQL } from 'drizzle-orm';
import { photoDrafts, photos, voiceNotes } from '@/services/database/schema';
import type { Photo, PhotoDraft, VoiceNote } from '@/types/photo.types';
import type { Database } from '@/types/storage.types';

/** Selects the name of the template version of the photo's survey. */
export const photoTemplateName = sql<string | null>`(
  select templateVersions.name from surveys join templateVersions on templateVersions.id = templateVersionId
  where surveys.id = photos.surveyId
)`;

export const findPhoto = (database: Database, photoId: string): Photo | null =>
  database.select().from(photos).where(eq(photos.id, photoId)).all()[0] ?? null;

export const getPhoto = (database: Database, photoId: string): Photo => {
  const photo = findPhoto(database, photoId);
  if (!photo) throw new Error(`Photo not found: photoId=${photoId}`);
  return photo;
};

export const findLatestPhoto = (database: Database): Photo | null =>
  database.select().from(photos).where(eq(photos.status, 'active')).orderBy(desc(photos.createdAt)).limit(1).all()[0] ??
  null;

export const countPhotos = (database: Database, condition: SQL | undefined): number =>
  database.select({ photoCount: count() }).from(photos).where(condition).all()[0]?.photoCount ?? 0;

export const findPhotoDraft = (database: Database, photoId: string): PhotoDraft | null =>
  database.select().from(photoDrafts).where(eq(photoDrafts.photoId, photoId)).all()[0] ?? null;

export const findVoiceNote = (database: Database, photoId: string): VoiceNote | null =>
  database.select().from(voiceNotes).where(eq(voiceNotes.photoId, photoId)).all()[0] ?? null;

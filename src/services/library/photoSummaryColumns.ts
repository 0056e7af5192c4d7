import { sql } from 'drizzle-orm';
import { photos } from '@/services/database/schema';

/** Selects a `PhotoSummary`, which has no JSON column to parse. */
export const photoSummaryColumns = {
  id: photos.id,
  createdAt: photos.createdAt,
  utcOffsetMinutes: photos.utcOffsetMinutes,
  pointName: photos.pointName,
  photoStep: photos.photoStep,
  note: photos.note,
  thumbnailPath: photos.thumbnailPath,
  originalPath: photos.originalPath,
};

/** Selects a `LibraryPhoto`, except for its `groupKey`. */
export const libraryPhotoColumns = {
  ...photoSummaryColumns,
  accuracyClass: photos.accuracyClass,
  voiceNoteId: photos.voiceNoteId,
  hasDefect: sql`(select defectCount > 0 from surveys where surveys.id = photos.surveyId)`.mapWith(Boolean),
};

import { and, eq, isNull, or, sql } from 'drizzle-orm';
import { refreshPointStates } from '@/services/database/refreshPointStates';
import { photos, surveys } from '@/services/database/schema';
import type { Database } from '@/types/storage.types';

/** Matches the surveys that have no photo, even in the trash. */
export const hasNoPhoto = sql`not exists (select 1 from photos where photos.surveyId = surveys.id)`;

/** Matches the surveys that nothing leads to: no photo, no draft, and no point that lists them. */
export const isSurveyUnreachable = and(
  or(isNull(surveys.pointId), eq(surveys.state, 'discarded')),
  hasNoPhoto,
  sql`${surveys.id} not in (select surveyId from surveyDrafts)`,
);

/** Deletes the row of a photo, and its survey if only that photo led to it. */
export const deletePhotoRow = (database: Database, photoId: string): void =>
  database.transaction((transaction) => {
    const [photo] = transaction
      .delete(photos)
      .where(eq(photos.id, photoId))
      .returning({ surveyId: photos.surveyId })
      .all();
    if (photo) {
      transaction
        .delete(surveys)
        .where(and(eq(surveys.id, photo.surveyId), isSurveyUnreachable))
        .run();
    }
    refreshPointStates(transaction);
  });

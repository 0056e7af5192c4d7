import { and, eq } from 'drizzle-orm';
import type { Services } from '@/services/createServices';
import { commitWrite } from '@/services/database/commitWrite';
import { createReversal } from '@/services/database/createReversal';
import { surveys } from '@/services/database/schema';
import { buildPointChangeMark } from '@/services/missions/pointRows';
import { isSurveyUnreachable } from '@/services/photos/deletePhotoRow';
import { markPhotosActive, markPhotosTrashed } from '@/services/photos/trash';
import type { Reversal } from '@/types/task.types';
import { releaseDrafts } from './releaseDrafts';
import { getSurvey, readSurveyRecord } from './surveyQueries';

/** Removes a survey from its point and trashes its photos. Its row stays until the last of them is purged. */
export const deleteSurvey = (services: Services, surveyId: string): Reversal => {
  const { database } = services;
  releaseDrafts(services, [surveyId]);
  const { survey, photos } = readSurveyRecord(database, getSurvey(database, surveyId));
  const photoIds = photos.map(({ id }) => id);
  commitWrite(services, 'photos', (transaction) => {
    transaction.update(surveys).set({ state: 'discarded' }).where(eq(surveys.id, surveyId)).run();
    markPhotosTrashed(transaction, photoIds);
    transaction.run(buildPointChangeMark([survey.pointId]));
  });
  return createReversal(database, () =>
    commitWrite(services, 'photos', (transaction) => {
      transaction.update(surveys).set({ state: survey.state }).where(eq(surveys.id, surveyId)).run();
      markPhotosActive(transaction, photoIds);
    }),
  );
};

/** Deletes the discarded surveys that have no photo, which were kept only for Undo. */
export const purgeDiscardedSurveys = (services: Services): void => {
  commitWrite(services, 'photos', (transaction) =>
    transaction
      .delete(surveys)
      .where(and(eq(surveys.state, 'discarded'), isSurveyUnreachable))
      .run(),
  );
};

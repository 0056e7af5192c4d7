import { getSurvey, readSurveyRecord } from '@/services/surveys/surveyQueries';
import type { Photo } from '@/types/photo.types';
import type { Database } from '@/types/storage.types';
import type { SurveyRecord } from '@/types/survey.types';

/** Returns the surveys of `photos`, each with only those photos. */
export const groupPhotosBySurvey = (database: Database, photos: Photo[]): SurveyRecord[] => {
  const photoIds = new Set(photos.map(({ id }) => id));
  return [...new Set(photos.map(({ surveyId }) => surveyId))].map((surveyId) => {
    const record = readSurveyRecord(database, getSurvey(database, surveyId));
    return { ...record, photos: record.photos.filter(({ id }) => photoIds.has(id)) };
  });
};

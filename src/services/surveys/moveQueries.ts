import { and, eq, sql } from 'drizzle-orm';
import { isInList } from '@/services/database/conditions';
import { photos, surveys } from '@/services/database/schema';
import { isPhotoActive } from '@/services/photos/photoConditions';
import type { Database } from '@/types/storage.types';
import type { Survey } from '@/types/survey.types';
import type { MoveSource, SurveyPlacement, TargetSurvey } from './planPhotoMove';
import { hasValues, isProofOnly, listSurveysAtPoint, listSurveySpans } from './surveyQueries';

type SourceRow = SurveyPlacement & { isAnswered: boolean; activePhotoIds: string[]; trashedPhotoIds: string[] };

/** Returns the surveys of the active `photoIds` that are not at `pointId` yet. */
export const listSourceIds = (database: Database, photoIds: string[], pointId: string | null): string[] =>
  database
    .selectDistinct({ surveyId: photos.surveyId })
    .from(photos)
    .where(and(isInList(photos.id, photoIds), isPhotoActive, sql`${photos.pointId} is not ${pointId}`))
    .all()
    .map(({ surveyId }) => surveyId);

export const readMoveSources = (database: Database, surveyIds: string[], movedIds: Set<string>): MoveSource[] =>
  database
    .select({
      json: sql<string>`json_object(
        'id', surveys.id, 'state', state, 'pointId', surveys.pointId, 'templateId', surveys.templateId,
        'hasProblem', hasProblem, 'isCurrent', isCurrent, 'creationOrder', creationOrder, 'exportedAt', surveys.exportedAt,
        'isAnswered', json(iif(state = 'saved' and not hasProblem and templateValues <> '{}', 'true', 'false')),
        'activePhotoIds', json_group_array(photos.id) filter (where status = 'active'),
        'trashedPhotoIds', json_group_array(photos.id) filter (where status <> 'active')
      )`,
    })
    .from(surveys)
    .innerJoin(photos, eq(photos.surveyId, surveys.id))
    .where(isInList(surveys.id, surveyIds))
    .groupBy(surveys.id)
    .all()
    .map(({ json }) => {
      const { isAnswered, activePhotoIds, trashedPhotoIds, ...survey } = JSON.parse(json) as SourceRow;
      const movedPhotoIds = activePhotoIds.filter((photoId) => movedIds.has(photoId));
      return {
        survey,
        isAnswered,
        movedPhotoIds,
        trashedPhotoIds,
        isWhole: movedPhotoIds.length === activePhotoIds.length,
      };
    });

const readTargetSurvey = (database: Database, row: Survey): TargetSurvey => {
  const { id, state, pointId, templateId, hasProblem, isCurrent, creationOrder, exportedAt } = row;
  const photoRows = database.select({ id: photos.id }).from(photos).where(eq(photos.surveyId, id)).all();
  return {
    survey: { id, state, pointId, templateId, hasProblem, isCurrent, creationOrder, exportedAt },
    isBlank: !hasValues(row) && row.measuredPosition === null && listSurveySpans(database, id).length === 0,
    photoIds: photoRows.map((photo) => photo.id),
  };
};

export const listTargetSurveys = (database: Database, pointId: string | null): TargetSurvey[] =>
  listSurveysAtPoint(database, pointId)
    .filter((survey) => survey.isCurrent && !isProofOnly(survey))
    .map((survey) => readTargetSurvey(database, survey));

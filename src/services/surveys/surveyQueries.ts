import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm';
import { photos, spans, surveys } from '@/services/database/schema';
import { findTemplateVersion } from '@/services/templates/templateVersions';
import type { Database } from '@/types/storage.types';
import type { Span, Survey, SurveyRecord } from '@/types/survey.types';
import { sortSurveyPhotos } from './surveySteps';

const { versionVector, surveyId: spanSurveyId, order: spanOrder, ...spanColumns } = getTableColumns(spans);

export const findSurvey = (database: Database, surveyId: string): Survey | null =>
  database.select().from(surveys).where(eq(surveys.id, surveyId)).all()[0] ?? null;

export const getSurvey = (database: Database, surveyId: string): Survey => {
  const survey = findSurvey(database, surveyId);
  if (!survey) throw new Error(`Survey not found: surveyId=${surveyId}`);
  return survey;
};

export const hasValues = ({ templateValues }: Survey): boolean => Object.keys(templateValues).length > 0;

export const isProofOnly = (survey: Survey): boolean => survey.hasProblem && !hasValues(survey);

export const listSurveySpans = (database: Database, surveyId: string): Span[] =>
  database.select(spanColumns).from(spans).where(eq(spanSurveyId, surveyId)).orderBy(spanOrder).all();

export const readSurveyRecord = (database: Database, survey: Survey): SurveyRecord => {
  const template = findTemplateVersion(database, survey.templateVersionId);
  const activePhotos = database
    .select()
    .from(photos)
    .where(and(eq(photos.surveyId, survey.id), eq(photos.status, 'active')))
    .orderBy(sql`rowid`)
    .all();
  return {
    survey,
    template,
    photos: sortSurveyPhotos(activePhotos, template?.photoSteps ?? []),
    spans: listSurveySpans(database, survey.id),
  };
};

/** Returns the latest first, whatever their state. */
export const listSurveysAtPoint = (database: Database, pointId: string | null): Survey[] => {
  if (pointId === null) return [];
  return database
    .select()
    .from(surveys)
    .where(eq(surveys.pointId, pointId))
    .orderBy(desc(surveys.creationOrder), desc(surveys.id))
    .all();
};

/** Returns the surveys that a point shows, latest first. A discarded one is hidden while its photos are in the trash. */
export const listPointRecords = (database: Database, pointId: string): SurveyRecord[] =>
  listSurveysAtPoint(database, pointId)
    .map((survey) => readSurveyRecord(database, survey))
    .filter((record) => record.survey.state !== 'discarded' || record.photos.length > 0);

/**
 * Returns the survey that a further photo joins: the point's current one of `templateId`, or of any template if that is
 * null. The proof of a problem is never joined, since its photos would stand for steps. `pointSurveys` are latest first.
 */
export const findJoinableSurvey = <Row extends Pick<Survey, 'isCurrent' | 'hasProblem' | 'templateId'>>(
  pointSurveys: Row[],
  templateId: string | null,
): Row | null =>
  pointSurveys.find(
    (survey) => survey.isCurrent && !survey.hasProblem && (templateId === null || survey.templateId === templateId),
  ) ?? null;

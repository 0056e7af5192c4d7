import { findPoint } from '@/services/missions/pointQueries';
import { getFieldKey } from '@/services/templates/fieldIdentity';
import type { MissionPoint } from '@/types/mission.types';
import type { Photo } from '@/types/photo.types';
import type { Database } from '@/types/storage.types';
import type { SurveyRecord } from '@/types/survey.types';
import type { TemplateField, TemplateValue } from '@/types/template.types';
import { findJoinableSurvey, listSurveysAtPoint, readSurveyRecord } from './surveyQueries';
import { findStepPhoto } from './surveySteps';

export interface FieldAnswer {
  field: TemplateField;
  value: TemplateValue;
}

/** At least one side is not null. */
export interface ComparedPair<Item> {
  /** The name of the step or the label of the field. Null for photos that belong to no step. */
  label: string | null;
  before: Item | null;
  after: Item | null;
}

/**
 * Returns the survey of the same point in the latest of the repeated missions that has one: that of `templateId`, or
 * else of any template. The proof of a problem is never returned.
 */
export const findPreviousRecord = (
  database: Database,
  point: Pick<MissionPoint, 'previousPointId'>,
  templateId: string | null,
): SurveyRecord | null => {
  const previousPoint = point.previousPointId === null ? null : findPoint(database, point.previousPointId);
  if (!previousPoint) return null;
  const pointSurveys = listSurveysAtPoint(database, previousPoint.id);
  const survey = findJoinableSurvey(pointSurveys, templateId) ?? findJoinableSurvey(pointSurveys, null);
  return survey ? readSurveyRecord(database, survey) : findPreviousRecord(database, previousPoint, templateId);
};

/** Pairs the photos of each step by its name, then the other photos in order. */
export const pairPhotos = (before: SurveyRecord, after: SurveyRecord | null): ComparedPair<Photo>[] => {
  const afterPhotos = after?.photos ?? [];
  const stepNames = new Set([after, before].flatMap((record) => record?.template?.photoSteps ?? []));
  const stepPairs = [...stepNames]
    .map((label) => ({ label, before: findStepPhoto(before.photos, label), after: findStepPhoto(afterPhotos, label) }))
    .filter((pair) => pair.before ?? pair.after);

  const stepPhotos = new Set(stepPairs.flatMap((pair) => [pair.before, pair.after]));
  const otherBeforePhotos = before.photos.filter((photo) => !stepPhotos.has(photo));
  const otherAfterPhotos = afterPhotos.filter((photo) => !stepPhotos.has(photo));
  const otherPairs = Array.from(
    { length: Math.max(otherBeforePhotos.length, otherAfterPhotos.length) },
    (_, index) => ({
      label: null,
      before: otherBeforePhotos[index] ?? null,
      after: otherAfterPhotos[index] ?? null,
    }),
  );
  return [...stepPairs, ...otherPairs];
};

/** `fieldKey` is a result of `getFieldKey`. */
export const findAnswer = (record: SurveyRecord | null, fieldKey: string): FieldAnswer | null => {
  const field = record?.template?.fields.find((candidate) => getFieldKey(candidate) === fieldKey);
  const value = field && record?.survey.templateValues[field.id];
  return field && value !== undefined ? { field, value } : null;
};

/** Pairs the answers to each question. A relabelled field is another question. */
export const pairAnswers = (before: SurveyRecord, after: SurveyRecord | null): ComparedPair<FieldAnswer>[] => {
  const fields = [after, before].flatMap((record) => record?.template?.fields ?? []);
  return [...new Map(fields.map((field) => [getFieldKey(field), field.label]))]
    .map(([fieldKey, label]) => ({ label, before: findAnswer(before, fieldKey), after: findAnswer(after, fieldKey) }))
    .filter((pair) => pair.before ?? pair.after);
};

import { eq } from 'drizzle-orm';
import type { Services } from '@/services/createServices';
import { commitWrite } from '@/services/database/commitWrite';
import { surveyDrafts } from '@/services/database/schema';
import { transferValues } from '@/services/templates/fieldIdentity';
import { formatTemplateInputs } from '@/services/templates/templateValues';
import { buildTemplateVersion, findTemplateVersion } from '@/services/templates/templateVersions';
import type { Database } from '@/types/storage.types';
import type { Survey, SurveyDraft } from '@/types/survey.types';
import type { Template, TemplateValues, TemplateVersion } from '@/types/template.types';
import { copyCurrentSpans, readListedPrefill } from './surveyPrefill';
import { findJoinableSurvey, getSurvey, listSurveysAtPoint, listSurveySpans } from './surveyQueries';
import { insertSurvey } from './surveyRows';

export interface SurveyStart {
  id?: string;
  createdAt?: number;
  pointId: string | null;
  template: TemplateVersion | null;
}

export const writeSurveyDraft = (
  transaction: Database,
  surveyId: string,
  values: Partial<Omit<SurveyDraft, 'surveyId'>>,
): void => {
  transaction.update(surveyDrafts).set(values).where(eq(surveyDrafts.surveyId, surveyId)).run();
};

/** Stores a draft that starts from `values`, unless `survey` has one. */
export const ensureSurveyDraft = (transaction: Database, survey: Survey, values = survey.templateValues): void => {
  const fields = findTemplateVersion(transaction, survey.templateVersionId)?.fields ?? [];
  const initialInputs = formatTemplateInputs(fields, values);
  transaction
    .insert(surveyDrafts)
    .values({
      surveyId: survey.id,
      initialInputs,
      templateInputs: initialInputs,
      measuredPosition: survey.measuredPosition,
      spans: listSurveySpans(transaction, survey.id),
    })
    .onConflictDoNothing()
    .run();
};

/** Returns the point's current values for the fields that `template` still has. */
const readCurrentValues = (database: Database, { pointId, template }: SurveyStart): TemplateValues => {
  const survey = listSurveysAtPoint(database, pointId).find(
    ({ isCurrent, templateId }) => isCurrent && templateId === template?.templateId,
  );
  if (!survey || !template) return {};
  const sourceFields = findTemplateVersion(database, survey.templateVersionId)?.fields ?? [];
  return transferValues(sourceFields, survey.templateValues, template.fields);
};

/** Stores an open survey and its draft, prefilled with `values` over the listed ones. Runs inside `commitWrite`. */
export const startSurvey = (
  transaction: Database,
  start: SurveyStart,
  values = readCurrentValues(transaction, start),
): Survey => {
  const survey = insertSurvey(transaction, { ...start, state: 'open' });
  const { fields = [], spanFields } = start.template ?? {};
  if (spanFields) copyCurrentSpans(transaction, survey, spanFields);
  ensureSurveyDraft(transaction, survey, { ...readListedPrefill(transaction, start.pointId, fields), ...values });
  return survey;
};

/** Prepares the form of an existing survey. With `photoId`, the form shows the note of that photo. */
export const openSurveyForm = (services: Services, surveyId: string, photoId?: string): void =>
  commitWrite(services, 'drafts', (transaction) => {
    ensureSurveyDraft(transaction, getSurvey(transaction, surveyId));
    writeSurveyDraft(transaction, surveyId, { isFormOpen: true, selectedPhotoId: photoId });
  });

/** Prepares the form for a point's values of `template`, with no photo needed. Returns the id of its survey. */
export const openPointForm = (services: Services, pointId: string, template: Template): string =>
  commitWrite(services, 'photos', (transaction) => {
    const pointSurveys = listSurveysAtPoint(transaction, pointId);
    const start = { pointId, template: buildTemplateVersion(template.id, template) };
    const survey =
      pointSurveys.find(({ state, templateId }) => state === 'open' && templateId === template.id) ??
      findJoinableSurvey(pointSurveys, template.id) ??
      startSurvey(transaction, start);
    ensureSurveyDraft(transaction, survey);
    writeSurveyDraft(transaction, survey.id, { isFormOpen: true });
    return survey.id;
  });

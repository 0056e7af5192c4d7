import { v4 as createUuid } from 'uuid';
import { buildBulkInsert } from '@/services/database/jsonRows';
import { getListedValues, selectPrefillValues } from '@/services/listedValues/listedValues';
import { findMission } from '@/services/missions/missionQueries';
import { findPoint } from '@/services/missions/pointQueries';
import { transferValues } from '@/services/templates/fieldIdentity';
import { findTemplateVersion } from '@/services/templates/templateVersions';
import type { Database } from '@/types/storage.types';
import type { Survey } from '@/types/survey.types';
import type { TemplateField, TemplateValues } from '@/types/template.types';
import { listSurveysAtPoint, listSurveySpans } from './surveyQueries';

/** Returns the values that the office's list prefills at `pointId`. */
export const readListedPrefill = (
  database: Database,
  pointId: string | null,
  fields: TemplateField[],
): TemplateValues => {
  const point = fields.length === 0 ? null : findPoint(database, pointId);
  const mission = point && findMission(database, point.missionId);
  return point && mission ? selectPrefillValues(fields, getListedValues(mission, point, fields)) : {};
};

/** Gives a new survey the spans of the one that it will replace, since nobody has entered them at their other ends. */
export const copyCurrentSpans = (transaction: Database, newSurvey: Survey, spanFields: TemplateField[]): void => {
  const source = listSurveysAtPoint(transaction, newSurvey.pointId).find(
    ({ isCurrent, templateId }) => isCurrent && templateId === newSurvey.templateId,
  );
  if (!source) return;
  const sourceFields = findTemplateVersion(transaction, source.templateVersionId)?.spanFields ?? [];
  const rows = listSurveySpans(transaction, source.id).map((span, order) => ({
    ...span,
    id: createUuid(),
    surveyId: newSurvey.id,
    order,
    templateValues: transferValues(sourceFields, span.templateValues, spanFields),
  }));
  transaction.run(buildBulkInsert('spans', rows));
};

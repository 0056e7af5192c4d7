import { v4 as createUuid } from 'uuid';
import { computeCreationOrder } from '@/services/database/creationOrder';
import { surveys } from '@/services/database/schema';
import { readSettings } from '@/services/settings/storedSettings';
import { listDefects } from '@/services/templates/listDefects';
import { storeTemplateVersion } from '@/services/templates/templateVersions';
import type { Database, VersionVector } from '@/types/storage.types';
import type { Survey } from '@/types/survey.types';
import type { TemplateField, TemplateValue, TemplateValues, TemplateVersion } from '@/types/template.types';
import { normalizeSearchText } from '@/utils/text';
import { getSurvey } from './surveyQueries';

interface NewSurvey extends Pick<Survey, 'state' | 'pointId'> {
  id?: string;
  template: TemplateVersion | null;
  createdAt?: number;
  versionVector?: VersionVector;
}

// A yes/no field is found by its label when the answer is yes.
const getSearchTerm = ({ label }: TemplateField, value: TemplateValue | undefined): string => {
  if (value === undefined || value === false) return '';
  return value === true ? label : [value].flat().join(' ');
};

/** Returns `templateValues` with the columns that derive from it. */
export const buildValueColumns = (
  fields: TemplateField[],
  templateValues: TemplateValues,
): Pick<Survey, 'templateValues' | 'defectCount' | 'searchText'> => ({
  templateValues,
  defectCount: listDefects(fields, templateValues).length,
  searchText: normalizeSearchText(fields.map((field) => getSearchTerm(field, templateValues[field.id])).join(' ')),
});

/** Stores a survey without values as the latest of its point. Runs inside `commitWrite`. */
export const insertSurvey = (transaction: Database, { id = createUuid(), template, ...columns }: NewSurvey): Survey => {
  if (template) storeTemplateVersion(transaction, template);
  const createdAt = columns.createdAt ?? Date.now();
  transaction
    .insert(surveys)
    .values({
      ...columns,
      ...buildValueColumns([], {}),
      id,
      templateId: template?.templateId,
      templateVersionId: template?.id,
      creationOrder: computeCreationOrder(transaction, surveys, columns.pointId),
      createdAt,
      updatedAt: createdAt,
      surveyorName: readSettings(transaction).surveyorName,
    })
    .run();
  return getSurvey(transaction, id);
};

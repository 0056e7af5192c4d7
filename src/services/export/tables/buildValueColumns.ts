import { formatTemplateValue } from '@/i18n/localizedFormats';
import { getFieldKey } from '@/services/templates/fieldIdentity';
import { listDefects } from '@/services/templates/listDefects';
import type { TableColumn } from '@/types/export.types';
import type { SurveyRecord } from '@/types/survey.types';
import type { TemplateField, TemplateValues, TemplateVersion } from '@/types/template.types';
import { qualifySharedHeaders } from './tableColumns';

/** The values of a survey or of a span. */
interface AnswerSet {
  template: TemplateVersion | null;
  values: TemplateValues;
}

/** One question, with the field that asks it in each version of a template. */
interface Question {
  header: string;
  templateName: string;
  fieldsByTemplate: Map<TemplateVersion | null, TemplateField>;
}

const formatFieldHeader = ({ label, unit }: TemplateField): string => (unit ? `${label} (${unit})` : label);

/** `readExportContent` gives the surveys of one template version the same object. */
export const listTemplates = (records: SurveyRecord[]): TemplateVersion[] => [
  ...new Set(records.flatMap(({ template }) => template ?? [])),
];

const listQuestions = (templates: TemplateVersion[], fieldList: 'fields' | 'spanFields'): Question[] => {
  const questionsByKey = new Map<string, Question>();
  for (const template of templates) {
    for (const field of template[fieldList] ?? []) {
      const key = `${template.name}\n${getFieldKey(field)}`;
      const fieldsByTemplate =
        questionsByKey.get(key)?.fieldsByTemplate ?? new Map<TemplateVersion | null, TemplateField>();
      fieldsByTemplate.set(template, field);
      questionsByKey.set(key, { header: formatFieldHeader(field), templateName: template.name, fieldsByTemplate });
    }
  }
  return [...questionsByKey.values()];
};

/**
 * Returns one column for each template name, label, type and unit. A cell has the last answer that `listAnswerSets`
 * gives to its question.
 */
export const buildFieldColumns = <Row>(
  templates: TemplateVersion[],
  fieldList: 'fields' | 'spanFields',
  listAnswerSets: (row: Row) => AnswerSet[],
): TableColumn<Row>[] => {
  const buildColumn = ({ header, templateName, fieldsByTemplate }: Question): TableColumn<Row> => {
    const findAnswer = (row: Row): { field?: TemplateField; values: TemplateValues } =>
      listAnswerSets(row)
        .map(({ template, values }) => ({ field: fieldsByTemplate.get(template), values }))
        .findLast(({ field, values }) => field && field.id in values) ?? { values: {} };
    return {
      header,
      qualifier: templateName,
      getValue: (row) => {
        const { field, values } = findAnswer(row);
        const value = (field && values[field.id]) ?? null;
        return Array.isArray(value) ? formatTemplateValue(value) : value;
      },
      isDefect: (row) => {
        const { field, values } = findAnswer(row);
        return field !== undefined && listDefects([field], values).length > 0;
      },
    };
  };
  return qualifySharedHeaders(listQuestions(templates, fieldList).map(buildColumn));
};

/** Returns the columns of the fields of `records`, with the values of the surveys that `listSurveys` gives a row. */
export const buildValueColumns = <Row>(
  records: SurveyRecord[],
  listSurveys: (row: Row) => SurveyRecord[],
): TableColumn<Row>[] =>
  buildFieldColumns(listTemplates(records), 'fields', (row) =>
    listSurveys(row).map(({ template, survey }) => ({ template, values: survey.templateValues })),
  );

import type { TemplateField, TemplateValue, TemplateValues } from '@/types/template.types';

/** Fields with equal keys ask the same question. Their ids say nothing: a field keeps its id when it is relabelled. */
export const getFieldKey = ({ label, type, unit = '' }: Omit<TemplateField, 'id'>): string =>
  [type, unit, label].join('\n');

const isAllowedValue = ({ type, choices }: TemplateField, value: TemplateValue): boolean =>
  type !== 'choice' || choices.some((choice) => choice === value);

/** Returns those of `values` that answer a field of `targetFields` too, by the ids of `targetFields`. */
export const transferValues = (
  sourceFields: TemplateField[],
  values: TemplateValues,
  targetFields: TemplateField[],
): TemplateValues => {
  const valuesByKey = new Map(sourceFields.map((field) => [getFieldKey(field), values[field.id]]));
  return Object.fromEntries(
    targetFields.flatMap((field) => {
      const value = valuesByKey.get(getFieldKey(field));
      return value !== undefined && isAllowedValue(field, value) ? [[field.id, value]] : [];
    }),
  );
};

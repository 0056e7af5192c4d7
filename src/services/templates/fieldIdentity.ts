import type { TemplateField, TemplateValue, TemplateValues } from '@/types/template.types';

/** Fields with equal keys ask the same question. Their ids say nothing: a field keeps its id when it is relabelled. */
export const getFieldKey = ({ label, type, unit = '' }: Omit<TemplateField, 'id'>): string =>
  [type, unit, label].join('\n');

/** Returns the answers of `value` that are choices of `field`, as it stores them. Undefined if none or too many remain. */
export const selectChoices = (
  { choices, allowsMultiple }: TemplateField,
  value: TemplateValue,
): string | string[] | undefined => {
  const answers = choices.filter((choice) => [value].flat().includes(choice));
  if (allowsMultiple) return answers.length > 0 ? answers : undefined;
  return answers.length === 1 ? answers[0] : undefined;
};

/** Returns those of `values` that answer a field of `targetFields` too, by the ids of `targetFields`. */
export const transferValues = (
  sourceFields: TemplateField[],
  values: TemplateValues,
  targetFields: TemplateField[],
): TemplateValues => {
  const valuesByKey = new Map(sourceFields.map((field) => [getFieldKey(field), values[field.id]]));
  return Object.fromEntries(
    targetFields.flatMap((field) => {
      const sourceValue = valuesByKey.get(getFieldKey(field));
      const value = field.type === 'choice' ? selectChoices(field, sourceValue ?? []) : sourceValue;
      return value === undefined ? [] : [[field.id, value]];
    }),
  );
};

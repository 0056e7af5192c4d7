import { z } from 'zod';
import { formatTemplateValue } from '@/i18n/localizedFormats';
import type { TemplateField, TemplateInputs, TemplateValue, TemplateValues } from '@/types/template.types';

export type TemplateInputError = 'required' | 'invalidNumber';

// A double holds 15 integer digits exactly. A stored value below 1e-6 is formatted with a negative exponent.
const DECIMAL_PATTERN = /^[+-]?(\d{1,15}([.,]\d*)?|[.,]\d+)(e-\d+)?$/;

const parseDecimal = (text: string): number | null =>
  DECIMAL_PATTERN.test(text) ? Number(text.replace(',', '.')) : null;

const findInputError = (field: TemplateField, input: string | boolean): TemplateInputError | null => {
  if (typeof input === 'boolean') return null;
  if (input.trim() === '') return field.required ? 'required' : null;
  return field.type === 'number' && parseDecimal(input.trim()) === null ? 'invalidNumber' : null;
};

/** Each issue has the field id as its path and a `TemplateInputError` as its message. */
export const createTemplateInputsSchema = (fields: TemplateField[]): z.ZodType<TemplateInputs, TemplateInputs> =>
  z.record(z.string(), z.union([z.string(), z.boolean()])).superRefine((inputs, context) => {
    for (const field of fields) {
      const message = findInputError(field, inputs[field.id] ?? '');
      if (message) context.addIssue({ code: 'custom', path: [field.id], message });
    }
  });

/** Omits blank fields. An invalid number, which only Discard and Problem accept, stays as text. */
export const parseTemplateInputs = (fields: TemplateField[], inputs: TemplateInputs): TemplateValues => {
  const values: TemplateValues = {};
  for (const { id, type } of fields) {
    const input = inputs[id] ?? '';
    if (typeof input === 'boolean') values[id] = input;
    else if (input.trim() !== '') values[id] = (type === 'number' ? parseDecimal(input.trim()) : null) ?? input.trim();
  }
  return values;
};

const formatInput = ({ type, choices }: TemplateField, value: TemplateValue): string | boolean => {
  if (type === 'bool') return typeof value === 'boolean' ? value : '';
  if (type === 'choice') return choices.find((choice) => choice === value) ?? '';
  return typeof value === 'boolean' ? '' : formatTemplateValue(value);
};

/** `values` can predate an edit of the template. One that its field can no longer show becomes blank. */
export const formatTemplateInputs = (fields: TemplateField[], values: TemplateValues): TemplateInputs =>
  Object.fromEntries(fields.map((field) => [field.id, formatInput(field, values[field.id] ?? '')]));

import { z } from 'zod';
import type { TemplateField, TemplateInputs, TemplateValues } from '@/types/template.types';

export type TemplateInputError = 'required' | 'invalidNumber';

const DECIMAL_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;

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

/** Omits blank fields. An invalid number, which only a discarded photo can hold, stays as text. */
export const parseTemplateInputs = (fields: TemplateField[], inputs: TemplateInputs): TemplateValues => {
  const values: TemplateValues = {};
  for (const { id, type } of fields) {
    const input = inputs[id] ?? '';
    if (typeof input === 'boolean') values[id] = input;
    else if (input.trim() !== '') values[id] = (type === 'number' ? parseDecimal(input.trim()) : null) ?? input.trim();
  }
  return values;
};

export const formatTemplateInputs = (fields: TemplateField[], values: TemplateValues): TemplateInputs =>
  Object.fromEntries(
    fields.map(({ id }) => {
      const value = values[id] ?? '';
      return [id, typeof value === 'number' ? String(value) : value];
    }),
  );

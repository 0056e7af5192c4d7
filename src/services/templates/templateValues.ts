import { z } from 'zod';
import { formatTemplateValue } from '@/i18n/localizedFormats';
import type {
  TemplateField,
  TemplateInput,
  TemplateInputs,
  TemplateValue,
  TemplateValues,
} from '@/types/template.types';
import { selectChoices } from './fieldIdentity';

export const MAX_TEXT_LENGTH = 500;

export type TemplateInputError = 'required' | 'invalidNumber' | 'outOfRange';

// A double holds 15 integer digits exactly. A stored value below 1e-6 is formatted with a negative exponent.
const DECIMAL_PATTERN = /^[+-]?(\d{1,15}([.,]\d*)?|[.,]\d+)(e-\d+)?$/;

/** Accepts a point or a comma as the decimal separator. */
export const parseDecimal = (text: string): number | null =>
  DECIMAL_PATTERN.test(text.trim()) ? Number(text.replace(',', '.')) : null;

export const isInRange = ({ minimum = -Infinity, maximum = Infinity }: TemplateField, value: number): boolean =>
  value >= minimum && value <= maximum;

/** Returns undefined for a blank field. An invalid number, which only Discard and Problem accept, stays as text. */
export const parseTemplateInput = (field: TemplateField, input: TemplateInput = ''): TemplateValue | undefined => {
  if (typeof input === 'boolean') return input;
  if (Array.isArray(input)) return selectChoices(field, input);
  if (input.trim() === '') return undefined;
  return (field.type === 'number' ? parseDecimal(input) : null) ?? input.trim();
};

/** Returns the input after a tap on `answer`. A tap on a selected answer clears it, except in a required single choice. */
export const toggleAnswer = (field: TemplateField, input: TemplateInput, answer: string | boolean): TemplateInput => {
  if (!field.allowsMultiple) return answer === input && !field.required ? '' : answer;
  const answers = field.choices.filter((choice) => [input].flat().includes(choice) !== (choice === answer));
  return answers.length > 0 ? answers : '';
};

const findInputError = (field: TemplateField, input: TemplateInput | undefined): TemplateInputError | null => {
  const value = parseTemplateInput(field, input);
  if (value === undefined) return field.required ? 'required' : null;
  if (field.type !== 'number') return null;
  if (typeof value !== 'number') return 'invalidNumber';
  return isInRange(field, value) ? null : 'outOfRange';
};

/** Each issue has the field id as its path and a `TemplateInputError` as its message. */
export const createTemplateInputsSchema = (fields: TemplateField[]): z.ZodType<TemplateInputs, TemplateInputs> =>
  z.record(z.string(), z.union([z.string(), z.boolean(), z.array(z.string())])).superRefine((inputs, context) => {
    for (const field of fields) {
      const message = findInputError(field, inputs[field.id]);
      if (message) context.addIssue({ code: 'custom', path: [field.id], message });
    }
  });

/** Omits blank fields. */
export const parseTemplateInputs = (fields: TemplateField[], inputs: TemplateInputs): TemplateValues =>
  Object.fromEntries(
    fields.flatMap((field) => {
      const value = parseTemplateInput(field, inputs[field.id]);
      return value === undefined ? [] : [[field.id, value]];
    }),
  );

const formatInput = (field: TemplateField, value: TemplateValue): TemplateInput => {
  if (field.type === 'bool') return typeof value === 'boolean' ? value : '';
  if (field.type === 'choice') return selectChoices(field, value) ?? '';
  return typeof value === 'boolean' ? '' : formatTemplateValue(value);
};

/** `values` can predate an edit of the template. One that its field can no longer show becomes blank. */
export const formatTemplateInputs = (fields: TemplateField[], values: TemplateValues): TemplateInputs =>
  Object.fromEntries(fields.map((field) => [field.id, formatInput(field, values[field.id] ?? '')]));

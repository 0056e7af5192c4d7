import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import { formatDecimal } from '@/i18n/localizedFormats';
import type { TemplateDefinition, TemplateField } from '@/types/template.types';
import { createListSchema, isSameLabel, labelSchema, LIST_RULES, unitSchema } from './templateRules';
import { parseDecimal } from './templateValues';

/** Wraps a photo step or a choice, because react-hook-form's field arrays hold only objects. */
interface LabelItem {
  label: string;
  /** Of a choice. */
  isDefect?: boolean;
}

/** Holds the options of every field type, so that changing the type and back loses nothing. */
export interface FieldFormValues extends Pick<TemplateField, 'id' | 'label' | 'type' | 'required'> {
  choices: LabelItem[];
  allowsMultiple: boolean;
  unit: string;
  minimum: string;
  maximum: string;
  /** The answer of a yes/no field that is a defect. */
  defectAnswer: boolean | 'none';
}

export interface TemplateFormValues {
  name: string;
  fields: FieldFormValues[];
  photoSteps: LabelItem[];
  hasSpans: boolean;
  spanFields: FieldFormValues[];
}

export type FieldListName = 'fields' | 'spanFields';

export type FieldName = `${FieldListName}.${number}`;

const getLabel = ({ label }: LabelItem): string => label;

const labelItemSchema = z.object({ label: labelSchema, isDefect: z.boolean().optional() });

const boundSchema = z.string().refine((text) => text.trim() === '' || parseDecimal(text) !== null, 'invalidNumber');

// A field's type decides which of its options are validated.
const baseFieldSchema = z.object({
  id: z.string(),
  label: labelSchema,
  required: z.boolean(),
  choices: z.array(labelItemSchema.extend({ label: z.string() })),
  allowsMultiple: z.boolean(),
  unit: z.string(),
  minimum: z.string(),
  maximum: z.string(),
  defectAnswer: z.union([z.boolean(), z.literal('none')]),
});

const fieldSchema = z.discriminatedUnion('type', [
  baseFieldSchema.extend({ type: z.enum(['text', 'bool']) }),
  baseFieldSchema.extend({
    type: z.literal('choice'),
    choices: createListSchema(labelItemSchema, LIST_RULES.choices, getLabel, ['label']),
  }),
  baseFieldSchema
    .extend({ type: z.literal('number'), unit: unitSchema, minimum: boundSchema, maximum: boundSchema })
    .refine(({ minimum, maximum }) => (parseDecimal(minimum) ?? -Infinity) <= (parseDecimal(maximum) ?? Infinity), {
      path: ['maximum'],
      message: 'belowMinimum',
    }),
]);

export const createTemplateFormSchema = (otherNames: string[]): z.ZodType<TemplateFormValues, TemplateFormValues> => {
  const baseSchema = z.object({
    name: labelSchema.refine((name) => !otherNames.some((otherName) => isSameLabel(otherName, name)), 'duplicateName'),
    fields: createListSchema(fieldSchema, LIST_RULES.fields, getLabel, ['label']),
    photoSteps: createListSchema(labelItemSchema, LIST_RULES.photoSteps, getLabel, ['label']),
  });
  return z.discriminatedUnion('hasSpans', [
    baseSchema.extend({ hasSpans: z.literal(false), spanFields: z.custom<FieldFormValues[]>() }),
    baseSchema.extend({
      hasSpans: z.literal(true),
      spanFields: createListSchema(fieldSchema, LIST_RULES.spanFields, getLabel, ['label']),
    }),
  ]);
};

const formatBound = (bound: number | undefined): string => (bound === undefined ? '' : formatDecimal(bound));

const toFieldFormValues = (field: TemplateField): FieldFormValues => {
  const { id, label, type, required, allowsMultiple = false, unit = '', defectAnswers = [] } = field;
  const choices = type === 'choice' ? field.choices : ['', ''];
  return {
    id,
    label,
    type,
    required,
    choices: choices.map((choice) => ({ label: choice, isDefect: defectAnswers.includes(choice) })),
    allowsMultiple,
    unit,
    minimum: formatBound(field.minimum),
    maximum: formatBound(field.maximum),
    defectAnswer: defectAnswers.find((answer) => typeof answer === 'boolean') ?? 'none',
  };
};

/** Returns the options that are set, among those of the field's type. */
export const getFieldOptions = (values: FieldFormValues): Partial<TemplateField> => {
  const { type, choices, allowsMultiple, unit, defectAnswer } = values;
  if (type === 'number') {
    const minimum = parseDecimal(values.minimum);
    const maximum = parseDecimal(values.maximum);
    return { ...(unit !== '' && { unit }), ...(minimum !== null && { minimum }), ...(maximum !== null && { maximum }) };
  }
  if (type === 'choice') {
    const defectAnswers = choices.filter(({ isDefect }) => isDefect).map(getLabel);
    return { ...(allowsMultiple && { allowsMultiple }), ...(defectAnswers.length > 0 && { defectAnswers }) };
  }
  return type === 'bool' && defectAnswer !== 'none' ? { defectAnswers: [defectAnswer] } : {};
};

const toTemplateField = (values: FieldFormValues): TemplateField => {
  const { id, label, type, required } = values;
  const choices = type === 'choice' ? values.choices.map(getLabel) : [];
  return { id, label, type, required, choices, ...getFieldOptions(values) };
};

export const createBlankField = (): FieldFormValues =>
  toFieldFormValues({ id: createUuid(), label: '', type: 'text', required: false, choices: [] });

/** A null `definition` gives the form of a new template. */
export const toTemplateFormValues = (definition: TemplateDefinition | null): TemplateFormValues => ({
  name: definition?.name ?? '',
  fields: definition?.fields.map(toFieldFormValues) ?? [createBlankField()],
  photoSteps: definition?.photoSteps.map((label) => ({ label })) ?? [],
  hasSpans: Boolean(definition?.spanFields),
  spanFields: definition?.spanFields?.map(toFieldFormValues) ?? [],
});

export const toTemplateDefinition = (values: TemplateFormValues): TemplateDefinition => ({
  name: values.name,
  fields: values.fields.map(toTemplateField),
  photoSteps: values.photoSteps.map(getLabel),
  spanFields: values.hasSpans ? values.spanFields.map(toTemplateField) : null,
});

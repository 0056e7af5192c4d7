import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import { TEMPLATE_FIELD_TYPES, type TemplateDefinition, type TemplateField } from '@/types/template.types';
import { createListSchema, isSameLabel, labelSchema, LIST_RULES, type ListRules } from './templateRules';

/** Wraps a choice or a photo step, because react-hook-form's field arrays hold only objects. */
interface LabelItem {
  label: string;
}

type FieldFormValues = Omit<TemplateField, 'choices'> & { choices: LabelItem[] };

export interface TemplateFormValues {
  name: string;
  fields: FieldFormValues[];
  photoSteps: LabelItem[];
}

const getLabel = ({ label }: LabelItem): string => label;

const toLabelItems = (labels: string[]): LabelItem[] => labels.map((label) => ({ label }));

const createLabelListSchema = (rules: ListRules): z.ZodType<LabelItem[], LabelItem[]> =>
  createListSchema(z.object({ label: labelSchema }), rules, getLabel, ['label']);

const commonFieldShape = { id: z.string(), label: labelSchema, required: z.boolean() };

// The form keeps the choices of every field, so that changing its type and back loses nothing.
const fieldSchema = z.discriminatedUnion('type', [
  z.object({ ...commonFieldShape, type: z.literal('choice'), choices: createLabelListSchema(LIST_RULES.choices) }),
  z.object({
    ...commonFieldShape,
    type: z.enum(TEMPLATE_FIELD_TYPES).exclude(['choice']),
    choices: z.array(z.object({ label: z.string() })),
  }),
]);

export const createTemplateFormSchema = (otherNames: string[]): z.ZodType<TemplateFormValues, TemplateFormValues> =>
  z.object({
    name: labelSchema.refine((name) => !otherNames.some((otherName) => isSameLabel(otherName, name)), 'duplicateName'),
    fields: createListSchema(fieldSchema, LIST_RULES.fields, getLabel, ['label']),
    photoSteps: createLabelListSchema(LIST_RULES.photoSteps),
  });

const toFieldFormValues = (field: TemplateField): FieldFormValues => ({
  ...field,
  choices: toLabelItems(field.type === 'choice' ? field.choices : ['', '']),
});

export const createBlankField = (): FieldFormValues =>
  toFieldFormValues({ id: createUuid(), label: '', type: 'text', required: false, choices: [] });

/** A null `definition` gives the form of a new template. */
export const toTemplateFormValues = (definition: TemplateDefinition | null): TemplateFormValues => ({
  name: definition?.name ?? '',
  fields: definition?.fields.map(toFieldFormValues) ?? [createBlankField()],
  photoSteps: toLabelItems(definition?.photoSteps ?? []),
});

export const toTemplateDefinition = ({ name, fields, photoSteps }: TemplateFormValues): TemplateDefinition => ({
  name,
  fields: fields.map((field) => ({ ...field, choices: field.type === 'choice' ? field.choices.map(getLabel) : [] })),
  photoSteps: photoSteps.map(getLabel),
});

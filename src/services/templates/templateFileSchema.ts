import { z } from 'zod';
import { createListSchema, labelSchema, LIST_RULES, unitSchema } from './templateRules';

const baseFieldSchema = z.object({ label: labelSchema, required: z.boolean(), choices: z.tuple([]) });

const numberFieldSchema = baseFieldSchema
  .extend({
    type: z.literal('number'),
    unit: unitSchema.min(1).optional(),
    minimum: z.number().optional(),
    maximum: z.number().optional(),
  })
  .refine(({ minimum = -Infinity, maximum = Infinity }) => minimum <= maximum, { path: ['maximum'] });

const choiceFieldSchema = baseFieldSchema
  .extend({
    type: z.literal('choice'),
    choices: createListSchema(labelSchema, LIST_RULES.choices, (choice) => choice),
    allowsMultiple: z.boolean().optional(),
    defectAnswers: createListSchema(labelSchema, LIST_RULES.defectAnswers, (answer) => answer).optional(),
  })
  .refine(({ choices, defectAnswers = [] }) => defectAnswers.every((answer) => choices.includes(answer)), {
    path: ['defectAnswers'],
  });

const fieldSchema = z.discriminatedUnion('type', [
  baseFieldSchema.extend({ type: z.literal('text') }),
  baseFieldSchema.extend({ type: z.literal('bool'), defectAnswers: z.array(z.boolean()).max(1).optional() }),
  numberFieldSchema,
  choiceFieldSchema,
]);

// Defects are counted for points only.
const spanFieldSchema = fieldSchema.refine((field) => !('defectAnswers' in field), { path: ['defectAnswers'] });

/** Reads both versions, since every member that version 2 has added is optional. */
export const templateContentSchema = z.object({
  name: labelSchema,
  photoSteps: createListSchema(labelSchema, LIST_RULES.photoSteps, (photoStep) => photoStep),
  fields: createListSchema(fieldSchema, LIST_RULES.fields, ({ label }) => label, ['label']),
  spanFields: createListSchema(spanFieldSchema, LIST_RULES.spanFields, ({ label }) => label, ['label']).nullish(),
});

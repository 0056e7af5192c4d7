import { z } from 'zod';
import { collapseWhitespace } from '@/utils/text';

/** Applies to a template's name, and to each label, choice and photo step. */
export const MAX_LABEL_LENGTH = 60;

export const MAX_UNIT_LENGTH = 10;

export const LIST_RULES = {
  fields: { minCount: 1, maxCount: 20, duplicateError: 'duplicateLabel' },
  spanFields: { minCount: 0, maxCount: 10, duplicateError: 'duplicateLabel' },
  choices: { minCount: 1, maxCount: 30, duplicateError: 'duplicateChoice' },
  defectAnswers: { minCount: 0, maxCount: 30, duplicateError: 'duplicateChoice' },
  photoSteps: { minCount: 0, maxCount: 10, duplicateError: 'duplicatePhotoStep' },
} as const;

type ListRules = (typeof LIST_RULES)[keyof typeof LIST_RULES];

/** The message of an issue on a text value. */
export type TemplateTextError =
  'blank' | 'tooLong' | 'duplicateName' | 'invalidNumber' | 'belowMinimum' | ListRules['duplicateError'];

const normalizeLabel = (label: string): string => collapseWhitespace(label.normalize().replace(/[\0-\x1f]/g, ' '));

/** Ignores case and spacing. Accents are significant: "cote" and "côté" are different words. */
export const isSameLabel = (first: string, second: string): boolean =>
  normalizeLabel(first).toLowerCase() === normalizeLabel(second).toLowerCase();

export const labelSchema = z.string().overwrite(normalizeLabel).min(1, 'blank').max(MAX_LABEL_LENGTH, 'tooLong');

export const unitSchema = z.string().overwrite(normalizeLabel).max(MAX_UNIT_LENGTH, 'tooLong');

/** A list of items with distinct labels. A repeated label gets an issue at `labelPath` within its item. */
export const createListSchema = <Item, ItemInput>(
  itemSchema: z.ZodType<Item, ItemInput>,
  { minCount, maxCount, duplicateError }: ListRules,
  getLabel: (item: Item) => string,
  labelPath: string[] = [],
): z.ZodType<Item[], ItemInput[]> =>
  z
    .array(itemSchema)
    .min(minCount)
    .max(maxCount, { abort: true })
    .superRefine((items, context) => {
      const labels = items.map(getLabel);
      labels.forEach((label, index) => {
        if (label !== '' && labels.slice(0, index).some((earlierLabel) => isSameLabel(earlierLabel, label))) {
          context.addIssue({ code: 'custom', path: [index, ...labelPath], message: duplicateError });
        }
      });
    });

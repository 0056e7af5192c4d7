import { ensureString } from 'ensure-string';
import { z } from 'zod';
import { TEMPLATE_FIELD_TYPES, type TemplateContent } from '@/types/template.types';
import type { PickedFile } from '@/types/storage.types';
import { UserFacingError } from '@/utils/errors';
import { createListSchema, labelSchema, LIST_RULES } from './templateRules';

const FORMAT_NAME = 'jalon-template';
const FORMAT_VERSION = 1;
const MAX_FILE_SIZE_BYTES = 256_000;

const headerSchema = z.object({ format: z.literal(FORMAT_NAME), version: z.int().positive() });

const commonFieldShape = { label: labelSchema, required: z.boolean() };

const fieldSchema = z.discriminatedUnion('type', [
  z.object({
    ...commonFieldShape,
    type: z.literal('choice'),
    choices: createListSchema(labelSchema, LIST_RULES.choices, (choice) => choice),
  }),
  z.object({ ...commonFieldShape, type: z.enum(TEMPLATE_FIELD_TYPES).exclude(['choice']), choices: z.tuple([]) }),
]);

const contentSchema = z.object({
  name: labelSchema,
  photoSteps: createListSchema(labelSchema, LIST_RULES.photoSteps, (photoStep) => photoStep),
  fields: createListSchema(fieldSchema, LIST_RULES.fields, ({ label }) => label, ['label']),
});

/** Returns undefined for invalid JSON. */
const parseJson = (text: string): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
};

/** Equal content gives equal text: the keys have a fixed order, and ids and timestamps are omitted. */
export const serializeTemplate = ({ name, photoSteps, fields }: TemplateContent): string => {
  const document = {
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    name,
    photoSteps,
    fields: fields.map(({ label, type, required, choices }) => ({ label, type, required, choices })),
  };
  return `${JSON.stringify(document, null, 2)}\n`;
};

/** True if `file` claims to be a template, valid or not. */
export const isTemplateFile = async (file: PickedFile): Promise<boolean> =>
  file.sizeBytes <= MAX_FILE_SIZE_BYTES && ensureString(await file.readBytes()).includes(`"${FORMAT_NAME}"`);

/** Rejects with a `UserFacingError` unless `file` is a valid template. An oversized file is not read. */
export const readTemplateFile = async (file: PickedFile): Promise<TemplateContent> => {
  if (file.sizeBytes > MAX_FILE_SIZE_BYTES) {
    throw new UserFacingError(`Template file too large: sizeBytes=${file.sizeBytes}`, 'templates.file.tooLarge', {
      maxSizeKb: MAX_FILE_SIZE_BYTES / 1000,
    });
  }
  const document = parseJson(ensureString(await file.readBytes()));

  const { data: header } = headerSchema.safeParse(document);
  if (!header) {
    throw new UserFacingError(`Invalid template header: fileName=${file.fileName}`, 'templates.file.notTemplate');
  }
  if (header.version > FORMAT_VERSION) {
    throw new UserFacingError(`Unsupported template format: version=${header.version}`, 'templates.file.newerVersion');
  }

  const content = contentSchema.safeParse(document);
  if (!content.success) {
    const path = z.core.toDotPath(content.error.issues[0]?.path ?? []);
    throw new UserFacingError(`Invalid template value: path=${path}`, 'templates.file.invalid', { path });
  }
  return content.data;
};

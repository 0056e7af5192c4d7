import { ensureString } from 'ensure-string';
import { z } from 'zod';
import type { TemplateContent, TemplateFieldContent } from '@/types/template.types';
import type { PickedFile } from '@/types/storage.types';
import { UserFacingError } from '@/utils/errors';
import { templateContentSchema } from './templateFileSchema';

const FORMAT_NAME = 'jalon-template';
const FORMAT_VERSION = 2;
const MAX_FILE_SIZE_BYTES = 512_000;

const headerSchema = z.object({ format: z.literal(FORMAT_NAME), version: z.int().positive() });

/** Returns undefined for invalid JSON. */
const parseJson = (text: string): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
};

/** An option that is not set is undefined, so that JSON omits it. */
const toFileField = (field: TemplateFieldContent): TemplateFieldContent => {
  const { label, type, required, choices, unit, minimum, maximum } = field;
  const allowsMultiple = field.allowsMultiple ? true : undefined;
  const defectAnswers = field.defectAnswers?.length ? field.defectAnswers : undefined;
  return { label, type, required, choices, unit, minimum, maximum, allowsMultiple, defectAnswers };
};

/** Equal content gives equal text: the keys have a fixed order, and ids and timestamps are omitted. */
export const serializeTemplate = ({ name, photoSteps, fields, spanFields }: TemplateContent): string => {
  const document = {
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    name,
    photoSteps,
    fields: fields.map(toFileField),
    spanFields: spanFields?.map(toFileField),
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

  const content = templateContentSchema.safeParse(document);
  if (!content.success) {
    const path = z.core.toDotPath(content.error.issues[0]?.path ?? []);
    throw new UserFacingError(`Invalid template value: path=${path}`, 'templates.file.invalid', { path });
  }
  return content.data;
};

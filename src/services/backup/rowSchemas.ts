import { z } from 'zod';
import type { AppSettings } from '@/types/appSettings.types';
import type { Mission, MissionPoint } from '@/types/mission.types';
import type { Photo, PhotoDraft, VoiceNote } from '@/types/photo.types';
import { TEMPLATE_FIELD_TYPES, type Template } from '@/types/template.types';

// zod outputs keys in schema order. JSON columns list theirs as the app writes them, because editPhoto compares text.

const MAX_TIMESTAMP = Date.UTC(9999, 0);
const MAX_UTC_OFFSET_MINUTES = 24 * 60;

const idSchema = z.string().min(1);
// A photo's id is also its directory name, which must be unique on a case-insensitive drive.
const photoIdSchema = z.guid().lowercase();
export const timestampSchema = z.number().min(0).max(MAX_TIMESTAMP);
const latitudeSchema = z.number().min(-90).max(90);
const longitudeSchema = z.number().min(-180).max(180);
const azimuthReferenceSchema = z.enum(['true', 'magnetic']);

const stampOptionsSchema = z.object({
  language: z.enum(['en', 'fr']),
  coordFormat: z.enum(['dd', 'dms']),
  units: z.enum(['m', 'ft']),
  stampPosition: z.enum(['top', 'bottom']),
});

const strokeSchema = z.object({
  color: z.enum(['red', 'yellow', 'white']),
  width: z.enum(['thin', 'medium', 'thick']),
  points: z.array(z.tuple([z.number(), z.number()])),
});

const templateDefinitionSchema = z.object({
  name: z.string(),
  fields: z.array(
    z.object({
      id: idSchema,
      label: z.string(),
      type: z.enum(TEMPLATE_FIELD_TYPES),
      required: z.boolean(),
      choices: z.array(z.string()),
    }),
  ),
  photoSteps: z.array(z.string()),
});

export const settingsSchema = stampOptionsSchema.extend({
  language: z.enum(['system', 'en', 'fr']),
  retentionDays: z.int().positive(),
  azimuthRef: azimuthReferenceSchema,
  fileNamePattern: z.string(),
}) satisfies z.ZodType<AppSettings>;

export const templateRowSchema: z.ZodType<Template> = templateDefinitionSchema.extend({
  id: idSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const missionRowSchema: z.ZodType<Mission> = z.object({
  id: idSchema,
  name: z.string(),
  sourceFile: z.string(),
  crs: z.string().nullable(),
  createdAt: timestampSchema,
  status: z.enum(['open', 'completed']),
});

export const missionPointRowSchema: z.ZodType<MissionPoint> = z.object({
  id: idSchema,
  missionId: idSchema,
  name: z.string(),
  lat: latitudeSchema,
  lon: longitudeSchema,
  mercatorX: z.int(),
  mercatorY: z.int(),
  order: z.int(),
  visited: z.boolean(),
  visitedAt: timestampSchema.nullable(),
  visitOutcome: z.enum(['done', 'inaccessible', 'notFound']).nullable(),
  visitComment: z.string(),
  importedAttributes: z.record(z.string(), z.string()),
});

export const photoSequenceRowSchema = z.object({ id: idSchema, photoIds: z.array(photoIdSchema) });

export const voiceNoteRowSchema: z.ZodType<VoiceNote> = z.object({
  id: idSchema,
  photoId: photoIdSchema,
  path: z.string(),
  durationSec: z.number(),
  createdAt: timestampSchema,
});

export const draftRowSchema: z.ZodType<PhotoDraft> = z.object({
  photoId: photoIdSchema,
  isNewPhoto: z.boolean(),
  note: z.string(),
  templateInputs: z.record(z.string(), z.union([z.string(), z.boolean()])),
  voiceNote: voiceNoteRowSchema.nullable(),
  annotationStrokes: z.array(strokeSchema).nullable(),
});

export const photoRowSchema: z.ZodType<Photo> = z.object({
  id: photoIdSchema,
  status: z.enum(['active', 'trashed']),
  trashedAt: timestampSchema.nullable(),
  exportedAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
  utcOffsetMinutes: z.number().min(-MAX_UTC_OFFSET_MINUTES).max(MAX_UTC_OFFSET_MINUTES),
  localDate: z.iso.date(),
  lat: latitudeSchema.nullable(),
  lon: longitudeSchema.nullable(),
  mercatorX: z.int().nullable(),
  mercatorY: z.int().nullable(),
  altitude: z.number().nullable(),
  accuracyM: z.number().nullable(),
  accuracyClass: z.enum(['good', 'fair', 'poor', 'none']),
  fixAgeMs: z.number().nullable(),
  isMocked: z.boolean(),
  azimuthDeg: z.number().nullable(),
  azimuthRef: azimuthReferenceSchema.nullable(),
  missionId: idSchema.nullable(),
  missionName: z.string().nullable(),
  pointId: idSchema.nullable(),
  pointName: z.string().nullable(),
  seriesId: idSchema.nullable(),
  photoStep: z.string().nullable(),
  photoStepIndex: z.int().nullable(),
  originalPath: z.string(),
  stampedPath: z.string().nullable(),
  thumbnailPath: z.string().nullable(),
  stampedSize: z.int().nullable(),
  stampedCrc32: z.int().nullable(),
  stampedSha256: z.hex().nullable(),
  stampRevision: z.int().positive(),
  renderedRevision: z.int().nonnegative(),
  stampOptions: stampOptionsSchema,
  note: z.string(),
  searchText: z.string(),
  voiceNoteId: idSchema.nullable(),
  templateId: idSchema.nullable(),
  templateValues: z.record(z.string(), z.union([z.string(), z.number(), z.boolean()])),
  templateSnapshot: templateDefinitionSchema.nullable(),
  annotationStrokes: z.array(strokeSchema).nullable(),
});

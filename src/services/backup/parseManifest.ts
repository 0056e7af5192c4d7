import { z } from 'zod';
import { getPhotoDirectory, ORIGINAL_FILE_NAME } from '@/services/photos/photoFiles';
import { getFileName } from '@/services/storage/getFileName';
import type { BackupManifest, ManifestParseResult, PhotoRows } from '@/types/backup.types';
import { listPhotoPaths } from './photoPaths';
import {
  draftRowSchema,
  missionPointRowSchema,
  missionRowSchema,
  photoRowSchema,
  photoSequenceRowSchema,
  settingsSchema,
  templateRowSchema,
  timestampSchema,
  voiceNoteRowSchema,
} from './rowSchemas';

export const BACKUP_FORMAT_VERSION = 1;

const FILE_NAME_PATTERN = /^[a-z\d-]{1,64}\.[a-z\d]{1,8}$/;

const hasOnlyOwnPaths = (rows: PhotoRows): boolean => {
  const directory = getPhotoDirectory(rows.photo.id);
  const isOwnPath = (path: string): boolean =>
    FILE_NAME_PATTERN.test(getFileName(path)) && path === `${directory}/${getFileName(path)}`;
  return getFileName(rows.photo.originalPath) === ORIGINAL_FILE_NAME && listPhotoPaths(rows).every(isOwnPath);
};

const hasOnlyOwnRows = ({ photo, voiceNote, draft }: PhotoRows): boolean =>
  [voiceNote, draft, draft?.voiceNote].every((row) => !row || row.photoId === photo.id);

const hasUniqueIds = ({ templates, missions, missionPoints, photoSequences, photos }: BackupManifest): boolean => {
  const photoRows = photos.map(({ photo }) => photo);
  const voiceNoteRows = photos.flatMap(({ voiceNote, draft }) => voiceNote ?? draft?.voiceNote ?? []);
  return [templates, missions, missionPoints, photoSequences, photoRows, voiceNoteRows].every(
    (rows) => new Set(rows.map(({ id }) => id)).size === rows.length,
  );
};

const hasMissionForEachPoint = ({ missions, missionPoints }: BackupManifest): boolean => {
  const missionIds = new Set(missions.map(({ id }) => id));
  return missionPoints.every(({ missionId }) => missionIds.has(missionId));
};

const manifestPhotoSchema = z
  .object({
    photo: photoRowSchema,
    voiceNote: voiceNoteRowSchema.nullable(),
    draft: draftRowSchema.nullable(),
    fileSizes: z.record(z.string().regex(FILE_NAME_PATTERN), z.int().positive()),
  })
  .refine(hasOnlyOwnPaths)
  .refine(hasOnlyOwnRows);

const manifestSchema: z.ZodType<BackupManifest> = z
  .object({
    formatVersion: z.literal(BACKUP_FORMAT_VERSION),
    createdAt: timestampSchema,
    settings: settingsSchema.partial(),
    templates: z.array(templateRowSchema),
    missions: z.array(missionRowSchema),
    missionPoints: z.array(missionPointRowSchema),
    photoSequences: z.array(photoSequenceRowSchema),
    photos: z.array(manifestPhotoSchema),
  })
  .refine(hasUniqueIds)
  .refine(hasMissionForEachPoint);

const newerFormatSchema = z.object({ formatVersion: z.int().gt(BACKUP_FORMAT_VERSION) });

export const parseManifest = (bytes: Uint8Array): ManifestParseResult => {
  try {
    const content: unknown = JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
    if (newerFormatSchema.safeParse(content).success) return { status: 'newerFormat' };
    return { status: 'valid', manifest: manifestSchema.parse(content) };
  } catch {
    return { status: 'damaged' };
  }
};

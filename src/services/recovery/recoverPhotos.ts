import { sql } from 'drizzle-orm';
import { parseCaptureFile } from '@/services/capture/captureFile';
import { buildCaptureRecord, buildPlainTarget, buildShutterReading } from '@/services/capture/captureRecord';
import type { Services } from '@/services/createServices';
import { commitWrite } from '@/services/database/commitWrite';
import { photos, voiceNotes } from '@/services/database/schema';
import { readPointLink } from '@/services/missions/pointQueries';
import { buildPhotoRow } from '@/services/photos/buildPhotoRow';
import {
  CAPTURE_FILE_NAME,
  getPhotoDirectory,
  ORIGINAL_FILE_NAME,
  PHOTOS_DIRECTORY,
} from '@/services/photos/photoFiles';
import { findPhoto } from '@/services/photos/photoQueries';
import { attemptEach } from '@/services/storage/attemptEach';
import { findSurveyDraft, readPhotoDraft } from '@/services/surveys/draftQueries';
import { writePhotoDraft } from '@/services/surveys/editDraft';
import { findJoinableSurvey, findSurvey, listSurveysAtPoint } from '@/services/surveys/surveyQueries';
import { insertSurvey } from '@/services/surveys/surveyRows';
import type { CaptureRecord, Photo, VoiceNote } from '@/types/photo.types';
import type { Database, VersionVector } from '@/types/storage.types';
import type { TaskControl } from '@/types/task.types';
import { createProgressReporter } from '@/utils/createProgressReporter';
import { yieldToEventLoop } from '@/utils/scheduling';
import { findRecoverableRender, findRecoverableVoiceNote } from './findRecoverableFiles';

const BATCH_SIZE = 2000;

/** Every other version dominates this one, so a restore replaces a rebuilt row. */
const RECOVERED_VERSION: VersionVector = {};

const readCaptureRecord = async ({ database, fileStorage }: Services, photoId: string): Promise<CaptureRecord> => {
  try {
    return parseCaptureFile(await fileStorage.readFile(`${getPhotoDirectory(photoId)}/${CAPTURE_FILE_NAME}`));
  } catch {
    // A power loss can truncate capture.json. The image is recovered without a position, at the current time.
    return { ...buildCaptureRecord(database, buildShutterReading(null, null), buildPlainTarget(photoId)), id: photoId };
  }
};

const insertRecoveredRows = (
  transaction: Database,
  record: CaptureRecord,
  render: Partial<Photo> | null,
  voiceNote: VoiceNote | null,
): void => {
  const { surveyId, template, createdAt } = record;
  const { pointId } = readPointLink(transaction, record.pointId);
  const versionVector = RECOVERED_VERSION;
  // A blank survey would hide the values that the point already has.
  const survey =
    findSurvey(transaction, surveyId) ??
    findJoinableSurvey(listSurveysAtPoint(transaction, pointId), template?.templateId ?? null) ??
    insertSurvey(transaction, { id: surveyId, state: 'saved', pointId, template, createdAt, versionVector });
  // The survey may have been moved since the capture.
  const link = survey.pointId === pointId ? {} : readPointLink(transaction, survey.pointId);
  const photo = { ...buildPhotoRow({ ...record, ...link }, survey), ...render, voiceNoteId: voiceNote?.id ?? null };
  transaction
    .insert(photos)
    .values({ ...photo, versionVector })
    .run();
  if (voiceNote) transaction.insert(voiceNotes).values(voiceNote).run();
  if (findSurveyDraft(transaction, survey.id)) {
    writePhotoDraft(transaction, { ...readPhotoDraft(transaction, photo), isNewPhoto: true });
  }
};

const recoverPhoto = async (services: Services, photoId: string): Promise<void> => {
  const originalPath = `${getPhotoDirectory(photoId)}/${ORIGINAL_FILE_NAME}`;
  const render = await findRecoverableRender(services, photoId, originalPath);
  if (!render && services.fileStorage.getFileSize(originalPath) === null) return;

  const record = await readCaptureRecord(services, photoId);
  const voiceNote = await findRecoverableVoiceNote(services, record);
  if (findPhoto(services.database, photoId)) return;
  commitWrite(services, 'photos', (transaction) => insertRecoveredRows(transaction, record, render, voiceNote));
};

/** Inserts a row for each directory that has a full-size image but no row. */
export const recoverPhotos = async (services: Services, control: Partial<TaskControl> = {}): Promise<void> => {
  const directoryNames = await services.fileStorage.listDirectoryAsync(PHOTOS_DIRECTORY);
  const orphanIds: string[] = [];
  for (let offset = 0; offset < directoryNames.length; offset += BATCH_SIZE) {
    await yieldToEventLoop();
    const batch = JSON.stringify(directoryNames.slice(offset, offset + BATCH_SIZE));
    const orphans = services.database.all<{ id: string }>(
      sql`select value as id from json_each(${batch}) where value not in (select ${photos.id} from ${photos})`,
    );
    orphanIds.push(...orphans.map(({ id }) => id));
  }
  if (orphanIds.length === 0) return;

  const reportProgress = createProgressReporter(control);
  // The lock keeps a backup or a restore from seeing half of the library.
  await services.photoFileLock.runExclusively(() =>
    attemptEach([...orphanIds.entries()], async ([index, photoId]) => {
      await reportProgress(index / orphanIds.length);
      await recoverPhoto(services, photoId);
    }),
  );
};

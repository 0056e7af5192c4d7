import { and, eq, sql } from 'drizzle-orm';
import type { Services } from '@/services/createServices';
import { commitWrite } from '@/services/database/commitWrite';
import { photos, surveys } from '@/services/database/schema';
import { buildPhotoRow } from '@/services/photos/buildPhotoRow';
import { hasNoPhoto } from '@/services/photos/deletePhotoRow';
import { computeOriginalDigest, type OriginalDigest } from '@/services/photos/originalIntegrity';
import {
  CAPTURE_FILE_NAME,
  getPhotoDirectory,
  ORIGINAL_FILE_NAME,
  PHOTOS_DIRECTORY,
} from '@/services/photos/photoFiles';
import { findPhoto } from '@/services/photos/photoQueries';
import { markPhotosTrashed } from '@/services/photos/trash';
import { findSurveyDraft, readPhotoDraft } from '@/services/surveys/draftQueries';
import { writePhotoDraft } from '@/services/surveys/editDraft';
import { findSurvey, getSurvey, readSurveyRecord } from '@/services/surveys/surveyQueries';
import { findStepPhoto } from '@/services/surveys/surveySteps';
import { copyVoiceNote } from '@/services/voice/voiceNoteAudio';
import type { CaptureRecord, DraftEntry, VoiceNote } from '@/types/photo.types';
import type { Database } from '@/types/storage.types';
import type { SurveyDraft } from '@/types/survey.types';
import { advanceCapture, ensureCapturingDraft } from './captureCommands';
import { serializeCaptureRecord } from './captureFile';

const findRetakenEntry = (database: Database, { id, surveyId, photoStep }: CaptureRecord): DraftEntry | null => {
  if (photoStep === null) return null;
  const survey = findSurvey(database, surveyId);
  if (!survey) return null;
  const otherPhotos = readSurveyRecord(database, survey).photos.filter((photo) => photo.id !== id);
  const photo = findStepPhoto(otherPhotos, photoStep);
  return photo && { photo, draft: readPhotoDraft(database, photo) };
};

/** Start-up recovery can rebuild the rows between the directory's move and the capture's transaction. */
const deleteRecoveredRows = (transaction: Database, { id, surveyId }: CaptureRecord): void => {
  transaction.delete(photos).where(eq(photos.id, id)).run();
  transaction
    .delete(surveys)
    .where(and(eq(surveys.id, surveyId), sql`${surveys.versionVector} = '{}'`, hasNoPhoto))
    .run();
};

const insertCapture = (
  transaction: Database,
  record: CaptureRecord,
  digest: OriginalDigest,
  retaken: DraftEntry | null,
  voiceNote: VoiceNote | null,
): SurveyDraft => {
  const { id, surveyId, photoStep, template } = record;
  deleteRecoveredRows(transaction, record);
  // A photo without a step that joins a saved survey does not resume the missing steps.
  const skipsSteps = photoStep === null && findSurveyDraft(transaction, surveyId) === null;
  const draft = ensureCapturingDraft(transaction, record);

  if (retaken?.draft.isNewPhoto) markPhotosTrashed(transaction, [retaken.photo.id]);
  // After several retakes in one draft, the last replaces the photo that the first one did.
  const replacedPhotoId = (retaken?.draft.isNewPhoto ? retaken.photo.replacedPhotoId : null) ?? retaken?.photo.id;
  transaction
    .insert(photos)
    .values({ ...buildPhotoRow(record, getSurvey(transaction, surveyId)), ...digest, replacedPhotoId })
    .run();
  const note = retaken?.draft.note ?? '';
  writePhotoDraft(transaction, { photoId: id, isNewPhoto: true, photoStep, note, voiceNote, annotationStrokes: null });

  const selectedPhotoId = photoStep === null || retaken ? id : (draft.selectedPhotoId ?? id);
  return advanceCapture(transaction, { ...draft, selectedPhotoId }, skipsSteps ? (template?.photoSteps ?? []) : []);
};

/**
 * Returns the operation that moves the camera's file into a complete photo directory, then adds the photo to its
 * survey's draft. After a failure, such as a full disk, calling it again resumes at the step that failed.
 * A retake inherits the note and the voice note of the photo that it replaces.
 */
export const prepareCaptureStorage = (
  services: Services,
  record: CaptureRecord,
  imageUri: string,
): (() => Promise<SurveyDraft>) => {
  const { database, fileStorage, temporaryFiles } = services;
  const stagingDirectory = temporaryFiles.getJournalPath('capture', record.id);
  const photoDirectory = getPhotoDirectory(record.id);
  let isStaged = false;
  let isMoved = false;

  const stageFiles = async (): Promise<void> => {
    // A failed attempt can leave truncated files.
    fileStorage.deleteDirectory(stagingDirectory);
    fileStorage.writeFile(`${stagingDirectory}/${CAPTURE_FILE_NAME}`, serializeCaptureRecord(record));
    await fileStorage.importFile(imageUri, `${stagingDirectory}/${ORIGINAL_FILE_NAME}`);
  };

  // Not part of `stageFiles`, whose retry deletes the directory that now has the only copy.
  const flushAndMoveFiles = async (): Promise<void> => {
    const stagedPaths = [ORIGINAL_FILE_NAME, CAPTURE_FILE_NAME].map((fileName) => `${stagingDirectory}/${fileName}`);
    await fileStorage.syncPaths([...stagedPaths, stagingDirectory]);
    await fileStorage.moveDirectory(stagingDirectory, photoDirectory);
  };

  return async () => {
    if (!isStaged) await stageFiles();
    isStaged = true;
    if (!isMoved) await flushAndMoveFiles();
    isMoved = true;
    const [digest] = await Promise.all([
      computeOriginalDigest(services, `${photoDirectory}/${ORIGINAL_FILE_NAME}`),
      fileStorage.syncPaths([PHOTOS_DIRECTORY]),
    ]);

    const retaken = findRetakenEntry(database, record);
    const retakenVoiceNote = retaken?.draft.voiceNote;
    const voiceNote = retakenVoiceNote ? await copyVoiceNote(services, retakenVoiceNote, record.id) : null;
    return commitWrite(services, 'photos', (transaction) =>
      insertCapture(transaction, record, digest, retaken, voiceNote),
    );
  };
};

/** Deletes what a failed storage operation left, which start-up recovery would otherwise bring back. */
export const deleteUnstoredCapture = ({ database, fileStorage, temporaryFiles }: Services, photoId: string): void => {
  fileStorage.deleteDirectory(temporaryFiles.getJournalPath('capture', photoId));
  if (!findPhoto(database, photoId)) fileStorage.deleteDirectory(getPhotoDirectory(photoId));
};

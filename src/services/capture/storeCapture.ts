import { and, desc, eq, ne } from 'drizzle-orm';
import type { Services } from '@/services/createServices';
import { photoDrafts, photos } from '@/services/database/schema';
import { isInOpenSeries, listDraftEntries } from '@/services/drafts/draftQueries';
import { buildPhotoRow } from '@/services/photos/buildPhotoRow';
import { CAPTURE_FILE_NAME, getPhotoDirectory, ORIGINAL_FILE_NAME } from '@/services/photos/photoFiles';
import { findPhoto } from '@/services/photos/photoQueries';
import { markPhotosTrashed } from '@/services/photos/trash';
import { formatTemplateInputs } from '@/services/templates/templateValues';
import { copyVoiceNote } from '@/services/voice/voiceNoteAudio';
import type { CaptureRecord, DraftEntry, VoiceNote } from '@/types/photo.types';
import type { Database } from '@/types/storage.types';
import type { TemplateValues } from '@/types/template.types';

/** A further single photo of a point starts with the latest values entered there with the same template. */
const readInitialValues = (
  database: Database,
  { id, pointId, templateId, seriesId }: CaptureRecord,
): TemplateValues => {
  if (pointId === null || templateId === null || seriesId !== null) return {};
  const [latestPhoto] = database
    .select({ templateValues: photos.templateValues })
    .from(photos)
    .where(
      and(
        eq(photos.pointId, pointId),
        eq(photos.status, 'active'),
        eq(photos.templateId, templateId),
        ne(photos.id, id),
      ),
    )
    .orderBy(desc(photos.createdAt))
    .limit(1)
    .all();
  return latestPhoto?.templateValues ?? {};
};

const listSeriesEntries = (database: Database, { seriesId }: CaptureRecord): DraftEntry[] =>
  listDraftEntries(database).filter((entry) => isInOpenSeries(entry) && entry.photo.seriesId === seriesId);

const findRetakenEntry = (database: Database, record: CaptureRecord): DraftEntry | undefined =>
  listSeriesEntries(database, record).find(({ photo }) => photo.photoStepIndex === record.photoStepIndex);

const insertPhotoWithDraft = (transaction: Database, record: CaptureRecord, voiceNote: VoiceNote | null): void => {
  const retakenEntry = findRetakenEntry(transaction, record);
  const templateInputs =
    listSeriesEntries(transaction, record)[0]?.draft.templateInputs ??
    formatTemplateInputs(record.templateSnapshot?.fields ?? [], readInitialValues(transaction, record));

  if (retakenEntry) markPhotosTrashed(transaction, [retakenEntry.photo.id]);
  // Start-up recovery can insert the row between the directory's move and this transaction.
  transaction.insert(photos).values(buildPhotoRow(record)).onConflictDoNothing().run();
  transaction
    .insert(photoDrafts)
    .values({ photoId: record.id, isNewPhoto: true, note: retakenEntry?.draft.note ?? '', templateInputs, voiceNote })
    .run();
};

/**
 * Returns the operation that moves the camera's file into a complete photo directory, then commits the row and its
 * draft. After a failure, such as a full disk, calling it again resumes at the step that failed.
 * A retake inherits the note and the voice note of the photo that it replaces.
 */
export const prepareCaptureStorage = (
  services: Services,
  record: CaptureRecord,
  imageUri: string,
): (() => Promise<void>) => {
  const { database, fileStorage, temporaryFiles, changes } = services;
  const stagingDirectory = temporaryFiles.getJournalPath('capture', record.id);
  let isStaged = false;
  let isMoved = false;

  const stageFiles = async (): Promise<void> => {
    // A failed attempt can leave truncated files.
    fileStorage.deleteDirectory(stagingDirectory);
    fileStorage.writeFile(`${stagingDirectory}/${CAPTURE_FILE_NAME}`, JSON.stringify(record));
    await fileStorage.importFile(imageUri, `${stagingDirectory}/${ORIGINAL_FILE_NAME}`);
  };

  return async () => {
    if (!isStaged) await stageFiles();
    isStaged = true;
    if (!isMoved) await fileStorage.moveDirectory(stagingDirectory, getPhotoDirectory(record.id));
    isMoved = true;

    const retakenVoiceNote = findRetakenEntry(database, record)?.draft.voiceNote;
    const voiceNote = retakenVoiceNote ? await copyVoiceNote(services, retakenVoiceNote, record.id) : null;
    database.transaction((transaction) => insertPhotoWithDraft(transaction, record, voiceNote));
    changes.emit('photos');
  };
};

/** Deletes what a failed storage operation left, which start-up recovery would otherwise bring back. */
export const deleteUnstoredCapture = ({ database, fileStorage, temporaryFiles }: Services, photoId: string): void => {
  fileStorage.deleteDirectory(temporaryFiles.getJournalPath('capture', photoId));
  if (!findPhoto(database, photoId)) fileStorage.deleteDirectory(getPhotoDirectory(photoId));
};

import { and, eq, ne } from 'drizzle-orm';
import type { Services } from '@/services/createServices';
import { photoDrafts, photos } from '@/services/database/schema';
import { editPhoto } from '@/services/photos/editPhoto';
import { deleteSupersededFiles } from '@/services/photos/photoFiles';
import { findVoiceNote, getPhoto } from '@/services/photos/photoQueries';
import { markPhotosTrashed } from '@/services/photos/trash';
import type { DraftEntry, NoteFormValues } from '@/types/photo.types';
import type { Database } from '@/types/storage.types';
import { applyDraft } from './applyDraft';
import { listDraftEntries } from './draftQueries';
import { buildUnchangedDraft } from './editDraft';

/** The form takes precedence over the stored drafts, which are behind if an autosave failed. */
const mergeFormValues = (database: Database, { notes, templateInputs }: NoteFormValues): DraftEntry[] =>
  listDraftEntries(database).flatMap(({ photo, draft }) => {
    const note = notes[photo.id];
    return note === undefined ? [] : [{ photo, draft: { ...draft, note, templateInputs } }];
  });

const closeDrafts = (
  { database, fileStorage, changes }: Services,
  formValues: NoteFormValues,
  closeEntry: (transaction: Database, entry: DraftEntry) => void,
): void => {
  const entries = mergeFormValues(database, formValues);
  database.transaction((transaction) => entries.forEach((entry) => closeEntry(transaction, entry)));
  changes.emit('photos');
  for (const { photo } of entries) {
    deleteSupersededFiles(fileStorage, photo.id, 'voice', findVoiceNote(database, photo.id)?.path ?? null);
  }
};

const copyValuesToSeries = (transaction: Database, photoId: string): void => {
  const { seriesId, pointId, templateValues } = getPhoto(transaction, photoId);
  if (seriesId === null) return;
  const siblings = transaction
    .select()
    .from(photos)
    .where(and(eq(photos.seriesId, seriesId), ne(photos.id, photoId)))
    .all();
  for (const sibling of siblings) {
    // A photo that was moved to another point no longer describes the same asset.
    if (sibling.pointId === pointId) editPhoto(transaction, sibling, { templateValues });
  }
};

export const hasUnsavedChanges = (database: Database, formValues: NoteFormValues): boolean =>
  mergeFormValues(database, formValues).some(
    ({ draft }) => JSON.stringify(draft) !== JSON.stringify(buildUnchangedDraft(database, draft.photoId)),
  );

/** Applies the form's drafts in one transaction. Template values apply to the whole series. */
export const saveDrafts = (services: Services, formValues: NoteFormValues): void =>
  closeDrafts(services, formValues, (transaction, entry) => {
    applyDraft(transaction, entry);
    if (!entry.draft.isNewPhoto) copyValuesToSeries(transaction, entry.photo.id);
  });

/** Moves a new photo to the trash with its draft applied. For a saved photo, drops only the edit. */
export const discardDrafts = (services: Services, formValues: NoteFormValues): void =>
  closeDrafts(services, formValues, (transaction, entry) => {
    if (entry.draft.isNewPhoto) {
      applyDraft(transaction, entry);
      markPhotosTrashed(transaction, [entry.photo.id]);
    } else {
      transaction.delete(photoDrafts).where(eq(photoDrafts.photoId, entry.photo.id)).run();
    }
  });

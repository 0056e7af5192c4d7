import { and, eq, ne } from 'drizzle-orm';
import type { Services } from '@/services/createServices';
import { photoDrafts, photos } from '@/services/database/schema';
import { editPhoto } from '@/services/photos/editPhoto';
import { completeCleanup, scheduleCleanup } from '@/services/photos/fileCleanup';
import { listRevisionPaths } from '@/services/photos/photoFiles';
import { getPhoto } from '@/services/photos/photoQueries';
import { markPhotosTrashed } from '@/services/photos/trash';
import type { DraftEntry, NoteFormValues, Photo } from '@/types/photo.types';
import type { Database } from '@/types/storage.types';
import type { TemplateValues } from '@/types/template.types';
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
  services: Services,
  formValues: NoteFormValues,
  closeEntry: (transaction: Database, entry: DraftEntry) => void,
): void => {
  const { database, fileStorage, changes } = services;
  const entries = mergeFormValues(database, formValues);
  const entriesWithAudio = entries.filter(
    ({ photo }) => listRevisionPaths(fileStorage, photo.id, ['voice']).length > 0,
  );

  entriesWithAudio.forEach(({ photo }) => scheduleCleanup(services, 'voice', photo.id));
  database.transaction((transaction) => entries.forEach((entry) => closeEntry(transaction, entry)));
  changes.emit('photos');
  entriesWithAudio.forEach(({ photo }) => completeCleanup(services, 'voice', photo.id));
};

/** Copies only the fields that the edit changed: a recovered or replaced photo may lack the other values. */
const copyChangedValuesToSeries = (transaction: Database, previousPhoto: Photo): void => {
  const { id, seriesId, pointId, templateSnapshot, templateValues: previousValues } = previousPhoto;
  const savedValues = getPhoto(transaction, id).templateValues;
  const fieldIds = templateSnapshot?.fields.map((field) => field.id) ?? [];
  const isChanged = (fieldId: string): boolean => savedValues[fieldId] !== previousValues[fieldId];
  if (seriesId === null || !fieldIds.some(isChanged)) return;

  const siblings = transaction
    .select()
    .from(photos)
    .where(and(eq(photos.seriesId, seriesId), ne(photos.id, id)))
    .all();
  // A photo that was moved to another point no longer describes the same asset.
  for (const sibling of siblings.filter((photo) => photo.pointId === pointId)) {
    const templateValues: TemplateValues = {};
    for (const fieldId of fieldIds) {
      const value = isChanged(fieldId) ? savedValues[fieldId] : sibling.templateValues[fieldId];
      if (value !== undefined) templateValues[fieldId] = value;
    }
    editPhoto(transaction, sibling, { templateValues });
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
    if (!entry.draft.isNewPhoto) copyChangedValuesToSeries(transaction, entry.photo);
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

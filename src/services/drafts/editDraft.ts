import { eq } from 'drizzle-orm';
import type { Services } from '@/services/createServices';
import { photoDrafts } from '@/services/database/schema';
import { scheduleCleanup } from '@/services/photos/fileCleanup';
import { findVoiceNote, getPhoto } from '@/services/photos/photoQueries';
import { formatTemplateInputs } from '@/services/templates/templateValues';
import type { NoteFormValues, PhotoDraft } from '@/types/photo.types';
import type { Database } from '@/types/storage.types';

export const MAX_NOTE_LENGTH = 500;

/** Returns the draft of a saved photo before any edit. */
export const buildUnchangedDraft = (database: Database, photoId: string): PhotoDraft => {
  const photo = getPhoto(database, photoId);
  return {
    photoId,
    isNewPhoto: false,
    note: photo.note,
    templateInputs: formatTemplateInputs(photo.templateSnapshot?.fields ?? [], photo.templateValues),
    voiceNote: findVoiceNote(database, photoId),
    annotationStrokes: photo.annotationStrokes,
  };
};

/** Starts editing a saved photo. An existing draft is kept. */
export const openDraft = ({ database, changes }: Services, photoId: string): void => {
  database.insert(photoDrafts).values(buildUnchangedDraft(database, photoId)).onConflictDoNothing().run();
  changes.emit('drafts');
};

export const updateDraft = (
  services: Services,
  photoId: string,
  values: Partial<Pick<PhotoDraft, 'annotationStrokes' | 'voiceNote'>>,
): void => {
  const { database, changes } = services;
  if ('voiceNote' in values) scheduleCleanup(services, 'voice', photoId);
  database.update(photoDrafts).set(values).where(eq(photoDrafts.photoId, photoId)).run();
  changes.emit('drafts');
};

/** Stores the form's input. It emits no change, because the form already shows these values. */
export const autosaveForm = (database: Database, { notes, templateInputs }: NoteFormValues): void => {
  database.transaction((transaction) => {
    for (const [photoId, note] of Object.entries(notes)) {
      transaction.update(photoDrafts).set({ note, templateInputs }).where(eq(photoDrafts.photoId, photoId)).run();
    }
  });
};

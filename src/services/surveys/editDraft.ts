import type { Services } from '@/services/createServices';
import { photoDrafts } from '@/services/database/schema';
import { scheduleCleanup } from '@/services/photos/fileCleanup';
import { findPhoto, getPhoto } from '@/services/photos/photoQueries';
import type { PhotoDraft } from '@/types/photo.types';
import type { Database } from '@/types/storage.types';
import type { SurveyDraft, SurveyFormValues } from '@/types/survey.types';
import { findSurveyDraft, readPhotoDraft } from './draftQueries';
import { writeSurveyDraft } from './openDraft';

export const MAX_NOTE_LENGTH = 500;

export const writePhotoDraft = (transaction: Database, draft: PhotoDraft): void => {
  transaction.insert(photoDrafts).values(draft).onConflictDoUpdate({ target: photoDrafts.photoId, set: draft }).run();
};

export const writeFormValues = (
  transaction: Database,
  surveyId: string,
  { notes, templateInputs }: SurveyFormValues,
): void => {
  writeSurveyDraft(transaction, surveyId, { templateInputs });
  for (const [photoId, note] of Object.entries(notes)) {
    const photo = findPhoto(transaction, photoId);
    const draft = photo && readPhotoDraft(transaction, photo);
    if (draft && draft.note !== note) writePhotoDraft(transaction, { ...draft, note });
  }
};

/** Stores the form's input, unless the draft has been closed. It emits no change, since the form shows these values. */
export const autosaveForm = ({ database }: Services, surveyId: string, formValues: SurveyFormValues): void =>
  database.transaction((transaction) => {
    if (findSurveyDraft(transaction, surveyId)) writeFormValues(transaction, surveyId, formValues);
  });

/** The survey of the photo must have a draft. */
export const updatePhotoDraft = (
  services: Services,
  photoId: string,
  values: Partial<Pick<PhotoDraft, 'annotationStrokes' | 'voiceNote' | 'photoStep'>>,
): void => {
  const { database, changes } = services;
  if ('voiceNote' in values) scheduleCleanup(services, 'voice', photoId);
  writePhotoDraft(database, { ...readPhotoDraft(database, getPhoto(database, photoId)), ...values });
  changes.emit('drafts');
};

export const updateSurveyDraft = (
  { database, changes }: Services,
  surveyId: string,
  values: Partial<Pick<SurveyDraft, 'selectedPhotoId' | 'measuredPosition' | 'spans'>>,
): void => {
  writeSurveyDraft(database, surveyId, values);
  changes.emit('drafts');
};

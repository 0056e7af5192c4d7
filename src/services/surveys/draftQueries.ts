import { and, eq, type SQL } from 'drizzle-orm';
import isDeepEqual from 'fast-deep-equal';
import type { Services } from '@/services/createServices';
import { photoDrafts, photos, surveyDrafts } from '@/services/database/schema';
import { findPhotoDraft, findVoiceNote } from '@/services/photos/photoQueries';
import type { DraftEntry, Photo, PhotoDraft } from '@/types/photo.types';
import type { Database } from '@/types/storage.types';
import type { SurveyDraft, SurveyForm, SurveyFormValues } from '@/types/survey.types';
import { getSurvey, listSurveySpans, readSurveyRecord } from './surveyQueries';

const findDraftWhere = (database: Database, condition: SQL): SurveyDraft | null =>
  database.select().from(surveyDrafts).where(condition).orderBy(surveyDrafts.isCapturing).all()[0] ?? null;

export const findSurveyDraft = (database: Database, surveyId: string): SurveyDraft | null =>
  findDraftWhere(database, eq(surveyDrafts.surveyId, surveyId));

export const getSurveyDraft = (database: Database, surveyId: string): SurveyDraft => {
  const draft = findSurveyDraft(database, surveyId);
  if (!draft) throw new Error(`Survey has no draft: surveyId=${surveyId}`);
  return draft;
};

/** Returns the draft that Capture adds photos to. */
export const findCapturingDraft = (database: Database): SurveyDraft | null =>
  findDraftWhere(database, eq(surveyDrafts.isCapturing, true));

/** Returns the draft whose form a relaunch opens. An edit comes before the capturing draft, which Capture leads to. */
export const findInterruptedDraft = (database: Database): SurveyDraft | null =>
  findDraftWhere(database, eq(surveyDrafts.isFormOpen, true));

const buildUnchangedDraft = (database: Database, photo: Photo): PhotoDraft => ({
  photoId: photo.id,
  isNewPhoto: false,
  photoStep: photo.photoStep,
  note: photo.note,
  voiceNote: photo.voiceNoteId === null ? null : findVoiceNote(database, photo.id),
  annotationStrokes: photo.annotationStrokes,
});

/** Returns the photo's stored draft, or else one equal to its saved content. */
export const readPhotoDraft = (database: Database, photo: Photo): PhotoDraft =>
  findPhotoDraft(database, photo.id) ?? buildUnchangedDraft(database, photo);

/** Returns the photos that the survey's draft has added or edited, including those in the trash. */
export const listStoredEntries = (database: Database, surveyId: string): DraftEntry[] =>
  database
    .select({ photo: photos, draft: photoDrafts })
    .from(photoDrafts)
    .innerJoin(photos, and(eq(photos.id, photoDrafts.photoId), eq(photos.surveyId, surveyId)))
    .all();

export const isNewActivePhoto = ({ photo, draft }: DraftEntry): boolean =>
  draft.isNewPhoto && photo.status === 'active';

/** Returns null if the survey has no draft. */
export const findSurveyForm = (database: Database, surveyId: string): SurveyForm | null => {
  const draft = findSurveyDraft(database, surveyId);
  if (!draft) return null;
  const record = readSurveyRecord(database, getSurvey(database, surveyId));
  const entries = record.photos.map((photo) => ({ photo, draft: readPhotoDraft(database, photo) }));
  return { survey: record.survey, template: record.template, draft, entries };
};

/** `formValues` take precedence over the stored draft, which is behind until the next autosave. */
export const hasUnsavedChanges = (
  { database }: Pick<Services, 'database'>,
  surveyId: string,
  formValues?: SurveyFormValues,
): boolean => {
  const form = findSurveyForm(database, surveyId);
  if (!form) return false;
  const { survey, draft, entries } = form;
  const isPhotoEdited = (entry: DraftEntry): boolean => {
    const note = formValues?.notes[entry.photo.id] ?? entry.draft.note;
    return !isDeepEqual({ ...entry.draft, note }, buildUnchangedDraft(database, entry.photo));
  };
  return (
    entries.some(isPhotoEdited) ||
    !isDeepEqual(formValues?.templateInputs ?? draft.templateInputs, draft.initialInputs) ||
    !isDeepEqual(draft.measuredPosition, survey.measuredPosition) ||
    !isDeepEqual(draft.spans, listSurveySpans(database, surveyId))
  );
};

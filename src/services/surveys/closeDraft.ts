import { eq } from 'drizzle-orm';
import type { Services } from '@/services/createServices';
import { commitWrite } from '@/services/database/commitWrite';
import { isInList } from '@/services/database/conditions';
import { createReversal } from '@/services/database/createReversal';
import { photoDrafts, photos, surveyDrafts, surveys } from '@/services/database/schema';
import { insertVisit, recordVisit } from '@/services/missions/pointVisits';
import { completeCleanup, scheduleCleanup } from '@/services/photos/fileCleanup';
import { listRevisionPaths } from '@/services/photos/photoFiles';
import { findVoiceNote } from '@/services/photos/photoQueries';
import { markPhotosActive, markPhotosTrashed } from '@/services/photos/trash';
import type { VisitOutcome } from '@/types/mission.types';
import type { DraftEntry } from '@/types/photo.types';
import type { Database } from '@/types/storage.types';
import type { Survey, SurveyFormValues } from '@/types/survey.types';
import type { Reversal } from '@/types/task.types';
import {
  applyPhotoDraft,
  applySurveyDraft,
  describesAnotherAsset,
  readDraftContent,
  separateNewPhotos,
  type DraftContent,
} from './applyDraft';
import { findSurveyDraft, hasUnsavedChanges, isNewActivePhoto, listStoredEntries } from './draftQueries';
import { writeFormValues, writePhotoDraft } from './editDraft';
import { assignPhotos } from './photoAssignments';
import { isProofOnly, listSurveysAtPoint } from './surveyQueries';

export interface ProblemReport {
  pointId: string;
  outcome: Exclude<VisitOutcome, 'done'>;
  comment: string;
}

export interface DiscardedDraft extends Reversal {
  trashedPhotoIds: string[];
}

const listPhotoIds = (entries: DraftEntry[]): string[] => entries.map(({ photo }) => photo.id);

/** Deletes the draft and calls `applyContent` in one transaction, then deletes the recordings that this leaves unused. */
const closeDraft = <Result>(
  services: Services,
  surveyId: string,
  formValues: SurveyFormValues | undefined,
  applyContent: (transaction: Database, content: DraftContent) => Result,
): Result => {
  const photoIdsWithAudio = listPhotoIds(listStoredEntries(services.database, surveyId)).filter(
    (photoId) => listRevisionPaths(services.fileStorage, photoId, ['voice']).length > 0,
  );
  photoIdsWithAudio.forEach((photoId) => scheduleCleanup(services, 'voice', photoId));
  const result = commitWrite(services, 'photos', (transaction) => {
    if (formValues) writeFormValues(transaction, surveyId, formValues);
    const content = readDraftContent(transaction, surveyId);
    transaction.delete(surveyDrafts).where(eq(surveyDrafts.surveyId, surveyId)).run();
    transaction
      .delete(photoDrafts)
      .where(isInList(photoDrafts.photoId, listPhotoIds(content.entries)))
      .run();
    return applyContent(transaction, content);
  });
  photoIdsWithAudio.forEach((photoId) => completeCleanup(services, 'voice', photoId));
  return result;
};

/** The shutter trashes a retaken photo of the same draft. A saved one stays until now, since Discard must keep it. */
const trashRetakenPhotos = (transaction: Database, entries: DraftEntry[]): void => {
  const newPhotoIds = listPhotoIds(entries.filter(({ draft }) => draft.isNewPhoto));
  const retakenIds = entries.filter(isNewActivePhoto).flatMap(({ photo }) => photo.replacedPhotoId ?? []);
  markPhotosTrashed(
    transaction,
    retakenIds.filter((photoId) => !newPhotoIds.includes(photoId)),
  );
};

/** Saving reinstates a discarded survey whose photo has been restored, unless that would replace its point's values. */
const isDiscardedAndSuperseded = (database: Database, { state, pointId, templateId }: Survey): boolean =>
  state === 'discarded' &&
  listSurveysAtPoint(database, pointId).some(
    (survey) => survey.isCurrent && survey.templateId === templateId && !isProofOnly(survey),
  );

const saveContent = (transaction: Database, content: DraftContent, hasProblem: boolean): Survey => {
  const isNewProblem = hasProblem && !content.survey.hasProblem;
  const survey =
    isNewProblem || describesAnotherAsset(content) ? separateNewPhotos(transaction, content) : content.survey;
  // Nobody has checked the prefilled values of an asset that could not be surveyed.
  const values = isNewProblem && !content.hasEditedValues ? {} : content.values;
  const state = isDiscardedAndSuperseded(transaction, survey) ? 'discarded' : 'saved';
  applySurveyDraft(transaction, { ...content, survey, values }, { state, hasProblem });
  content.entries.forEach((entry) => applyPhotoDraft(transaction, entry));
  if (survey.id === content.survey.id) trashRetakenPhotos(transaction, content.entries);
  return survey;
};

/** Saves the draft, and returns the id of the survey that holds it. The caller has validated `formValues`. */
export const saveSurvey = (services: Services, surveyId: string, formValues?: SurveyFormValues): string =>
  closeDraft(
    services,
    surveyId,
    formValues,
    (transaction, content) => saveContent(transaction, content, content.survey.hasProblem).id,
  );

/** Saves the draft and marks its point done, in one transaction. Returns the id of the visit. */
export const completeSurvey = (services: Services, surveyId: string, formValues?: SurveyFormValues): string =>
  closeDraft(services, surveyId, formValues, (transaction, content) => {
    const { id, pointId } = saveContent(transaction, content, false);
    if (pointId === null) throw new Error(`Survey has no point: surveyId=${surveyId}`);
    return insertVisit(transaction, { pointId, outcome: 'done', surveyId: id });
  });

/** Drops the draft, and trashes the photos that it has added. These keep their notes, and an open survey its values. */
export const discardDraft = (services: Services, surveyId: string, formValues?: SurveyFormValues): DiscardedDraft => {
  const { survey, draft, entries, discardedId } = closeDraft(services, surveyId, formValues, (transaction, content) => {
    const discardedSurvey = describesAnotherAsset(content) ? separateNewPhotos(transaction, content) : content.survey;
    if (discardedSurvey.state === 'open') {
      applySurveyDraft(transaction, { ...content, survey: discardedSurvey }, { state: 'discarded', hasProblem: false });
    }
    const newEntries = content.entries.filter((entry) => entry.draft.isNewPhoto);
    newEntries.forEach((entry) => applyPhotoDraft(transaction, entry));
    markPhotosTrashed(transaction, listPhotoIds(newEntries));
    return { ...content, discardedId: discardedSurvey.id };
  });

  const trashedPhotoIds = listPhotoIds(entries.filter(isNewActivePhoto));
  const restoreDraft = (transaction: Database): void => {
    if (discardedId !== surveyId) {
      assignPhotos(transaction, survey, eq(photos.surveyId, discardedId));
      transaction.delete(surveys).where(eq(surveys.id, discardedId)).run();
    }
    transaction.update(surveys).set({ state: survey.state }).where(eq(surveys.id, surveyId)).run();
    markPhotosActive(transaction, trashedPhotoIds);
    transaction.insert(surveyDrafts).values(draft).run();
    for (const entry of entries) {
      // An unsaved recording of a saved photo has been deleted with the draft.
      writePhotoDraft(transaction, { ...entry.draft, voiceNote: findVoiceNote(transaction, entry.photo.id) });
    }
  };
  const reversal = createReversal(services.database, () => commitWrite(services, 'photos', restoreDraft));
  return { ...reversal, trashedPhotoIds };
};

/**
 * Records that a point could not be surveyed. A draft at that point is saved whatever its required fields, and its new
 * photos become the proof. Returns the id of the visit, and that of the survey that holds the proof.
 */
export const reportProblem = (
  services: Services,
  report: ProblemReport,
  formValues?: SurveyFormValues,
): { visitId: string; surveyId: string | null } => {
  const { database } = services;
  const survey = listSurveysAtPoint(database, report.pointId).find(({ id }) => findSurveyDraft(database, id));
  if (!survey || !hasUnsavedChanges(services, survey.id, formValues)) {
    if (survey) discardDraft(services, survey.id);
    return { visitId: recordVisit(services, report.pointId, report.outcome, report.comment), surveyId: null };
  }
  return closeDraft(services, survey.id, formValues, (transaction, content) => {
    const isProof = survey.hasProblem || survey.state === 'open' || content.entries.some(isNewActivePhoto);
    const savedSurvey = saveContent(transaction, content, isProof);
    const surveyId = isProof ? savedSurvey.id : null;
    return { visitId: insertVisit(transaction, { ...report, surveyId }), surveyId };
  });
};

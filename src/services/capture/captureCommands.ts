import type { Services } from '@/services/createServices';
import { commitWrite } from '@/services/database/commitWrite';
import { readPointLink } from '@/services/missions/pointQueries';
import { findCapturingDraft, findSurveyDraft, getSurveyDraft } from '@/services/surveys/draftQueries';
import { ensureSurveyDraft, startSurvey, writeSurveyDraft } from '@/services/surveys/openDraft';
import { releaseDrafts } from '@/services/surveys/releaseDrafts';
import { findSurvey, getSurvey } from '@/services/surveys/surveyQueries';
import { findTemplateVersion } from '@/services/templates/templateVersions';
import type { CaptureTarget } from '@/types/photo.types';
import type { Database } from '@/types/storage.types';
import type { StepChoice, SurveyDraft } from '@/types/survey.types';
import { findSelectedTemplate, readDraftState, resolveCaptureTarget, type CaptureSelection } from './captureState';

/** Gives the target's survey the capturing draft, and starts that survey if it is new. Runs inside `commitWrite`. */
export const ensureCapturingDraft = (
  transaction: Database,
  { surveyId, pointId, template, createdAt }: CaptureTarget & { createdAt?: number },
): SurveyDraft => {
  const draft = findSurveyDraft(transaction, surveyId);
  if (draft?.isCapturing) return draft;

  const survey = findSurvey(transaction, surveyId);
  if (survey) {
    ensureSurveyDraft(transaction, survey);
  } else {
    // The point may have been deleted since the shutter was pressed.
    const link = readPointLink(transaction, pointId);
    startSurvey(transaction, { id: surveyId, pointId: link.pointId, template, createdAt });
  }
  writeSurveyDraft(transaction, surveyId, { isCapturing: true });
  return getSurveyDraft(transaction, surveyId);
};

/** Skips `stepNames` and goes to the next step. If there is none, the returned draft has `isFormOpen`. */
export const advanceCapture = (transaction: Database, draft: SurveyDraft, stepNames: string[]): SurveyDraft => {
  const nextDraft = { ...draft, selectedStep: null, skippedSteps: [...new Set([...draft.skippedSteps, ...stepNames])] };
  nextDraft.isFormOpen = readDraftState(transaction, nextDraft).currentStep === null;
  writeSurveyDraft(transaction, draft.surveyId, nextDraft);
  return nextDraft;
};

/** Leaves the current step without a photo. If that was a retake or an additional photo, it is only cancelled. */
export const skipStep = (services: Services, selection: CaptureSelection): SurveyDraft =>
  commitWrite(services, 'drafts', (transaction) => {
    const draft = ensureCapturingDraft(transaction, resolveCaptureTarget(transaction, selection));
    const { currentStep } = readDraftState(transaction, draft);
    return advanceCapture(transaction, draft, currentStep?.photo === null ? [currentStep.name] : []);
  });

/** Makes the next photo that of `selectedStep`: a retake if the step has one. */
export const selectStep = (services: Services, selection: CaptureSelection, selectedStep: StepChoice): void =>
  commitWrite(services, 'drafts', (transaction) => {
    const { surveyId } = ensureCapturingDraft(transaction, resolveCaptureTarget(transaction, selection));
    writeSurveyDraft(transaction, surveyId, { selectedStep });
  });

/** Closes the capturing draft, so that the selection applies again. Throws if the draft has unsaved work. */
export const releaseCapture = (services: Services): void => {
  const surveyId = findCapturingDraft(services.database)?.surveyId;
  if (surveyId !== undefined) releaseDrafts(services, [surveyId]);
};

/**
 * Hands a survey to Capture, from its form or its point. With `selectedStep` null, it goes on with its remaining steps.
 * A survey that was not in Capture returns to its form after the one photo. Throws if another is in progress.
 */
export const resumeCapture = (services: Services, surveyId: string, selectedStep: StepChoice | null): void => {
  const wasCapturing = findCapturingDraft(services.database)?.surveyId === surveyId;
  if (!wasCapturing) releaseCapture(services);
  commitWrite(services, 'drafts', (transaction) => {
    const survey = getSurvey(transaction, surveyId);
    const photoSteps = findTemplateVersion(transaction, survey.templateVersionId)?.photoSteps;
    ensureSurveyDraft(transaction, survey);
    const skippedSteps = wasCapturing || selectedStep === null ? undefined : photoSteps;
    writeSurveyDraft(transaction, surveyId, { isCapturing: true, isFormOpen: false, selectedStep, skippedSteps });
  });
};

/** Starts a blank survey at the selected point, for a revisit or a second asset. Throws if another is in progress. */
export const startNewSurvey = (services: Services, selection: CaptureSelection): void => {
  releaseCapture(services);
  commitWrite(services, 'drafts', (transaction) => {
    const link = readPointLink(transaction, selection.pointId);
    const template = findSelectedTemplate(transaction, selection, link);
    const { id } = startSurvey(transaction, { pointId: link.pointId, template }, {});
    writeSurveyDraft(transaction, id, { isCapturing: true });
  });
};

import type { Services } from '@/services/createServices';
import { findMission } from '@/services/missions/missionQueries';
import { getPointInstruction } from '@/services/missions/pointColumns';
import { findPoint } from '@/services/missions/pointQueries';
import { findLatestPhoto } from '@/services/photos/photoQueries';
import { findCapturingDraft, hasUnsavedChanges } from '@/services/surveys/draftQueries';
import { findPreviousRecord } from '@/services/surveys/previousSurvey';
import { findJoinableSurvey, getSurvey, listSurveysAtPoint } from '@/services/surveys/surveyQueries';
import { findStepPhoto } from '@/services/surveys/surveySteps';
import type { MissionPoint } from '@/types/mission.types';
import type { Database } from '@/types/storage.types';
import type { Survey } from '@/types/survey.types';
import { readCaptureState, type CaptureSelection, type CaptureState } from './captureState';

/** What Capture shows. It derives from stored rows and the selection alone, so a relaunch changes none of it. */
export interface CaptureView extends CaptureState {
  point: MissionPoint | null;
  /** The office's instruction for `point`. */
  instruction: string | null;
  /** The image to line the next photo up with. */
  guidePath: string | null;
  /** The mission of `point` or, without one, of the latest photo. */
  currentMissionId: string | null;
  /** True while the survey has unsaved photos or edits. It then keeps its point and its template. */
  isInProgress: boolean;
  /** True if `point` has a saved survey and is not marked done. */
  isAwaitingVisit: boolean;
}

/**
 * Returns the image of the current step in the mission that this one repeats or, without steps, its first photo. That
 * is the original, which has no stamp or drawing, unless it is no longer on the phone.
 */
const findGuidePath = (
  database: Database,
  point: MissionPoint,
  { template, steps, currentStep }: CaptureState,
): string | null => {
  const record = findPreviousRecord(database, point, template?.templateId ?? null);
  if (!record) return null;
  const photo = steps.length === 0 ? record.photos[0] : currentStep && findStepPhoto(record.photos, currentStep.name);
  if (!photo) return null;
  return photo.originalState === 'present' ? photo.originalPath : photo.thumbnailPath;
};

export const readCaptureView = ({ database }: Services, selection: CaptureSelection): CaptureView => {
  const state = readCaptureState(database, selection);
  const { pointId, missionId } = state.link;
  const point = findPoint(database, pointId);
  const mission = findMission(database, missionId);
  const hasSavedSurvey = findJoinableSurvey(listSurveysAtPoint(database, pointId), null) !== null;
  return {
    ...state,
    point,
    instruction: point && mission && getPointInstruction(mission, point),
    guidePath: point && findGuidePath(database, point, state),
    currentMissionId: missionId ?? findLatestPhoto(database)?.missionId ?? null,
    isInProgress: state.hasDraft && state.surveyId !== null && hasUnsavedChanges({ database }, state.surveyId),
    isAwaitingVisit: hasSavedSurvey && point?.visitOutcome !== 'done',
  };
};

/** Returns the survey of the capturing draft if it has unsaved photos or edits. */
export const findSurveyInProgress = ({ database }: Services): Survey | null => {
  const draft = findCapturingDraft(database);
  return draft && hasUnsavedChanges({ database }, draft.surveyId) ? getSurvey(database, draft.surveyId) : null;
};

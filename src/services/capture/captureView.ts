import type { Services } from '@/services/createServices';
import { findMission } from '@/services/missions/missionQueries';
import { getPointInstruction } from '@/services/missions/pointColumns';
import { findPoint } from '@/services/missions/pointQueries';
import { findLatestPhoto } from '@/services/photos/photoQueries';
import { findCapturingDraft, hasUnsavedChanges } from '@/services/surveys/draftQueries';
import { findJoinableSurvey, getSurvey, listSurveysAtPoint } from '@/services/surveys/surveyQueries';
import type { MissionPoint } from '@/types/mission.types';
import type { Survey } from '@/types/survey.types';
import { readCaptureState, type CaptureSelection, type CaptureState } from './captureState';
import { findGuidePath } from './findGuidePath';

/** What Capture shows. It derives from stored rows and the selection alone, so a relaunch changes none of it. */
export interface CaptureView extends CaptureState {
  point: MissionPoint | null;
  /** The office's instruction for `point`. */
  instruction: string | null;
  /** The image to line the next photo up with. */
  guidePath: string | null;
  /** The mission of `point` or, without one, of the latest photo. */
  currentMissionId: string | null;
  /** True if `surveyId` has the capturing draft. */
  hasDraft: boolean;
  /** True if `point` has a saved survey and is not marked done. */
  isAwaitingVisit: boolean;
}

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
    hasDraft: findCapturingDraft(database) !== null,
    isAwaitingVisit: hasSavedSurvey && point?.visitOutcome !== 'done',
  };
};

/** Returns the survey of the capturing draft if it has unsaved photos or edits. */
export const findSurveyInProgress = ({ database }: Services): Survey | null => {
  const draft = findCapturingDraft(database);
  return draft && hasUnsavedChanges({ database }, draft.surveyId) ? getSurvey(database, draft.surveyId) : null;
};

import { v4 as createUuid } from 'uuid';
import type { Survey } from '@/types/survey.types';
import type { PhotoAssignment } from './photoAssignments';
import { findJoinableSurvey } from './surveyQueries';

/** The columns of a survey that a move reads or changes. */
export type SurveyPlacement = Pick<
  Survey,
  'id' | 'state' | 'pointId' | 'templateId' | 'hasProblem' | 'isCurrent' | 'creationOrder' | 'exportedAt'
>;

/** A survey of which at least one photo is to be moved. */
export interface MoveSource {
  survey: SurveyPlacement;
  movedPhotoIds: string[];
  /** True if these are all its active photos. */
  isWhole: boolean;
  trashedPhotoIds: string[];
  /** True if it is saved, has a value and is not the proof of a problem. */
  isAnswered: boolean;
}

/** A current survey of the target point, other than a proof without values. */
export interface TargetSurvey {
  survey: SurveyPlacement;
  /** True if it has no value, span or measured position. */
  isBlank: boolean;
  /** Includes those in the trash. */
  photoIds: string[];
}

interface MoveTarget {
  /** Null unlinks the photos. */
  pointId: string | null;
  /** Latest first. */
  surveys: TargetSurvey[];
  nextCreationOrder: number;
}

export interface MovePlan {
  assignments: PhotoAssignment[];
  changedSurveys: SurveyPlacement[];
  /** Each takes some photos of the survey `sourceId`. */
  newSurveys: { survey: SurveyPlacement; sourceId: string }[];
}

// Whole surveys move first, and surveys with a template before those without, so that the later photos can join them.
const getMoveRank = ({ survey, isWhole }: MoveSource): number =>
  (survey.templateId === null ? 2 : 0) + (isWhole ? 0 : 1);

/**
 * Photos join the target's survey of their template. If it has none, a survey moves with all its photos, and some of its
 * photos start another. A whole survey also replaces a blank one, so that moving its photos one at a time brings its values.
 */
export const planPhotoMove = (sources: MoveSource[], { pointId, surveys, nextCreationOrder }: MoveTarget): MovePlan => {
  const plan: MovePlan = { assignments: [], changedSurveys: [], newSurveys: [] };
  const isReplaced = ({ survey: { templateId }, isBlank }: TargetSurvey): boolean =>
    isBlank &&
    sources.some(({ survey, isWhole, isAnswered }) => isWhole && isAnswered && survey.templateId === templateId);
  const keptSurveys = surveys.filter((target) => !isReplaced(target)).map(({ survey }) => survey);
  // The surveys that this move has brought to the point, latest first.
  const arrivedSurveys: SurveyPlacement[] = [];
  const addAssignments = (photoIds: string[], surveyId: string, isJoining: boolean): void =>
    photoIds.forEach((photoId) => plan.assignments.push([photoId, surveyId, isJoining]));
  const sortedSources = [...sources].sort(
    (first, second) =>
      getMoveRank(first) - getMoveRank(second) || first.survey.creationOrder - second.survey.creationOrder,
  );

  for (const [index, { survey, movedPhotoIds, isWhole, trashedPhotoIds }] of sortedSources.entries()) {
    // A whole survey does not join one that has just arrived, which would lose its values.
    const joinedSurvey =
      keptSurveys.find(({ templateId }) => survey.templateId === null || templateId === survey.templateId) ??
      (isWhole && survey.templateId !== null ? null : findJoinableSurvey(arrivedSurveys, survey.templateId));
    if (joinedSurvey) {
      addAssignments(movedPhotoIds, joinedSurvey.id, true);
      const isUnreachable = survey.pointId === null && isWhole && trashedPhotoIds.length === 0;
      if (isUnreachable) plan.changedSurveys.push({ ...survey, state: 'discarded' });
      continue;
    }

    const arrivedSurvey = {
      ...survey,
      id: isWhole ? survey.id : createUuid(),
      pointId,
      isCurrent: pointId !== null && survey.state === 'saved',
      creationOrder: nextCreationOrder + index,
      exportedAt: null,
    };
    if (isWhole) plan.changedSurveys.push(arrivedSurvey);
    else plan.newSurveys.push({ survey: arrivedSurvey, sourceId: survey.id });
    addAssignments(isWhole ? [...movedPhotoIds, ...trashedPhotoIds] : movedPhotoIds, arrivedSurvey.id, false);
    if (arrivedSurvey.isCurrent) arrivedSurveys.unshift(arrivedSurvey);
  }

  for (const { survey, photoIds } of surveys.filter(isReplaced)) {
    const arrivedSurvey = findJoinableSurvey(arrivedSurveys, survey.templateId);
    if (!arrivedSurvey) throw new Error(`No survey replaces the blank one: surveyId=${survey.id}`);
    plan.changedSurveys.push({ ...survey, state: 'discarded' });
    addAssignments(photoIds, arrivedSurvey.id, false);
  }
  return plan;
};

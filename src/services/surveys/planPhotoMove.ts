import { v4 as createUuid } from 'uuid';
import type { Survey } from '@/types/survey.types';
import type { AssignablePhoto } from './photoAssignments';
import { findJoinableSurvey } from './surveyQueries';
import { buildValueColumns } from './surveyRows';

/** A survey of which at least one photo is to be moved. */
export interface MoveSource {
  survey: Survey;
  movedPhotos: AssignablePhoto[];
  /** Its other photos, including those in the trash. */
  otherPhotos: AssignablePhoto[];
}

export interface MoveTarget {
  /** Null unlinks the photos. */
  pointId: string | null;
  /** The point's surveys, latest first. */
  surveys: Survey[];
  nextCreationOrder: number;
}

export interface MovePlan {
  newSurveys: Survey[];
  /** The new state of the source surveys that change. */
  changedSurveys: Survey[];
  transfers: { photos: AssignablePhoto[]; survey: Survey; isJoining: boolean }[];
}

const BLANK_CONTENT = { ...buildValueColumns([], {}), measuredPosition: null };

const movesEveryPhoto = ({ otherPhotos }: MoveSource): boolean =>
  otherPhotos.every(({ status }) => status !== 'active');

// Whole surveys move first, and surveys with a template before those without, so that the later photos can join them.
const getMoveRank = (source: MoveSource): number =>
  (source.survey.templateId === null ? 2 : 0) + (movesEveryPhoto(source) ? 0 : 1);

/**
 * Photos join the target's survey of their template. If it has none, a survey moves with all its photos, and some of its
 * photos start a blank one. Unlinked photos keep their values. `sources` are oldest first.
 */
export const planPhotoMove = (sources: MoveSource[], target: MoveTarget): MovePlan => {
  const { pointId } = target;
  const plan: MovePlan = { newSurveys: [], changedSurveys: [], transfers: [] };
  // The surveys that this move has brought to the point, latest first.
  const arrivedSurveys: Survey[] = [];

  [...sources]
    .sort((first, second) => getMoveRank(first) - getMoveRank(second))
    .forEach((source, index) => {
      const { survey, movedPhotos, otherPhotos } = source;
      const isWhole = movesEveryPhoto(source);
      // A whole survey does not join one that has just arrived, which would lose its values.
      const joinedSurvey =
        findJoinableSurvey(target.surveys, survey.templateId) ??
        (isWhole && survey.templateId !== null ? null : findJoinableSurvey(arrivedSurveys, survey.templateId));

      if (joinedSurvey) {
        plan.transfers.push({ photos: movedPhotos, survey: joinedSurvey, isJoining: true });
        const isUnreachable = survey.pointId === null && otherPhotos.length === 0;
        if (isUnreachable) plan.changedSurveys.push({ ...survey, state: 'discarded' });
        return;
      }

      const movedSurvey = { ...survey, pointId, creationOrder: target.nextCreationOrder + index, exportedAt: null };
      const arrivedSurvey = isWhole
        ? movedSurvey
        : { ...movedSurvey, ...(pointId !== null && BLANK_CONTENT), id: createUuid() };
      (isWhole ? plan.changedSurveys : plan.newSurveys).push(arrivedSurvey);
      const photos = isWhole ? [...movedPhotos, ...otherPhotos] : movedPhotos;
      plan.transfers.push({ photos, survey: arrivedSurvey, isJoining: false });
      if (pointId !== null) arrivedSurveys.unshift({ ...arrivedSurvey, isCurrent: survey.state === 'saved' });
    });
  return plan;
};

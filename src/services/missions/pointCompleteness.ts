import type { PointCoverage, PointState } from '@/types/mission.types';

export type MissingItem =
  { kind: 'survey' | 'photo' } | { kind: 'steps' | 'values'; labels: string[] } | { kind: 'fix'; photoCount: number };

/** Lists what a point lacks, other than its visit. An inaccessible or not found point needs no photo or step. */
export const listMissingItems = (point: PointCoverage & Pick<PointState, 'visitOutcome'>): MissingItem[] => {
  const { visitOutcome, isSurveyMissing, photoCount, missingSteps, blankFieldLabels, noFixCount } = point;
  const isDone = visitOutcome === 'done';
  const items: MissingItem[] = [];
  if (isDone && isSurveyMissing) items.push({ kind: 'survey' });
  if ((isDone || visitOutcome === null) && missingSteps.length > 0) items.push({ kind: 'steps', labels: missingSteps });
  if (isDone && photoCount === 0 && items.length === 0) items.push({ kind: 'photo' });
  if (blankFieldLabels.length > 0) items.push({ kind: 'values', labels: blankFieldLabels });
  if (noFixCount > 0) items.push({ kind: 'fix', photoCount: noFixCount });
  return items;
};

import type { FC } from 'react';
import { useCurrentFix } from '@/hooks/position/usePosition';
import { needsVisit } from '@/services/missions/pointFilters';
import { findNearestPointToVisit, isAtPoint } from '@/services/missions/pointProximity';
import type { ChecklistPoint } from '@/types/checklist.types';
import { SuggestedPointCard } from './SuggestedPointCard';

interface NextPointCardProps {
  /** In route order. */
  points: ChecklistPoint[];
  hasInstructionLine: boolean;
}

/** Suggests the nearest point to visit, or the first without a fix. */
export const NextPointCard: FC<NextPointCardProps> = ({ points, hasInstructionLine }) => {
  const fix = useCurrentFix();
  const point = fix ? findNearestPointToVisit(points, fix) : points.find(needsVisit);
  return (
    point && (
      <SuggestedPointCard point={point} isReached={isAtPoint(fix, point)} hasInstructionLine={hasInstructionLine} />
    )
  );
};

import type { FC } from 'react';
import { useCurrentFix } from '@/hooks/position/usePosition';
import { findNearestUnvisitedPoint, isAtPoint } from '@/services/missions/pointProximity';
import type { ChecklistPoint } from '@/types/checklist.types';
import { SuggestedPointCard } from './SuggestedPointCard';

interface NextPointCardProps {
  /** In route order. */
  points: ChecklistPoint[];
}

/** Suggests the nearest unvisited point, or the first without a fix. */
export const NextPointCard: FC<NextPointCardProps> = ({ points }) => {
  const fix = useCurrentFix();
  const point = fix ? findNearestUnvisitedPoint(points, fix) : points.find(({ visited }) => !visited);
  return point && <SuggestedPointCard point={point} isReached={isAtPoint(fix, point)} />;
};

import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useState } from 'react';
import { useCurrentFix } from '@/hooks/position/usePosition';
import { snapToCell } from '@/services/missions/nearbyPoints';
import { findReachedPoint, type NearbyPoint, type ProximityContext } from '@/services/missions/pointProximity';
import { useListNearbyPointsQuery } from '@/store/captureEndpoints';

const RELEASE_DELAY_MS = 3000;

export interface ReachedPoint extends NearbyPoint {
  /** True if its mission is not the current one or, without a current one, not the only one nearby. */
  needsMissionName: boolean;
}

/**
 * Applies `findReachedPoint` to the live fix. A point is released only after `RELEASE_DELAY_MS` without a qualifying
 * fix, since the distance and the accuracy jitter around their thresholds. It re-renders at each fix.
 */
export const useReachedPoint = (context: ProximityContext): ReachedPoint | null => {
  const fix = useCurrentFix();
  const { data: candidates = [] } = useListNearbyPointsQuery(fix ? snapToCell(fix) : skipToken);
  const currentPoint = fix && findReachedPoint(fix, candidates, context);
  const isReached = currentPoint !== null;

  const [lastPoint, setLastPoint] = useState<NearbyPoint | null>(null);
  if (currentPoint && currentPoint !== lastPoint) setLastPoint(currentPoint);

  useEffect(() => {
    if (isReached) return;
    const timer = setTimeout(() => setLastPoint(null), RELEASE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isReached]);

  // A point that has just been visited or deleted is released at once.
  const point =
    currentPoint ?? candidates.find(({ id, visited }) => id === lastPoint?.id && visited === lastPoint.visited);
  if (!point) return null;
  const needsMissionName = context.currentMissionId
    ? point.missionId !== context.currentMissionId
    : candidates.some(({ missionId }) => missionId !== point.missionId);
  return { ...point, needsMissionName };
};

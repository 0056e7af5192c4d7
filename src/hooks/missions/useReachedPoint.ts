import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useState } from 'react';
import { useCurrentFix } from '@/hooks/position/usePosition';
import { findNearestUnvisitedPoint, isAtPoint } from '@/services/missions/pointProximity';
import { LATITUDE_BAND_DEG } from '@/services/missions/pointQueries';
import { useListUnvisitedPointsInBandQuery } from '@/store/missionEndpoints';
import type { PointSummary } from '@/types/mission.types';

const RELEASE_DELAY_MS = 3000;

/**
 * Returns the point within 25 m of a good fix: `selectedPoint` if it qualifies, or else the nearest unvisited point of
 * any mission. A point is released only after `RELEASE_DELAY_MS` without a qualifying fix, since the distance and the
 * accuracy jitter around their thresholds. It re-renders at each fix.
 */
export const useReachedPoint = (selectedPoint: PointSummary | null): PointSummary | null => {
  const fix = useCurrentFix();
  // Rounding repeats the query once for each band that the user enters, rather than at each fix.
  const { data: candidates = [] } = useListUnvisitedPointsInBandQuery(
    fix ? Math.round(fix.lat / LATITUDE_BAND_DEG) * LATITUDE_BAND_DEG : skipToken,
  );
  const eligiblePoints = [selectedPoint, fix && findNearestUnvisitedPoint(candidates, fix)];
  const reachedPoint = eligiblePoints.find((point) => point && isAtPoint(fix, point)) ?? null;
  const isReached = reachedPoint !== null;

  const [lastPointId, setLastPointId] = useState<string | null>(null);
  if (reachedPoint && reachedPoint.id !== lastPointId) setLastPointId(reachedPoint.id);

  useEffect(() => {
    if (isReached) return;
    const timer = setTimeout(() => setLastPointId(null), RELEASE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isReached]);

  return reachedPoint ?? eligiblePoints.find((point) => point?.id === lastPointId) ?? null;
};

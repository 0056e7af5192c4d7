import { skipToken } from '@reduxjs/toolkit/query';
import { useCurrentFix } from '@/hooks/usePosition';
import { findNearestUnvisitedPoint, isAtPoint } from '@/services/missions/pointProximity';
import { LATITUDE_BAND_DEG } from '@/services/missions/pointQueries';
import { useListUnvisitedPointsInBandQuery } from '@/store/missionEndpoints';
import type { PointSummary } from '@/types/mission.types';

/**
 * Returns the point within 25 m of a good fix: `selectedPoint` if it qualifies, or else the nearest unvisited point of
 * any mission. It re-renders at each fix.
 */
export const useReachedPoint = (selectedPoint: PointSummary | null): PointSummary | null => {
  const fix = useCurrentFix();
  // Rounding repeats the query once for each band that the user enters, rather than at each fix.
  const { data: candidates = [] } = useListUnvisitedPointsInBandQuery(
    fix ? Math.round(fix.lat / LATITUDE_BAND_DEG) * LATITUDE_BAND_DEG : skipToken,
  );
  if (!fix) return null;
  if (selectedPoint && isAtPoint(fix, selectedPoint)) return selectedPoint;
  const nearestPoint = findNearestUnvisitedPoint(candidates, fix);
  return nearestPoint && isAtPoint(fix, nearestPoint) ? nearestPoint : null;
};

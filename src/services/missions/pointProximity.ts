import type { Coordinates, PositionFix } from '@/types/geo.types';
import type { PointSummary } from '@/types/mission.types';
import { classifyAccuracy } from '@/utils/accuracy';
import { computeGreatCircleDistance } from '@/utils/geodesy';

const ARRIVAL_RADIUS_M = 25;

/** True when `fix` has good accuracy and is within 25 m of `point`. */
export const isAtPoint = (fix: PositionFix | null, point: Coordinates): boolean =>
  fix !== null &&
  classifyAccuracy(fix.accuracyM) === 'good' &&
  computeGreatCircleDistance(fix, point) <= ARRIVAL_RADIUS_M;

/** A tie goes to the earlier element of `points`. */
export const findNearestUnvisitedPoint = (points: PointSummary[], origin: Coordinates): PointSummary | null => {
  let nearestPoint: PointSummary | null = null;
  let nearestDistanceM = Infinity;
  for (const point of points) {
    if (point.visited) continue;
    const distanceM = computeGreatCircleDistance(origin, point);
    if (distanceM < nearestDistanceM) {
      nearestPoint = point;
      nearestDistanceM = distanceM;
    }
  }
  return nearestPoint;
};

export const sortByDistance = (points: PointSummary[], origin: Coordinates): PointSummary[] =>
  points
    .map((point) => ({ point, distanceM: computeGreatCircleDistance(origin, point) }))
    .sort((first, second) => first.distanceM - second.distanceM)
    .map(({ point }) => point);

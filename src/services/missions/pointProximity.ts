import type { Coordinates, PositionFix } from '@/types/geo.types';
import type { PointSummary } from '@/types/mission.types';
import { classifyAccuracy } from '@/utils/accuracy';
import { computeGreatCircleDistance } from '@/utils/geodesy';
import { needsVisit } from './pointFilters';

const ARRIVAL_RADIUS_M = 25;

export interface NearbyPoint extends Pick<
  PointSummary,
  'id' | 'missionId' | 'name' | 'lat' | 'lon' | 'isRemovedFromList' | 'visited'
> {
  missionName: string;
}

export interface ProximityContext {
  selectedPointId: string | null;
  currentMissionId: string | null;
}

/** True when `fix` has good accuracy and is within 25 m of `point`. */
export const isAtPoint = (fix: PositionFix | null, point: Coordinates): boolean =>
  fix !== null &&
  classifyAccuracy(fix.accuracyM) === 'good' &&
  computeGreatCircleDistance(fix, point) <= ARRIVAL_RADIUS_M;

/** A tie goes to the earlier element of `points`. */
export const findNearestPointToVisit = <Point extends PointSummary>(
  points: Point[],
  origin: Coordinates,
): Point | null => {
  let nearestPoint: Point | null = null;
  let nearestDistanceM = Infinity;
  for (const point of points) {
    if (!needsVisit(point)) continue;
    const distanceM = computeGreatCircleDistance(origin, point);
    if (distanceM < nearestDistanceM) {
      nearestPoint = point;
      nearestDistanceM = distanceM;
    }
  }
  return nearestPoint;
};

export const sortByDistance = <Point extends Coordinates>(points: Point[], origin: Coordinates): Point[] =>
  points
    .map((point) => ({ point, distanceM: computeGreatCircleDistance(origin, point) }))
    .sort((first, second) => first.distanceM - second.distanceM)
    .map(({ point }) => point);

/**
 * Returns the nearest point that `isAtPoint` accepts, from the current mission if it has one there. The selected point
 * wins unless another is nearer by more than the accuracy of `fix`. Without a selection, only points to visit count.
 */
export const findReachedPoint = (
  fix: PositionFix,
  points: NearbyPoint[],
  { selectedPointId, currentMissionId }: ProximityContext,
): NearbyPoint | null => {
  const pointsInRange = points.filter(
    (point) => (selectedPointId !== null || needsVisit(point)) && isAtPoint(fix, point),
  );
  const candidates = sortByDistance(pointsInRange, fix);
  const nearestPoint = candidates.find(({ missionId }) => missionId === currentMissionId) ?? candidates[0] ?? null;
  const selectedPoint = candidates.find(({ id }) => id === selectedPointId);
  if (!nearestPoint || !selectedPoint) return nearestPoint;
  const marginM = computeGreatCircleDistance(fix, selectedPoint) - computeGreatCircleDistance(fix, nearestPoint);
  return marginM > (fix.accuracyM ?? 0) ? nearestPoint : selectedPoint;
};

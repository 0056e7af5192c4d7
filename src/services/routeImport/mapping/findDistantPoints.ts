import type { Coordinates } from '@/types/geo.types';
import { computeGreatCircleDistance } from '@/utils/geodesy';
import { findMedian } from '@/utils/numbers';

const MIN_DISTANT_DISTANCE_M = 50_000;
/** A distant point is this many times farther from the centre than any point of the job. */
const MIN_GAP_RATIO = 10;
/** More distinct positions than this are a second site. */
const MAX_DISTANT_POSITION_COUNT = 3;

const isPlaceholder = ({ lat, lon }: Coordinates): boolean => lat === 0 && lon === 0;

/** Returns the placeholders at 0, 0 and the few points far from all the others, each with its distance in metres. */
export const findDistantPoints = <Point extends Coordinates>(points: Point[]): Map<Point, number> => {
  const locatedPoints = points.filter((point) => !isPlaceholder(point));
  if (locatedPoints.length === 0) return new Map();
  const center = {
    lat: findMedian(locatedPoints.map(({ lat }) => lat)),
    lon: findMedian(locatedPoints.map(({ lon }) => lon)),
  };
  const measureDistance = (point: Point): number => computeGreatCircleDistance(center, point);

  const distances = Float64Array.from(locatedPoints.map(measureDistance)).sort();
  const gapDistance = distances.find(
    (distance, index) =>
      index > distances.length / 2 &&
      distance > Math.max(MIN_DISTANT_DISTANCE_M, MIN_GAP_RATIO * (distances[index - 1] ?? 0)),
  );
  const outliers = gapDistance ? locatedPoints.filter((point) => measureDistance(point) >= gapDistance) : [];
  const isSecondSite = new Set(outliers.map(({ lat, lon }) => `${lat},${lon}`)).size > MAX_DISTANT_POSITION_COUNT;
  const distantPoints = [...points.filter(isPlaceholder), ...(isSecondSite ? [] : outliers)];
  return new Map(distantPoints.map((point) => [point, measureDistance(point)]));
};

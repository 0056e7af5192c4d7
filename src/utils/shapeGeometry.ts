import type { LineString, MultiLineString, MultiPolygon, Polygon, Position } from 'geojson';
import type { Coordinates } from '@/types/geo.types';
import { computeDestination, METRES_PER_DEGREE, toRadians } from './geodesy';
import { clampNumber } from './numbers';

const CIRCLE_SEGMENT_COUNT = 48;

export type ShapeGeometry = LineString | MultiLineString | Polygon | MultiPolygon;

/** Returns the lines of `geometry`, or its rings. */
export const listPaths = (geometry: ShapeGeometry): Position[][] => {
  if (geometry.type === 'LineString') return [geometry.coordinates];
  return geometry.type === 'MultiPolygon' ? geometry.coordinates.flat() : geometry.coordinates;
};

/** The longitude of `to` continues past ±180° if that is the shorter way. */
export const buildSegment = (from: Coordinates, to: Coordinates): LineString => ({
  type: 'LineString',
  coordinates: [
    [from.lon, from.lat],
    [to.lon - 360 * Math.round((to.lon - from.lon) / 360), to.lat],
  ],
});

export const buildCircle = (center: Coordinates, radiusM: number): Polygon => {
  const ring = Array.from({ length: CIRCLE_SEGMENT_COUNT + 1 }, (_, index) => {
    const { lat, lon } = computeDestination(
      center,
      (-360 * (index % CIRCLE_SEGMENT_COUNT)) / CIRCLE_SEGMENT_COUNT,
      radiusM,
    );
    return [lon, lat];
  });
  return { type: 'Polygon', coordinates: [ring] };
};

interface ShapeProximity {
  /** To the nearest line or outline. */
  distanceM: number;
  isInside: boolean;
}

/** Measures in the plane that touches the Earth at `origin`, which is exact enough for a touch target. */
export const measureProximity = (geometry: ShapeGeometry, origin: Coordinates): ShapeProximity => {
  const lonScale = Math.cos(toRadians(origin.lat));
  let minSquaredDistance = Infinity;
  let crossingCount = 0;

  for (const path of listPaths(geometry)) {
    let previousX = NaN;
    let previousY = NaN;
    for (const position of path) {
      const x = ((position[0] ?? 0) - origin.lon) * lonScale;
      const y = (position[1] ?? 0) - origin.lat;
      const deltaX = previousX - x || 0;
      const deltaY = previousY - y || 0;
      const fraction = clampNumber(-(x * deltaX + y * deltaY) / (deltaX * deltaX + deltaY * deltaY) || 0, 0, 1);
      const nearestX = x + fraction * deltaX;
      const nearestY = y + fraction * deltaY;
      minSquaredDistance = Math.min(minSquaredDistance, nearestX * nearestX + nearestY * nearestY);
      // A ray from `origin` eastwards crosses an outline an odd number of times if `origin` is inside it.
      if (y > 0 !== y + deltaY > 0 && x - (y * deltaX) / deltaY > 0) crossingCount += 1;
      previousX = x;
      previousY = y;
    }
  }
  return {
    distanceM: Math.sqrt(minSquaredDistance) * METRES_PER_DEGREE,
    isInside: geometry.type.endsWith('Polygon') && crossingCount % 2 === 1,
  };
};

import type { Coordinates } from '@/types/geo.types';

const MEAN_EARTH_RADIUS_M = 6_371_008.8;
/** Along a meridian. */
export const METRES_PER_DEGREE = 111_195;

export const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;

export const toDegrees = (radians: number): number => (radians * 180) / Math.PI;

/** Wraps `degrees` into [0, 360). */
export const normalizeDegrees = (degrees: number): number => ((degrees % 360) + 360) % 360;

/** Returns the haversine distance in metres. */
export const computeGreatCircleDistance = (from: Coordinates, to: Coordinates): number => {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
  return 2 * MEAN_EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
};

/** Returns the initial great-circle bearing in degrees, clockwise from true north. */
export const computeInitialBearing = (from: Coordinates, to: Coordinates): number => {
  const fromLat = toRadians(from.lat);
  const toLat = toRadians(to.lat);
  const lonDelta = toRadians(to.lon - from.lon);
  const east = Math.sin(lonDelta) * Math.cos(toLat);
  const north = Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonDelta);
  return normalizeDegrees(toDegrees(Math.atan2(east, north)));
};

/** Returns the point at `distanceM` from `origin`, on the great circle that starts at `bearingDeg` from true north. */
export const computeDestination = (origin: Coordinates, bearingDeg: number, distanceM: number): Coordinates => {
  const [originLat, bearing, arc] = [toRadians(origin.lat), toRadians(bearingDeg), distanceM / MEAN_EARTH_RADIUS_M];
  const latSine = Math.sin(originLat) * Math.cos(arc) + Math.cos(originLat) * Math.sin(arc) * Math.cos(bearing);
  const east = Math.sin(bearing) * Math.sin(arc) * Math.cos(originLat);
  const lonDelta = Math.atan2(east, Math.cos(arc) - Math.sin(originLat) * latSine);
  return { lat: toDegrees(Math.asin(latSine)), lon: origin.lon + toDegrees(lonDelta) };
};

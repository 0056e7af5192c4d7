import type { CompassSample, SightingAxis, Vector3 } from '@/types/compass.types';
import { normalizeDegrees, toDegrees } from '@/utils/geodesy';

const MIN_EARTH_FIELD_MICROTESLAS = 20;
const MAX_EARTH_FIELD_MICROTESLAS = 70;
// Within 8° of the zenith, the camera's azimuth is mostly sensor noise.
const ZENITH_UP_Z = -0.99;
const SMOOTHING_FACTOR = 0.25;

const computeMagnitude = ({ x, y, z }: Vector3): number => Math.hypot(x, y, z);

const normalizeVector = (vector: Vector3): Vector3 => {
  const magnitude = computeMagnitude(vector);
  return { x: vector.x / magnitude, y: vector.y / magnitude, z: vector.z / magnitude };
};

const computeCrossProduct = (left: Vector3, right: Vector3): Vector3 => ({
  x: left.y * right.z - left.z * right.y,
  y: left.z * right.x - left.x * right.z,
  z: left.x * right.y - left.y * right.x,
});

const smoothVector = (previous: Vector3, next: Vector3): Vector3 => ({
  x: previous.x + SMOOTHING_FACTOR * (next.x - previous.x),
  y: previous.y + SMOOTHING_FACTOR * (next.y - previous.y),
  z: previous.z + SMOOTHING_FACTOR * (next.z - previous.z),
});

/** One step of a low-pass filter. It filters the vectors, because the mean of 359° and 1° would be south. */
export const smoothSample = (previous: CompassSample, next: CompassSample): CompassSample => ({
  magneticField: smoothVector(previous.magneticField, next.magneticField),
  acceleration: smoothVector(previous.acceleration, next.acceleration),
});

/** False for a field that cannot be the Earth's: an uncalibrated sensor, or metal or a magnet nearby. */
export const isCalibrated = ({ magneticField }: CompassSample): boolean => {
  const magnitude = computeMagnitude(magneticField);
  return magnitude >= MIN_EARTH_FIELD_MICROTESLAS && magnitude <= MAX_EARTH_FIELD_MICROTESLAS;
};

/**
 * Returns the magnetic azimuth of the rear camera, at any roll, or null if the pose has none. When the z component
 * of the unit up vector exceeds `flatUpZ`, the camera faces the ground and the top edge is measured instead.
 */
export const computeMagneticAzimuth = (
  { magneticField, acceleration }: CompassSample,
  flatUpZ: number,
): { azimuthDeg: number; axis: SightingAxis } | null => {
  const up = normalizeVector(acceleration);
  const east = normalizeVector(computeCrossProduct(magneticField, up));
  const north = computeCrossProduct(up, east);
  const axis = up.z > flatUpZ ? 'topEdge' : 'camera';
  const radians = axis === 'topEdge' ? Math.atan2(east.y, north.y) : Math.atan2(-east.z, -north.z);
  // NaN results from zero acceleration or a vertical field.
  if (Number.isNaN(radians) || up.z < ZENITH_UP_Z) return null;
  return { azimuthDeg: normalizeDegrees(toDegrees(radians)), axis };
};

/** Returns the signed angle in [-180, 180) that turns `fromDeg` to `toDeg`. */
export const computeShortestRotation = (fromDeg: number, toDeg: number): number =>
  normalizeDegrees(toDeg - fromDeg + 180) - 180;

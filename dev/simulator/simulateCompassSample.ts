import type { CompassSample, Vector3 } from '@/types/compass.types';
import { toRadians } from '@/utils/geodesy';

/** After this many equal samples, the tracker's low-pass filter is within 0.01° of them. */
export const SETTLING_SAMPLE_COUNT = 40;

interface DevicePose {
  /** The rear camera's direction. */
  magneticAzimuthDeg: number;
  /** The camera's elevation: 90 at the zenith, -90 with the screen facing up. */
  pitchDeg?: number;
  /** The rotation about the camera's axis: 0 in portrait, ±90 in landscape. */
  rollDeg?: number;
  /** The field's angle below the horizon. */
  inclinationDeg?: number;
  fieldMicroteslas?: number;
}

const rotateAxes = (first: number, second: number, angleDeg: number): [number, number] => {
  const [cosine, sine] = [Math.cos(toRadians(angleDeg)), Math.sin(toRadians(angleDeg))];
  return [first * cosine + second * sine, second * cosine - first * sine];
};

/** Returns what the sensors of a phone at rest in the given pose measure. */
export const simulateCompassSample = ({
  magneticAzimuthDeg,
  pitchDeg = 0,
  rollDeg = 0,
  inclinationDeg = 61,
  fieldMicroteslas = 47,
}: DevicePose): CompassSample => {
  const toDeviceAxes = (north: number, up: number): Vector3 => {
    const [forward, right] = rotateAxes(north, 0, magneticAzimuthDeg);
    const [cameraAxis, top] = rotateAxes(forward, up, pitchDeg);
    const [x, y] = rotateAxes(right, top, rollDeg);
    return { x, y, z: -cameraAxis };
  };
  return {
    magneticField: toDeviceAxes(...rotateAxes(fieldMicroteslas, 0, inclinationDeg)),
    acceleration: toDeviceAxes(0, 1),
  };
};

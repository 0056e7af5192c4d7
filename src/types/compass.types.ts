import type { Azimuth } from './geo.types';

/** Device axes: x to the right, y to the top edge, z out of the screen. */
export interface Vector3 {
  x: number;
  y: number;
  z: number;
}

export interface CompassSample {
  /** In microteslas. */
  magneticField: Vector3;
  /** In g. It points away from the ground at rest, so z is +1 when the screen faces up. */
  acceleration: Vector3;
}

export interface CompassListener {
  onSample: (sample: CompassSample) => void;
  /** `declinationDeg` is the clockwise angle from true north to magnetic north, modulo 360. */
  onDeclination: (declinationDeg: number) => void;
  /** The device has no magnetometer or no accelerometer. */
  onUnavailable: () => void;
}

export interface CompassSensors {
  /** Runs the sensors until the returned function is called. */
  watchSamples: (listener: CompassListener) => () => void;
}

/** The device axis that an azimuth is measured along. */
export type SightingAxis = 'camera' | 'topEdge';

export interface CompassHeading extends Azimuth {
  axis: SightingAxis;
}

/** `waiting` means that there is no recent sample. */
export type CompassStatus = 'waiting' | 'unavailable' | 'uncalibrated' | 'ready';

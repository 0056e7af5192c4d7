import type { CompassHeading, CompassSample, CompassSensors, CompassStatus } from '@/types/compass.types';
import type { Azimuth, AzimuthReference } from '@/types/geo.types';
import { createEmitter } from '@/utils/createEmitter';
import { normalizeDegrees } from '@/utils/geodesy';
import { shareSubscription } from '@/utils/shareSubscription';
import { computeMagneticAzimuth, isCalibrated, smoothSample } from './orientationMath';

const MAX_SAMPLE_AGE_MS = 1000;
// The top edge replaces the camera axis within 14° of flat for a photo, and within 45° for a hand-held compass.
const PHOTO_FLAT_UP_Z = 0.97;
const HEADING_FLAT_UP_Z = 0.7;

/**
 * Both read functions return null without a recent calibrated sample. Until the declination is known, their result
 * is magnetic and labelled so, whatever `reference` is.
 */
export interface AzimuthTracker {
  getStatus: () => CompassStatus;
  /** `listener` runs at each sample. */
  subscribe: (listener: () => void) => () => void;
  /** Runs the sensors until every caller has called the returned function. */
  startTracking: () => () => void;
  /** Returns the camera's current direction. The shutter calls it. */
  readAzimuth: (reference: AzimuthReference) => Azimuth | null;
  /** Returns the direction that the user faces, for the dial and the bearing arrows. */
  readHeading: (reference: AzimuthReference) => CompassHeading | null;
}

export const createAzimuthTracker = (sensors: CompassSensors): AzimuthTracker => {
  const emitter = createEmitter();
  let status: CompassStatus = 'waiting';
  let smoothedSample: CompassSample | null = null;
  let sampleReceivedAt = 0;
  let declinationDeg: number | null = null;
  let expiryTimer: ReturnType<typeof setTimeout> | undefined;

  // The age is checked on each read, because the expiry timer can be late.
  const readRecentSample = (): CompassSample | null =>
    performance.now() - sampleReceivedAt <= MAX_SAMPLE_AGE_MS ? smoothedSample : null;

  const clearSample = (newStatus: CompassStatus): void => {
    clearTimeout(expiryTimer);
    smoothedSample = null;
    status = newStatus;
    emitter.emit();
  };

  const handleSample = (sample: CompassSample): void => {
    if (!isCalibrated(sample)) return clearSample('uncalibrated');
    smoothedSample = smoothSample(readRecentSample() ?? sample, sample);
    sampleReceivedAt = performance.now();
    status = 'ready';
    clearTimeout(expiryTimer);
    expiryTimer = setTimeout(() => clearSample('waiting'), MAX_SAMPLE_AGE_MS);
    emitter.emit();
  };

  const startSensors = (): (() => void) => {
    const stopWatch = sensors.watchSamples({
      onSample: handleSample,
      onDeclination: (newDeclinationDeg) => {
        declinationDeg = newDeclinationDeg;
      },
      onUnavailable: () => clearSample('unavailable'),
    });
    return () => {
      stopWatch();
      if (status !== 'unavailable') clearSample('waiting');
    };
  };

  const computeHeading = (reference: AzimuthReference, flatUpZ: number): CompassHeading | null => {
    const sample = readRecentSample();
    const magneticAzimuth = sample && computeMagneticAzimuth(sample, flatUpZ);
    if (!magneticAzimuth) return null;

    const correctionDeg = reference === 'true' ? declinationDeg : null;
    const degreeTenths = Math.round(10 * normalizeDegrees(magneticAzimuth.azimuthDeg + (correctionDeg ?? 0)));
    return {
      azimuthDeg: (degreeTenths % 3600) / 10,
      azimuthRef: correctionDeg === null ? 'magnetic' : 'true',
      axis: magneticAzimuth.axis,
    };
  };

  return {
    getStatus: () => status,
    subscribe: emitter.subscribe,
    startTracking: shareSubscription(startSensors),
    readAzimuth: (reference) => {
      const heading = computeHeading(reference, PHOTO_FLAT_UP_Z);
      return heading && { azimuthDeg: heading.azimuthDeg, azimuthRef: heading.azimuthRef };
    },
    readHeading: (reference) => computeHeading(reference, HEADING_FLAT_UP_Z),
  };
};

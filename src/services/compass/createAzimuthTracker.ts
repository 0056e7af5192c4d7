// SKELETON
import type { CompassSensors } from '@/types/compass.types';
import type { Azimuth, AzimuthReference } from '@/types/geo.types';

export interface AzimuthTracker {
  /** Returns the camera's current direction. The shutter calls it. */
  readAzimuth: (reference: AzimuthReference) => Azimuth | null;
}

export const createAzimuthTracker: (sensors: CompassSensors) => AzimuthTracker = () => ({ readAzimuth: () => null });

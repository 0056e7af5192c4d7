/** WGS 84 degrees. */
export interface Coordinates {
  lat: number;
  lon: number;
}

/** Web Mercator position as 30-bit integers, with the origin at the north-west corner. */
export interface MercatorPosition {
  mercatorX: number;
  mercatorY: number;
}

export type AccuracyClass = 'good' | 'fair' | 'poor' | 'none';

export type AzimuthReference = 'true' | 'magnetic';

export interface Azimuth {
  /** Clockwise from north, in [0, 360). */
  azimuthDeg: number;
  azimuthRef: AzimuthReference;
}

export interface PositionFix extends Coordinates {
  /** Metres above mean sea level. */
  altitude: number | null;
  accuracyM: number;
  /** True when a mock provider, such as an external receiver's app, supplied the fix. */
  isMocked: boolean;
}

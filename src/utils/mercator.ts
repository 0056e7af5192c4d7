import type { Coordinates, MercatorPosition } from '@/types/geo.types';
import { normalizeDegrees, toDegrees, toRadians } from './geodesy';
import { clampNumber } from './numbers';

export const MERCATOR_WORLD_SIZE = 2 ** 30;

const MAX_MERCATOR_LATITUDE = 85.05112878;

const toMercatorUnits = (fraction: number): number =>
  clampNumber(Math.floor(fraction * MERCATOR_WORLD_SIZE), 0, MERCATOR_WORLD_SIZE - 1);

export const projectToMercator = ({ lat, lon }: Coordinates): MercatorPosition => {
  const latRadians = toRadians(clampNumber(lat, -MAX_MERCATOR_LATITUDE, MAX_MERCATOR_LATITUDE));
  return {
    mercatorX: toMercatorUnits(lon / 360 + 0.5),
    mercatorY: toMercatorUnits(0.5 - Math.asinh(Math.tan(latRadians)) / (2 * Math.PI)),
  };
};

/** Wraps `lon` into [-180, 180). */
export const wrapLongitude = (lon: number): number => normalizeDegrees(lon + 180) - 180;

export const unprojectFromMercator = ({ mercatorX, mercatorY }: MercatorPosition): Coordinates => ({
  lat: toDegrees(Math.atan(Math.sinh((0.5 - mercatorY / MERCATOR_WORLD_SIZE) * 2 * Math.PI))),
  lon: wrapLongitude((mercatorX / MERCATOR_WORLD_SIZE - 0.5) * 360),
});

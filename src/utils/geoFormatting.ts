import type { TFunction } from 'i18next';
import type { CoordinateFormat, LengthUnit } from '@/types/appSettings.types';
import type { Azimuth, Coordinates } from '@/types/geo.types';
import { padTwoDigits } from './numbers';

export const METRES_PER_FOOT = 0.3048;

// The Number round trip turns "-0.000000" into "0.000000".
const formatDecimalDegrees = (degrees: number): string => Number(degrees.toFixed(6)).toFixed(6);

export const formatDms = (degrees: number, axis: keyof Coordinates): string => {
  const [positiveHemisphere, negativeHemisphere] = axis === 'lat' ? ['N', 'S'] : ['E', 'W'];
  // Rounding before splitting carries 59.96″ into the minutes.
  const secondTenths = Math.round(Math.abs(degrees) * 36_000);
  const wholeDegrees = Math.floor(secondTenths / 36_000);
  const minutes = padTwoDigits(Math.floor(secondTenths / 600) % 60);
  const seconds = ((secondTenths % 600) / 10).toFixed(1).padStart(4, '0');
  return `${wholeDegrees}°${minutes}′${seconds}″${degrees < 0 ? negativeHemisphere : positiveHemisphere}`;
};

export const formatCoordinates = ({ lat, lon }: Coordinates, coordFormat: CoordinateFormat): string =>
  coordFormat === 'dms'
    ? `${formatDms(lat, 'lat')} ${formatDms(lon, 'lon')}`
    : `${formatDecimalDegrees(lat)}, ${formatDecimalDegrees(lon)}`;

/** Formats `lengthM` in whole metres or whole feet. */
export const formatLength = (lengthM: number, units: LengthUnit): string =>
  `${Math.round(units === 'ft' ? lengthM / METRES_PER_FOOT : lengthM)} ${units}`;

/** Rounds up, so that the text never overstates the accuracy. */
export const formatAccuracy = (accuracyM: number): string => `±${Math.ceil(accuracyM)} m`;

/** Formats a direction in [0, 360) to 1°. */
export const formatDirection = (degrees: number): string => `${Math.round(degrees) % 360}°`;

export const formatAzimuth = ({ azimuthDeg, azimuthRef }: Azimuth, t: TFunction): string =>
  `${formatDirection(azimuthDeg)} ${t(`position.azimuthSuffix.${azimuthRef}`)}`;

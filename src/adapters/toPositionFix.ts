import type { LocationObject, LocationObjectCoords } from 'expo-location';
import { Platform } from 'react-native';
import type { PositionFix } from '@/types/geo.types';
import { interpolateGeoidHeight, type GeoidGrid } from '@/utils/geoidGrid';

const toSeaLevelAltitude = (
  { latitude, longitude, altitude, altitudeAccuracy }: LocationObjectCoords,
  geoidGrid: GeoidGrid | null,
): number | null => {
  if (altitude === null) return null;
  // iOS reports height above sea level, and marks a missing one with a negative accuracy.
  if (Platform.OS === 'ios') return (altitudeAccuracy ?? 0) > 0 ? altitude : null;
  // Android reports height above the ellipsoid, and 0 for a missing value.
  if (geoidGrid === null || (altitude === 0 && !altitudeAccuracy)) return null;
  return altitude - interpolateGeoidHeight(geoidGrid, latitude, longitude);
};

/** Returns null if the platform marks the position as invalid. Without `geoidGrid`, an Android fix has no altitude. */
export const toPositionFix = ({ coords, mocked }: LocationObject, geoidGrid: GeoidGrid | null): PositionFix | null => {
  if (coords.accuracy === null || coords.accuracy <= 0) return null;
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    altitude: toSeaLevelAltitude(coords, geoidGrid),
    accuracyM: coords.accuracy,
    isMocked: mocked ?? false,
  };
};

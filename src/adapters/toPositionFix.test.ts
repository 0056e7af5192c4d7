import { Platform } from 'react-native';
import { readGeoidGrid } from '@test/support/readGeoidGrid';
import { toPositionFix } from './toPositionFix';

const PARIS = { latitude: 48.8566, longitude: 2.3522, accuracy: 4 };

const convertCoords = (coords, extraFields = {}) =>
  toPositionFix({ coords: { ...PARIS, ...coords }, ...extraFields }, readGeoidGrid());

it('reports altitude above sea level', () => {
  // The geoid is 44.6 m above the ellipsoid in Paris.
  const platformAltitude = Platform.select({ android: 79.6, ios: 35 });

  expect(convertCoords({ altitude: platformAltitude, altitudeAccuracy: 3 }).altitude).toBeCloseTo(35, 1);
});

it('reports a missing altitude as null', () => {
  expect(
    convertCoords({ altitude: 0, altitudeAccuracy: Platform.select({ android: 0, ios: -1 }) }).altitude,
  ).toBeNull();
});

it('reports a missing accuracy as no fix', () => {
  expect(convertCoords({ accuracy: Platform.select({ android: 0, ios: -1 }) })).toBeNull();
});

it('reports a mock provider where the platform does', () => {
  const extraFields = Platform.select({ android: { mocked: true }, ios: {} });

  expect(convertCoords({ altitude: null }, extraFields).isMocked).toBe(Platform.OS === 'android');
});

import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { loadGeoidGrid } from './deviceAssets';
import { deviceLocation } from './deviceLocation';

jest.mock('expo-location', () => ({
  Accuracy: { Highest: 5 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));
jest.mock('./deviceAssets', () => ({ loadGeoidGrid: jest.fn(async () => new Int16Array()) }));
jest.useFakeTimers();

let watches;
let listener;
let stopWatch;

const startWatch = async () => {
  stopWatch = deviceLocation.watchPosition(listener);
  await jest.advanceTimersByTimeAsync(0);
};

const emitLocation = (ageMs) =>
  watches
    .at(-1)
    .onLocation({ timestamp: Date.now() - ageMs, coords: { latitude: 45, longitude: 3, altitude: null, accuracy: 5 } });

beforeEach(() => {
  watches = [];
  listener = { onFix: jest.fn(), onAvailabilityChange: jest.fn() };
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.watchPositionAsync.mockImplementation(async (options, onLocation, onError) => {
    watches.push({ options, onLocation, onError, remove: jest.fn() });
    return watches.at(-1);
  });
});

afterEach(() => stopWatch());

it('requests every fix, without a distance filter or a system dialog', async () => {
  await startWatch();

  expect(watches[0].options).toEqual({
    accuracy: 5,
    distanceInterval: 0,
    timeInterval: 1000,
    mayShowUserSettingsDialog: false,
  });
});

it('drops a stale first event', async () => {
  await startWatch();
  emitLocation(60_000);

  expect(listener.onFix).not.toHaveBeenCalled();
});

it('accepts later events when the device clock is ahead of the provider', async () => {
  await startWatch();
  emitLocation(60_000);
  await jest.advanceTimersByTimeAsync(1000);
  emitLocation(60_000);

  expect(listener.onFix).toHaveBeenCalledTimes(1);
});

it('subscribes again after a stream error', async () => {
  await startWatch();
  watches[0].onError('kCLErrorLocationUnknown');
  await jest.advanceTimersByTimeAsync(3000);

  expect(watches).toHaveLength(2);
});

it('subscribes again after 15 s of silence on iOS only', async () => {
  await startWatch();
  await jest.advanceTimersByTimeAsync(15_000);

  expect(watches).toHaveLength(Platform.select({ android: 1, ios: 2 }));
});

it('detects that location services were switched off', async () => {
  await startWatch();
  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  await jest.advanceTimersByTimeAsync(3000);

  expect(listener.onAvailabilityChange).toHaveBeenLastCalledWith({ isEnabled: false, isPrecise: true });
});

it('detects approximate access', async () => {
  const details = Platform.select({
    android: { android: { accuracy: 'coarse' } },
    ios: { ios: { accuracy: 'reduced' } },
  });
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true, ...details });
  await startWatch();

  expect(listener.onAvailabilityChange).toHaveBeenLastCalledWith({ isEnabled: true, isPrecise: false });
});

it('removes a subscription that resolves after the watch was stopped', async () => {
  stopWatch = deviceLocation.watchPosition(listener);
  stopWatch();
  await jest.advanceTimersByTimeAsync(0);

  expect(watches[0].remove).toHaveBeenCalled();
});

it('reports a fix, but no ellipsoidal altitude, if the geoid grid cannot be read', async () => {
  loadGeoidGrid.mockRejectedValueOnce(new Error('ENOSPC'));
  await startWatch();

  const coords = { latitude: 45, longitude: 3, accuracy: 5, altitude: 400, altitudeAccuracy: 3 };
  watches[0].onLocation({ timestamp: Date.now(), coords });

  const altitude = Platform.select({ android: null, ios: 400 });
  expect(listener.onFix).toHaveBeenCalledWith(expect.objectContaining({ lat: 45, altitude }));
});

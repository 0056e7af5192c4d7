import * as Location from 'expo-location';
import { Platform } from 'react-native';
import type { LocationAdapter, LocationAvailability, PositionListener } from '@/types/position.types';
import type { GeoidGrid } from '@/utils/geoidGrid';
import { createPermissionAdapter } from './createPermissionAdapter';
import { loadGeoidGrid } from './deviceAssets';
import { toPositionFix } from './toPositionFix';

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.Highest,
  // Android's default distance filter would let the fix of a stationary user expire.
  distanceInterval: 0,
  timeInterval: 1000,
  mayShowUserSettingsDialog: false,
};
const POLL_INTERVAL_MS = 3000;
const IOS_SILENCE_TIMEOUT_MS = 15_000;
const MAX_CACHED_FIX_AGE_MS = 5000;

const readAvailability = async (): Promise<LocationAvailability> => {
  const { android, ios } = await Location.getForegroundPermissionsAsync();
  return {
    isEnabled: await Location.hasServicesEnabledAsync(),
    isPrecise: android?.accuracy !== 'coarse' && ios?.accuracy !== 'reduced',
  };
};

/** Only Android needs the grid. Loading fails on a full disk, which must not prevent a position. */
const loadPlatformGeoidGrid = async (): Promise<GeoidGrid | null> =>
  Platform.OS === 'android' ? loadGeoidGrid().catch(() => null) : null;

const startWatch = (onFix: PositionListener['onFix']): { isStalled: () => boolean; stopWatch: () => void } => {
  let isActive = true;
  let isFirstEvent = true;
  let lastEventTime = performance.now();

  const handleLocation = (location: Location.LocationObject, geoidGrid: GeoidGrid | null): void => {
    const isStaleCachedFix = isFirstEvent && Date.now() - location.timestamp > MAX_CACHED_FIX_AGE_MS;
    isFirstEvent = false;
    lastEventTime = performance.now();
    const fix = isActive && !isStaleCachedFix ? toPositionFix(location, geoidGrid) : null;
    if (fix) onFix(fix);
  };
  const markInactive = (): undefined => {
    isActive = false;
  };
  const subscription = loadPlatformGeoidGrid()
    .then((geoidGrid) =>
      Location.watchPositionAsync(WATCH_OPTIONS, (location) => handleLocation(location, geoidGrid), markInactive),
    )
    .catch(markInactive);

  return {
    // iOS ends the stream on an error, and pauses it without notice when the user stands still.
    isStalled: () =>
      !isActive || (Platform.OS === 'ios' && performance.now() - lastEventTime >= IOS_SILENCE_TIMEOUT_MS),
    stopWatch: () => {
      markInactive();
      void subscription.then((activeSubscription) => activeSubscription?.remove());
    },
  };
};

const watchPosition = ({ onFix, onAvailabilityChange }: PositionListener): (() => void) => {
  let watch = startWatch(onFix);

  // Neither platform emits an event when location services are switched off.
  const pollStatus = (): void => {
    void readAvailability().then(onAvailabilityChange);
    if (watch.isStalled()) {
      watch.stopWatch();
      watch = startWatch(onFix);
    }
  };
  const pollTimer = setInterval(pollStatus, POLL_INTERVAL_MS);
  pollStatus();

  return () => {
    clearInterval(pollTimer);
    watch.stopWatch();
  };
};

export const deviceLocation: LocationAdapter = {
  permission: createPermissionAdapter(
    Location.getForegroundPermissionsAsync,
    Location.requestForegroundPermissionsAsync,
  ),
  watchPosition,
};

import { createFakePermission } from './createFakePermission';

export const GOOD_FIX = { lat: 45.777222, lon: 3.087025, altitude: 396, accuracyM: 5, isMocked: false };

/** Each new watch receives `availability` and `fix` at once. */
export const createFakeLocation = () => {
  const location = {
    permission: createFakePermission(),
    availability: { isEnabled: true, isPrecise: true },
    fix: GOOD_FIX,
    listeners: new Set(),
    watchPosition: (listener) => {
      location.listeners.add(listener);
      listener.onAvailabilityChange(location.availability);
      if (location.fix) listener.onFix(location.fix);
      return () => location.listeners.delete(listener);
    },
    emitFix: (changes) => {
      location.fix = { ...GOOD_FIX, ...changes };
      location.listeners.forEach((listener) => listener.onFix(location.fix));
    },
  };
  return location;
};

import { useEffect, useSyncExternalStore } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useIsScreenVisible } from '@/hooks/navigation/useAppLifecycle';
import type { AzimuthTracker } from '@/services/compass/createAzimuthTracker';
import { useAppSettings } from '@/store/storeHooks';
import type { CompassHeading, CompassStatus } from '@/types/compass.types';

/** Runs the sensors while the screen is visible. A sample does not re-render the caller. */
export const useCompassTracking = (): void => {
  const { azimuthTracker } = useServices();
  const isVisible = useIsScreenVisible();
  useEffect(() => (isVisible ? azimuthTracker.startTracking() : undefined), [azimuthTracker, isVisible]);
};

/** Re-renders only when the result of `selectValue` changes. Call it in the smallest component that shows it. */
export const useCompassSelector = <Value extends string | number | boolean | null>(
  selectValue: (tracker: AzimuthTracker) => Value,
): Value => {
  const { azimuthTracker } = useServices();
  return useSyncExternalStore(azimuthTracker.subscribe, () => selectValue(azimuthTracker));
};

export const useCompassStatus = (): CompassStatus => useCompassSelector((tracker) => tracker.getStatus());

/** Selects from the heading for the `azimuthRef` setting. Returns null while there is no heading. */
export const useHeadingSelector = <Value extends string | number | boolean>(
  selectValue: (heading: CompassHeading) => Value,
): Value | null => {
  const { azimuthRef } = useAppSettings();
  return useCompassSelector((tracker) => {
    const heading = tracker.readHeading(azimuthRef);
    return heading && selectValue(heading);
  });
};

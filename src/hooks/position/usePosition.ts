import { useEffect, useSyncExternalStore } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useIsScreenVisible } from '@/hooks/navigation/useAppLifecycle';
import { useIsPermissionGranted } from '@/hooks/permissions/usePermission';
import { usePolledValue } from '@/hooks/time/usePolledValue';
import type { PositionFix } from '@/types/geo.types';

const STALE_FIX_AGE_SEC = 10;

export type LocationProblem = 'denied' | 'disabled' | 'approximate';

/** Runs the receiver while the screen is visible. Call it once for each screen. A new fix does not re-render it. */
export const usePositionTracking = (): LocationProblem | null => {
  const { location, positionTracker } = useServices();
  const isVisible = useIsScreenVisible();
  const isGranted = useIsPermissionGranted(location.permission);
  const isEnabled = useSyncExternalStore(positionTracker.subscribe, () => positionTracker.getState().isEnabled);
  const isPrecise = useSyncExternalStore(positionTracker.subscribe, () => positionTracker.getState().isPrecise);

  useEffect(() => {
    if (isGranted === false) positionTracker.clearFix();
    if (isVisible && isGranted) return positionTracker.startTracking();
  }, [positionTracker, isVisible, isGranted]);

  if (isGranted === false) return 'denied';
  if (!isEnabled) return 'disabled';
  return isPrecise ? null : 'approximate';
};

/** Re-renders at each fix, so call it in the smallest component that shows the position. */
export const useCurrentFix = (): PositionFix | null => {
  const { positionTracker } = useServices();
  return useSyncExternalStore(positionTracker.subscribe, () => positionTracker.getState().fix);
};

/** Re-renders only when the fix is gained or lost. */
export const useHasFix = (): boolean => {
  const { positionTracker } = useServices();
  return useSyncExternalStore(positionTracker.subscribe, () => positionTracker.getState().fix !== null);
};

/** Returns the age of the fix in seconds once it is 10 s old, and null before that or without a fix. */
export const useStaleFixAge = (): number | null => {
  const { positionTracker } = useServices();
  return usePolledValue(() => {
    const ageSec = Math.floor((positionTracker.readFix()?.fixAgeMs ?? 0) / 1000);
    return ageSec >= STALE_FIX_AGE_SEC ? ageSec : null;
  });
};

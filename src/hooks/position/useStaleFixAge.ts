import { useSyncExternalStore } from 'react';
import { useServices } from '@/contexts/ServicesContext';

const STALE_FIX_AGE_SEC = 10;

const subscribeToSeconds = (onTick: () => void): (() => void) => {
  const timer = setInterval(onTick, 1000);
  return () => clearInterval(timer);
};

/** Returns the age of the fix in seconds once it is 10 s old, and null before that or without a fix. */
export const useStaleFixAge = (): number | null => {
  const { positionTracker } = useServices();
  return useSyncExternalStore(subscribeToSeconds, () => {
    const ageSec = Math.floor((positionTracker.readFix()?.fixAgeMs ?? 0) / 1000);
    return ageSec >= STALE_FIX_AGE_SEC ? ageSec : null;
  });
};

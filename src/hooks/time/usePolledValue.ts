import { useSyncExternalStore } from 'react';

const subscribeToSeconds = (onTick: () => void): (() => void) => {
  const timer = setInterval(onTick, 1000);
  return () => clearInterval(timer);
};

/** For a value that changes with time. Calls `readValue` each second, and re-renders only if its result changes. */
export const usePolledValue = <Value>(readValue: () => Value): Value =>
  useSyncExternalStore(subscribeToSeconds, readValue);

import type { PositionFix } from '@/types/geo.types';
import type { LocationAdapter, LocationAvailability } from '@/types/position.types';
import { createEmitter } from '@/utils/createEmitter';
import { shareSubscription } from '@/utils/shareSubscription';

const MAX_FIX_AGE_MS = 30_000;

interface PositionState extends LocationAvailability {
  /** Null until the first fix, and once the last one is older than 30 s. */
  fix: PositionFix | null;
}

export interface PositionTracker {
  getState: () => PositionState;
  subscribe: (listener: () => void) => () => void;
  /** Runs the receiver until every caller has called the returned function. */
  startTracking: () => () => void;
  /** Returns the current fix with its exact age, even if the expiry timer is late. */
  readFix: () => (PositionFix & { fixAgeMs: number }) | null;
  clearFix: () => void;
}

export const createPositionTracker = (location: LocationAdapter): PositionTracker => {
  const emitter = createEmitter();
  let state: PositionState = { fix: null, isEnabled: true, isPrecise: true };
  // Monotonic receipt time. The provider's timestamp and the device clock can disagree.
  let fixReceivedAt = 0;
  let expiryTimer: ReturnType<typeof setTimeout> | undefined;

  const updateState = (changes: Partial<PositionState>): void => {
    state = { ...state, ...changes };
    emitter.emit();
  };

  const clearFix = (): void => {
    clearTimeout(expiryTimer);
    updateState({ fix: null });
  };

  const handleFix = (fix: PositionFix): void => {
    fixReceivedAt = performance.now();
    clearTimeout(expiryTimer);
    expiryTimer = setTimeout(clearFix, MAX_FIX_AGE_MS + 1);
    updateState({ fix });
  };

  const handleAvailabilityChange = (availability: LocationAvailability): void => {
    if (!availability.isEnabled) clearFix();
    updateState(availability);
  };

  return {
    getState: () => state,
    subscribe: emitter.subscribe,
    startTracking: shareSubscription(() =>
      location.watchPosition({ onFix: handleFix, onAvailabilityChange: handleAvailabilityChange }),
    ),
    readFix: () => {
      const fixAgeMs = Math.round(performance.now() - fixReceivedAt);
      return state.fix && fixAgeMs <= MAX_FIX_AGE_MS ? { ...state.fix, fixAgeMs } : null;
    },
    clearFix,
  };
};

import type { PositionTracker } from '@/services/position/createPositionTracker';
import type { PositionFix } from '@/types/geo.types';
import type { MeasuredPosition } from '@/types/survey.types';
import { classifyAccuracy } from '@/utils/accuracy';
import { averageFixes } from './averageFixes';

export const TARGET_FIX_COUNT = 20;
const MAX_DURATION_MS = 60_000;
const MAX_FIX_INTERVAL_MS = 30_000;

export interface MeasurementState {
  /** Null until the first usable fix. */
  position: MeasuredPosition | null;
  isComplete: boolean;
}

/**
 * Averages the fixes that arrive from now on, except poor ones, until there are `TARGET_FIX_COUNT` or they cover
 * `MAX_DURATION_MS`. After a gap of `MAX_FIX_INTERVAL_MS` the earlier ones are stale, since the user may have moved.
 * Returns the function that stops it.
 */
export const startMeasurement = (
  positionTracker: PositionTracker,
  onChange: (state: MeasurementState) => void,
): (() => void) => {
  let previousFix = positionTracker.getState().fix;
  let samples: (PositionFix & { receivedAt: number })[] = [];

  const unsubscribe = positionTracker.subscribe(() => {
    const { fix } = positionTracker.getState();
    if (!fix || fix === previousFix || classifyAccuracy(fix.accuracyM) === 'poor') return;
    previousFix = fix;
    const receivedAt = performance.now();
    const getAgeMs = (index: number): number => receivedAt - (samples.at(index)?.receivedAt ?? receivedAt);

    if (getAgeMs(-1) > MAX_FIX_INTERVAL_MS) samples = [];
    samples.push({ ...fix, receivedAt });
    const isComplete = samples.length >= TARGET_FIX_COUNT || getAgeMs(0) >= MAX_DURATION_MS;
    if (isComplete) unsubscribe();
    onChange({ position: averageFixes(samples), isComplete });
  });
  return unsubscribe;
};

import type { TaskControl } from '@/types/task.types';
import { throwIfAborted } from './errors';
import { yieldToEventLoop } from './scheduling';

// A React Native timer can take a whole frame, so yielding after every item would dominate a loop of short items.
const DEFAULT_YIELD_INTERVAL_MS = 30;

/** For a loop that allocates so much that a garbage collection is likely to lengthen one of its blocks. */
export const SHORT_YIELD_INTERVAL_MS = 10;

/** A long loop awaits this between items. It rejects with `CancellationError` once `signal` is aborted. */
export type ProgressReporter = (fraction: number) => Promise<void>;

export const createProgressReporter = (
  { onProgress, signal }: Partial<TaskControl>,
  yieldIntervalMs = DEFAULT_YIELD_INTERVAL_MS,
): ProgressReporter => {
  let lastYieldTime = Date.now();
  return async (fraction) => {
    onProgress?.(fraction);
    if (Date.now() - lastYieldTime >= yieldIntervalMs) {
      await yieldToEventLoop();
      lastYieldTime = Date.now();
    }
    if (signal) throwIfAborted(signal);
  };
};

/** Returns the reporter of one of `stageCount` equal stages. */
export const createStageReporter =
  (reportProgress: ProgressReporter, stageIndex: number, stageCount: number): ProgressReporter =>
  (fraction) =>
    reportProgress((stageIndex + fraction) / stageCount);

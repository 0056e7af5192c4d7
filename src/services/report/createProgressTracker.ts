import type { EntryOutline } from '@/types/report.types';
import type { ProgressReporter } from '@/utils/createProgressReporter';

/** The serialization of the last file takes the rest. */
const DRAWING_PROGRESS_FRACTION = 0.95;

/** Counts `itemCount` drawn sheets or figures, and yields if the thread has been busy. Rejects after a cancellation. */
export type ProgressTracker = (itemCount: number) => Promise<void>;

export const createProgressTracker = (reportProgress: ProgressReporter, outlines: EntryOutline[]): ProgressTracker => {
  const totalCount = outlines.reduce((sum, { hasSheet, figureCount }) => sum + Number(hasSheet) + figureCount, 0);
  let completedCount = 0;
  return (itemCount) => {
    completedCount += itemCount;
    return reportProgress((DRAWING_PROGRESS_FRACTION * completedCount) / Math.max(1, totalCount));
  };
};

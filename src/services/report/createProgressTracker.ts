import type { ReportEntry } from '@/types/report.types';
import type { ProgressReporter } from '@/utils/createProgressReporter';
import { countFigures } from './splitIntoVolumes';

/** The serialization of the last file takes the rest. */
const DRAWING_PROGRESS_FRACTION = 0.95;

/** Counts `itemCount` drawn sheets or figures, and yields if the thread has been busy. Rejects after a cancellation. */
export type ProgressTracker = (itemCount: number) => Promise<void>;

export const createProgressTracker = (reportProgress: ProgressReporter, entries: ReportEntry[]): ProgressTracker => {
  const totalCount = entries.reduce((sum, entry) => sum + Number(entry.hasSheet) + countFigures(entry), 0);
  let completedCount = 0;
  return (itemCount) => {
    completedCount += itemCount;
    return reportProgress((DRAWING_PROGRESS_FRACTION * completedCount) / Math.max(1, totalCount));
  };
};

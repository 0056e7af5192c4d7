import type { ReportContent } from '@/types/report.types';
import type { TaskControl } from '@/types/task.types';
import { createProgressReporter } from '@/utils/createProgressReporter';

/** Relative durations. Each point counts twice: once in the table, and once for its section. */
const ITEM_COSTS = { photo: 50, point: 1, footer: 0 };
/** The footers and serialization take the rest and report no progress. */
const DRAWING_PROGRESS_FRACTION = 0.95;

/** Counts one drawn item. Rejects if the report is cancelled. */
export type ProgressTracker = (itemKind: keyof typeof ITEM_COSTS) => Promise<void>;

export const createProgressTracker = (control: TaskControl, content: ReportContent): ProgressTracker => {
  const reportProgress = createProgressReporter(control);
  const totalCost = content.photoCount * ITEM_COSTS.photo + 2 * content.pointCount * ITEM_COSTS.point;
  let completedCost = 0;
  return (itemKind) => {
    completedCost += ITEM_COSTS[itemKind];
    return reportProgress((DRAWING_PROGRESS_FRACTION * completedCost) / totalCost);
  };
};

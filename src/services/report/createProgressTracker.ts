import type { TaskControl } from '@/types/task.types';
import { throwIfAborted } from '@/utils/errors';
import { yieldToEventLoop } from '@/utils/scheduling';

/** The cost of one photo, relative to one table row or one point's details. */
const PHOTO_COST = 50;
/** Serialization takes the rest and reports no progress. */
const DRAWING_PROGRESS_FRACTION = 0.95;

interface ProgressTracker {
  advancePhotoProgress: () => Promise<void>;
  advancePointProgress: () => Promise<void>;
}

/** Reports progress, yields and checks for cancellation after each photo, or an equivalent number of points. */
export const createProgressTracker = (
  { signal, onProgress }: TaskControl,
  photoCount: number,
  pointCount: number,
): ProgressTracker => {
  const totalCost = photoCount * PHOTO_COST + 2 * pointCount;
  let completedCost = 0;
  let reportedCost = 0;

  const advanceProgress = async (cost: number): Promise<void> => {
    completedCost += cost;
    if (completedCost - reportedCost < PHOTO_COST) return;
    reportedCost = completedCost;
    onProgress((DRAWING_PROGRESS_FRACTION * completedCost) / totalCost);
    await yieldToEventLoop();
    throwIfAborted(signal);
  };

  return { advancePhotoProgress: () => advanceProgress(PHOTO_COST), advancePointProgress: () => advanceProgress(1) };
};

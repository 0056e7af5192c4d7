import type { ProgressReporter } from './createProgressReporter';

// About 10 ms of database work in Node.
const DEFAULT_BATCH_SIZE = 50;

/** Concatenates the results of `mapBatch` for consecutive slices of `items`, and awaits `onBatchEnd` after each. */
export const mapInBatches = async <Item, Result>(
  items: readonly Item[],
  mapBatch: (batch: Item[], offset: number) => Result[],
  onBatchEnd: ProgressReporter,
  batchSize = DEFAULT_BATCH_SIZE,
): Promise<Result[]> => {
  const results: Result[][] = [];
  for (let offset = 0; offset < items.length; offset += batchSize) {
    results.push(mapBatch(items.slice(offset, offset + batchSize), offset));
    await onBatchEnd(Math.min(1, (offset + batchSize) / items.length));
  }
  return results.flat();
};

/** Like `mapInBatches`, for one item at a time and with no result. It also awaits `reportProgress` before the first. */
export const forEachInBatches = async <Item>(
  items: readonly Item[],
  reportProgress: ProgressReporter,
  visitItem: (item: Item, index: number) => void,
): Promise<void> => {
  const visitBatch = (batch: Item[], offset: number): never[] => {
    batch.forEach((item, index) => visitItem(item, offset + index));
    return [];
  };
  await reportProgress(0);
  await mapInBatches(items, visitBatch, reportProgress);
};

import type { ProgressReporter } from './createProgressReporter';

// About 10 ms of database work in Node.
const DEFAULT_BATCH_SIZE = 50;

/** Concatenates the results of `mapBatch` for consecutive slices of `items`, and awaits `onBatchEnd` after each. */
export const mapInBatches = async <Item, Result>(
  items: Item[],
  mapBatch: (batch: Item[]) => Result[],
  onBatchEnd: ProgressReporter,
  batchSize = DEFAULT_BATCH_SIZE,
): Promise<Result[]> => {
  const results: Result[][] = [];
  for (let offset = 0; offset < items.length; offset += batchSize) {
    results.push(mapBatch(items.slice(offset, offset + batchSize)));
    await onBatchEnd(Math.min(1, (offset + batchSize) / items.length));
  }
  return results.flat();
};

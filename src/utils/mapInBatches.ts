// About 10 ms of database work in Node.
const BATCH_SIZE = 100;

/** Concatenates the results of `mapBatch` for consecutive slices of `items`, and awaits `onBatchEnd` after each. */
export const mapInBatches = async <Item, Result>(
  items: Item[],
  mapBatch: (batch: Item[]) => Result[],
  onBatchEnd: () => Promise<void>,
): Promise<Result[]> => {
  const results: Result[][] = [];
  for (let offset = 0; offset < items.length; offset += BATCH_SIZE) {
    results.push(mapBatch(items.slice(offset, offset + BATCH_SIZE)));
    await onBatchEnd();
  }
  return results.flat();
};

import type { ProgressReporter } from './createProgressReporter';

const SLICE_LENGTH = 50;

/** Calls `visitItem` for each item, and lets the event loop run between slices. */
export const forEachInSlices = async <Item>(
  items: readonly Item[],
  reportProgress: ProgressReporter,
  visitItem: (item: Item, index: number) => void,
): Promise<void> => {
  for (let startIndex = 0; startIndex < items.length; startIndex += SLICE_LENGTH) {
    await reportProgress(startIndex / items.length);
    items.slice(startIndex, startIndex + SLICE_LENGTH).forEach((item, index) => visitItem(item, startIndex + index));
  }
};

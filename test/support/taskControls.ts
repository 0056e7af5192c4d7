export const createTaskControl = () => ({ signal: new AbortController().signal, onProgress: () => {} });

/** Returns a control that cancels its task after `itemCount` items. */
export const createCancellingControl = (itemCount) => {
  const controller = new AbortController();
  let processedCount = 0;
  const onProgress = () => {
    processedCount += 1;
    if (processedCount === itemCount) controller.abort();
  };
  return { signal: controller.signal, onProgress };
};

type Subscribe = () => () => void;

/** Reference-counts `subscribe`: the first caller starts it, and the last release stops it. */
export const shareSubscription = (subscribe: Subscribe): Subscribe => {
  let referenceCount = 0;
  let unsubscribe: (() => void) | undefined;
  return () => {
    referenceCount += 1;
    if (referenceCount === 1) unsubscribe = subscribe();
    return () => {
      referenceCount -= 1;
      if (referenceCount === 0) unsubscribe?.();
    };
  };
};

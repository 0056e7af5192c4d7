export const waitForDelay = (delayMs: number): Promise<void> => new Promise((resolve) => setTimeout(resolve, delayMs));

/** Lets pending touches and renders run. React Native's `setImmediate` is a microtask, so this uses a timer. */
export const yieldToEventLoop = (): Promise<void> => waitForDelay(0);

/** Settles like `promise`, or rejects if it is still pending after `timeoutMs`. */
export const rejectOnTimeout = <Result>(promise: Promise<Result>, timeoutMs: number): Promise<Result> =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(`Operation timed out: timeoutMs=${timeoutMs}`)), timeoutMs);
    void promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });

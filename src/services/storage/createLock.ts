export interface Lock {
  /** Runs `job` once every earlier job has settled. The lock is not reentrant. */
  runExclusively: <Result>(job: () => Promise<Result> | Result) => Promise<Result>;
}

export const createLock = (): Lock => {
  let lastJob: Promise<unknown> = Promise.resolve();
  return {
    runExclusively: (job) => {
      const result = lastJob.then(job);
      lastJob = Promise.allSettled([result]);
      return result;
    },
  };
};

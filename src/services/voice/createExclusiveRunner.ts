import { CancellationError } from '@/utils/errors';

export type StoppableTask = (stopSignal: AbortSignal) => Promise<void>;

interface ExclusiveRunner {
  /** Stops the current task and runs `task` once it has settled. A task that is stopped while it waits never runs. */
  runTask: (task: StoppableTask) => Promise<void>;
  /** Resolves once no task runs. If the task fails meanwhile, `runTask` reports the cause and this is cancelled. */
  stopTask: () => Promise<void>;
}

/** Runs at most one task at a time. */
export const createExclusiveRunner = (): ExclusiveRunner => {
  let currentRun: { controller: AbortController; hasSucceeded: Promise<boolean> } | null = null;

  const stopCurrentRun = async (): Promise<boolean> => {
    currentRun?.controller.abort();
    return currentRun?.hasSucceeded ?? true;
  };

  return {
    runTask: (task) => {
      const controller = new AbortController();
      const completion = stopCurrentRun()
        .then(() => (controller.signal.aborted ? undefined : task(controller.signal)))
        .finally(() => {
          if (currentRun?.controller === controller) currentRun = null;
        });
      currentRun = { controller, hasSucceeded: completion.then(() => true).catch(() => false) };
      return completion;
    },
    stopTask: async () => {
      // Another task can be queued while this waits.
      while (currentRun) {
        if (!(await stopCurrentRun())) throw new CancellationError();
      }
    },
  };
};

import fc from 'fast-check';
import { CancellationError } from '@/utils/errors';
import { yieldToEventLoop } from '@/utils/scheduling';
import { waitForAbort } from '@/utils/waitForAbort';
import { createExclusiveRunner } from './createExclusiveRunner';

const failOnStop = async (stopSignal) => {
  await waitForAbort(stopSignal);
  throw new Error('Task failed');
};

it('never overlaps two tasks, whatever the order of starts, stops and completions', async () => {
  await fc.assert(
    fc.asyncProperty(fc.scheduler(), fc.array(fc.constantFrom('runTask', 'stopTask')), async (scheduler, commands) => {
      const runner = createExclusiveRunner();
      const events = [];
      const recordEvents = async (stopSignal) => {
        events.push('start');
        await waitForAbort(stopSignal);
        await scheduler.schedule(Promise.resolve());
        events.push('end');
      };

      const calls = commands.map((command) =>
        scheduler.schedule(Promise.resolve()).then(() => void runner[command](recordEvents)),
      );
      await scheduler.waitFor(Promise.all(calls).then(runner.stopTask));

      expect(events.join('')).toMatch(/^(startend)*$/);
    }),
  );
});

it('skips a task that is stopped while it waits', async () => {
  const runner = createExclusiveRunner();
  const queuedTask = jest.fn();
  runner.runTask(waitForAbort);
  await yieldToEventLoop();
  runner.runTask(queuedTask);
  await runner.stopTask();

  expect(queuedTask).not.toHaveBeenCalled();
});

it('reports a failure through runTask and cancels stopTask', async () => {
  const runner = createExclusiveRunner();
  const completion = runner.runTask(failOnStop);
  await yieldToEventLoop();

  await expect(runner.stopTask()).rejects.toThrow(CancellationError);
  await expect(completion).rejects.toThrow('Task failed');
});

it('does not cancel stopTask for an earlier failure', async () => {
  const runner = createExclusiveRunner();
  await runner.runTask(() => Promise.reject(new Error('Task failed'))).catch(() => undefined);

  await expect(runner.stopTask()).resolves.toBeUndefined();
});

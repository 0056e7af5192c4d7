import { yieldToEventLoop } from '@/utils/scheduling';
import { createLock } from './createLock';

it('starts a job only after the previous one has settled', async () => {
  const { runExclusively } = createLock();
  const events = [];

  await Promise.all([
    runExclusively(() => yieldToEventLoop().then(() => events.push('first'))),
    runExclusively(() => events.push('second')),
  ]);

  expect(events).toEqual(['first', 'second']);
});

it('is released by a job that fails', async () => {
  const { runExclusively } = createLock();

  await expect(runExclusively(() => Promise.reject(new Error('I/O error')))).rejects.toThrow('I/O error');

  expect(await runExclusively(() => 'result')).toBe('result');
});

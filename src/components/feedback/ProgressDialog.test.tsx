import { act, render, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useFeedback } from '@/contexts/FeedbackContext';
import { ServicesContext } from '@/contexts/ServicesContext';
import { i18n } from '@/i18n/i18n';
import { createEmitter } from '@/utils/createEmitter';
import { yieldToEventLoop } from '@/utils/scheduling';
import { FeedbackProvider } from './FeedbackProvider';

const PENDING_PROMISE = new Promise(() => {});

const TaskRunner = ({ startTask }) => {
  const feedback = useFeedback();
  useEffect(() => void startTask(feedback), [startTask, feedback]);
  return null;
};

const renderTask = async (startTask) => {
  render(
    <SafeAreaProvider>
      <ServicesContext value={{ changes: createEmitter(), interceptBackButton: () => () => {} }}>
        <I18nextProvider i18n={i18n}>
          <FeedbackProvider>
            <TaskRunner startTask={startTask} />
          </FeedbackProvider>
        </I18nextProvider>
      </ServicesContext>
    </SafeAreaProvider>,
  );
  await act(yieldToEventLoop);
};

/** Resolves to the task's `TaskControl`. */
const renderCancellableTask = async () => {
  const task = jest.fn(() => PENDING_PROMISE);
  await renderTask(({ runWithProgress }) => runWithProgress('Moving', task));
  return task.mock.calls[0][0];
};

const readPercentage = () => screen.getByRole('progressbar').props['aria-valuenow'];

it('has no percentage until the task reports one', async () => {
  const { onProgress } = await renderCancellableTask();
  expect(readPercentage()).toBeUndefined();

  act(() => onProgress(0.4));

  expect(readPercentage()).toBe(40);
});

it('removes Cancel when the commit starts', async () => {
  const { onCommitStart } = await renderCancellableTask();
  expect(screen.getByRole('button', { name: 'Cancel' })).toBeOnTheScreen();

  act(onCommitStart);

  expect(screen.queryByRole('button')).toBeNull();
});

it('has no Cancel for a task that cannot be cancelled', async () => {
  await renderTask(({ runWithSpinner }) => runWithSpinner('Deleting', () => PENDING_PROMISE));

  expect(screen.getByRole('progressbar', { name: 'Deleting' })).toBeOnTheScreen();
  expect(screen.queryByRole('button')).toBeNull();
});

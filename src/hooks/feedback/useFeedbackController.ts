import { useMemo, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { i18n } from '@/i18n/i18n';
import { reportDatabaseDamage } from '@/services/database/databaseDamage';
import { describeError } from '@/services/errors/describeError';
import type {
  ChoiceRequest,
  Feedback,
  FeedbackState,
  MenuRequest,
  NoticeRequest,
  PendingChoice,
  TaskProgress,
} from '@/types/feedback.types';
import { CancellationError } from '@/utils/errors';
import { yieldToEventLoop } from '@/utils/scheduling';
import { useIdStack } from './useIdStack';
import { useToastController } from './useToastController';

/** Holds the app-wide dialog queue, progress dialog, menu and toast. `feedback` keeps its identity across renders. */
export const useFeedbackController = (): { feedback: Feedback; state: FeedbackState } => {
  const services = useServices();
  const [choices, setChoices] = useState<PendingChoice[]>([]);
  const [progress, setProgress] = useState<TaskProgress | null>(null);
  const [menu, setMenu] = useState<MenuRequest | null>(null);
  const { toast, setToast, dismissToastOnChange } = useToastController();
  const [activeHostId, registerHost, hostCount] = useIdStack();
  const [activeOutletId, registerOutlet] = useIdStack();

  const feedback = useMemo((): Feedback => {
    const requestChoice = <Value>(request: ChoiceRequest<Value>): Promise<Value | null> =>
      new Promise((resolve) => {
        const choice: PendingChoice = {
          ...request,
          onSelect: (value) => {
            setChoices((queue) => queue.filter((queued) => queued !== choice));
            resolve(value as Value | null);
          },
        };
        setChoices((queue) => [...queue, choice]);
      });

    const showNotice = async (request: NoticeRequest): Promise<void> => {
      await requestChoice({ ...request, choices: [], cancelLabel: i18n.t('common.close') });
    };

    const runAndReportFailure = async (action: () => unknown): Promise<void> => {
      const stopWatchingChanges = dismissToastOnChange();
      try {
        await action();
      } catch (error) {
        if (error instanceof CancellationError || reportDatabaseDamage(services, error, 'action')) return;
        await showNotice({ title: i18n.t('errors.title'), ...(await describeError(services.fileStorage, error)) });
      } finally {
        stopWatchingChanges();
      }
    };

    const runBehindDialog = async <Result>(
      initialProgress: TaskProgress,
      task: () => Result | Promise<Result>,
    ): Promise<Result> => {
      setProgress(initialProgress);
      try {
        await yieldToEventLoop();
        return await task();
      } finally {
        setProgress(null);
      }
    };

    return {
      requestChoice,
      requestConfirmation: async ({ title, message, confirmLabel, isDestructive }) => {
        const variant = isDestructive ? 'danger' : 'primary';
        return (
          (await requestChoice({ title, message, choices: [{ label: confirmLabel, value: true, variant }] })) ?? false
        );
      },
      showNotice,
      showMenu: setMenu,
      showToast: setToast,
      dismissToast: () => setToast(null),
      runAction: (action) => void runAndReportFailure(action),
      runWithProgress: (title, task) => {
        const controller = new AbortController();
        const onCancel = (): void => controller.abort();
        return runBehindDialog({ title, fraction: 0, onCancel }, () =>
          task({
            signal: controller.signal,
            onProgress: (fraction) => setProgress({ title, fraction, onCancel }),
            onCommitStart: () => setProgress({ title, fraction: 0 }),
          }),
        );
      },
      runWithSpinner: (title, task) => runBehindDialog({ title, fraction: 0 }, task),
    };
  }, [services, setToast, dismissToastOnChange]);

  return {
    feedback,
    state: {
      choice: choices[0],
      progress,
      menu,
      closeMenu: () => setMenu(null),
      toast,
      activeHostId,
      isModalOpen: hostCount > 1,
      registerHost,
      activeOutletId,
      registerOutlet,
    },
  };
};

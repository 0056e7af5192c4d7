import { useTranslation } from 'react-i18next';
import { useFeedback } from '@/contexts/FeedbackContext';

interface SavePrompt {
  /** What discarding loses. */
  message: string;
  onSave: () => unknown;
  onDiscard: () => unknown;
}

/** Returns the function that asks whether to save, discard or keep editing, and runs the chosen action. */
export const useSavePrompt = (): ((prompt: SavePrompt) => void) => {
  const { t } = useTranslation();
  const { runAction, requestChoice } = useFeedback();

  return ({ message, onSave, onDiscard }) =>
    runAction(async () => {
      const chosenAction = await requestChoice({
        title: t('common.unsavedTitle'),
        message,
        choices: [
          { label: t('common.save'), value: onSave, variant: 'primary' },
          { label: t('common.discard'), value: onDiscard, variant: 'danger' },
        ],
        cancelLabel: t('common.keepEditing'),
      });
      await chosenAction?.();
    });
};

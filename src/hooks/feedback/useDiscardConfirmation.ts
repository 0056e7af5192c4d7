import { useTranslation } from 'react-i18next';
import { useFeedback } from '@/contexts/FeedbackContext';

/** Returns the function that asks before typed text is lost, and calls `onDiscard` if the user confirms. */
export const useDiscardConfirmation = (): ((onDiscard: () => void) => void) => {
  const { t } = useTranslation();
  const { runAction, requestChoice } = useFeedback();

  const requestDiscardConfirmation = async (onDiscard: () => void): Promise<void> => {
    const isConfirmed = await requestChoice({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      choices: [{ label: t('common.discard'), value: true, variant: 'danger' }],
      cancelLabel: t('common.keepEditing'),
    });
    if (isConfirmed) onDiscard();
  };

  return (onDiscard) => runAction(() => requestDiscardConfirmation(onDiscard));
};

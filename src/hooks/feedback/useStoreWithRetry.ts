import { useTranslation } from 'react-i18next';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { describeError } from '@/services/errors/describeError';

/**
 * For a photo or a recording, which a failed write must not lose. The returned function repeats `storeMedia` until it
 * succeeds, and resolves to false if the user discards the media instead.
 */
export const useStoreWithRetry = (title: string): ((storeMedia: () => Promise<void>) => Promise<boolean>) => {
  const { t } = useTranslation();
  const { fileStorage } = useServices();
  const { requestChoice } = useFeedback();

  return async (storeMedia) => {
    for (;;) {
      try {
        await storeMedia();
        return true;
      } catch (error) {
        // The back button resolves to null, which retries.
        const shouldDiscard = await requestChoice({
          title,
          ...(await describeError(fileStorage, error)),
          choices: [
            { label: t('common.retry'), value: false, variant: 'primary' },
            { label: t('common.discard'), value: true, variant: 'danger' },
          ],
          cancelLabel: null,
        });
        if (shouldDiscard) return false;
      }
    }
  };
};

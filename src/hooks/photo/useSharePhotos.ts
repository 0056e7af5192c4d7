import { useTranslation } from 'react-i18next';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { useSingleFlight } from '@/hooks/feedback/useSingleFlight';
import { prepareShareRequest } from '@/services/sharing/prepareShareRequest';

/** Returns the action that opens the share sheet with the photos' stamped JPEGs and notes, then calls `onShared`. */
export const useSharePhotos = (onShared?: () => void): ((photoIds: string[]) => void) => {
  const { t } = useTranslation();
  const services = useServices();
  const { runWithProgress } = useFeedback();
  const { runSingleFlight } = useSingleFlight();

  return (photoIds) =>
    runSingleFlight(async () => {
      const request = await runWithProgress(t('photo.preparingShare'), (control) =>
        prepareShareRequest(services, photoIds, control),
      );
      if ((await services.shareFiles(request)) !== 'dismissed') onShared?.();
    });
};

import { useTranslation } from 'react-i18next';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { prepareShareRequest } from '@/services/sharing/prepareShareRequest';

/** Returns the action that opens the share sheet with the photos' stamped JPEGs and notes. */
export const useSharePhotos = (): ((photoIds: string[]) => void) => {
  const { t } = useTranslation();
  const services = useServices();
  const { runAction, runWithProgress } = useFeedback();

  return (photoIds) =>
    runAction(async () => {
      const request = await runWithProgress(t('photo.preparingShare'), (control) =>
        prepareShareRequest(services, photoIds, control),
      );
      await services.shareFiles(request);
    });
};

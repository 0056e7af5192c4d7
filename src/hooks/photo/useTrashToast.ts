import { useTranslation } from 'react-i18next';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { restorePhotos } from '@/services/photos/trash';

/** Returns the function that confirms a move to the trash and offers Undo. */
export const useTrashToast = (): ((photoIds: string[]) => void) => {
  const { t } = useTranslation();
  const services = useServices();
  const { showToast } = useFeedback();

  return (photoIds) =>
    showToast({
      message: t('photo.trashed', { count: photoIds.length }),
      action: { label: t('common.undo'), onPress: () => restorePhotos(services, photoIds) },
    });
};

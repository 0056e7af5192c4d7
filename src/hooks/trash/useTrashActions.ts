import { useTranslation } from 'react-i18next';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { listAllTrashedPhotos } from '@/services/library/trashQueries';
import { deletePhotosForever, restorePhotos, trashPhotos } from '@/services/photos/trash';

interface TrashActions {
  restoreWithUndo: (photoIds: string[]) => void;
  confirmAndDelete: (photoIds: string[]) => void;
  confirmAndEmptyTrash: () => void;
}

export const useTrashActions = (): TrashActions => {
  const { t } = useTranslation();
  const services = useServices();
  const { runAction, requestConfirmation, showToast } = useFeedback();

  const deleteIfConfirmed = async (title: string, photoIds: string[]): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title,
      message: t('trash.deleteMessage', { count: photoIds.length }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletePhotosForever(services, photoIds);
  };

  return {
    restoreWithUndo: (photoIds) =>
      runAction(() => {
        restorePhotos(services, photoIds);
        showToast({
          message: t('trash.restored', { count: photoIds.length }),
          action: { label: t('common.undo'), onPress: () => trashPhotos(services, photoIds) },
        });
      }),
    confirmAndDelete: (photoIds) => runAction(() => deleteIfConfirmed(t('trash.deleteTitle'), photoIds)),
    confirmAndEmptyTrash: () =>
      runAction(() => {
        const photoIds = listAllTrashedPhotos(services).map(({ id }) => id);
        return deleteIfConfirmed(t('trash.emptyTrashTitle'), photoIds);
      }),
  };
};

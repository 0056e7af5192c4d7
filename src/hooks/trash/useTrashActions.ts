import { useTranslation } from 'react-i18next';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { listAllTrashedPhotos } from '@/services/library/trashQueries';
import { useTrashCommand } from './useTrashCommand';

interface TrashActions {
  restoreWithUndo: (photoIds: string[]) => void;
  confirmAndDelete: (photoIds: string[]) => void;
  confirmAndEmptyTrash: () => void;
}

export const useTrashActions = (): TrashActions => {
  const { t } = useTranslation();
  const services = useServices();
  const { runAction, requestConfirmation, showToast } = useFeedback();
  const runTrashCommand = useTrashCommand();

  const deleteIfConfirmed = async (title: string, photoIds: string[]): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title,
      message: t('trash.deleteMessage', { count: photoIds.length }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await runTrashCommand('delete', photoIds);
  };

  return {
    restoreWithUndo: (photoIds) =>
      runAction(async () => {
        await runTrashCommand('restore', photoIds);
        showToast({
          message: t('trash.restored', { count: photoIds.length }),
          action: { label: t('common.undo'), onPress: () => runTrashCommand('trash', photoIds) },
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

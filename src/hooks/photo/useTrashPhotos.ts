import { useTranslation } from 'react-i18next';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useTrashCommand } from '@/hooks/trash/useTrashCommand';

/** Returns the action that moves photos to the trash with Undo. `onTrashed` runs only if the move succeeds. */
export const useTrashPhotos = (onTrashed?: () => void): ((photoIds: string[]) => void) => {
  const { t } = useTranslation();
  const { runAction, showToast } = useFeedback();
  const runTrashCommand = useTrashCommand();

  return (photoIds) =>
    runAction(async () => {
      await runTrashCommand('trash', photoIds);
      showToast({
        message: t('photo.trashed', { count: photoIds.length }),
        action: { label: t('common.undo'), onPress: () => runTrashCommand('restore', photoIds) },
      });
      onTrashed?.();
    });
};

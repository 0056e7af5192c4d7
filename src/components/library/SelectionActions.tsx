import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '@/components/shared/ActionBar';
import { useFeedback } from '@/contexts/FeedbackContext';
import type { LibrarySelection } from '@/hooks/library/useLibrarySelection';
import { useSharePhotos } from '@/hooks/photo/useSharePhotos';
import { useTrashPhotos } from '@/hooks/photo/useTrashPhotos';

interface SelectionActionsProps {
  selection: LibrarySelection;
}

export const SelectionActions: FC<SelectionActionsProps> = ({ selection }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { runAction, requestConfirmation } = useFeedback();
  const sharePhotos = useSharePhotos(selection.endSelection);
  const trashPhotos = useTrashPhotos(selection.endSelection);
  const photoIds = [...selection.selectedPhotos.keys()];

  const confirmAndTrash = async (): Promise<void> => {
    const isConfirmed =
      selection.hiddenCount === 0 ||
      (await requestConfirmation({
        title: t('library.trashTitle', { count: photoIds.length }),
        message: t('library.trashHiddenMessage', { count: selection.hiddenCount }),
        confirmLabel: t('photo.moveToTrash'),
        isDestructive: true,
      }));
    if (isConfirmed) trashPhotos(photoIds);
  };

  return (
    <ActionBar
      disabled={photoIds.length === 0}
      actions={[
        { icon: 'share', label: t('common.share'), onPress: () => sharePhotos(photoIds) },
        {
          icon: 'archive',
          label: t('library.export'),
          onPress: () => navigation.navigate('Export', { source: { kind: 'selection', photoIds } }),
        },
        {
          icon: 'flag',
          label: t('photo.move'),
          accessibilityLabel: t('photo.moveToPoint'),
          onPress: () => navigation.navigate('PointPicker', { photoIds }),
        },
        {
          icon: 'delete',
          label: t('photo.trash'),
          accessibilityLabel: t('photo.moveToTrash'),
          isDestructive: true,
          onPress: () => runAction(confirmAndTrash),
        },
      ]}
    />
  );
};

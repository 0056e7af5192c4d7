import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '@/components/shared/ActionBar';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import type { LibrarySelection } from '@/hooks/library/useLibrarySelection';
import { useSharePhotos } from '@/hooks/photo/useSharePhotos';
import { useTrashToast } from '@/hooks/photo/useTrashToast';
import { trashPhotos } from '@/services/photos/trash';

interface SelectionActionsProps {
  selection: LibrarySelection;
}

export const SelectionActions: FC<SelectionActionsProps> = ({ selection }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const { runAction } = useFeedback();
  const sharePhotos = useSharePhotos();
  const showTrashToast = useTrashToast();
  const photoIds = [...selection.selectedPhotos.keys()];

  const handleTrash = (): void =>
    runAction(() => {
      trashPhotos(services, photoIds);
      showTrashToast(photoIds);
      selection.endSelection();
    });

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
          label: t('library.move'),
          accessibilityLabel: t('photo.moveToPoint'),
          onPress: () => navigation.navigate('PointPicker', { photoIds }),
        },
        {
          icon: 'delete',
          label: t('photo.trash'),
          accessibilityLabel: t('photo.moveToTrash'),
          isDestructive: true,
          onPress: handleTrash,
        },
      ]}
    />
  );
};

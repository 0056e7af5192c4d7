import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '@/components/shared/ActionBar';
import type { LibrarySelection } from '@/hooks/library/useLibrarySelection';
import { useSharePhotos } from '@/hooks/photo/useSharePhotos';
import { useTrashPhotos } from '@/hooks/photo/useTrashPhotos';

interface SelectionActionsProps {
  selection: LibrarySelection;
}

export const SelectionActions: FC<SelectionActionsProps> = ({ selection }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sharePhotos = useSharePhotos();
  const trashPhotos = useTrashPhotos(selection.endSelection);
  const photoIds = [...selection.selectedPhotos.keys()];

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
          onPress: () => trashPhotos(photoIds),
        },
      ]}
    />
  );
};

import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionBar } from '@/components/shared/ActionBar';
import { useServices } from '@/contexts/ServicesContext';
import { useSelection } from '@/hooks/library/useSelection';
import { useTrashActions } from '@/hooks/trash/useTrashActions';
import { listAllTrashedPhotos } from '@/services/library/trashQueries';
import { spacing } from '@/theme/dimensions';
import type { TrashPage } from '@/types/library.types';
import { TrashedPhotoCard } from './TrashedPhotoCard';
import { TrashSummary } from './TrashSummary';

interface TrashListProps {
  page: TrashPage;
  onLoadMore: (loadedRowCount: number) => void;
}

export const TrashList: FC<TrashListProps> = ({ page: { photos, totalCount }, onLoadMore }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const { selectedItems, toggleItems, replaceItems } = useSelection();
  const { restoreWithUndo, confirmAndDelete, confirmAndEmptyTrash } = useTrashActions();
  const selectedIds = [...selectedItems.keys()];

  // A restore, a deletion or an Undo changes the count, and may have removed selected photos from the trash.
  const [previousTotalCount, setPreviousTotalCount] = useState(totalCount);
  if (totalCount !== previousTotalCount) {
    setPreviousTotalCount(totalCount);
    replaceItems([]);
  }

  const openPhoto = (photoId: string): void =>
    navigation.navigate('PhotoDetail', { photoId, list: { photoIds: photos.map(({ id }) => id) } });

  return (
    <>
      <FlashList
        data={photos}
        // By default, Undo would insert the first row above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item: photo }) => (
          <TrashedPhotoCard
            photo={photo}
            isSelected={selectedItems.has(photo.id)}
            onToggle={() => toggleItems([photo])}
            onEnlarge={() => openPhoto(photo.id)}
          />
        )}
        keyExtractor={(photo) => photo.id}
        ListHeaderComponent={
          <TrashSummary
            totalCount={totalCount}
            selectedCount={selectedIds.length}
            onToggleAll={() => toggleItems(listAllTrashedPhotos(services))}
            onEmptyTrash={confirmAndEmptyTrash}
          />
        }
        contentContainerStyle={styles.content}
        onEndReached={photos.length < totalCount ? () => onLoadMore(photos.length) : undefined}
      />
      <ActionBar
        disabled={selectedIds.length === 0}
        actions={[
          { icon: 'restore', label: t('trash.restore'), onPress: () => restoreWithUndo(selectedIds) },
          {
            icon: 'delete-forever',
            label: t('trash.deleteForever'),
            isDestructive: true,
            onPress: () => confirmAndDelete(selectedIds),
          },
        ]}
      />
    </>
  );
};

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
});

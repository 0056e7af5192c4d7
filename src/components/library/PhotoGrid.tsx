import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import isDeepEqual from 'fast-deep-equal';
import { useMemo, useState, type FC, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { LibrarySelection } from '@/hooks/library/useLibrarySelection';
import { buildGridRows } from '@/services/library/buildGridRows';
import { spacing } from '@/theme/dimensions';
import type { GridRow, LibraryCounts, LibraryPage } from '@/types/library.types';
import { GroupHeader } from './GroupHeader';
import { GroupingTiles } from './GroupingTiles';
import { PhotoRow } from './PhotoRow';

interface PhotoGridProps {
  page: LibraryPage;
  counts: LibraryCounts | undefined;
  selection: LibrarySelection;
  onLoadMore: (loadedRowCount: number) => void;
}

export const PhotoGrid: FC<PhotoGridProps> = ({ page, counts, selection, onLoadMore }) => {
  const navigation = useNavigation();
  const rows = useMemo(() => buildGridRows(page.photos), [page.photos]);

  // New criteria get a new list, scrolled to the top. Reusing it while the user types can throw, because FlashList
  // does not discard the pending layout events of removed rows (Shopify/flash-list#2291).
  const [list, setList] = useState({ key: 0, criteria: page.criteria });
  if (!isDeepEqual(list.criteria, page.criteria)) setList({ key: list.key + 1, criteria: page.criteria });

  const openPhoto = (photoId: string): void =>
    navigation.navigate('PhotoDetail', {
      photoId,
      list: { photoIds: page.photos.map(({ id }) => id), criteria: page.hasMore ? page.criteria : undefined },
    });

  const renderRow = ({ item: row }: { item: GridRow }): ReactElement =>
    row.kind === 'header' ? (
      <GroupHeader
        page={page}
        groupKey={row.key}
        photoCount={counts?.countsByGroupKey[row.key]}
        selection={selection}
      />
    ) : (
      <PhotoRow photos={row.photos} selection={selection} onOpen={openPhoto} />
    );

  return (
    <FlashList
      key={list.key}
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      ListHeaderComponent={GroupingTiles}
      // Scroll anchoring would leave new and restored photos above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      onEndReachedThreshold={1}
      onEndReached={page.hasMore ? () => onLoadMore(page.photos.length) : undefined}
    />
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});

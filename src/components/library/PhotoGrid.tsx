import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type FC, type ReactElement } from 'react';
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
  const listRef = useRef<FlashListRef<GridRow>>(null);
  const rows = useMemo(() => buildGridRows(page.photos), [page.photos]);
  const criteriaKey = JSON.stringify(page.criteria);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [criteriaKey]);

  const renderRow = ({ item: row }: { item: GridRow }): ReactElement =>
    row.kind === 'header' ? (
      <GroupHeader
        page={page}
        groupKey={row.key}
        photoCount={counts?.countsByGroupKey[row.key]}
        selection={selection}
      />
    ) : (
      <PhotoRow photos={row.photos} selection={selection} />
    );

  return (
    <FlashList
      ref={listRef}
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

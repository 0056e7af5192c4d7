import { FlashList } from '@shopify/flash-list';
import { useMemo, type FC, type ReactElement } from 'react';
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
  const rows = useMemo(() => buildGridRows(page.photos), [page.photos]);

  const renderRow = ({ item: row }: { item: GridRow }): ReactElement =>
    row.kind === 'header' ? (
      <GroupHeader
        page={page}
        groupKey={row.key}
        photoCount={counts?.countsByGroupKey[row.key]}
        selection={selection}
      />
    ) : (
      <PhotoRow photos={row.photos} criteria={page.criteria} selection={selection} />
    );

  return (
    <FlashList
      // New criteria get a new list, scrolled to the top. Reusing it while the user types can throw, because FlashList
      // does not discard the pending layout events of removed rows (Shopify/flash-list#2291).
      key={JSON.stringify(page.criteria)}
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

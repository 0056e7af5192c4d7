import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme/dimensions';

interface CardListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderCard: (item: Item) => ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  emptyView?: ReactElement;
}

/** A padded, virtualized list whose header scrolls with it. */
export const CardList = <Item,>({
  items,
  getKey,
  renderCard,
  header,
  footer,
  emptyView,
}: CardListProps<Item>): ReactNode => (
  <FlashList
    data={items}
    keyExtractor={getKey}
    renderItem={({ item }) => <View style={styles.item}>{renderCard(item)}</View>}
    ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
    ListFooterComponent={footer ? <View>{footer}</View> : null}
    ListEmptyComponent={emptyView}
    // By default, a change of sort order would scroll to the new index of the first visible item.
    maintainVisibleContentPosition={{ disabled: true }}
    keyboardShouldPersistTaps="handled"
    keyboardDismissMode="on-drag"
    contentContainerStyle={styles.content}
  />
);

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  item: { paddingBottom: spacing.md },
});

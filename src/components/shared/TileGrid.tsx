import type { FC, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme/dimensions';

interface TileGridProps {
  role: 'radiogroup' | 'group';
  /** The group's accessibility label. */
  label: string;
  /** Sizes each tile by its label instead. */
  isCompact?: boolean;
  /** Each has a `key`. */
  children: ReactElement[];
}

/** Two or three equal columns. A tile whose label is too long for a column takes more. */
export const TileGrid: FC<TileGridProps> = ({ role, label, isCompact, children }) => (
  <View role={role} aria-label={label} style={styles.group}>
    {children.map((tile) => (
      <View
        key={tile.key}
        style={[styles.cell, !isCompact && ([2, 4].includes(children.length) ? styles.halfWidth : styles.thirdWidth)]}
      >
        {tile}
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  // Percentage widths ignore `gap`, so the cells are padded instead.
  group: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { flexGrow: 1, maxWidth: '100%', padding: spacing.xs },
  halfWidth: { minWidth: '49.9%' },
  thirdWidth: { minWidth: '33.3%' },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme/dimensions';
import { Button } from './Button';

interface OptionTilesProps<Value> {
  /** The group's accessibility label. */
  label: string;
  options: { value: Value; label: string; accessibilityLabel?: string }[];
  value: Value | null;
  /** Sizes each tile by its label, so that more of them fit in a row. */
  isCompact?: boolean;
  onChange: (value: Value) => void;
}

/** A single choice, in two or three equal columns. A tile whose label is too long for a column takes more. */
export const OptionTiles = <const Value extends string | number | boolean>({
  label,
  options,
  value,
  isCompact,
  onChange,
}: OptionTilesProps<Value>): ReactNode => (
  <View role="radiogroup" aria-label={label} style={styles.group}>
    {options.map((option) => (
      <View
        key={String(option.value)}
        style={[styles.cell, !isCompact && ([2, 4].includes(options.length) ? styles.halfWidth : styles.thirdWidth)]}
      >
        <Button
          role="radio"
          label={option.label}
          aria-label={option.accessibilityLabel ?? option.label}
          aria-checked={option.value === value}
          variant={option.value === value ? 'primary' : 'secondary'}
          style={styles.tile}
          onPress={() => onChange(option.value)}
        />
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
  tile: { flexGrow: 1, paddingHorizontal: spacing.xs },
});

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/theme/dimensions';
import { Button } from './Button';
import { TileGrid } from './TileGrid';

interface OptionTilesProps<Value> {
  /** The group's accessibility label. */
  label: string;
  options: { value: Value; label: string; accessibilityLabel?: string }[];
  value: Value | null;
  /** Sizes each tile by its label, so that more of them fit in a row. */
  isCompact?: boolean;
  onChange: (value: Value) => void;
}

/** A single choice. */
export const OptionTiles = <const Value extends string | number | boolean>({
  label,
  options,
  value,
  isCompact,
  onChange,
}: OptionTilesProps<Value>): ReactNode => (
  <TileGrid role="radiogroup" label={label} isCompact={isCompact}>
    {options.map((option) => (
      <Button
        key={String(option.value)}
        role="radio"
        label={option.label}
        aria-label={option.accessibilityLabel ?? option.label}
        aria-checked={option.value === value}
        variant={option.value === value ? 'primary' : 'secondary'}
        style={styles.tile}
        onPress={() => onChange(option.value)}
      />
    ))}
  </TileGrid>
);

const styles = StyleSheet.create({
  tile: { flexGrow: 1, paddingHorizontal: spacing.xs },
});

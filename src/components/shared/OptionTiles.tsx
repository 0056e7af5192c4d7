import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme/dimensions';
import { Button } from './Button';

interface OptionTilesProps<Value> {
  /** The group's accessibility label. */
  label: string;
  options: { value: Value; label: string; accessibilityLabel?: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** A single choice. Tiles share a row and wrap when their labels do not fit. */
export const OptionTiles = <const Value extends string | number | boolean>({
  label,
  options,
  value,
  onChange,
}: OptionTilesProps<Value>): ReactNode => (
  <View role="radiogroup" aria-label={label} style={styles.group}>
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
  </View>
);

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, minWidth: 88, maxWidth: '100%' },
});

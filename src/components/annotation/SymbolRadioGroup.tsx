import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/shared/Touchable';
import { radii } from '@/theme/dimensions';
import { palette } from '@/theme/palette';

interface SymbolRadioGroupProps<Value> {
  label: string;
  options: { value: Value; label: string; symbol: ReactNode }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single choice among light symbols on navy. The labels are for screen readers. */
export const SymbolRadioGroup = <Value extends string>({
  label,
  options,
  value,
  onChange,
}: SymbolRadioGroupProps<Value>): ReactNode => (
  <View role="radiogroup" aria-label={label} style={styles.group}>
    {options.map((option) => (
      <Touchable
        key={option.value}
        role="radio"
        label={option.label}
        aria-checked={option.value === value}
        style={[styles.option, option.value === value && styles.selected]}
        onPress={() => onChange(option.value)}
      >
        {option.symbol}
      </Touchable>
    ))}
  </View>
);

const styles = StyleSheet.create({
  group: { flex: 1, flexDirection: 'row', borderRadius: radii.card, backgroundColor: palette.navy },
  option: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: radii.card,
    borderColor: palette.navy,
  },
  selected: { borderColor: palette.accent, backgroundColor: palette.primary },
});

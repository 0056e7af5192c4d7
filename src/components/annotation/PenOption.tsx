import type { FC } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Touchable } from '@/components/shared/Touchable';
import { radii } from '@/theme/dimensions';
import { palette } from '@/theme/palette';

const SWATCH_SIZE = 28;

interface PenOptionProps {
  label: string;
  isSelected: boolean;
  /** Overrides a white disc. */
  swatchStyle: Pick<ViewStyle, 'backgroundColor' | 'height'>;
  onSelect: () => void;
}

export const PenOption: FC<PenOptionProps> = ({ label, isSelected, swatchStyle, onSelect }) => (
  <Touchable
    role="radio"
    label={label}
    aria-checked={isSelected}
    style={[styles.option, isSelected && styles.selected]}
    onPress={onSelect}
  >
    <View style={[styles.swatch, swatchStyle]} />
  </Touchable>
);

const styles = StyleSheet.create({
  option: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.card },
  selected: { borderWidth: 2, borderColor: palette.white, backgroundColor: palette.primary },
  swatch: { width: SWATCH_SIZE, height: SWATCH_SIZE, borderRadius: SWATCH_SIZE / 2, backgroundColor: palette.white },
});

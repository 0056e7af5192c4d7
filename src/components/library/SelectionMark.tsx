import type { FC } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '@/components/shared/Icon';
import { sizes } from '@/theme/dimensions';
import { palette } from '@/theme/palette';

interface SelectionMarkProps {
  isSelected: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Decorative, and legible over a photo. The control that contains it carries the checked state. */
export const SelectionMark: FC<SelectionMarkProps> = ({ isSelected, style }) => (
  <View style={[styles.mark, isSelected && styles.selected, style]}>
    {isSelected && <Icon name="check" size={20} color={palette.white} />}
  </View>
);

const styles = StyleSheet.create({
  mark: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.largeIcon,
    height: sizes.largeIcon,
    borderWidth: 2,
    borderColor: palette.white,
    borderRadius: sizes.largeIcon / 2,
    backgroundColor: palette.backdrop,
  },
  selected: { backgroundColor: palette.primary },
});

import type { FC } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { opacities, sizes } from '@/theme/dimensions';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** The accessibility label. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a label, a glove-sized target and a pressed state. */
export const Touchable: FC<TouchableProps> = ({ label, style, ...pressableProps }) => (
  <Pressable
    role="button"
    aria-label={label}
    {...pressableProps}
    style={({ pressed }) => [
      styles.target,
      style,
      pressed && styles.pressed,
      pressableProps.disabled && styles.disabled,
    ]}
  />
);

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});

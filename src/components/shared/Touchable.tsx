import type { FC } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { opacities, sizes } from '@/theme/dimensions';
import { acceptTap } from '@/utils/tapGuard';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** The accessibility label. */
  label: string;
  /** For a control that is meant to be tapped in quick succession, such as zoom. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

/**
 * The base of every control: a role, a label, a glove-sized target, a pressed state and the tap guard, which ignores
 * the second tap of a double tap whether it lands on the same control or on one that has replaced it.
 */
export const Touchable: FC<TouchableProps> = ({ label, isRepeatable, style, onPress, ...pressableProps }) => {
  const handlePress = (event: GestureResponderEvent): void => {
    // A screen reader's activation has no position, and a press fired by a test has no event.
    const isTap = event?.nativeEvent.pageX !== undefined;
    if (!isTap || acceptTap(event.nativeEvent, isRepeatable)) onPress?.(event);
  };

  return (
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
      onPress={handlePress}
    />
  );
};

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});

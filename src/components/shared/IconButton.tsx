import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { useToneColors } from '@/contexts/ToneContext';
import { overlayShadow, radii, sizes } from '@/theme/dimensions';
import { palette } from '@/theme/palette';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  /** `overlay` is for use over a camera, a map or a photo. */
  variant?: 'plain' | 'outlined' | 'overlay';
  /** Makes the button a switch. */
  isOn?: boolean;
}

export const IconButton: FC<IconButtonProps> = ({ icon, variant = 'plain', isOn, style, ...touchableProps }) => {
  const colors = useToneColors();
  const offColor = variant === 'overlay' ? palette.navy : colors.text;
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      {...touchableProps}
      style={[styles.button, { borderColor: colors.controlBorder }, styles[variant], isOn && styles.on, style]}
    >
      <Icon name={icon} size={sizes.largeIcon} color={isOn ? palette.white : offColor} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.card },
  plain: {},
  outlined: { borderWidth: 1 },
  overlay: { backgroundColor: palette.offWhite, boxShadow: overlayShadow },
  on: { backgroundColor: palette.primary, borderColor: palette.primary },
});

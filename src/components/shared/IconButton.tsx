import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { useToneColors } from '@/contexts/ToneContext';
import { overlayShadow, radii, sizes } from '@/theme/dimensions';
import { palette } from '@/theme/palette';
import type { IconName } from '@/types/icon.types';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  /** `overlay` is for use over a camera, a map or a photo. */
  variant?: 'plain' | 'outlined' | 'overlay' | 'primary';
  /** Makes the button a switch. */
  isOn?: boolean;
}

export const IconButton: FC<IconButtonProps> = ({ icon, variant = 'plain', isOn, style, ...touchableProps }) => {
  const colors = useToneColors();
  const appearance = isOn ? 'primary' : variant;
  const iconColors = { plain: colors.text, outlined: colors.text, overlay: palette.navy, primary: palette.white };
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      {...touchableProps}
      style={[styles.button, { borderColor: colors.controlBorder }, styles[appearance], style]}
    >
      <Icon name={icon} size={sizes.largeIcon} color={iconColors[appearance]} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.card },
  plain: {},
  outlined: { borderWidth: 1 },
  overlay: { backgroundColor: palette.offWhite, boxShadow: overlayShadow },
  primary: { backgroundColor: palette.primary },
});

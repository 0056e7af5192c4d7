import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { useToneColors } from '@/contexts/ToneContext';
import { radii, spacing } from '@/theme/dimensions';
import { palette } from '@/theme/palette';
import type { ButtonVariant } from '@/types/feedback.types';
import type { IconName } from '@/types/icon.types';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ButtonProps extends TouchableProps {
  variant?: ButtonVariant;
  icon?: IconName;
}

export const Button: FC<ButtonProps> = ({ variant = 'primary', icon, style, ...touchableProps }) => {
  const colors = useToneColors();
  const { color, ...frameColors } = {
    primary: { color: palette.white, backgroundColor: palette.primary, borderColor: palette.primary },
    secondary: { color: colors.text, borderColor: colors.controlBorder },
    danger: { color: colors.error, borderColor: colors.error },
    contrast: { color: colors.background, backgroundColor: colors.text, borderColor: colors.text },
  }[variant];

  return (
    <Touchable {...touchableProps} style={[styles.button, frameColors, style]}>
      {icon && <Icon name={icon} color={color} />}
      <AppText variant="control" style={[styles.label, !icon && styles.centered, { color }]}>
        {touchableProps.label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  label: { flexShrink: 1 },
  // A wrapped label fills the button, so centring its lines would separate them from the icon.
  centered: { textAlign: 'center' },
});

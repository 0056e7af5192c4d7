import type { FC } from 'react';
import { Text, type TextProps } from 'react-native';
import { useToneColors } from '@/contexts/ToneContext';
import { textVariants, type TextVariant } from '@/theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: 'text' | 'caption' | 'accent' | 'error';
}

export const AppText: FC<AppTextProps> = ({ variant = 'body', color = 'text', style, ...textProps }) => {
  const colors = useToneColors();
  return <Text {...textProps} style={[textVariants[variant], { color: colors[color] }, style]} />;
};

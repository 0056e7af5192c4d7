import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { FC } from 'react';
import { useToneColors } from '@/contexts/ToneContext';
import { sizes } from '@/theme/dimensions';
import type { IconName } from '@/types/icon.types';

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative. The control that contains it carries the label. */
export const Icon: FC<IconProps> = ({ name, size = sizes.icon, color }) => {
  const colors = useToneColors();
  return <MaterialIcons aria-hidden name={name} size={size} color={color ?? colors.text} />;
};

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { ButtonVariant } from '@/types/feedback.types';
import type { IconName } from '@/types/icon.types';
import { useShootAtPoint } from './useShootAtPoint';

interface PointButton {
  variant?: ButtonVariant;
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** Returns the two main actions of a point. */
export const usePointButtons = (pointId: string): { guideButton: PointButton; shootButton: PointButton } => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shootAtPoint = useShootAtPoint();
  return {
    guideButton: {
      variant: 'secondary',
      icon: 'navigation',
      label: t('guidance.guideMe'),
      onPress: () => navigation.navigate('Guidance', { pointId }),
    },
    shootButton: { icon: 'photo-camera', label: t('missions.shootHere'), onPress: () => shootAtPoint(pointId) },
  };
};

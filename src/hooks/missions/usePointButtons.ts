import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { RowButton } from '@/components/shared/ButtonRow';
import { useShootAtPoint } from './useShootAtPoint';

/** Returns the two main actions of a point. */
export const usePointButtons = (pointId: string): { guideButton: RowButton; shootButton: RowButton } => {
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

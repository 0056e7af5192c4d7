import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderSelector } from '@/components/capture/HeaderSelector';
import { useSelectedPoint } from '@/hooks/missions/useSelectedPoint';
import { InlineCourse } from './InlineCourse';

interface PointSelectorProps {
  isLocked: boolean;
}

export const PointSelector: FC<PointSelectorProps> = ({ isLocked }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const point = useSelectedPoint();
  return (
    <HeaderSelector
      icon="flag"
      label={t('missions.choosePoint')}
      value={point === null ? t('missions.noPoint') : (point?.name ?? '')}
      isLocked={isLocked}
      onPress={() => navigation.navigate('PointPicker')}
    >
      {point && <InlineCourse point={point} />}
    </HeaderSelector>
  );
};

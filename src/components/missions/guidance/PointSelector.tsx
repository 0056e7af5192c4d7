import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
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
    <View style={styles.selector}>
      <HeaderSelector
        icon="flag"
        label={t('missions.choosePoint')}
        value={point === null ? t('missions.noPoint') : (point?.name ?? '')}
        isLocked={isLocked}
        onPress={() => navigation.navigate('PointPicker')}
      >
        {point && <InlineCourse point={point} />}
      </HeaderSelector>
    </View>
  );
};

const styles = StyleSheet.create({
  // Point names differ in their last characters, so the template's name is truncated first.
  selector: { flexDirection: 'row', maxWidth: '64%' },
});

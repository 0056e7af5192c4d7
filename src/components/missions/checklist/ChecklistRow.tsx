import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { listMissingItems } from '@/services/missions/pointCompleteness';
import { palette } from '@/theme/palette';
import type { PointSummary } from '@/types/mission.types';
import { PointCard } from '../PointCard';
import { describeMissingItem, describePointProgress } from '../pointLabels';
import { VisitCheckbox } from './VisitCheckbox';

interface ChecklistRowProps {
  point: PointSummary;
  searchText: string;
  areMissingItemsListed: boolean;
}

export const ChecklistRow: FC<ChecklistRowProps> = ({ point, searchText, areMissingItemsListed }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const missingItems = listMissingItems(point);
  return (
    <PointCard
      point={point}
      caption={describePointProgress(point, t)}
      searchText={searchText}
      hasWarning={missingItems.length > 0}
      leadingControl={<VisitCheckbox point={point} />}
      onPress={() => navigation.navigate('PointDetail', { pointId: point.id })}
    >
      {areMissingItemsListed &&
        missingItems.map((item) => (
          <AppText key={item.kind} variant="caption" style={styles.missingItem}>
            {describeMissingItem(item, t)}
          </AppText>
        ))}
    </PointCard>
  );
};

const styles = StyleSheet.create({
  missingItem: { color: palette.fair },
});

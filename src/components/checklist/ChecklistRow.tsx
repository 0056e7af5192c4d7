import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { PointCard } from '@/components/points/PointCard';
import { describeMissingItem } from '@/components/points/pointLabels';
import type { IconCaptionProps } from '@/components/shared/IconCaption';
import { listMissingItems } from '@/services/missions/pointCompleteness';
import { palette } from '@/theme/palette';
import type { ChecklistPoint } from '@/types/checklist.types';
import { VisitCheckbox } from './VisitCheckbox';

interface ChecklistRowProps {
  point: ChecklistPoint;
  searchText?: string;
  areMissingItemsListed?: boolean;
  /** Called when the user ticks or unticks the point. */
  onToggle?: () => void;
}

export const ChecklistRow: FC<ChecklistRowProps> = ({ point, searchText = '', areMissingItemsListed, onToggle }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const missingItems = listMissingItems(point);
  const missingItemRemarks = missingItems.map((item): IconCaptionProps => ({
    icon: 'rule',
    color: palette.fair,
    text: describeMissingItem(item, t),
  }));
  return (
    <PointCard
      point={point}
      isIncomplete={missingItems.length > 0 && !areMissingItemsListed}
      extraRemarks={areMissingItemsListed ? missingItemRemarks : []}
      searchText={searchText}
      leadingControl={<VisitCheckbox point={point} onToggle={onToggle} />}
      onPress={() => navigation.navigate('PointDetail', { pointId: point.id })}
    />
  );
};

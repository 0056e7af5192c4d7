import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionCard } from '@/components/points/ActionCard';
import type { RowButton } from '@/components/shared/ButtonRow';
import { palette } from '@/theme/palette';

interface CompletionCardProps {
  missionId: string;
  incompleteCount: number;
  onReview: () => void;
}

/** Shown once every point is visited: it says whether anything is missing before the user leaves the site. */
export const CompletionCard: FC<CompletionCardProps> = ({ missionId, incompleteCount, onReview }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isComplete = incompleteCount === 0;
  const reviewButton: RowButton = {
    variant: 'secondary',
    icon: 'rule',
    label: t('missions.review'),
    onPress: onReview,
  };
  const exportButton: RowButton = {
    icon: 'ios-share',
    label: t('missions.export'),
    onPress: () => navigation.navigate('Export', { source: { kind: 'mission', missionId } }),
  };
  return (
    <ActionCard
      title={t('missions.status.completed')}
      caption={
        isComplete ? t('missions.emptyFilter.incomplete') : t('missions.incompleteCount', { count: incompleteCount })
      }
      borderColor={isComplete ? palette.good : palette.fair}
      buttons={isComplete ? [exportButton] : [reviewButton, exportButton]}
    />
  );
};

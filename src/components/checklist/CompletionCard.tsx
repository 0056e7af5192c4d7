import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionCard } from '@/components/points/ActionCard';
import type { RowButton } from '@/components/shared/ButtonRow';
import { IconCaption } from '@/components/shared/IconCaption';
import { palette } from '@/theme/palette';

interface CompletionCardProps {
  missionId: string;
  incompleteCount: number;
  /** Adds a line, to match the height of a next point's card that has an instruction line. */
  hasDetailLine: boolean;
  onReview: () => void;
}

/** Shown once every point is visited: it says whether anything is missing before the user leaves the site. */
export const CompletionCard: FC<CompletionCardProps> = ({ missionId, incompleteCount, hasDetailLine, onReview }) => {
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
    >
      {hasDetailLine && (
        <IconCaption
          icon="task-alt"
          color={palette.captionOnNavy}
          text={t('missions.emptyFilter.toVisit')}
          numberOfLines={1}
        />
      )}
    </ActionCard>
  );
};

import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionCard } from '@/components/points/ActionCard';
import { CourseIndicator } from '@/components/points/CourseIndicator';
import type { RowButton } from '@/components/shared/ButtonRow';
import { IconCaption } from '@/components/shared/IconCaption';
import { useFeedback } from '@/contexts/FeedbackContext';
import { usePointButtons } from '@/hooks/missions/usePointButtons';
import { useVisitActions } from '@/hooks/missions/useVisitActions';
import { palette } from '@/theme/palette';
import type { ChecklistPoint } from '@/types/checklist.types';
import { joinLabels } from '@/utils/photoLabels';

interface SuggestedPointCardProps {
  point: ChecklistPoint;
  /** Offers to mark the point visited, in place of guidance to it. */
  isReached: boolean;
  /** The same for every point of a mission, so that the card keeps its height and the rows below do not move. */
  hasInstructionLine: boolean;
}

export const SuggestedPointCard: FC<SuggestedPointCardProps> = ({ point, isReached, hasInstructionLine }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { runAction } = useFeedback();
  const { markDoneWithUndo } = useVisitActions();
  const { guideButton, shootButton } = usePointButtons(point.id);
  const markButton: RowButton = {
    variant: 'secondary',
    label: t('missions.markVisited'),
    onPress: () => runAction(() => markDoneWithUndo(point.id)),
  };
  return (
    <ActionCard
      title={point.name}
      caption={joinLabels([isReached ? t('missions.atThisPoint') : t('missions.nextPoint'), point.caption])}
      borderColor={isReached ? palette.good : palette.accent}
      aside={<CourseIndicator point={point} arrowColor={isReached ? palette.good : undefined} />}
      buttons={[isReached ? markButton : guideButton, shootButton]}
      onPress={() => navigation.navigate('PointDetail', { pointId: point.id })}
    >
      {hasInstructionLine && (
        <IconCaption
          icon="info"
          color={point.instruction === null ? palette.captionOnNavy : palette.fair}
          text={point.instruction ?? t('missions.noInstruction')}
          numberOfLines={1}
        />
      )}
    </ActionCard>
  );
};

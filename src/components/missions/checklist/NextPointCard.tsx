import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useShootAtPoint } from '@/hooks/missions/useShootAtPoint';
import { useVisitActions } from '@/hooks/missions/useVisitActions';
import { useCurrentFix } from '@/hooks/position/usePosition';
import { findNearestUnvisitedPoint, isAtPoint } from '@/services/missions/pointProximity';
import { palette } from '@/theme/palette';
import type { PointSummary } from '@/types/mission.types';
import { ActionCard } from '../ActionCard';
import type { RowButton } from '@/components/shared/ButtonRow';
import { CourseIndicator } from '../CourseIndicator';

interface NextPointCardProps {
  /** In route order. */
  points: PointSummary[];
}

/** Shows the nearest unvisited point, or the first without a fix. Within 25 m, it suggests marking it visited. */
export const NextPointCard: FC<NextPointCardProps> = ({ points }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { runAction } = useFeedback();
  const { markDoneWithUndo } = useVisitActions();
  const shootAtPoint = useShootAtPoint();
  const fix = useCurrentFix();
  const point = fix ? findNearestUnvisitedPoint(points, fix) : points.find(({ visited }) => !visited);
  if (!point) return null;

  const isReached = isAtPoint(fix, point);
  const distantCaption = fix ? t('missions.nearestToVisit') : t('missions.nextToVisit');
  const secondaryButton: RowButton = isReached
    ? { icon: 'check', label: t('missions.markVisited'), onPress: () => runAction(() => markDoneWithUndo(point.id)) }
    : {
        icon: 'info-outline',
        label: t('missions.details'),
        onPress: () => navigation.navigate('PointDetail', { pointId: point.id }),
      };

  return (
    <ActionCard
      caption={isReached ? t('missions.atThisPoint') : distantCaption}
      title={point.name}
      borderColor={isReached ? palette.good : palette.cardBorder}
      aside={<CourseIndicator point={point} arrowColor={isReached ? palette.good : undefined} />}
      buttons={[
        { ...secondaryButton, variant: 'secondary' },
        { icon: 'photo-camera', label: t('missions.shootHere'), onPress: () => shootAtPoint(point.id) },
      ]}
    />
  );
};

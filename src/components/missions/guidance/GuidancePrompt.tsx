import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';
import { useReachedPoint } from '@/hooks/missions/useReachedPoint';
import { palette } from '@/theme/palette';
import type { PointSummary } from '@/types/mission.types';
import { abbreviatePointName } from '../pointLabels';
import { GuidanceStrip } from './GuidanceStrip';
import { VisitedButton } from './VisitedButton';

interface GuidancePromptProps {
  selectedPoint: PointSummary | null;
  /** The point at which a new photo has just been saved. */
  savedPoint: PointSummary | null;
  onSelect: (point: PointSummary) => void;
  onMarkVisited: (point: PointSummary) => void;
  onReportProblem: (point: PointSummary) => void;
}

/**
 * Shows the first prompt that applies to the current position. An unvisited `selectedPoint` always has one, so a new
 * fix does not resize the viewfinder while the user frames that point.
 */
export const GuidancePrompt: FC<GuidancePromptProps> = ({
  selectedPoint,
  savedPoint,
  onSelect,
  onMarkVisited,
  onReportProblem,
}) => {
  const { t } = useTranslation();
  const reachedPoint = useReachedPoint(selectedPoint);

  if (savedPoint && !savedPoint.visited) {
    const isAtOtherPoint = reachedPoint !== null && reachedPoint.id !== savedPoint.id;
    const message = t(isAtOtherPoint ? 'missions.savedAtPrevious' : 'missions.savedAt', {
      name: abbreviatePointName(savedPoint.name),
    });
    return (
      <GuidanceStrip message={message} color={isAtOtherPoint ? palette.fair : palette.good}>
        {isAtOtherPoint && (
          <Button
            variant="secondary"
            label={t('missions.switch')}
            aria-label={t('missions.switchTo', { name: abbreviatePointName(reachedPoint.name) })}
            onPress={() => onSelect(reachedPoint)}
          />
        )}
        <VisitedButton variant="primary" onPress={() => onMarkVisited(savedPoint)} />
      </GuidanceStrip>
    );
  }

  if (!selectedPoint) {
    return (
      reachedPoint && (
        <GuidanceStrip
          message={t('missions.youAreAt', { name: abbreviatePointName(reachedPoint.name) })}
          color={palette.good}
        >
          <VisitedButton variant="secondary" onPress={() => onMarkVisited(reachedPoint)} />
          <Button label={t('missions.shootHere')} onPress={() => onSelect(reachedPoint)} />
        </GuidanceStrip>
      )
    );
  }

  if (reachedPoint && reachedPoint.id !== selectedPoint.id) {
    const name = abbreviatePointName(reachedPoint.name);
    const selectedName = abbreviatePointName(selectedPoint.name);
    return (
      <GuidanceStrip message={t('missions.youAreAtOther', { name, selectedName })} color={palette.fair}>
        <Button
          icon="swap-horiz"
          label={t('missions.switch')}
          aria-label={t('missions.switchTo', { name })}
          onPress={() => onSelect(reachedPoint)}
        />
      </GuidanceStrip>
    );
  }

  if (selectedPoint.visited) return null;

  return (
    <GuidanceStrip
      message={t(reachedPoint ? 'missions.youAreAt' : 'missions.photosFor', {
        name: abbreviatePointName(selectedPoint.name),
      })}
      color={reachedPoint ? palette.good : palette.accent}
    >
      {reachedPoint && <VisitedButton variant="secondary" onPress={() => onMarkVisited(reachedPoint)} />}
      <Button
        variant="secondary"
        label={t('missions.problem')}
        aria-label={t('missions.reportProblem')}
        onPress={() => onReportProblem(selectedPoint)}
      />
    </GuidanceStrip>
  );
};

import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';
import { IconButton } from '@/components/shared/IconButton';
import { useReachedPoint } from '@/hooks/missions/useReachedPoint';
import type { PointSummary } from '@/types/mission.types';
import { GuidanceStrip } from './GuidanceStrip';

interface GuidancePromptProps {
  selectedPoint: PointSummary | null;
  /** The point at which a new photo has just been saved. */
  savedPoint: PointSummary | null;
  onSelect: (point: PointSummary) => void;
  onMarkVisited: (point: PointSummary) => void;
  onReportProblem: (point: PointSummary) => void;
}

/** Shows the first prompt that applies to the current position, or nothing. */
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
    const message = isAtOtherPoint
      ? t('missions.savedAtPrevious', { name: savedPoint.name })
      : t('missions.savedAt', { name: savedPoint.name });
    return (
      <GuidanceStrip message={message} isWarning={isAtOtherPoint}>
        {isAtOtherPoint && (
          <IconButton
            variant="outlined"
            icon="swap-horiz"
            label={t('missions.switchTo', { name: reachedPoint.name })}
            onPress={() => onSelect(reachedPoint)}
          />
        )}
        <Button label={t('missions.markVisited')} onPress={() => onMarkVisited(savedPoint)} />
      </GuidanceStrip>
    );
  }

  if (!reachedPoint || reachedPoint.visited) return null;
  const { name } = reachedPoint;

  if (selectedPoint && selectedPoint.id !== reachedPoint.id) {
    return (
      <GuidanceStrip isWarning message={t('missions.youAreAtOther', { name, selectedName: selectedPoint.name })}>
        <Button
          icon="swap-horiz"
          label={t('missions.switch')}
          aria-label={t('missions.switchTo', { name })}
          onPress={() => onSelect(reachedPoint)}
        />
      </GuidanceStrip>
    );
  }

  return (
    <GuidanceStrip message={t('missions.youAreAt', { name })}>
      <IconButton
        variant="outlined"
        icon="check"
        label={t('missions.markVisited')}
        onPress={() => onMarkVisited(reachedPoint)}
      />
      {selectedPoint ? (
        <Button
          variant="secondary"
          label={t('missions.problem')}
          aria-label={t('missions.reportProblem')}
          onPress={() => onReportProblem(reachedPoint)}
        />
      ) : (
        <Button label={t('missions.shootHere')} onPress={() => onSelect(reachedPoint)} />
      )}
    </GuidanceStrip>
  );
};

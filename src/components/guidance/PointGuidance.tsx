import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { ViewfinderPrompt, type PromptButton } from '@/components/capture/ViewfinderPrompt';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { useCaptureActions } from '@/hooks/capture/useCaptureActions';
import { useReachedPoint, type ReachedPoint } from '@/hooks/missions/useReachedPoint';
import { useVisitActions } from '@/hooks/missions/useVisitActions';
import type { CaptureView } from '@/services/capture/captureView';
import { moveCaptureToPoint } from '@/services/capture/moveCaptureToPoint';
import { needsVisit } from '@/services/missions/pointFilters';
import { recordVisit } from '@/services/missions/pointVisits';
import { palette } from '@/theme/palette';
import { abbreviatePointName } from '@/utils/abbreviatePointName';

interface PointGuidanceProps {
  view: CaptureView;
  disabled: boolean;
}

interface Prompt {
  message: string;
  color: string;
  buttons: PromptButton[];
}

/** Capture's prompts to select, switch or close a point. None of them blocks the shutter. */
export const PointGuidance: FC<PointGuidanceProps> = ({ view, disabled }) => {
  const { point, template, currentMissionId, surveyId, isInProgress, isAwaitingVisit } = view;
  const { t } = useTranslation();
  const services = useServices();
  const { runAction, requestConfirmation } = useFeedback();
  const { selectPoint } = useCaptureActions();
  const { advanceFromPoint } = useVisitActions();
  const reachedPoint = useReachedPoint({ selectedPointId: point?.id ?? null, currentMissionId });
  const otherPoint = reachedPoint?.id === point?.id ? null : reachedPoint;
  const selectedName = abbreviatePointName(point?.name ?? '');

  const describePoint = ({ name, missionName, needsMissionName }: ReachedPoint): string =>
    needsMissionName ? `${abbreviatePointName(name)} (${missionName})` : abbreviatePointName(name);

  const buildVisitButton = (pointId: string, variant: PromptButton['variant']): PromptButton => ({
    variant,
    label: t('missions.markVisited'),
    onPress: () => runAction(() => advanceFromPoint(pointId, 'done', recordVisit(services, pointId, 'done'))),
  });

  const buildSwitchButton = (target: ReachedPoint): PromptButton => ({
    label: t('capture.switch'),
    'aria-label': t('capture.switchTo', { name: describePoint(target) }),
    onPress: () => runAction(() => selectPoint(target.id)),
  });

  const buildMoveButton = (movedSurveyId: string, target: ReachedPoint): PromptButton => {
    const name = describePoint(target);
    const moveSurvey = async (): Promise<void> => {
      const request = { title: t('capture.moveTitle', { name }), message: t('capture.moveMessage') };
      if (!(await requestConfirmation({ ...request, confirmLabel: t('capture.move') }))) return;
      moveCaptureToPoint(services, movedSurveyId, target.id);
      selectPoint(target.id);
    };
    return {
      label: t('capture.move'),
      'aria-label': t('capture.moveTo', { name }),
      onPress: () => runAction(moveSurvey),
    };
  };

  const buildArrivalPrompt = (target: ReachedPoint, buttons: PromptButton[]): Prompt => {
    const name = describePoint(target);
    return point && point.id !== target.id
      ? { message: t('capture.youAreAtOther', { name, selectedName }), color: palette.fair, buttons }
      : { message: t('capture.youAreAt', { name }), color: palette.good, buttons };
  };

  const choosePrompt = (): Prompt | null => {
    if (isInProgress && surveyId !== null) {
      return otherPoint && buildArrivalPrompt(otherPoint, [buildMoveButton(surveyId, otherPoint)]);
    }
    if (point && isAwaitingVisit) {
      const visitButton = buildVisitButton(point.id, 'primary');
      if (otherPoint && needsVisit(otherPoint)) {
        const buttons: PromptButton[] = [{ ...buildSwitchButton(otherPoint), variant: 'secondary' }, visitButton];
        const message = t('capture.leftUnvisited', { name: describePoint(otherPoint), selectedName });
        return { message, color: palette.fair, buttons };
      }
      return { message: t('capture.savedAt', { name: selectedName }), color: palette.good, buttons: [visitButton] };
    }
    // After Done, the user still stands at the visited point.
    if (!reachedPoint || !needsVisit(reachedPoint)) return null;
    if (point && otherPoint) return buildArrivalPrompt(otherPoint, [buildSwitchButton(otherPoint)]);
    const shootButton = {
      label: t('missions.shootHere'),
      onPress: () => runAction(() => selectPoint(reachedPoint.id)),
    };
    const visitButton = buildVisitButton(reachedPoint.id, 'secondary');
    if (!point) return buildArrivalPrompt(reachedPoint, [visitButton, shootButton]);
    // With a template, the form closes the point.
    return buildArrivalPrompt(reachedPoint, template ? [] : [visitButton]);
  };

  const prompt = choosePrompt();
  return prompt && <ViewfinderPrompt {...prompt} disabled={disabled} />;
};

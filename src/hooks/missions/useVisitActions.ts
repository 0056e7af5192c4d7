import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { useCaptureActions } from '@/hooks/capture/useCaptureActions';
import type { CaptureSelection } from '@/services/capture/captureState';
import { findSurveyInProgress } from '@/services/capture/captureView';
import { findNextPoint } from '@/services/missions/nearbyPoints';
import { readPointName } from '@/services/missions/pointQueries';
import { deleteVisit, recordVisit } from '@/services/missions/pointVisits';
import { applyVisitMove, type VisitMove } from '@/services/surveys/moveVisit';
import { restoreSelection } from '@/store/captureSlice';
import type { RootState } from '@/store/createAppStore';
import type { ToastRequest } from '@/types/feedback.types';
import type { VisitOutcome } from '@/types/mission.types';
import { abbreviatePointName } from '@/utils/abbreviatePointName';

interface VisitActions {
  /** Also clears Capture's selection if it is this point. */
  markVisited: (pointId: string, outcome: VisitOutcome, comment: string) => void;
  /** Marks the point done as `markVisited` does, and offers Undo. */
  markDoneWithUndo: (pointId: string) => void;
  /** Selects the mission's nearest unvisited point for Capture. Offers to undo `visitId`, unless it is null. */
  advanceFromPoint: (pointId: string, outcome: VisitOutcome, visitId: string | null) => void;
  /** Offers Undo. The earlier visit and its comment stay in the point's history. */
  markUnvisited: (pointId: string) => void;
  /** Offers Undo. If Capture has selected the target, it advances to the next point. */
  moveVisit: (move: VisitMove) => void;
}

/** Keeps visits and Capture's selected point consistent. Call the actions inside `runAction`. */
export const useVisitActions = (): VisitActions => {
  const { t } = useTranslation();
  const services = useServices();
  const { showToast } = useFeedback();
  const { selectPoint } = useCaptureActions();
  const store = useStore<RootState>();

  const getSelection = (): CaptureSelection => store.getState().capture.selection;

  /** Returns the toast action that deletes the visits and restores Capture's current selection. */
  const createUndoAction = (visitIds: string[]): ToastRequest['action'] => {
    const selection = getSelection();
    const onPress = (): void => {
      for (const visitId of visitIds) deleteVisit(services, visitId);
      store.dispatch(restoreSelection(selection));
    };
    return { label: t('common.undo'), onPress };
  };

  const deselectPoint = (pointId: string): void => {
    if (getSelection().pointId === pointId && !findSurveyInProgress(services)) selectPoint(null);
  };

  const describeVisit = (pointId: string, status: VisitOutcome | 'pending'): string =>
    t(`capture.marked.${status}`, { name: abbreviatePointName(readPointName(services, pointId)) });

  /** Shows the toast, with the name of the selected point. A survey in progress keeps its own point. */
  const selectNextPoint = (visitedPointId: string, { message, action }: ToastRequest): void => {
    if (findSurveyInProgress(services)) return showToast({ message, action });

    const nextPoint = findNextPoint(services, visitedPointId);
    selectPoint(nextPoint?.id ?? null);
    const nextStep = nextPoint
      ? t('capture.nextPointIs', { name: abbreviatePointName(nextPoint.name) })
      : t('capture.allVisited');
    showToast({ message: `${message} ${nextStep}`, action });
  };

  return {
    markVisited: (pointId, outcome, comment) => {
      recordVisit(services, pointId, outcome, comment);
      deselectPoint(pointId);
    },
    markDoneWithUndo: (pointId) => {
      const action = createUndoAction([recordVisit(services, pointId, 'done')]);
      deselectPoint(pointId);
      showToast({ message: describeVisit(pointId, 'done'), action });
    },
    advanceFromPoint: (pointId, outcome, visitId) => {
      const action = visitId === null ? undefined : createUndoAction([visitId]);
      selectNextPoint(pointId, { message: describeVisit(pointId, outcome), action });
    },
    markUnvisited: (pointId) => {
      const action = createUndoAction([recordVisit(services, pointId, null)]);
      showToast({ message: describeVisit(pointId, 'pending'), action });
    },
    moveVisit: (move) => {
      const { source, target } = move;
      const action = createUndoAction(applyVisitMove(services, move));
      const message = target
        ? t('missions.visitMove.result', { name: abbreviatePointName(target.name) })
        : describeVisit(source.id, 'pending');
      if (target?.id === getSelection().pointId) selectNextPoint(target.id, { message, action });
      else showToast({ message, action });
    },
  };
};

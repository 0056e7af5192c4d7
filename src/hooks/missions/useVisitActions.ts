import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { useCaptureActions } from '@/hooks/capture/useCaptureActions';
import { findSurveyInProgress } from '@/services/capture/captureView';
import { findNextPoint, readPointName } from '@/services/missions/nearbyPoints';
import { deleteVisit, recordVisit } from '@/services/missions/pointVisits';
import { restoreSelection } from '@/store/captureSlice';
import type { RootState } from '@/store/createAppStore';
import type { ToastRequest } from '@/types/feedback.types';
import type { VisitOutcome } from '@/types/mission.types';

interface VisitActions {
  /** Also clears Capture's selection if it is this point. */
  markVisited: (pointId: string, outcome: VisitOutcome, comment?: string) => void;
  /** Marks the point done as `markVisited` does, and offers Undo. */
  markDoneWithUndo: (pointId: string) => void;
  /** Records the visit, then calls `advanceFromPoint`. */
  markVisitedAndAdvance: (pointId: string, outcome: VisitOutcome) => void;
  /** Selects the mission's nearest unvisited point for Capture. Offers to undo `visitId`, unless it is null. */
  advanceFromPoint: (pointId: string, outcome: VisitOutcome, visitId: string | null) => void;
  /** Offers Undo. The earlier visit and its comment stay in the point's history. */
  markUnvisited: (pointId: string) => void;
}

/** Keeps visits and Capture's selected point consistent. Call the actions inside `runAction`. */
export const useVisitActions = (): VisitActions => {
  const { t } = useTranslation();
  const services = useServices();
  const { showToast } = useFeedback();
  const { selectPoint } = useCaptureActions();
  const store = useStore<RootState>();

  return useMemo((): VisitActions => {
    /** Returns the toast action that deletes the visit and restores Capture's current selection. */
    const createUndoAction = (visitId: string): ToastRequest['action'] => {
      const { selection } = store.getState().capture;
      const onPress = (): void => {
        deleteVisit(services, visitId);
        store.dispatch(restoreSelection(selection));
      };
      return { label: t('common.undo'), onPress };
    };

    const deselectPoint = (pointId: string): void => {
      if (store.getState().capture.selection.pointId === pointId && !findSurveyInProgress(services)) selectPoint(null);
    };

    const describeVisit = (pointId: string, status: VisitOutcome | 'pending'): string =>
      t(`capture.marked.${status}`, { name: readPointName(services, pointId) });

    const advanceFromPoint: VisitActions['advanceFromPoint'] = (pointId, outcome, visitId) => {
      const action = visitId === null ? undefined : createUndoAction(visitId);
      const message = describeVisit(pointId, outcome);
      if (findSurveyInProgress(services)) return showToast({ message, action });

      const nextPoint = findNextPoint(services, pointId);
      selectPoint(nextPoint?.id ?? null);
      const nextStep = nextPoint ? t('capture.nextPointIs', { name: nextPoint.name }) : t('capture.allVisited');
      showToast({ message: `${message} ${nextStep}`, action });
    };

    return {
      markVisited: (pointId, outcome, comment) => {
        recordVisit(services, pointId, outcome, comment);
        deselectPoint(pointId);
      },
      markDoneWithUndo: (pointId) => {
        const action = createUndoAction(recordVisit(services, pointId, 'done'));
        deselectPoint(pointId);
        showToast({ message: describeVisit(pointId, 'done'), action });
      },
      markVisitedAndAdvance: (pointId, outcome) =>
        advanceFromPoint(pointId, outcome, recordVisit(services, pointId, outcome)),
      advanceFromPoint,
      markUnvisited: (pointId) => {
        const action = createUndoAction(recordVisit(services, pointId, null));
        showToast({ message: describeVisit(pointId, 'pending'), action });
      },
    };
  }, [t, services, showToast, selectPoint, store]);
};

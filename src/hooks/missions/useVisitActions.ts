import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { findNearestUnvisitedPoint } from '@/services/missions/pointProximity';
import { getPoint, listPointSummaries } from '@/services/missions/pointQueries';
import { EMPTY_VISIT, recordVisit, writeVisit } from '@/services/missions/pointVisits';
import { setPointId, setSavedPointId } from '@/store/captureSlice';
import type { RootState } from '@/store/createAppStore';
import type { MissionPoint, VisitOutcome } from '@/types/mission.types';

interface VisitActions {
  /** Also clears Capture's selection if it is this point. */
  markVisited: (pointId: string, outcome: VisitOutcome, comment?: string) => void;
  /** Marks the point done as `markVisited` does, and offers Undo. */
  markDoneWithUndo: (pointId: string) => void;
  /** Also selects the mission's nearest unvisited point for Capture, and offers Undo. */
  markVisitedAndAdvance: (pointId: string, outcome: VisitOutcome, comment?: string) => void;
  /** Offers Undo, which restores the time, the outcome and the comment. */
  markUnvisited: (pointId: string) => void;
}

/** Keeps visits and Capture's selected point consistent. Call the actions inside `runAction`. */
export const useVisitActions = (): VisitActions => {
  const { t } = useTranslation();
  const services = useServices();
  const { showToast } = useFeedback();
  const store = useStore<RootState>();

  return useMemo((): VisitActions => {
    const { database, positionTracker } = services;
    const showUndoToast = (message: string, onPress: () => void): void =>
      showToast({ message, action: { label: t('common.undo'), onPress } });

    /** Returns the function that restores the current visit of `point` and Capture's current point. */
    const createUndoAction = (point: MissionPoint): (() => void) => {
      const { selection, savedPointId } = store.getState().capture;
      return () => {
        writeVisit(services, point.id, point);
        store.dispatch(setPointId(selection.pointId));
        store.dispatch(setSavedPointId(savedPointId));
      };
    };

    const markVisited: VisitActions['markVisited'] = (pointId, outcome, comment) => {
      recordVisit(services, pointId, outcome, comment);
      if (store.getState().capture.selection.pointId === pointId) store.dispatch(setPointId(null));
    };

    return {
      markVisited,

      markDoneWithUndo: (pointId) => {
        const point = getPoint(database, pointId);
        const undoVisit = createUndoAction(point);
        markVisited(pointId, 'done');
        showUndoToast(t('missions.marked.done', { name: point.name }), undoVisit);
      },

      markVisitedAndAdvance: (pointId, outcome, comment) => {
        const point = getPoint(database, pointId);
        const undoVisit = createUndoAction(point);
        recordVisit(services, pointId, outcome, comment);

        const origin = positionTracker.readFix() ?? point;
        const nextPoint = findNearestUnvisitedPoint(listPointSummaries(database, point.missionId), origin);
        store.dispatch(setPointId(nextPoint?.id ?? null));

        const nextStep = nextPoint ? t('missions.nextPointIs', { name: nextPoint.name }) : t('missions.allVisited');
        showUndoToast(`${t(`missions.marked.${outcome}`, { name: point.name })} ${nextStep}`, undoVisit);
      },

      markUnvisited: (pointId) => {
        const point = getPoint(database, pointId);
        writeVisit(services, pointId, EMPTY_VISIT);
        showUndoToast(t('missions.marked.pending', { name: point.name }), () => writeVisit(services, pointId, point));
      },
    };
  }, [t, services, showToast, store]);
};

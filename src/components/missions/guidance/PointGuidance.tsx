import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type FC } from 'react';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useSelectedPoint } from '@/hooks/missions/useSelectedPoint';
import { useVisitActions } from '@/hooks/missions/useVisitActions';
import { setPointId } from '@/store/captureSlice';
import { useGetMissionPointQuery } from '@/store/missionEndpoints';
import { useAppDispatch, useAppSelector } from '@/store/storeHooks';
import type { PointSummary } from '@/types/mission.types';
import { GuidancePrompt } from './GuidancePrompt';
import { ProblemDialog } from '../forms/ProblemDialog';

/** Capture's prompts to select, switch, close or report a point. None of them blocks the shutter. */
export const PointGuidance: FC = () => {
  const dispatch = useAppDispatch();
  const { runAction } = useFeedback();
  const { markVisitedAndAdvance } = useVisitActions();
  const selectedPoint = useSelectedPoint();
  const savedPointId = useAppSelector((state) => state.capture.savedPointId);
  const { currentData: savedPoint = null } = useGetMissionPointQuery(savedPointId ?? skipToken);
  const [reportedPoint, setReportedPoint] = useState<PointSummary | null>(null);

  return (
    <>
      {selectedPoint !== undefined && (
        <GuidancePrompt
          selectedPoint={selectedPoint}
          savedPoint={savedPoint}
          onSelect={({ id }) => dispatch(setPointId(id))}
          onMarkVisited={({ id }) => runAction(() => markVisitedAndAdvance(id, 'done'))}
          onReportProblem={setReportedPoint}
        />
      )}
      {reportedPoint && <ProblemDialog point={reportedPoint} onClose={() => setReportedPoint(null)} />}
    </>
  );
};

import type { FC } from 'react';
import { QueryView } from '@/components/shared/QueryView';
import { useListPointSummariesQuery } from '@/store/missionEndpoints';
import type { MissionSummary } from '@/types/mission.types';
import { NoPointsView } from './NoPointsView';
import { PointChecklist } from './PointChecklist';

interface MissionPointListProps {
  mission: MissionSummary;
}

/** Loads a mission's points. */
export const MissionPointList: FC<MissionPointListProps> = ({ mission }) => {
  const pointsQuery = useListPointSummariesQuery(mission.id);
  if (mission.pointCount === 0) return <NoPointsView mission={mission} />;
  return <QueryView query={pointsQuery}>{(points) => <PointChecklist mission={mission} points={points} />}</QueryView>;
};

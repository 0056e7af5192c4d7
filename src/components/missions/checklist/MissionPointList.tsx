import { useIsFocused } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import type { FC } from 'react';
import { QueryView } from '@/components/shared/QueryView';
import { useGetPhotoCoverageQuery, useListPointSummariesQuery } from '@/store/missionEndpoints';
import type { MissionSummary } from '@/types/mission.types';
import { NoPointsView } from './NoPointsView';
import { PointChecklist } from './PointChecklist';

interface MissionPointListProps {
  mission: MissionSummary;
}

/** Loads a mission's points and their photo coverage. */
export const MissionPointList: FC<MissionPointListProps> = ({ mission }) => {
  const pointsQuery = useListPointSummariesQuery(mission.id);
  const coverageQuery = useGetPhotoCoverageQuery(useIsFocused() ? { missionId: mission.id } : skipToken);
  if (mission.pointCount === 0) return <NoPointsView mission={mission} />;
  return (
    <QueryView query={pointsQuery}>
      {(points) => (
        <QueryView query={coverageQuery}>
          {(coverage) => <PointChecklist mission={mission} points={points} coverage={coverage} />}
        </QueryView>
      )}
    </QueryView>
  );
};

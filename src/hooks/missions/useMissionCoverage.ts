import { useIsFocused } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useGetPhotoCoverageQuery } from '@/store/missionEndpoints';
import type { CoverageByPointId } from '@/types/mission.types';

interface CoverageQuery {
  data: CoverageByPointId | undefined;
  isError: boolean;
  refetch: () => unknown;
}

/**
 * Queries a mission's photo coverage only while the screen is focused. The last result stays available until the next
 * one arrives, so that the list keeps its scroll position.
 */
export const useMissionCoverage = (missionId: string): CoverageQuery => {
  const { data, isError, refetch } = useGetPhotoCoverageQuery(useIsFocused() ? { missionId } : skipToken);
  const [lastData, setLastData] = useState(data);
  if (data && data !== lastData) setLastData(data);
  return { data: lastData, isError, refetch };
};

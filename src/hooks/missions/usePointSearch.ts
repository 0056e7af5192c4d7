import { skipToken } from '@reduxjs/toolkit/query';
import { searchPoints } from '@/services/missions/pointSearch';
import { useGetPointSearchIndexQuery } from '@/store/missionEndpoints';
import type { PointSummary } from '@/types/mission.types';

/** Filters a mission's `points` by `searchText`. Their imported attributes are read only during a search. */
export const usePointSearch = (missionId: string, points: PointSummary[], searchText: string): PointSummary[] => {
  const { data: index = {} } = useGetPointSearchIndexQuery(searchText === '' ? skipToken : missionId);
  return searchText === '' ? points : searchPoints(points, index, searchText);
};

import { useIsFocused } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { searchPoints } from '@/services/missions/pointSearch';
import { useGetPointSearchIndexQuery } from '@/store/missionEndpoints';
import type { ChecklistPoint } from '@/types/checklist.types';

/** Filters a mission's `points` by `searchText`. Their imported attributes are read only during a search. */
export const usePointSearch = (missionId: string, points: ChecklistPoint[], searchText: string): ChecklistPoint[] => {
  const { data: index = {} } = useGetPointSearchIndexQuery(useIsFocused() && searchText !== '' ? missionId : skipToken);
  return searchText === '' ? points : searchPoints(points, index, searchText);
};

import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import {
  countPointsByFilter,
  matchesPointFilter,
  type PointCounts,
  type PointFilter,
} from '@/services/missions/pointFilters';
import type { ChecklistPoint } from '@/types/checklist.types';

interface PointFiltering {
  filter: PointFilter;
  counts: PointCounts;
  filteredPoints: ChecklistPoint[];
  setFilter: (filter: PointFilter) => void;
  /** Keeps a point listed until a filter is set or the screen loses focus, so that ticking it moves no row. */
  pinPoint: (pointId: string) => void;
}

/** Until the user sets a filter, it lists the points to visit, or all points if none is left. */
export const usePointFilter = (points: ChecklistPoint[]): PointFiltering => {
  const [chosenFilter, setChosenFilter] = useState<PointFilter | null>(null);
  const [pinnedIds, setPinnedIds] = useState<string[]>([]);
  useFocusEffect(useCallback(() => () => setPinnedIds([]), []));

  const counts = useMemo(() => countPointsByFilter(points), [points]);
  const filter = chosenFilter ?? (counts.toVisit > 0 ? 'toVisit' : 'all');
  const filteredPoints = useMemo(
    () => points.filter((point) => matchesPointFilter(point, filter) || pinnedIds.includes(point.id)),
    [points, filter, pinnedIds],
  );

  return {
    filter,
    counts,
    filteredPoints,
    setFilter: (newFilter) => {
      setChosenFilter(newFilter);
      setPinnedIds([]);
    },
    pinPoint: (pointId) => {
      setChosenFilter(filter);
      setPinnedIds([...pinnedIds, pointId]);
    },
  };
};

import type { PointSummary } from '@/types/mission.types';
import { listMissingItems } from './pointCompleteness';

export const POINT_FILTERS = ['toVisit', 'incomplete', 'defects', 'all'] as const;

export type PointFilter = (typeof POINT_FILTERS)[number];

export type PointCounts = Record<PointFilter, number>;

/** A point that was removed from the list is kept for its surveys, and needs no visit. */
export const needsVisit = (point: Pick<PointSummary, 'visited' | 'isRemovedFromList'>): boolean =>
  !point.visited && !point.isRemovedFromList;

const FILTER_PREDICATES: Record<PointFilter, (point: PointSummary) => boolean> = {
  toVisit: needsVisit,
  incomplete: (point) => listMissingItems(point).length > 0,
  defects: (point) => point.defectCount > 0,
  all: () => true,
};

export const matchesPointFilter = (point: PointSummary, filter: PointFilter): boolean =>
  FILTER_PREDICATES[filter](point);

export const countPointsByFilter = (points: PointSummary[]): PointCounts => ({
  toVisit: points.filter(FILTER_PREDICATES.toVisit).length,
  incomplete: points.filter(FILTER_PREDICATES.incomplete).length,
  defects: points.filter(FILTER_PREDICATES.defects).length,
  all: points.length,
});

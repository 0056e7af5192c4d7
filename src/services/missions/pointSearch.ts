import { missionPoints } from '@/services/database/schema';
import type { Database } from '@/types/storage.types';
import type { ImportedAttributes, PointSummary } from '@/types/mission.types';
import { filterByName } from '@/utils/filterByName';
import { normalizeSearchText, splitSearchTerms } from '@/utils/text';
import { readPointsInBatches } from './pointQueries';

/** Each point's normalized name and attribute values, by point id. */
export type PointSearchIndex = Record<string, string>;

export const readPointSearchIndex = async (database: Database, missionId: string): Promise<PointSearchIndex> => {
  const points = await readPointsInBatches(database, missionId, {
    id: missionPoints.id,
    searchText: missionPoints.searchText,
  });
  return Object.fromEntries(points.map(({ id, searchText }) => [id, searchText]));
};

/** Returns the points that contain every term of `searchText`. Those that match by name alone come first. */
export const searchPoints = <Point extends PointSummary>(
  points: Point[],
  index: PointSearchIndex,
  searchText: string,
): Point[] => {
  const terms = splitSearchTerms(searchText);
  const matchingPoints = points.filter(({ id }) => terms.every((term) => index[id]?.includes(term)));
  return [...new Set([...filterByName(points, searchText), ...matchingPoints])];
};

/** Returns the values of `attributes` that contain a term of `searchText`. */
export const listMatchingValues = (attributes: ImportedAttributes, searchText: string): string[] => {
  const terms = splitSearchTerms(searchText);
  return Object.values(attributes).filter((value) => terms.some((term) => normalizeSearchText(value).includes(term)));
};

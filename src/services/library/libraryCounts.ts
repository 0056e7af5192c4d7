import { and, count, gt, isNull, or, type SQL } from 'drizzle-orm';
import { isInList } from '@/services/database/conditions';
import { photos, surveys } from '@/services/database/schema';
import { countPhotos } from '@/services/photos/photoQueries';
import type { Grouping, LibraryCounts, LibraryCriteria } from '@/types/library.types';
import type { Database } from '@/types/storage.types';
import { buildFilterCondition } from './libraryFilters';
import { buildGroupKey, GROUP_COLUMNS } from './libraryGroups';

const countByGroup = (database: Database, grouping: Grouping, condition: SQL | undefined): Record<string, number> =>
  Object.fromEntries(
    database
      .select({ groupKey: buildGroupKey(grouping), photoCount: count() })
      .from(photos)
      .where(condition)
      .groupBy(GROUP_COLUMNS[grouping])
      .all()
      .map(({ groupKey, photoCount }) => [groupKey, photoCount]),
  );

/**
 * Reads an index entry for each candidate photo, so it must not precede the first page. Of the points, which can be
 * thousands, it counts only those in `loadedGroupKeys`.
 */
export const countLibraryPhotos = (
  database: Database,
  { filters, grouping }: LibraryCriteria,
  loadedGroupKeys: string[] = [],
): LibraryCounts => {
  const condition = buildFilterCondition(database, filters);
  if (grouping === 'point') {
    const isLoaded = or(isInList(photos.pointId, loadedGroupKeys), isNull(photos.pointId));
    return {
      totalCount: countPhotos(database, condition),
      countsByGroupKey: countByGroup(database, grouping, and(condition, isLoaded)),
    };
  }
  const countsByGroupKey = countByGroup(database, grouping, condition);
  return {
    totalCount: Object.values(countsByGroupKey).reduce((sum, photoCount) => sum + photoCount, 0),
    countsByGroupKey,
  };
};

export const hasAnyDefect = (database: Database): boolean =>
  database.select({ id: surveys.id }).from(surveys).where(gt(surveys.defectCount, 0)).limit(1).all().length > 0;

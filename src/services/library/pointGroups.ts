import { and, desc, eq, sql } from 'drizzle-orm';
import { isInList } from '@/services/database/conditions';
import { missionPoints, missions, photos } from '@/services/database/schema';
import type { LibraryFilters, LibraryPhoto, NamedGroup } from '@/types/library.types';
import type { Database } from '@/types/storage.types';
import { buildFilterCondition } from './libraryFilters';
import { buildGroupKey } from './libraryGroups';

/** Returns the first `limit` points that have a matching photo, most recently photographed first. */
export const listLatestPointIds = (database: Database, filters: LibraryFilters, limit: number): string[] =>
  database
    .selectDistinct({ pointId: buildGroupKey('point') })
    .from(photos)
    // The unary plus excludes photosByPoint from the query plan, so the scan is in date order and stops at `limit`.
    .where(and(buildFilterCondition(database, filters), sql`+${photos.pointId} is not null`))
    .orderBy(desc(photos.localDate), desc(photos.createdAt))
    .limit(limit)
    .all()
    .map(({ pointId }) => pointId);

/** Names the points of `libraryPhotos` with their missions, since a repeated mission has the same point names. */
export const listPointGroups = (database: Database, libraryPhotos: LibraryPhoto[]): NamedGroup[] => {
  const photoIdsByGroupKey = new Map(libraryPhotos.map(({ groupKey, id }) => [groupKey, id]));
  return database
    .select({
      groupKey: buildGroupKey('point'),
      pointName: photos.pointName,
      copiedMissionName: photos.missionName,
      missionName: missions.name,
    })
    .from(photos)
    .leftJoin(missionPoints, eq(missionPoints.id, photos.pointId))
    .leftJoin(missions, eq(missions.id, missionPoints.missionId))
    .where(isInList(photos.id, [...photoIdsByGroupKey.values()]))
    .all()
    .map(({ groupKey, pointName, copiedMissionName, missionName }) => ({
      groupKey,
      name: pointName,
      missionName: missionName ?? copiedMissionName,
      isDeleted: missionName === null,
    }));
};

import { and, desc, eq, sql } from 'drizzle-orm';
import { isInList } from '@/services/database/conditions';
import { missionPoints, missions, photos } from '@/services/database/schema';
import type { LibraryFilters, LibraryPhoto, NamedGroup } from '@/types/library.types';
import type { Database } from '@/types/storage.types';
import { joinLabels } from '@/utils/photoLabels';
import { buildFilterCondition, UNASSIGNED_KEY } from './libraryFilters';
import { buildGroupKey } from './libraryGroups';
import { libraryPhotoColumns } from './photoSummaryColumns';

/**
 * Returns the first `limit` matching photos that have a point: the most recently photographed point first, and each
 * point's photos in the order taken. A library can have thousands of points, so it never lists them all.
 */
export const listPhotosByPoint = (database: Database, filters: LibraryFilters, limit: number): LibraryPhoto[] => {
  const condition = buildFilterCondition(database, filters);
  // The unary plus excludes photosByPoint from the query plan, so the scan is in date order and stops at `limit`.
  const pointIds = database
    .selectDistinct({ pointId: photos.pointId })
    .from(photos)
    .where(and(condition, sql`+${photos.pointId} is not null`))
    .orderBy(desc(photos.localDate), desc(photos.createdAt))
    .limit(limit)
    .all()
    .map(({ pointId }) => pointId);

  // Finding the rows apart from `condition` keeps SQLite from choosing the index of one of its filters.
  const pointRowIds = sql`select rowid from photos candidate where candidate.pointId = point.value`;
  return database
    .select({ ...libraryPhotoColumns, groupKey: buildGroupKey('point') })
    .from(sql`json_each(${JSON.stringify(pointIds)}) point`)
    .crossJoin(photos)
    .where(and(sql`${photos}.rowid in (${pointRowIds})`, sql`+(${condition})`))
    .orderBy(sql`point.key`, photos.createdAt, sql`${photos}.rowid`)
    .limit(limit)
    .all();
};

/** Names the points of `libraryPhotos` with their missions, since a repeated mission has the same point names. */
export const listPointGroups = (database: Database, libraryPhotos: LibraryPhoto[]): NamedGroup[] => {
  const photoIdsByGroupKey = new Map(libraryPhotos.map(({ groupKey, id }) => [groupKey, id]));
  photoIdsByGroupKey.delete(UNASSIGNED_KEY);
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
      name: joinLabels([pointName, missionName ?? copiedMissionName]),
      isDeleted: missionName === null,
    }));
};

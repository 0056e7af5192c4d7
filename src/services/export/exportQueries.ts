import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';
import { and, count, eq, gte, inArray, isNull, lte, or, sql, type SQL } from 'drizzle-orm';
import { isInList } from '@/services/database/conditions';
import { missionPoints, missions, photoDrafts, photos } from '@/services/database/schema';
import { buildDateRangeCondition, isPhotoActive } from '@/services/photos/photoConditions';
import { countPhotos } from '@/services/photos/photoQueries';
import type { DateRange } from '@/types/datePicker.types';
import type { ExportScope } from '@/types/export.types';
import type { Mission } from '@/types/mission.types';
import type { Photo } from '@/types/photo.types';
import type { Database } from '@/types/storage.types';

const buildScopeCondition = (scope: ExportScope): SQL | undefined => {
  switch (scope.kind) {
    case 'library':
      return undefined;
    case 'mission':
      return eq(photos.missionId, scope.missionId);
    case 'selection':
      return isInList(photos.id, scope.photoIds);
    case 'notExported':
      // Without `unlikely`, the query planner scans the table instead of photosByExportTime.
      return sql`unlikely(${isNull(photos.exportedAt)})`;
    case 'dateRange':
      return buildDateRangeCondition(scope.range);
  }
};

/** Matches the active photos of `scope`, except new photos whose draft is still open. */
export const buildExportCondition = (scope: ExportScope): SQL | undefined =>
  and(
    isPhotoActive,
    // Every index holds the rowid, whereas comparing ids would read each row.
    sql`${photos}.rowid not in (
      select rowid from ${photos} where id in (select photoId from ${photoDrafts} where isNewPhoto)
    )`,
    buildScopeCondition(scope),
  );

/** Returns the finished, active photos of `scope`, oldest first. */
export const listExportPhotos = (database: Database, scope: ExportScope): Photo[] =>
  database.select().from(photos).where(buildExportCondition(scope)).orderBy(photos.createdAt, photos.id).all();

export const listExportPhotoIds = (database: Database, scope: ExportScope): string[] =>
  database
    .select({ id: photos.id })
    .from(photos)
    .where(buildExportCondition(scope))
    .orderBy(photos.createdAt, photos.id)
    .all()
    .map(({ id }) => id);

/** Counts the finished, active photos of `missionIds` by `pointId`. */
export const countPhotosByPoint = (database: Database, missionIds: string[]): Map<string | null, number> => {
  const rows = database
    .select({ pointId: photos.pointId, photoCount: count() })
    .from(photos)
    .where(and(isInList(photos.missionId, missionIds), buildExportCondition({ kind: 'library' })))
    .groupBy(photos.pointId)
    .all();
  return new Map(rows.map(({ pointId, photoCount }) => [pointId, photoCount]));
};

export const countExportPhotos = (database: Database, scope: ExportScope): number =>
  countPhotos(database, buildExportCondition(scope));

const buildVisitCondition = ({ startDate, endDate }: DateRange): SQL | undefined =>
  and(
    eq(missionPoints.visited, true),
    startDate === null ? undefined : gte(missionPoints.visitedAt, parseISO(startDate).getTime()),
    endDate === null ? undefined : lte(missionPoints.visitedAt, endOfDay(parseISO(endDate)).getTime()),
  );

const buildMissionCondition = (database: Database, scope: ExportScope): SQL | undefined => {
  if (scope.kind === 'library') return undefined;
  if (scope.kind === 'mission') return eq(missions.id, scope.missionId);

  const photographedIds = database.select({ id: photos.missionId }).from(photos).where(buildExportCondition(scope));
  if (scope.kind !== 'dateRange') return inArray(missions.id, photographedIds);

  // An inaccessible point is a result of the day's work even though it has no photo.
  const visitedIds = database
    .select({ id: missionPoints.missionId })
    .from(missionPoints)
    .where(buildVisitCondition(scope.range));
  return or(inArray(missions.id, photographedIds), inArray(missions.id, visitedIds));
};

/** Returns the missions whose points an export of `scope` lists, oldest first. */
export const listExportMissions = (database: Database, scope: ExportScope): Mission[] =>
  database.select().from(missions).where(buildMissionCondition(database, scope)).orderBy(missions.createdAt).all();

import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';
import { and, count, eq, gte, inArray, isNull, lte, not, or, sql, type Column, type SQL } from 'drizzle-orm';
import { isInList } from '@/services/database/conditions';
import { deliveredFiles, missionPoints, missions, photos, pointVisits, surveys } from '@/services/database/schema';
import { buildDateRangeCondition, isPhotoActive, isPhotoUnfinished } from '@/services/photos/photoConditions';
import { countPhotos } from '@/services/photos/photoQueries';
import type { DateRange } from '@/types/datePicker.types';
import type { ExportScope, UnexportedCounts } from '@/types/export.types';
import type { Mission } from '@/types/mission.types';
import type { Database } from '@/types/storage.types';

/** Returns null unless `scope` is limited to one mission. */
export const getScopeMissionId = (scope: ExportScope): string | null =>
  ('missionId' in scope ? scope.missionId : null) ?? null;

const isTimeInRange = (time: Column, { startDate, endDate }: DateRange): SQL | undefined =>
  and(
    startDate === null ? undefined : gte(time, parseISO(startDate).getTime()),
    endDate === null ? undefined : lte(time, endOfDay(parseISO(endDate)).getTime()),
  );

/** Returns undefined if `scope` has every photo of its mission or of the library. */
export const buildSubsetCondition = (scope: ExportScope): SQL | undefined => {
  switch (scope.kind) {
    case 'library':
    case 'mission':
      return undefined;
    case 'selection':
      return isInList(photos.id, scope.photoIds);
    case 'notExported':
      // Without `unlikely`, the query planner scans the table instead of photosByExportTime.
      return sql`unlikely(${isNull(photos.exportedAt)})`;
    case 'dateRange':
      // The library's range is one of capture dates. A mission's is one of work, which includes edits.
      return or(
        buildDateRangeCondition(scope.range),
        scope.missionId ? isTimeInRange(photos.editedAt, scope.range) : undefined,
      );
  }
};

const buildScopeCondition = (scope: ExportScope): SQL | undefined => {
  const missionId = getScopeMissionId(scope);
  return and(
    isPhotoActive,
    missionId === null ? undefined : eq(photos.missionId, missionId),
    buildSubsetCondition(scope),
  );
};

/** Matches the active photos of `scope`, except new photos whose draft is still open, and those of `resentPhotoIds`. */
export const buildExportCondition = (scope: ExportScope, resentPhotoIds: string[] = []): SQL | undefined =>
  or(
    and(buildScopeCondition(scope), not(isPhotoUnfinished)),
    resentPhotoIds.length > 0 ? isInList(photos.id, resentPhotoIds) : undefined,
  );

export const countUnfinishedPhotos = (database: Database, scope: ExportScope): number =>
  countPhotos(database, and(buildScopeCondition(scope), isPhotoUnfinished));

export const countPoints = (database: Database, condition: SQL | undefined): number =>
  database.select({ pointCount: count() }).from(missionPoints).where(condition).all()[0]?.pointCount ?? 0;

/** Matches the points that have a saved survey that matches `surveyCondition`, or a visit that matches `visitCondition`. */
const buildActivityCondition = (database: Database, surveyCondition?: SQL, visitCondition?: SQL): SQL | undefined => {
  const isMatchingSurvey = and(eq(surveys.state, 'saved'), surveyCondition);
  return or(
    inArray(missionPoints.id, database.select({ id: surveys.pointId }).from(surveys).where(isMatchingSurvey)),
    inArray(missionPoints.id, database.select({ id: pointVisits.pointId }).from(pointVisits).where(visitCondition)),
  );
};

const buildUnexportedPointCondition = (database: Database): SQL | undefined =>
  or(
    eq(missionPoints.hasUnexportedChange, true),
    buildActivityCondition(database, isNull(surveys.exportedAt), isNull(pointVisits.exportedAt)),
  );

export const countUnexported = (database: Database): UnexportedCounts => ({
  photoCount: countPhotos(database, buildExportCondition({ kind: 'notExported' })),
  pointCount: countPoints(database, buildUnexportedPointCondition(database)),
});

/** Matches a delivered file whose photo has been deleted or has left the mission that it was sent for. */
const isFileWithdrawn = sql`not exists (
  select 1 from photos
  where photos.id = deliveredFiles.photoId and status = 'active' and coalesce(photos.missionId, '') = deliveredFiles.missionId
)`;

/**
 * Matches the files that the recipient of an export holds: those of its `exportedMissions` and, for the library, those of
 * photos without a mission or of a deleted one.
 */
export const buildRecipientCondition = (scope: ExportScope, exportedMissions: Mission[]): SQL | undefined => {
  const isInMission = isInList(
    deliveredFiles.missionId,
    exportedMissions.map(({ id }) => id),
  );
  if (scope.kind === 'selection' || getScopeMissionId(scope) !== null) return isInMission;
  return or(isInMission, sql`${deliveredFiles.missionId} not in (select id from missions)`);
};

export const buildWithdrawnCondition = (scope: ExportScope, exportedMissions: Mission[]): SQL | undefined =>
  and(buildRecipientCondition(scope, exportedMissions), isFileWithdrawn);

/** Matches the missions that have work in `scope`. A visit or a survey is work even if it has no photo. */
const buildWorkCondition = (database: Database, scope: ExportScope): SQL | undefined => {
  const hasPoint = (condition?: SQL): SQL =>
    inArray(missions.id, database.select({ id: missionPoints.missionId }).from(missionPoints).where(condition));
  const photographedIds = database.select({ id: photos.missionId }).from(photos).where(buildExportCondition(scope));
  const hasPhoto = inArray(missions.id, photographedIds);

  switch (scope.kind) {
    case 'library':
    case 'mission':
      return undefined;
    case 'selection':
      return hasPhoto;
    case 'notExported': {
      const withdrawnIds = database
        .select({ id: deliveredFiles.missionId })
        .from(deliveredFiles)
        .where(isFileWithdrawn);
      return or(hasPhoto, hasPoint(buildUnexportedPointCondition(database)), inArray(missions.id, withdrawnIds));
    }
    case 'dateRange': {
      const isSurveyInRange = isTimeInRange(surveys.updatedAt, scope.range);
      const isVisitInRange = isTimeInRange(pointVisits.createdAt, scope.range);
      return or(hasPhoto, hasPoint(buildActivityCondition(database, isSurveyInRange, isVisitInRange)));
    }
  }
};

/** Returns the missions whose points an export of `scope` lists, oldest first. */
export const listExportMissions = (database: Database, scope: ExportScope): Mission[] => {
  const missionId = getScopeMissionId(scope);
  const condition = and(
    missionId === null ? undefined : eq(missions.id, missionId),
    buildWorkCondition(database, scope),
  );
  return database.select().from(missions).where(condition).orderBy(missions.createdAt).all();
};

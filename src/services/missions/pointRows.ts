import { and, inArray, sql, type SQL } from 'drizzle-orm';
import { v4 as createUuid } from 'uuid';
import { isInList } from '@/services/database/conditions';
import { missionPoints, spans, surveys } from '@/services/database/schema';
import { hasNoPhoto } from '@/services/photos/deletePhotoRow';
import type { MissionPoint } from '@/types/mission.types';
import type { RoutePoint } from '@/types/routeImport.types';
import type { Database } from '@/types/storage.types';
import { UserFacingError } from '@/utils/errors';
import { projectToMercator } from '@/utils/mercator';
import { normalizeSearchText } from '@/utils/text';
import { MAX_MISSION_POINT_COUNT } from './missionInputs';

export const assertPointCount = (pointCount: number): void => {
  if (pointCount <= MAX_MISSION_POINT_COUNT) return;
  throw new UserFacingError(`Mission point limit exceeded: pointCount=${pointCount}`, 'missions.pointLimitReached', {
    maxPointCount: MAX_MISSION_POINT_COUNT,
  });
};

export const buildPointSearchText = (point: Pick<MissionPoint, 'name' | 'importedAttributes'>): string =>
  normalizeSearchText([point.name, ...Object.values(point.importedAttributes)].join(' '));

/** Returns the row of a new point. `commitWrite` derives its other columns. */
export const buildPointRow = (
  { name, lat, lon, importedAttributes }: RoutePoint,
  placement: Pick<MissionPoint, 'missionId' | 'order' | 'origin'>,
): typeof missionPoints.$inferInsert => {
  const { mercatorX, mercatorY } = projectToMercator({ lat, lon });
  return {
    ...placement,
    id: createUuid(),
    name,
    listedName: name,
    listedLat: lat,
    listedLon: lon,
    listedMercatorX: mercatorX,
    listedMercatorY: mercatorY,
    importedAttributes,
    searchText: buildPointSearchText({ name, importedAttributes }),
  };
};

/**
 * Deletes the points that match `condition`, with their visits and their surveys that have no photo. The foreign keys
 * unlink the other surveys, and the spans to these points, which keep the name as a label. Runs inside `commitWrite`.
 */
export const deletePointRows = (transaction: Database, condition: SQL): void => {
  const pointIds = transaction.select({ id: missionPoints.id }).from(missionPoints).where(condition);
  transaction
    .update(spans)
    .set({ targetLabel: sql`(select name from missionPoints where missionPoints.id = spans.targetPointId)` })
    .where(inArray(spans.targetPointId, pointIds))
    .run();
  transaction
    .delete(surveys)
    .where(and(inArray(surveys.pointId, pointIds), hasNoPhoto))
    .run();
  transaction.delete(missionPoints).where(condition).run();
};

/** Includes `pointIds` in the next export of what is new. */
export const markPointsChanged = (transaction: Database, pointIds: (string | null)[]): void => {
  transaction
    .update(missionPoints)
    .set({ hasUnexportedChange: true })
    .where(
      isInList(
        missionPoints.id,
        pointIds.filter((id) => id !== null),
      ),
    )
    .run();
};

import { sql, type SQL } from 'drizzle-orm';
import { v4 as createUuid } from 'uuid';
import { isInList } from '@/services/database/conditions';
import { buildBulkUpdate } from '@/services/database/jsonRows';
import { missionPoints } from '@/services/database/schema';
import { hasNoPhoto } from '@/services/photos/deletePhotoRow';
import { buildPointNameUpdate } from '@/services/photos/editPhoto';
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
 * unlink the other surveys, and the spans to these points, which keep the name as a label.
 */
export const buildPointDeletion = (condition: SQL): SQL[] => {
  const pointIds = sql`(select id from missionPoints where ${condition})`;
  return [
    sql`update spans set targetLabel = (select name from missionPoints where missionPoints.id = spans.targetPointId)
      where targetPointId in ${pointIds}`,
    sql`delete from surveys where pointId in ${pointIds} and ${hasNoPhoto}`,
    sql`delete from missionPoints where ${condition}`,
  ];
};

/** Stores the new name of each of `points` of `missionId`. Their photos are stamped with it, and so exported again. */
export const buildPointRenaming = (
  database: Database,
  missionId: string,
  points: Pick<MissionPoint, 'id' | 'name' | 'importedAttributes'>[],
): SQL[] => {
  const updates = points.map((point) => ({
    id: point.id,
    name: point.name,
    searchText: buildPointSearchText(point),
    hasUnexportedChange: true,
    isStale: true,
  }));
  return [buildBulkUpdate('missionPoints', updates), buildPointNameUpdate(database, missionId, points)];
};

/** Includes `pointIds` in the next export of what is new. */
export const buildPointChangeMark = (pointIds: (string | null)[]): SQL =>
  sql`update missionPoints set hasUnexportedChange = true where ${isInList(missionPoints.id, pointIds)}`;

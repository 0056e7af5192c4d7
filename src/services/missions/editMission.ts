import { and, count, eq, max, ne } from 'drizzle-orm';
import { v4 as createUuid } from 'uuid';
import type { Services } from '@/services/createServices';
import { insertRows } from '@/services/database/insertRows';
import { missionPoints, missions, photos } from '@/services/database/schema';
import { MAX_MISSION_POINT_COUNT } from '@/services/routeImport/importLimits';
import type { Coordinates } from '@/types/geo.types';
import type { MissionPoint } from '@/types/mission.types';
import type { RoutePoint } from '@/types/routeImport.types';
import { UserFacingError } from '@/utils/errors';
import { projectToMercator } from '@/utils/mercator';
import { nameSchema } from './missionInputs';
import { getPoint } from './pointQueries';
import { EMPTY_VISIT } from './pointVisits';
import { updateMissionStatus } from './updateMissionStatus';

interface NewMission {
  name: string;
  sourceFile?: string;
  crs?: string | null;
  points?: RoutePoint[];
}

const assertPointCount = (pointCount: number): void => {
  if (pointCount <= MAX_MISSION_POINT_COUNT) return;
  throw new UserFacingError(`Mission point limit exceeded: pointCount=${pointCount}`, 'missions.pointLimitReached', {
    maxPointCount: MAX_MISSION_POINT_COUNT,
  });
};

const buildPointRow = (missionId: string, point: RoutePoint, order: number): MissionPoint => ({
  ...point,
  ...projectToMercator(point),
  ...EMPTY_VISIT,
  id: createUuid(),
  missionId,
  order,
});

/** Stores a mission and its points in one transaction, and returns its id. */
export const createMission = (
  { database, changes }: Services,
  { name, sourceFile = '', crs = null, points = [] }: NewMission,
): string => {
  assertPointCount(points.length);
  const id = createUuid();
  const pointRows = points.map((point, order) => buildPointRow(id, point, order));
  database.transaction((transaction) => {
    transaction
      .insert(missions)
      .values({ id, name: nameSchema.parse(name), sourceFile, crs, createdAt: Date.now(), status: 'open' })
      .run();
    insertRows(transaction, missionPoints, pointRows);
  });
  changes.emit('missions');
  return id;
};

/** Existing photos keep the `missionName` on their stamp, so none is rendered or exported again. */
export const renameMission = ({ database, changes }: Services, missionId: string, name: string): void => {
  database
    .update(missions)
    .set({ name: nameSchema.parse(name) })
    .where(eq(missions.id, missionId))
    .run();
  changes.emit('missions');
};

/** Deletes a mission and its points. Its photos are unchanged. */
export const deleteMission = ({ database, changes }: Services, missionId: string): void => {
  database.delete(missions).where(eq(missions.id, missionId)).run();
  changes.emit('missions');
};

/** Appends an unvisited point to the route, which reopens a completed mission, and returns its id. */
export const appendPoint = (
  { database, changes }: Services,
  missionId: string,
  name: string,
  { lat, lon }: Coordinates,
): string => {
  const point = { name: nameSchema.parse(name), lat, lon, importedAttributes: {} };
  const pointId = database.transaction((transaction) => {
    const [route] = transaction
      .select({ pointCount: count(), lastOrder: max(missionPoints.order) })
      .from(missionPoints)
      .where(eq(missionPoints.missionId, missionId))
      .all();
    assertPointCount((route?.pointCount ?? 0) + 1);
    const row = buildPointRow(missionId, point, (route?.lastOrder ?? -1) + 1);
    transaction.insert(missionPoints).values(row).run();
    updateMissionStatus(transaction, missionId);
    return row.id;
  });
  changes.emit('missions');
  return pointId;
};

/** Refuses a point that has photos, even trashed ones, since a mission's reports list photos under their point. */
export const deletePoint = ({ database, changes }: Services, pointId: string): void => {
  database.transaction((transaction) => {
    const isLinked = and(eq(photos.pointId, pointId), ne(photos.status, 'deleted'));
    if (transaction.select({ id: photos.id }).from(photos).where(isLinked).limit(1).all().length > 0) {
      throw new UserFacingError(`Point has linked photos: pointId=${pointId}`, 'missions.pointHasPhotos');
    }
    const { missionId } = getPoint(transaction, pointId);
    transaction.delete(missionPoints).where(eq(missionPoints.id, pointId)).run();
    updateMissionStatus(transaction, missionId);
  });
  changes.emit('missions');
};

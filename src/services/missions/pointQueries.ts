import { and, between, eq, max, sql, type SQL } from 'drizzle-orm';
import type { Services } from '@/services/createServices';
import { readRowsAsJson, type SelectedRow, type Selection } from '@/services/database/readRowsAsJson';
import { missionPoints, missions } from '@/services/database/schema';
import type { Coordinates } from '@/types/geo.types';
import type { MissionPoint, PointSummary } from '@/types/mission.types';
import type { PointLink } from '@/types/photo.types';
import type { Database } from '@/types/storage.types';
import { projectToMercator } from '@/utils/mercator';
import { yieldToEventLoop } from '@/utils/scheduling';

const NEAREST_POINT_COUNT = 20;
const POINTS_PER_BATCH = 500;

export const EMPTY_POINT_LINK: PointLink = { missionId: null, missionName: null, pointId: null, pointName: null };

/** An SQL condition on `missionPoints`, false for a point that is neither visited nor to visit. */
export const IS_VISITED_OR_LISTED = '(visited or not isRemovedFromList)';

/** Selects a `PointSummary`. */
export const pointSummaryColumns = {
  id: missionPoints.id,
  missionId: missionPoints.missionId,
  name: missionPoints.name,
  lat: missionPoints.lat,
  lon: missionPoints.lon,
  isRemovedFromList: missionPoints.isRemovedFromList,
  visited: missionPoints.visited,
  visitedAt: missionPoints.visitedAt,
  visitOutcome: missionPoints.visitOutcome,
  photoCount: missionPoints.photoCount,
  noFixCount: missionPoints.noFixCount,
  defectCount: missionPoints.defectCount,
  missingSteps: missionPoints.missingSteps,
  blankFieldLabels: missionPoints.blankFieldLabels,
  isSurveyMissing: missionPoints.isSurveyMissing,
};

export const findPoint = (database: Database, pointId: string | null): MissionPoint | null =>
  pointId === null
    ? null
    : (database.select().from(missionPoints).where(eq(missionPoints.id, pointId)).all()[0] ?? null);

export const getPoint = (database: Database, pointId: string): MissionPoint => {
  const point = findPoint(database, pointId);
  if (!point) throw new Error(`Point not found: pointId=${pointId}`);
  return point;
};

export const readPointName = ({ database }: Services, pointId: string): string => getPoint(database, pointId).name;

/** Returns an empty link if `pointId` is null or unknown. */
export const readPointLink = (database: Database, pointId: string | null): PointLink => {
  if (pointId === null) return EMPTY_POINT_LINK;
  const [link] = database
    .select({
      missionId: missions.id,
      missionName: missions.name,
      pointId: missionPoints.id,
      pointName: missionPoints.name,
    })
    .from(missionPoints)
    .innerJoin(missions, eq(missions.id, missionPoints.missionId))
    .where(eq(missionPoints.id, pointId))
    .all();
  return link ?? EMPTY_POINT_LINK;
};

/** True if a point of the mission other than `ignoredPointId` has `name`, ignoring case. */
export const isPointNameTaken = (
  { database }: Services,
  missionId: string,
  name: string,
  ignoredPointId?: string,
): boolean =>
  database
    .select({ id: missionPoints.id, name: missionPoints.name })
    .from(missionPoints)
    .where(eq(missionPoints.missionId, missionId))
    .all()
    .some((point) => point.id !== ignoredPointId && point.name.toLowerCase() === name.toLowerCase());

/** Returns the 20 points of the mission that match `condition` and are nearest to `origin` on the map, nearest first. */
export const listNearestPoints = (
  database: Database,
  missionId: string,
  origin: Coordinates,
  condition: SQL,
): PointSummary[] => {
  const { mercatorX, mercatorY } = projectToMercator(origin);
  const deltaX = sql`(${missionPoints.mercatorX} - ${mercatorX})`;
  const deltaY = sql`(${missionPoints.mercatorY} - ${mercatorY})`;
  return database
    .select(pointSummaryColumns)
    .from(missionPoints)
    .where(and(eq(missionPoints.missionId, missionId), condition))
    .orderBy(sql`${deltaX} * ${deltaX} + ${deltaY} * ${deltaY}`, missionPoints.order)
    .limit(NEAREST_POINT_COUNT)
    .all();
};

/** Resolves to `fields` of each point, in route order. It yields between batches of a large mission. */
export const readPointsInBatches = async <Fields extends Selection>(
  database: Database,
  missionId: string,
  fields: Fields,
): Promise<SelectedRow<Fields>[]> => {
  const { order } = missionPoints;
  const isInMission = eq(missionPoints.missionId, missionId);
  const lastOrder =
    database
      .select({ value: max(order) })
      .from(missionPoints)
      .where(isInMission)
      .all()[0]?.value ?? 0;

  const rows: SelectedRow<Fields>[] = [];
  for (let firstOrder = 0; firstOrder <= lastOrder; firstOrder += POINTS_PER_BATCH) {
    const isInBatch = and(isInMission, between(order, firstOrder, firstOrder + POINTS_PER_BATCH - 1));
    rows.push(...readRowsAsJson(database, fields, sql`${missionPoints} where ${isInBatch}`, order));
    if (lastOrder >= POINTS_PER_BATCH) await yieldToEventLoop();
  }
  return rows;
};

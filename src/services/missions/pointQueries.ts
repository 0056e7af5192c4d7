import { and, between, eq, type SQL } from 'drizzle-orm';
import { missionPoints } from '@/services/database/schema';
import type { MissionPoint, PointSummary } from '@/types/mission.types';
import type { Database } from '@/types/storage.types';

/** About 111 m. */
export const LATITUDE_BAND_DEG = 0.001;

const selectSummaries = (database: Database, condition: SQL | undefined): PointSummary[] => {
  const { id, missionId, name, lat, lon, visited, visitedAt, visitOutcome } = missionPoints;
  return database
    .select({ id, missionId, name, lat, lon, visited, visitedAt, visitOutcome })
    .from(missionPoints)
    .where(condition)
    .orderBy(missionPoints.order)
    .all();
};

export const findPoint = (database: Database, pointId: string): MissionPoint | null =>
  database.select().from(missionPoints).where(eq(missionPoints.id, pointId)).all()[0] ?? null;

export const getPoint = (database: Database, pointId: string): MissionPoint => {
  const point = findPoint(database, pointId);
  if (!point) throw new Error(`Point not found: pointId=${pointId}`);
  return point;
};

/** Returns the points in route order. */
export const listMissionPoints = (database: Database, missionId: string): MissionPoint[] =>
  database
    .select()
    .from(missionPoints)
    .where(eq(missionPoints.missionId, missionId))
    .orderBy(missionPoints.order)
    .all();

/** Like `listMissionPoints`, with no JSON column to parse. */
export const listPointSummaries = (database: Database, missionId: string): PointSummary[] =>
  selectSummaries(database, eq(missionPoints.missionId, missionId));

/** Returns the unvisited points of every mission whose latitude is within `LATITUDE_BAND_DEG` of `centerLat`. */
export const listUnvisitedPointsInBand = (database: Database, centerLat: number): PointSummary[] =>
  selectSummaries(
    database,
    and(
      eq(missionPoints.visited, false),
      between(missionPoints.lat, centerLat - LATITUDE_BAND_DEG, centerLat + LATITUDE_BAND_DEG),
    ),
  );

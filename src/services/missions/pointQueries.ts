import { and, between, eq, type SQL } from 'drizzle-orm';
import { missionPoints, missions } from '@/services/database/schema';
import type { MissionPoint, PointSummary } from '@/types/mission.types';
import type { PointLink } from '@/types/photo.types';
import type { Database } from '@/types/storage.types';

/** About 111 m. */
export const LATITUDE_BAND_DEG = 0.001;

export const EMPTY_POINT_LINK: PointLink = { missionId: null, missionName: null, pointId: null, pointName: null };

const selectSummaries = (database: Database, condition: SQL | undefined): PointSummary[] => {
  const { id, missionId, name, lat, lon, visited, visitedAt, visitOutcome } = missionPoints;
  const { photoCount, noFixCount, defectCount, missingSteps, blankFieldLabels, isSurveyMissing } = missionPoints;
  const coverageColumns = { photoCount, noFixCount, defectCount, missingSteps, blankFieldLabels, isSurveyMissing };
  return database
    .select({ id, missionId, name, lat, lon, visited, visitedAt, visitOutcome, ...coverageColumns })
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

/** Returns the points in route order. */
export const listMissionPoints = (database: Database, missionId: string): MissionPoint[] =>
  database
    .select()
    .from(missionPoints)
    .where(eq(missionPoints.missionId, missionId))
    .orderBy(missionPoints.order)
    .all();

/** Like `listMissionPoints`, without the imported attributes. */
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

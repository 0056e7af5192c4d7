import { and, between, desc, eq } from 'drizzle-orm';
import type { Services } from '@/services/createServices';
import { missionPoints, missions } from '@/services/database/schema';
import type { PointSummary } from '@/types/mission.types';
import { findNearestUnvisitedPoint, type NearbyPoint } from './pointProximity';
import { getPoint, listPointSummaries } from './pointQueries';

/** About 111 m. */
export const LATITUDE_BAND_DEG = 0.001;

/** Returns the points whose latitude is within `LATITUDE_BAND_DEG` of `centerLat`, latest mission first. */
export const listNearbyPoints = ({ database }: Services, centerLat: number): NearbyPoint[] => {
  const { id, missionId, name, lat, lon, visited } = missionPoints;
  const isInBand = between(lat, centerLat - LATITUDE_BAND_DEG, centerLat + LATITUDE_BAND_DEG);
  return database
    .select({ id, missionId, name, lat, lon, visited, missionName: missions.name })
    .from(missionPoints)
    .innerJoin(missions, eq(missions.id, missionId))
    .where(and(isInBand, eq(missions.isArchived, false)))
    .orderBy(desc(missions.createdAt), missionPoints.order)
    .all();
};

/** Returns the unvisited point of the same mission that is nearest to the fix or, without one, to `pointId`. */
export const findNextPoint = ({ database, positionTracker }: Services, pointId: string): PointSummary | null => {
  const point = getPoint(database, pointId);
  return findNearestUnvisitedPoint(listPointSummaries(database, point.missionId), positionTracker.readFix() ?? point);
};

export const readPointName = ({ database }: Services, pointId: string): string => getPoint(database, pointId).name;

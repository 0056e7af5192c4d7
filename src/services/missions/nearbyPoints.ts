import { and, between, desc, eq, inArray, sql } from 'drizzle-orm';
import type { Services } from '@/services/createServices';
import { missionPoints, missions } from '@/services/database/schema';
import type { Coordinates, MercatorPosition } from '@/types/geo.types';
import type { PointSummary } from '@/types/mission.types';
import { projectToMercator } from '@/utils/mercator';
import { findNearestPointToVisit, type NearbyPoint } from './pointProximity';
import { getPoint, listNearestPoints } from './pointQueries';

// 305 m at the equator and 53 m at 80°, so half a cell exceeds the arrival radius.
const CELL_SIZE = 8192;

/** Snaps `position` to a grid, so that the nearby points are read once for each cell rather than at each fix. */
export const snapToCell = (position: Coordinates): MercatorPosition => {
  const { mercatorX, mercatorY } = projectToMercator(position);
  const roundToCell = (value: number): number => Math.round(value / CELL_SIZE) * CELL_SIZE;
  return { mercatorX: roundToCell(mercatorX), mercatorY: roundToCell(mercatorY) };
};

/** Returns the points of unarchived missions within one cell of `center`, latest mission first. */
export const listNearbyPoints = ({ database }: Services, center: MercatorPosition): NearbyPoint[] => {
  const { id, missionId, name, lat, lon, isRemovedFromList, visited, mercatorX, mercatorY } = missionPoints;
  const isNearby = and(
    // `visited` is the first column of missionPointsByPosition.
    inArray(visited, [false, true]),
    between(mercatorX, center.mercatorX - CELL_SIZE, center.mercatorX + CELL_SIZE),
    between(mercatorY, center.mercatorY - CELL_SIZE, center.mercatorY + CELL_SIZE),
  );
  return database
    .select({ id, missionId, name, lat, lon, isRemovedFromList, visited, missionName: missions.name })
    .from(missionPoints)
    .innerJoin(missions, eq(missions.id, missionId))
    .where(and(isNearby, eq(missions.isArchived, false)))
    .orderBy(desc(missions.createdAt), missionPoints.order)
    .all();
};

/** Returns the point to visit, in the same mission, that is nearest to the fix or, without one, to `pointId`. */
export const findNextPoint = ({ database, positionTracker }: Services, pointId: string): PointSummary | null => {
  const point = getPoint(database, pointId);
  const origin = positionTracker.readFix() ?? point;
  const isToVisit = sql`not visited and not isRemovedFromList`;
  return findNearestPointToVisit(listNearestPoints(database, point.missionId, origin, isToVisit), origin);
};

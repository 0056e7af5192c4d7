import { and, between, count, desc, eq, sql, type SQL } from 'drizzle-orm';
import { isInList } from '@/services/database/conditions';
import { missionPoints, missions } from '@/services/database/schema';
import { readPointsInBatches } from '@/services/missions/pointQueries';
import type { Coordinates } from '@/types/geo.types';
import type { Mission } from '@/types/mission.types';
import type { StoredPoint } from '@/types/missionUpdate.types';
import type { Database } from '@/types/storage.types';

/** About a kilometre. */
const AREA_MARGIN_DEG = 0.01;

const hasRowIn = (tableName: string): SQL<boolean> =>
  sql`json(iif(exists (select 1 from ${sql.identifier(tableName)} where pointId = missionPoints.id), 'true', 'false'))`;

/** Resolves to the points in route order. */
export const listStoredPoints = (database: Database, missionId: string): Promise<StoredPoint[]> =>
  readPointsInBatches(database, missionId, {
    id: missionPoints.id,
    name: missionPoints.name,
    order: missionPoints.order,
    origin: missionPoints.origin,
    listedName: missionPoints.listedName,
    listedLat: missionPoints.listedLat,
    listedLon: missionPoints.listedLon,
    isRemovedFromList: missionPoints.isRemovedFromList,
    importedAttributes: missionPoints.importedAttributes,
    hasVisit: hasRowIn('pointVisits'),
    hasSurvey: hasRowIn('surveys'),
  });

/** Returns the mission that already has most of `points`, by name and in their area. */
export const findRevisedMission = (
  database: Database,
  points: (Coordinates & { name: string })[],
): Pick<Mission, 'id' | 'name'> | null => {
  const getRange = (values: number[]): [number, number] => [
    Math.min(...values) - AREA_MARGIN_DEG,
    Math.max(...values) + AREA_MARGIN_DEG,
  ];
  const [mission] = database
    .select({ id: missions.id, name: missions.name, sharedPointCount: count() })
    .from(missionPoints)
    .innerJoin(missions, eq(missions.id, missionPoints.missionId))
    .where(
      and(
        eq(missions.isArchived, false),
        between(missionPoints.listedLat, ...getRange(points.map(({ lat }) => lat))),
        between(missionPoints.listedLon, ...getRange(points.map(({ lon }) => lon))),
        isInList(
          missionPoints.listedName,
          points.map(({ name }) => name),
        ),
      ),
    )
    .groupBy(missions.id)
    .orderBy(desc(count()), desc(missions.createdAt))
    .all();
  return mission && mission.sharedPointCount > points.length / 2 ? mission : null;
};

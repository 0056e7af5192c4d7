import { count, desc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { missionPoints, missions } from '@/services/database/schema';
import type { Mission, MissionStatus, MissionSummary } from '@/types/mission.types';
import type { Database } from '@/types/storage.types';
import { IS_VISITED_OR_LISTED } from './pointQueries';

const lastActivityTime = sql`coalesce(max(${missionPoints.visitedAt}), ${missions.createdAt})`;

/** A mission is completed when it has points and none is left to visit. */
const missionStatus = sql<MissionStatus>`iif(min(visited or isRemovedFromList), 'completed', 'open')`;

const selectSummaries = (database: Database, condition: SQL): MissionSummary[] =>
  database
    .select({
      ...getTableColumns(missions),
      status: missionStatus,
      pointCount: sql<number>`count(*) filter (where ${sql.raw(IS_VISITED_OR_LISTED)})`,
      visitedCount: sql<number>`count(*) filter (where ${missionPoints.visited})`,
    })
    .from(missions)
    .leftJoin(missionPoints, eq(missionPoints.missionId, missions.id))
    .where(condition)
    .groupBy(missions.id)
    .orderBy(eq(missionStatus, 'completed'), desc(lastActivityTime))
    .all();

/** Omits archived missions. Open ones come first, each group by its latest visit or else its creation, newest first. */
export const listMissionSummaries = (database: Database): MissionSummary[] =>
  selectSummaries(database, eq(missions.isArchived, false));

export const listArchivedMissions = (database: Database): MissionSummary[] =>
  selectSummaries(database, eq(missions.isArchived, true));

export const countArchivedMissions = (database: Database): number =>
  database.select({ missionCount: count() }).from(missions).where(eq(missions.isArchived, true)).all()[0]
    ?.missionCount ?? 0;

export const findMission = (database: Database, missionId: string | null): Mission | null =>
  missionId === null ? null : (database.select().from(missions).where(eq(missions.id, missionId)).all()[0] ?? null);

export const findMissionSummary = (database: Database, missionId: string): MissionSummary | null =>
  selectSummaries(database, eq(missions.id, missionId))[0] ?? null;

/** Matches one mission, even an archived one, or for a null `missionId` every mission that is not archived. */
export const isMissionInScope = (missionId: string | null): SQL =>
  missionId === null ? eq(missions.isArchived, false) : eq(missions.id, missionId);

/** Includes the archived missions. Newest first. */
export const listAllMissions = (database: Database): Mission[] =>
  database.select().from(missions).orderBy(desc(missions.createdAt)).all();

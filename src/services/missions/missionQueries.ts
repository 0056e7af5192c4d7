import { count, desc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { missionPoints, missions } from '@/services/database/schema';
import type { MissionSummary } from '@/types/mission.types';
import type { Database } from '@/types/storage.types';

const lastActivityTime = sql`coalesce(max(${missionPoints.visitedAt}), ${missions.createdAt})`;

const selectSummaries = (database: Database, condition?: SQL): MissionSummary[] =>
  database
    .select({
      ...getTableColumns(missions),
      pointCount: count(missionPoints.id),
      visitedCount: sql<number>`count(*) filter (where ${missionPoints.visited})`,
    })
    .from(missions)
    .leftJoin(missionPoints, eq(missionPoints.missionId, missions.id))
    .where(condition)
    .groupBy(missions.id)
    .orderBy(eq(missions.status, 'completed'), desc(lastActivityTime))
    .all();

/** Returns open missions first, each group by its latest visit or else its creation, newest first. */
export const listMissionSummaries = (database: Database): MissionSummary[] => selectSummaries(database);

export const findMissionSummary = (database: Database, missionId: string): MissionSummary | null =>
  selectSummaries(database, eq(missions.id, missionId))[0] ?? null;

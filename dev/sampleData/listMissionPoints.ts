import { eq } from 'drizzle-orm';
import { missionPoints } from '@/services/database/schema';
import type { MissionPoint } from '@/types/mission.types';
import type { Database } from '@/types/storage.types';

/** Returns every column of the points, in route order. The app reads only the columns that it needs, in batches. */
export const listMissionPoints = (database: Database, missionId: string): MissionPoint[] =>
  database
    .select()
    .from(missionPoints)
    .where(eq(missionPoints.missionId, missionId))
    .orderBy(missionPoints.order)
    .all();

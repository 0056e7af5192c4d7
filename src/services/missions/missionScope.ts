import { desc, eq, type SQL } from 'drizzle-orm';
import { missions } from '@/services/database/schema';
import type { Mission } from '@/types/mission.types';
import type { Database } from '@/types/storage.types';

/** Matches one mission, even an archived one, or for a null `missionId` every mission that is not archived. */
export const isMissionInScope = (missionId: string | null): SQL =>
  missionId === null ? eq(missions.isArchived, false) : eq(missions.id, missionId);

/** Includes the archived missions. Newest first. */
export const listAllMissions = (database: Database): Mission[] =>
  database.select().from(missions).orderBy(desc(missions.createdAt)).all();

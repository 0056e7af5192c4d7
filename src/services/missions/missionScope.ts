import { eq, type SQL } from 'drizzle-orm';
import { missions } from '@/services/database/schema';

/** Matches one mission, even an archived one, or for a null `missionId` every mission that is not archived. */
export const isMissionInScope = (missionId: string | null): SQL =>
  missionId === null ? eq(missions.isArchived, false) : eq(missions.id, missionId);

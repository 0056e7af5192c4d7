import { eq } from 'drizzle-orm';
import type { Services } from '@/services/createServices';
import { missionPoints } from '@/services/database/schema';

/** True if a point of the mission other than `ignoredPointId` has `name`, ignoring case. */
export const isPointNameTaken = (
  { database }: Services,
  missionId: string,
  name: string,
  ignoredPointId?: string,
): boolean =>
  database
    .select({ id: missionPoints.id, name: missionPoints.name })
    .from(missionPoints)
    .where(eq(missionPoints.missionId, missionId))
    .all()
    .some((point) => point.id !== ignoredPointId && point.name.toLowerCase() === name.toLowerCase());

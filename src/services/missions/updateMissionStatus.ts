import { eq } from 'drizzle-orm';
import { missions } from '@/services/database/schema';
import type { Database } from '@/types/storage.types';
import { findMissionSummary } from './missionQueries';

/** A mission is completed when it has points and all are visited. Runs inside the caller's transaction. */
export const updateMissionStatus = (transaction: Database, missionId: string): void => {
  const { pointCount = 0, visitedCount = 0 } = findMissionSummary(transaction, missionId) ?? {};
  const status = pointCount > 0 && visitedCount === pointCount ? 'completed' : 'open';
  transaction.update(missions).set({ status }).where(eq(missions.id, missionId)).run();
};

import { eq, max } from 'drizzle-orm';
import type { Database } from '@/types/storage.types';
import type { pointVisits, surveys } from './schema';

/**
 * Returns a `creationOrder` that follows those of the point's rows in `table`. It is the current time unless the clock
 * has been set back, so that the rows of two phones interleave correctly after a restore.
 */
export const computeCreationOrder = (
  database: Database,
  table: typeof surveys | typeof pointVisits,
  pointId: string | null,
): number => {
  if (pointId === null) return Date.now();
  const [latest] = database
    .select({ creationOrder: max(table.creationOrder) })
    .from(table)
    .where(eq(table.pointId, pointId))
    .all();
  return Math.max(Date.now(), (latest?.creationOrder ?? 0) + 1);
};

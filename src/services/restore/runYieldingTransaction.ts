import { sql } from 'drizzle-orm';
import type { Database } from '@/types/storage.types';

/**
 * Runs `write` in one transaction, which stays open while `write` yields. Nothing else writes during a restore, since
 * the progress dialog blocks the screen and `photoFileLock` the background jobs.
 */
export const runYieldingTransaction = async (database: Database, write: () => Promise<void>): Promise<void> => {
  database.run(sql`begin`);
  try {
    await write();
    database.run(sql`commit`);
  } catch (error) {
    database.run(sql`rollback`);
    throw error;
  }
};

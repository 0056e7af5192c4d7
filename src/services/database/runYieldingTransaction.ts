import { sql } from 'drizzle-orm';
import type { Database } from '@/types/storage.types';

const rollBackTransaction = (database: Database): void => {
  try {
    database.run(sql`rollback`);
  } catch {
    // SQLite has already rolled back after an error such as a full disk, and that error is the one to report.
  }
};

/** Runs `write` in one transaction, which stays open while `write` yields. Nothing else may write until it settles. */
export const runYieldingTransaction = async (database: Database, write: () => Promise<void>): Promise<void> => {
  database.run(sql`begin`);
  try {
    await write();
    database.run(sql`commit`);
  } catch (error) {
    rollBackTransaction(database);
    throw error;
  }
};

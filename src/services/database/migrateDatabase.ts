import { sql } from 'drizzle-orm';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import type { Database } from '@/types/storage.types';
import migrations from './migrations/migrations';

/** Configures the connection and applies pending migrations in one transaction. */
export const migrateDatabase = async (database: Database): Promise<void> => {
  // This pragma returns a row. `all` steps the statement to completion, whereas `run` would leave it in progress.
  database.all(sql`PRAGMA journal_mode = WAL`);
  database.run(sql`PRAGMA foreign_keys = ON`);
  // The migrator is typed for expo-sqlite, but uses only what every synchronous driver provides.
  await migrate(database as Parameters<typeof migrate>[0], migrations);
};

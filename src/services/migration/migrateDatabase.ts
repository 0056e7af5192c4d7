import { sql } from 'drizzle-orm';
import bundle from '@/services/database/migrations/migrations';
import { refreshPointStates } from '@/services/database/refreshPointStates';
import { runYieldingTransaction } from '@/services/database/runYieldingTransaction';
import { createTriggers, dropTriggers } from '@/services/database/triggers';
import type { Database } from '@/types/storage.types';
import type { TaskControl } from '@/types/task.types';
import { createProgressReporter, createStageReporter, type ProgressReporter } from '@/utils/createProgressReporter';
import { copyVersion1Rows } from './version1/copyVersion1Rows';

/** The number of migrations that a current database has had. */
export const DATABASE_VERSION = bundle.journal.entries.length;

/** The work that follows the SQL of a migration, by the migration's tag. */
const DATA_STEPS: Record<string, (database: Database, reportProgress: ProgressReporter) => Promise<void>> = {
  '0001_surveys': copyVersion1Rows,
};

/** Returns 0 for an empty database. Drizzle's migrator defined the table, but cannot run a data step. */
export const readDatabaseVersion = (database: Database): number =>
  database.all(sql`select 1 from sqlite_master where name = '__drizzle_migrations'`).length === 0
    ? 0
    : database.all(sql`select 1 from __drizzle_migrations`).length;

/** Runs the SQL that takes a database to `version` from the one before, and returns the migration's tag. */
export const applyMigrationSql = (database: Database, version: number): string => {
  const entry = bundle.journal.entries[version - 1];
  const source = Object.values<string>(bundle.migrations)[version - 1];
  if (!entry || source === undefined) throw new Error(`Migration not found: version=${version}`);

  database.run(
    sql`create table if not exists __drizzle_migrations (id SERIAL PRIMARY KEY, hash text NOT NULL, created_at numeric)`,
  );
  // A backup omits some SQL indexes, and Drizzle generates an unconditional DROP INDEX.
  const statements = source.replace(/^DROP INDEX `/gm, 'DROP INDEX IF EXISTS `').split('--> statement-breakpoint');
  for (const statement of statements) database.run(sql.raw(statement));
  database.run(sql`insert into __drizzle_migrations (hash, created_at) values ('', ${entry.when})`);
  return entry.tag;
};

const applyPendingMigrations = async (database: Database, reportProgress: ProgressReporter): Promise<void> => {
  const initialVersion = readDatabaseVersion(database);
  dropTriggers(database);
  for (let version = initialVersion + 1; version <= DATABASE_VERSION; version += 1) {
    await DATA_STEPS[applyMigrationSql(database, version)]?.(database, createStageReporter(reportProgress, 0, 2));
  }

  // The remaining steps use the current schema, so they follow every migration.
  if (initialVersion === 1) {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- The naming code must not load at every start-up.
    const delivery = require('./version1/recordDeliveredFiles') as typeof import('./version1/recordDeliveredFiles');
    await delivery.recordDeliveredFiles(database, createStageReporter(reportProgress, 1, 2));
  }
  refreshPointStates(database);
  createTriggers(database);
  const [violation] = database.all<{ table: string; parent: string }>(sql`PRAGMA foreign_key_check`);
  if (violation) throw new Error(`Foreign key violation: table=${violation.table}, parent=${violation.parent}`);
};

/**
 * Applies the pending migrations and their checks in one transaction, so a failure or a kill leaves the database as it
 * was. Nothing else may use the connection meanwhile. `onProgress` is called only if there are rows to convert.
 */
export const upgradeSchema = async (database: Database, control: Partial<TaskControl> = {}): Promise<void> => {
  const version = readDatabaseVersion(database);
  if (version > DATABASE_VERSION) throw new Error(`Database is newer than the app: version=${version}`);
  if (version === DATABASE_VERSION) return;

  // Dropping a table would otherwise cascade to its children. This pragma has no effect inside a transaction.
  database.run(sql`PRAGMA foreign_keys = OFF`);
  await runYieldingTransaction(database, () => applyPendingMigrations(database, createProgressReporter(control)));
};

/** Brings the app's database to the current version and configures its connection. */
export const migrateDatabase = async (database: Database, control?: Partial<TaskControl>): Promise<void> => {
  // This pragma returns a row. `all` steps the statement to completion, whereas `run` would leave it in progress.
  database.all(sql`PRAGMA journal_mode = WAL`);
  // In KiB. With the default of 2 MB, a bulk write spills its pages to the log and reads them back.
  database.run(sql`PRAGMA cache_size = -16000`);
  await upgradeSchema(database, control);
  database.run(sql`PRAGMA foreign_keys = ON`);
};

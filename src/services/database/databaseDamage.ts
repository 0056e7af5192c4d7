import { sql } from 'drizzle-orm';
import type { CoreServices } from '@/services/createServices';
import type { Database } from '@/types/storage.types';
import { matchesErrorChain } from '@/utils/errors';

// The texts of SQLITE_CORRUPT and SQLITE_NOTADB. The drivers have no common error code, and SQLite does not localize.
const CORRUPTION_PATTERN =
  /disk image is malformed|malformed database schema|file is not a database|unsupported file format/;

export const isCorruptionError = (error: unknown): boolean => matchesErrorChain(error, CORRUPTION_PATTERN);

/** The check reads the whole file, so it runs at most once on a damaged one. */
const damagedDatabases = new WeakSet<Database>();

const passesIntegrityCheck = (database: Database): boolean => {
  try {
    return database.all<{ integrity_check: string }>(sql`PRAGMA main.integrity_check(1)`)[0]?.integrity_check === 'ok';
  } catch (error) {
    return !isCorruptionError(error);
  }
};

/** Returns whether `error` comes from the app's own database, and not from an index, a map or an imported file. */
export const isDatabaseDamaged = (database: Database, error: unknown): boolean => {
  if (!isCorruptionError(error)) return false;
  if (!damagedDatabases.has(database) && !passesIntegrityCheck(database)) damagedDatabases.add(database);
  return damagedDatabases.has(database);
};

/** Has the app offer a rebuild if `error` comes from a damaged database. Returns whether it does. */
export const reportDatabaseDamage = (
  { database, databaseDamage }: CoreServices,
  error: unknown,
  origin: 'action' | 'background',
): boolean => {
  const isDamaged = isDatabaseDamaged(database, error);
  if (isDamaged) databaseDamage.emit(origin);
  return isDamaged;
};

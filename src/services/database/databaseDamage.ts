import { sql } from 'drizzle-orm';
import type { Database } from '@/types/storage.types';
import { matchesErrorChain } from '@/utils/errors';

// The texts of SQLITE_CORRUPT and SQLITE_NOTADB. The drivers have no common error code, and SQLite does not localize.
const CORRUPTION_PATTERN =
  /disk image is malformed|malformed database schema|file is not a database|unsupported file format/;

export const isCorruptionError = (error: unknown): boolean => matchesErrorChain(error, CORRUPTION_PATTERN);

/** Returns whether `error` comes from the app's own database, and not from an index, a map or an imported file. */
export const isDatabaseDamaged = (database: Database, error: unknown): boolean => {
  if (!isCorruptionError(error)) return false;
  try {
    return database.all<{ integrity_check: string }>(sql`PRAGMA main.integrity_check(1)`)[0]?.integrity_check !== 'ok';
  } catch (checkError) {
    return isCorruptionError(checkError);
  }
};

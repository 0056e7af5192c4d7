import { drizzle } from 'drizzle-orm/expo-sqlite';
import {
  openDatabaseSync,
  type SQLiteBindValue,
  type SQLiteDatabase,
  type SQLiteExecuteSyncResult,
  type SQLiteStatement,
} from 'expo-sqlite';
import type { Database, DatabaseFile, SqlRow } from '@/types/storage.types';
import { createParentDirectory, resolveFile } from './deviceFileStorage';

type ExecuteMethod = 'executeSync' | 'executeForRawResultSync';
type BufferedResult = Pick<
  SQLiteExecuteSyncResult<unknown>,
  'changes' | 'lastInsertRowId' | 'getAllSync' | 'getFirstSync'
>;
/** The members of `SQLiteStatement` that Drizzle's driver calls. */
type DriverStatement = Record<ExecuteMethod, (parameters: SQLiteBindValue[]) => BufferedResult>;

const EMPTY_RESULT: BufferedResult = { changes: 0, lastInsertRowId: 0, getAllSync: () => [], getFirstSync: () => null };

// iOS binds text as a C string, which would drop everything after a NUL.
const removeNulCharacters = (value: SQLiteBindValue): SQLiteBindValue =>
  typeof value === 'string' ? value.replace(/\0/g, '') : value;

/** Drizzle never finalizes a statement and garbage collection does not either, so each execution finalizes its own. */
const createDriverStatement = (connection: SQLiteDatabase, source: string): DriverStatement => {
  const executeStatement = (method: ExecuteMethod, parameters: SQLiteBindValue[]): BufferedResult => {
    // SQLite rolls back by itself on a full disk. A second rollback would fail and replace the original error.
    if (/^rollback$/i.test(source) && !connection.isInTransactionSync()) return EMPTY_RESULT;

    const statement: DriverStatement & Pick<SQLiteStatement, 'finalizeSync'> = connection.prepareSync(source);
    try {
      const result = statement[method](parameters.map(removeNulCharacters));
      const rows = result.getAllSync();
      const { changes, lastInsertRowId } = result;
      return { changes, lastInsertRowId, getAllSync: () => rows, getFirstSync: () => rows[0] };
    } finally {
      statement.finalizeSync();
    }
  };

  return {
    executeSync: (parameters) => executeStatement('executeSync', parameters),
    executeForRawResultSync: (parameters) => executeStatement('executeForRawResultSync', parameters),
  };
};

const wrapConnection = (connection: SQLiteDatabase): Database => {
  const client = { prepareSync: (source: string) => createDriverStatement(connection, source) };
  return drizzle(client as SQLiteDatabase);
};

export const openDeviceDatabase = (): Database => wrapConnection(openDatabaseSync('jalon.db'));

export const openDeviceDatabaseFile = (path: string): DatabaseFile => {
  const file = createParentDirectory(resolveFile(path));
  const connection = openDatabaseSync(file.name, { useNewConnection: true }, file.parentDirectory.uri);
  return {
    database: wrapConnection(connection),
    // expo-sqlite converts a URI to a path when it opens a file, but SQLite's ATTACH does not.
    sqlitePath: decodeURIComponent(new URL(file.uri).pathname),
    queryRows: (source) => connection.getAllAsync<SqlRow>(source),
    close: () => connection.closeSync(),
  };
};

import { drizzle } from 'drizzle-orm/expo-sqlite';
import { File } from 'expo-file-system';
import {
  defaultDatabaseDirectory,
  openDatabaseSync,
  type SQLiteBindValue,
  type SQLiteDatabase,
  type SQLiteExecuteSyncResult,
  type SQLiteStatement,
} from 'expo-sqlite';
import type { Database, DatabaseFile, SqlRow } from '@/types/storage.types';
import { matchesErrorChain } from '@/utils/errors';
import { createParentDirectory, resolveFile } from './deviceFileStorage';

type ExecuteMethod = 'executeSync' | 'executeForRawResultSync';
type BufferedResult = Pick<
  SQLiteExecuteSyncResult<unknown>,
  'changes' | 'lastInsertRowId' | 'getAllSync' | 'getFirstSync'
>;
/** The members of `SQLiteStatement` that Drizzle's driver calls. */
type DriverStatement = Record<ExecuteMethod, (parameters: SQLiteBindValue[]) => BufferedResult>;

const DATABASE_NAME = 'jalon.db';
const EMPTY_RESULT: BufferedResult = { changes: 0, lastInsertRowId: 0, getAllSync: () => [], getFirstSync: () => null };

// SQLite receives a script, and on iOS any text, as a C string, which would drop everything after a NUL.
const removeNulCharacters = (text: string): string => text.replace(/\0/g, '');

/** Drizzle never finalizes a statement and garbage collection does not either, so each execution finalizes its own. */
const createDriverStatement = (connection: SQLiteDatabase, source: string): DriverStatement => {
  const executeStatement = (method: ExecuteMethod, parameters: SQLiteBindValue[]): BufferedResult => {
    // SQLite rolls back by itself on a full disk. A second rollback would fail and replace the original error.
    if (/^rollback$/i.test(source) && !connection.isInTransactionSync()) return EMPTY_RESULT;

    const statement: DriverStatement & Pick<SQLiteStatement, 'finalizeSync'> = connection.prepareSync(source);
    try {
      const values = parameters.map((value) => (typeof value === 'string' ? removeNulCharacters(value) : value));
      const result = statement[method](values);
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

// expo-sqlite counts the references to a cached connection, so each one that was opened has to be closed.
const appConnections: SQLiteDatabase[] = [];

export const openDeviceDatabase = (): Database => {
  const connection = openDatabaseSync(DATABASE_NAME);
  appConnections.push(connection);
  return wrapConnection(connection);
};

/** `sqlite3_exec` holds the connection's mutex, so no other statement runs until the script commits or fails. */
export const runDeviceTransaction = async (statements: string[]): Promise<void> => {
  const [connection] = appConnections;
  if (!connection) throw new Error(`Database is not open: name=${DATABASE_NAME}`);
  try {
    await connection.execAsync(removeNulCharacters(['begin', ...statements, 'commit'].join(';\n')));
  } catch (error) {
    // The other thread started during a synchronous transaction. Its `begin` failed, so nothing has run.
    if (matchesErrorChain(error, /transaction within a transaction/)) return runDeviceTransaction(statements);
    if (connection.isInTransactionSync()) connection.execSync('rollback');
    throw error;
  }
};

export const moveDeviceDatabase = async (targetPath: string): Promise<void> => {
  appConnections.splice(0).forEach((connection) => connection.closeSync());
  // Closing leaves the write-ahead log if it cannot apply it. The database moves last, since that starts the rebuild.
  for (const suffix of ['-shm', '-wal', '']) {
    const file = new File(`file://${defaultDatabaseDirectory}`, DATABASE_NAME + suffix);
    if (file.exists) await file.move(createParentDirectory(resolveFile(targetPath + suffix)), { overwrite: true });
  }
};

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

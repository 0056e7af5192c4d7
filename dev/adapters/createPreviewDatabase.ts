import { drizzle } from 'drizzle-orm/sql-js';
import { createStore, get } from 'idb-keyval';
import type { Database as SqlJsDatabase, SqlJsStatic } from 'sql.js';
import type { ServiceAdapters } from '@/types/adapters.types';
import type { Database, FileStorage } from '@/types/storage.types';
import { createStoreWriter } from './createStoreWriter';
import { runSqlJsTransaction } from './openSqlJsDatabase';

/** Calls `onSave` after each synchronous run of writes. */
const wrapConnection = (connection: SqlJsDatabase, onSave: (bytes: Uint8Array) => void): Database => {
  let isSavePending = false;
  let isInTransaction = false;

  const saveDatabase = (): void => {
    isSavePending = false;
    // export() throws inside a transaction, such as a migration's. The commit schedules another save.
    if (!isInTransaction) onSave(connection.export());
  };

  const logQuery = (query: string): void => {
    if (/^begin\b/i.test(query)) isInTransaction = true;
    if (/^(commit|rollback)$/i.test(query)) isInTransaction = false;
    if (isSavePending || /^\s*(select|with)\b/i.test(query)) return;
    isSavePending = true;
    queueMicrotask(saveDatabase);
  };

  return drizzle(connection, { logger: { logQuery } });
};

/** SQLite in memory, saved to IndexedDB. */
export const createPreviewDatabase = async (
  sqlJs: SqlJsStatic,
  storageName: string,
  fileStorage: FileStorage,
): Promise<Pick<ServiceAdapters, 'openDatabase' | 'runTransactionAsync' | 'moveDatabase'>> => {
  const store = createStore(`${storageName}-database`, 'database');
  const writeEntry = createStoreWriter(store);
  let connection = new sqlJs.Database(await get<Uint8Array>(storageName, store));

  const openDatabase = (): Database => wrapConnection(connection, (bytes) => writeEntry(storageName, bytes));
  return {
    openDatabase,
    runTransactionAsync: (statements) => runSqlJsTransaction(openDatabase(), connection, statements),
    moveDatabase: async (targetPath) => {
      fileStorage.writeFile(targetPath, (await get<Uint8Array>(storageName, store)) ?? '');
      connection = new sqlJs.Database();
      writeEntry(storageName, undefined);
    },
  };
};

import { drizzle } from 'drizzle-orm/sql-js';
import { Asset } from 'expo-asset';
import { createStore, get } from 'idb-keyval';
import initSqlJs, { type SqlJsStatic } from 'sql.js';
import sqliteWasm from 'sql.js/dist/sql-wasm-browser.wasm';
import type { Database, TemporaryDatabase } from '@/types/storage.types';
import { createStoreWriter } from './createStoreWriter';
import { openSqlJsDatabase } from './openSqlJsDatabase';

const loadSqlJs = (): Promise<SqlJsStatic> => initSqlJs({ locateFile: () => Asset.fromModule(sqliteWasm).uri });

export const openPreviewTemporaryDatabase = async (bytes: Uint8Array): Promise<TemporaryDatabase> =>
  openSqlJsDatabase(await loadSqlJs(), bytes);

/** SQLite in memory, saved to IndexedDB after each synchronous run of writes. */
export const createPreviewDatabase = async (storageName: string): Promise<Database> => {
  const sqlJs = await loadSqlJs();
  const store = createStore(`${storageName}-database`, 'database');
  const writeEntry = createStoreWriter(store);
  const connection = new sqlJs.Database(await get<Uint8Array>(storageName, store));
  let isSavePending = false;

  const saveDatabase = (): void => {
    isSavePending = false;
    writeEntry(storageName, connection.export());
    // export() reopens the connection, which resets its pragmas.
    connection.run('PRAGMA foreign_keys = ON');
  };

  const logQuery = (query: string): void => {
    if (isSavePending || /^\s*(select|with)\b/i.test(query)) return;
    isSavePending = true;
    queueMicrotask(saveDatabase);
  };

  return drizzle(connection, { logger: { logQuery } });
};

import { drizzle } from 'drizzle-orm/sql-js';
import { createStore, get } from 'idb-keyval';
import type { SqlJsStatic } from 'sql.js';
import type { Database } from '@/types/storage.types';
import { createStoreWriter } from './createStoreWriter';

/** SQLite in memory, saved to IndexedDB after each synchronous run of writes. */
export const createPreviewDatabase = async (sqlJs: SqlJsStatic, storageName: string): Promise<Database> => {
  const store = createStore(`${storageName}-database`, 'database');
  const writeEntry = createStoreWriter(store);
  const connection = new sqlJs.Database(await get<Uint8Array>(storageName, store));
  let isSavePending = false;
  let isInTransaction = false;

  const hasRows = (query: string): boolean => connection.exec(query).length > 0;

  // export() reopens the connection, which rolls back a transaction, detaches other files and resets the pragmas.
  const saveDatabase = (): void => {
    isSavePending = false;
    if (isInTransaction || hasRows("select 1 from pragma_database_list where name not in ('main', 'temp')")) return;
    const areForeignKeysOn = hasRows('select 1 from pragma_foreign_keys where foreign_keys');
    writeEntry(storageName, connection.export());
    connection.run(`PRAGMA foreign_keys = ${areForeignKeysOn}`);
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

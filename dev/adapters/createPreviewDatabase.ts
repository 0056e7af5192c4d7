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

  const saveDatabase = (): void => {
    isSavePending = false;
    // export() throws inside a transaction, such as a migration's. The commit schedules another save.
    if (!isInTransaction) writeEntry(storageName, connection.export());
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

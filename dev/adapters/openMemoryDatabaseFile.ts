import { drizzle } from 'drizzle-orm/sql-js';
import type { Database as SqlJsDatabase, SqlJsStatic } from 'sql.js';
import type { DatabaseFile } from '@/types/storage.types';
import type { MemoryFileStorage } from './createMemoryFileStorage';
import { querySqlJsRows } from './openSqlJsDatabase';

/** sql.js cannot export a file that is not a database, which SQLite has therefore not changed. */
const exportDatabase = (connection: SqlJsDatabase): Uint8Array | null => {
  try {
    return connection.export();
  } catch {
    return null;
  }
};

/** sql.js works on a copy in its own file system, so `close` writes that copy back to `path`. */
export const openMemoryDatabaseFile = (
  sqlJs: SqlJsStatic,
  fileStorage: MemoryFileStorage,
  path: string,
): DatabaseFile => {
  const connection = new sqlJs.Database(fileStorage.files.get(path)) as SqlJsDatabase & { filename: string };
  return {
    database: drizzle(connection),
    sqlitePath: `/${connection.filename}`,
    queryRows: (source) => querySqlJsRows(connection, source),
    close: () => {
      const bytes = exportDatabase(connection);
      connection.close();
      if (!bytes) return;
      fileStorage.deleteFile(path);
      fileStorage.writeFile(path, bytes);
    },
  };
};

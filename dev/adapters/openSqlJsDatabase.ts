import type { Database as SqlJsDatabase, SqlJsStatic } from 'sql.js';
import type { Database, SqlRow, SqlValue, TemporaryDatabase } from '@/types/storage.types';

export const querySqlJsRows = (connection: SqlJsDatabase, source: string, parameters?: SqlValue[]): Promise<SqlRow[]> =>
  new Promise((resolve) => {
    const statement = connection.prepare(source, parameters);
    const rows: SqlRow[] = [];
    while (statement.step()) rows.push(statement.getAsObject());
    statement.free();
    resolve(rows);
  });

export const openSqlJsDatabase = (sqlJs: SqlJsStatic, bytes: Uint8Array): TemporaryDatabase => {
  const connection = new sqlJs.Database(bytes);
  return {
    queryRows: (source, parameters) => querySqlJsRows(connection, source, parameters),
    close: () => Promise.resolve(connection.close()),
  };
};

/** `database` wraps `connection`. Unlike `prepare`, `exec` accepts a statement that is larger than the stack. */
export const runSqlJsTransaction = (
  database: Database,
  connection: SqlJsDatabase,
  statements: string[],
): Promise<void> =>
  new Promise((resolve) =>
    resolve(database.transaction(() => statements.forEach((source) => connection.exec(source)))),
  );

import type { SqlJsStatic } from 'sql.js';
import type { SqlRow, SqlValue, TemporaryDatabase } from '@/types/storage.types';

export const openSqlJsDatabase = (sqlJs: SqlJsStatic, bytes: Uint8Array): TemporaryDatabase => {
  const connection = new sqlJs.Database(bytes);

  const readRows = (source: string, parameters?: SqlValue[]): SqlRow[] => {
    const statement = connection.prepare(source, parameters);
    const rows: SqlRow[] = [];
    while (statement.step()) rows.push(statement.getAsObject());
    statement.free();
    return rows;
  };

  return {
    queryRows: (source, parameters) => new Promise((resolve) => resolve(readRows(source, parameters))),
    close: () => Promise.resolve(connection.close()),
  };
};

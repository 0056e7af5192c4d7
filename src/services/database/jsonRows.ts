import { sql, type SQL } from 'drizzle-orm';

/** Column values by column name. An object or an array is stored as JSON. */
export type JsonRow = object;

/**
 * Selects `rows`, which all have the same keys, from one bound parameter. Drizzle's builders cost more for each value
 * than SQLite takes to write it, which dominates a write of thousands of rows.
 */
const selectJsonRows = (rows: JsonRow[], columnNames: string[]): SQL => {
  const columns = sql.raw(columnNames.map((name) => `value ->> '${name}' as "${name}"`).join());
  return sql`select ${columns} from json_each(${JSON.stringify(rows)})`;
};

const listColumnNames = (rows: JsonRow[]): string[] => Object.keys(rows[0] ?? { rowid: null });

export const buildBulkInsert = (tableName: string, rows: JsonRow[]): SQL => {
  const columnNames = listColumnNames(rows);
  const columns = sql.raw(columnNames.map((name) => `"${name}"`).join());
  return sql`insert into ${sql.identifier(tableName)} (${columns}) ${selectJsonRows(rows, columnNames)}`;
};

/** Each of `rows`, which must not be empty, has the `id` of a row and its new values. */
export const buildBulkUpdate = (tableName: string, rows: { id: string }[]): SQL => {
  const table = sql.identifier(tableName);
  const columnNames = listColumnNames(rows);
  const assignments = columnNames.filter((name) => name !== 'id').map((name) => `"${name}" = source."${name}"`);
  return sql`update ${table} set ${sql.raw(assignments.join())}
    from (${selectJsonRows(rows, columnNames)}) source where ${table}.id = source.id`;
};

import { sql, type SQL } from 'drizzle-orm';

/** Column values by column name. An object or an array is stored as JSON. */
export type JsonRow = object;

const NO_OPERATION = sql`select 1 where false`;

/**
 * Selects `rows`, which all have the same keys, from one parameter. Drizzle's builders cost more for each value than
 * SQLite takes to write it, which dominates a write of thousands of rows.
 */
const selectJsonRows = (rows: JsonRow[], columnNames: string[]): SQL => {
  const columns = sql.raw(columnNames.map((name) => `value ->> '${name}' as "${name}"`).join());
  return sql`select ${columns} from json_each(${JSON.stringify(rows)})`;
};

export const buildBulkInsert = (tableName: string, rows: JsonRow[]): SQL => {
  if (!rows[0]) return NO_OPERATION;
  const columnNames = Object.keys(rows[0]);
  const columns = sql.raw(columnNames.map((name) => `"${name}"`).join());
  return sql`insert into ${sql.identifier(tableName)} (${columns}) ${selectJsonRows(rows, columnNames)}`;
};

/** Each of `rows` has the `id` of a row and its new values. */
export const buildBulkUpdate = (tableName: string, rows: { id: string }[]): SQL => {
  if (!rows[0]) return NO_OPERATION;
  const table = sql.identifier(tableName);
  const columnNames = Object.keys(rows[0]);
  const assignments = columnNames.filter((name) => name !== 'id').map((name) => `"${name}" = source."${name}"`);
  return sql`update ${table} set ${sql.raw(assignments.join())}
    from (${selectJsonRows(rows, columnNames)}) source where ${table}.id = source.id`;
};

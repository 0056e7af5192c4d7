import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** Like `inArray`, with one bound parameter, so that `values` is not subject to SQLite's parameter limit. */
export const isInList = (column: SQLWrapper, values: (string | null)[]): SQL =>
  sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;

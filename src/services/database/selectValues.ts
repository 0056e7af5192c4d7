import { sql, type SQL } from 'drizzle-orm';
import type { Database } from '@/types/storage.types';

/** Returns the column `value` of `query`. One JSON text crosses the bridge faster than many rows. */
export const selectValues = <Value = string>(database: Database, query: SQL): Value[] => {
  const [row] = database.all<{ json: string }>(sql`select json_group_array(value) as json from (${query})`);
  return JSON.parse(row?.json ?? '[]') as Value[];
};

/** Like `selectValues`, for a `query` whose column `value` is JSON text. */
export const selectJsonValues = <Value>(database: Database, query: SQL): Value[] => {
  const [row] = database.all<{ elements: string | null }>(sql`select group_concat(value) as elements from (${query})`);
  return JSON.parse(`[${row?.elements ?? ''}]`) as Value[];
};

export const countRows = (database: Database, rowSource: SQL): number =>
  selectValues<number>(database, sql`select count(*) as value from ${rowSource}`)[0] ?? 0;

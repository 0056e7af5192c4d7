import type { SQLiteInsertValue, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Database } from '@/types/storage.types';

const ROWS_PER_STATEMENT = 100;

/** Inserts `rows` in statements that stay under SQLite's parameter limit. Runs inside the caller's transaction. */
export const insertRows = <Table extends SQLiteTable>(
  transaction: Database,
  table: Table,
  rows: SQLiteInsertValue<Table>[],
): void => {
  for (let offset = 0; offset < rows.length; offset += ROWS_PER_STATEMENT) {
    transaction
      .insert(table)
      .values(rows.slice(offset, offset + ROWS_PER_STATEMENT))
      .run();
  }
};

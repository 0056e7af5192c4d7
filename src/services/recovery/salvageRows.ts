import { sql, type SQL } from 'drizzle-orm';
import { getTableConfig } from 'drizzle-orm/sqlite-core';
import { isCorruptionError } from '@/services/database/databaseDamage';
import * as schema from '@/services/database/schema';
import { applyMigrationSql, readDatabaseVersion, upgradeSchema } from '@/services/migration/migrateDatabase';
import type { Database, DatabaseFile } from '@/types/storage.types';
import type { ProgressReporter } from '@/utils/createProgressReporter';

const ROWS_PER_BATCH = 200;

/** The new database has its own identity and log, since it may lack rows that the damaged one had. */
const SKIPPED_TABLE_NAMES = ['__drizzle_migrations', 'sqlite_sequence', 'replica', 'rowChanges'];

const JSON_COLUMN_NAMES = new Set(
  Object.values(schema)
    .flatMap((table) => getTableConfig(table).columns)
    .filter(({ dataType }) => dataType === 'json')
    .map(({ name }) => name),
);

/** Returns null if `read` meets a damaged page. */
const attemptRead = <Result>(read: () => Result): Result | null => {
  try {
    return read();
  } catch (error) {
    if (isCorruptionError(error)) return null;
    throw error;
  }
};

const salvageTable = async (database: Database, tableName: string, reportProgress: ProgressReporter): Promise<void> => {
  const table = sql.identifier(tableName);
  const columnNames = database
    .all<{ name: string }>(sql`select name from pragma_table_info(${tableName}, 'main')`)
    .map(({ name }) => name);
  const jsonRules = columnNames
    .filter((name) => JSON_COLUMN_NAMES.has(name))
    .map((name) => ` and json_valid("${name}") is not false`);
  const copyRows = (condition: SQL): boolean =>
    attemptRead(() => {
      database.run(sql`
        insert or ignore into main.${table} select * from damaged.${table}
        where ${condition} ${sql.raw(jsonRules.join(''))}`);
      return true;
    }) ?? false;
  const copyBatch = (firstRowid: number): boolean =>
    copyRows(sql`rowid >= ${firstRowid} and rowid < ${firstRowid + ROWS_PER_BATCH}`);

  const lastRowid = attemptRead(
    () => database.all<{ id: number | null }>(sql`select max(rowid) as id from damaged.${table}`)[0]?.id ?? 0,
  );
  for (let firstRowid = 1; firstRowid <= (lastRowid ?? Infinity); firstRowid += ROWS_PER_BATCH) {
    await reportProgress(firstRowid / (lastRowid ?? Infinity));
    if (copyBatch(firstRowid)) continue;

    for (let offset = 0; offset < ROWS_PER_BATCH; offset += 1) copyRows(sql`rowid = ${firstRowid + offset}`);
    // The last page is unreadable, so every later batch would fail too.
    if (lastRowid === null && !copyBatch(firstRowid + ROWS_PER_BATCH)) return;
  }
};

/** Applies the delete action of each foreign key whose parent row is lost. A photo stays, and gets a blank survey later. */
const removeDanglingReferences = (database: Database): void => {
  for (;;) {
    const violations = database.all<{ tableName: string; rowId: number; columnName: string; action: string }>(sql`
      select violation."table" as tableName, violation.rowid as rowId, "from" as columnName, on_delete as action
      from pragma_foreign_key_check violation join pragma_foreign_key_list(violation."table") on id = fkid
      where violation."table" <> 'photos'`);
    if (violations.length === 0) return;
    for (const { tableName, rowId, columnName, action } of violations) {
      const table = sql.identifier(tableName);
      const statement =
        action === 'SET NULL'
          ? sql`update ${table} set ${sql.identifier(columnName)} = null`
          : sql`delete from ${table}`;
      database.run(sql`${statement} where rowid = ${rowId}`);
    }
  }
};

/** Copies every readable row of `damagedFile` into the new `database`. It can be repeated after an interruption. */
export const salvageRows = async (
  database: Database,
  damagedFile: DatabaseFile,
  reportProgress: ProgressReporter,
): Promise<void> => {
  const version = attemptRead(() => readDatabaseVersion(damagedFile.database));
  if (version === 1 && readDatabaseVersion(database) === 0)
    database.transaction((transaction) => applyMigrationSql(transaction, 1));
  if (version !== 1) await upgradeSchema(database);
  if (version !== readDatabaseVersion(database)) return;

  const tables = database.all<{ name: string }>(
    sql`select name from sqlite_master where type = 'table' and name not in ${SKIPPED_TABLE_NAMES}`,
  );
  database.run(sql`PRAGMA foreign_keys = OFF`);
  database.run(sql`attach ${damagedFile.sqlitePath} as damaged`);
  try {
    for (const [index, { name }] of tables.entries()) {
      await salvageTable(database, name, (fraction) => reportProgress((index + fraction) / tables.length));
    }
  } finally {
    database.run(sql`detach damaged`);
  }
  database.transaction(removeDanglingReferences);
};

import { sql, type SQL } from 'drizzle-orm';
import { getVersionedTable } from '@/services/backupIndex/backupTables';
import { buildEqualityTest, buildRowPairs, copyRows } from '@/services/backupIndex/mergeSql';
import { isInList } from '@/services/database/conditions';
import { selectValues } from '@/services/database/selectValues';
import type { Database } from '@/types/storage.types';
import { isCopied, isResolvedConflict, listRowKeys, selectRowKeys, type PlannedRow } from './plannedRows';

/** Gives each row a version that descends from its own and from the backup's, so that neither wins over it later. */
const advanceVersions = (transaction: Database, tableName: string, rowKeys: string[]): void => {
  if (rowKeys.length === 0) return;
  const table = sql.identifier(tableName);
  transaction.run(sql`
    insert or replace into main.rowChanges (tableName, rowKey, isDeleted)
    select ${tableName}, value, false from json_each(${JSON.stringify(rowKeys)})`);
  transaction.run(sql`
    update main.${table} as target set versionVector = (
      select json_group_object(key, latestRevision) from (
        select key, max(value) as latestRevision from (
          select key, value from json_each(target.versionVector)
          union all select key, value from json_each((select versionVector from backup.${table} where id = target.id))
          union all select replica.id, revision from main.replica, main.rowChanges
            where tableName = ${tableName} and rowKey = target.id
        ) group by key))
    where ${isInList(sql`target.id`, rowKeys)}`);
};

/** Applies `rows` to a versioned table of the phone. Runs inside a transaction. The caller takes them off the plan. */
export const writePlannedRows = (
  transaction: Database,
  tableName: string,
  rows: PlannedRow[],
  overrides: Record<string, SQL> = {},
): void => {
  if (rows.length === 0) return;
  const removedKeys = listRowKeys(rows.filter(({ action }) => action === 'remove'));
  if (removedKeys.length > 0) {
    transaction.run(sql`delete from main.${sql.identifier(tableName)} where ${isInList(sql`id`, removedKeys)}`);
  }

  const isCopiedRow = sql`source.id in ${selectRowKeys(rows.filter(isCopied))}`;
  copyRows(transaction, 'backup', tableName, isCopiedRow, overrides);
  const overriddenColumns = getVersionedTable(tableName).contentColumns.filter((name) => name in overrides);
  const overriddenKeys = selectValues(
    transaction,
    sql`select source.id as value from ${buildRowPairs('backup', tableName)}
      where ${isCopiedRow} and not ${buildEqualityTest(['id', ...overriddenColumns])}`,
  );
  advanceVersions(transaction, tableName, [...overriddenKeys, ...listRowKeys(rows.filter(isResolvedConflict))]);
};

import { sql, type SQL } from 'drizzle-orm';
import { buildRowPairs } from '@/services/backupIndex/mergeSql';
import { isInList } from '@/services/database/conditions';
import { selectJsonValues } from '@/services/database/selectValues';
import type { RestoreChoices } from '@/types/restore.types';
import type { Database } from '@/types/storage.types';

// The plan is a table of the staged index, so that it never passes through JavaScript as a whole.

/** `resolvePlan` turns each `conflict` into `takeBackup` or `keepPhone`. `files` restores a photo's files but not its row. */
type RowAction = 'add' | 'update' | 'remove' | 'conflict' | 'takeBackup' | 'keepPhone' | 'files';

export interface PlannedRow {
  rowid: number;
  rowKey: string;
  action: RowAction;
  /** Null unless the row belongs to an optional group. */
  groupKey: string | null;
}

/** Values of `tableName` for work other than copying a row. */
export const PLAN_LISTS = {
  /** Photos of the phone that have a missing or damaged file. */
  damagedFiles: 'damagedFiles',
  /** Photos whose full-size images were removed by Free up space. */
  freedImages: 'freedImages',
  /** Discarded surveys that a backup held as saved. */
  deletedSurveys: 'deletedSurveys',
} as const;

export const TEMPLATES_GROUP_KEY = 'deleted/templates';

export const createPlanTable = (database: Database): void => {
  database.run(sql`drop table if exists backup.plannedRows`);
  database.run(sql`
    create table backup.plannedRows (
      tableName text, rowKey text, action text, groupKey text, sizeBytes integer default 0,
      primary key (tableName, rowKey))`);
  database.run(sql`create index backup.plannedRowsByTable on plannedRows (tableName)`);
};

/** Drops the groups that the user has left out, and gives each conflict its outcome. */
export const resolvePlan = (database: Database, { groupKeys, backupConflictKeys }: RestoreChoices): void => {
  database.run(
    sql`delete from backup.plannedRows where groupKey is not null and not ${isInList(sql`groupKey`, groupKeys)}`,
  );
  database.run(sql`
    update backup.plannedRows
    set action = iif(${isInList(sql`tableName || '/' || rowKey`, backupConflictKeys)}, 'takeBackup', 'keepPhone')
    where action = 'conflict'`);
  database.run(sql`
    insert or ignore into backup.plannedRows (tableName, rowKey, action)
    select 'photos', rowKey, 'files' from backup.plannedRows
    where tableName in ${[PLAN_LISTS.damagedFiles, PLAN_LISTS.freedImages]}`);
};

/** In the backup's order. A negative `limit` means none. */
export const listPlannedRows = (database: Database, tableName: string, condition: SQL, limit = -1): PlannedRow[] =>
  selectJsonValues(
    database,
    sql`select json_object('rowid', rowid, 'rowKey', rowKey, 'action', action, 'groupKey', groupKey) as value
      from backup.plannedRows where tableName = ${tableName} and ${condition}
      order by ${limit < 0 ? sql`+rowid` : sql`rowid`} limit ${limit}`,
  );

const listRowids = (rows: PlannedRow[]): string => rows.map(({ rowid }) => rowid).join();

/** Selects the keys of `rows`. A batch names its rows in many statements, and a rowid is much shorter than a key. */
export const selectRowKeys = (rows: PlannedRow[]): SQL =>
  sql.raw(`(select rowKey from backup.plannedRows where rowid in (${listRowids(rows)}))`);

export const deletePlannedRows = (database: Database, rows: PlannedRow[]): void => {
  database.run(sql.raw(`delete from backup.plannedRows where rowid in (${listRowids(rows)})`));
};

/** Plans an `add` for each `source` row that matches `condition`, and that neither the phone nor the plan has. */
export const planAbsentRows = (database: Database, tableName: string, condition: SQL): PlannedRow[] =>
  database.all(sql`
    insert or ignore into backup.plannedRows (tableName, rowKey, action)
    select ${tableName}, source.id, 'add' from ${buildRowPairs('backup', tableName)} where ${condition} and target.id is null
    returning rowid, rowKey, action, groupKey`);

/** Tests whether the plan has yet to write the row of `rowKey`. */
export const buildPendingTest = (tableName: string, rowKey: SQL): SQL =>
  sql`exists (select 1 from backup.plannedRows where tableName = ${tableName} and rowKey = ${rowKey} and action <> 'files')`;

export const listRowKeys = (rows: PlannedRow[]): string[] => rows.map(({ rowKey }) => rowKey);

export const isResolvedConflict = ({ action }: PlannedRow): boolean =>
  action === 'takeBackup' || action === 'keepPhone';

export const isAdded = ({ action }: PlannedRow): boolean => action === 'add';

/** Returns whether the backup's row takes the place of one of the phone. */
export const isReplaced = ({ action }: PlannedRow): boolean => action === 'update' || action === 'takeBackup';

export const isCopied = (row: PlannedRow): boolean => isAdded(row) || isReplaced(row);

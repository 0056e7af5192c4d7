import { sql, type SQL } from 'drizzle-orm';
import type { VersionedTable } from '@/services/database/versionedTables';
import type { Database } from '@/types/storage.types';
import { getTableShape } from './backupTables';

// The index is attached to the app's connection as `backup`. In these statements, `source` is the row that may be
// copied, and `target` the row with the same key in the other database. They interpolate only names of the schema.

export type SchemaName = 'main' | 'backup';

/** A long loop awaits this between two statements. It yields to the event loop, and rejects after a cancellation. */
export type BatchCallback = () => Promise<void>;

const ROWS_PER_BATCH = 250;

export const getOtherSchema = (schemaName: SchemaName): SchemaName => (schemaName === 'main' ? 'backup' : 'main');

const listColumns = (columnNames: string[], alias: string): string =>
  columnNames.map((name) => `${alias}."${name}"`).join();

export const buildEqualityTest = (columnNames: string[]): SQL =>
  sql.raw(`((${listColumns(columnNames, 'source')}) is (${listColumns(columnNames, 'target')}))`);

/** A `from` clause that gives each `source` row of `sourceSchema` its `target`, whose columns are null if it is absent. */
export const buildRowPairs = (sourceSchema: SchemaName, tableName: string): SQL => {
  const { keyNames } = getTableShape(tableName);
  return sql.raw(`${sourceSchema}.${tableName} source left join ${getOtherSchema(sourceSchema)}.${tableName} target
    on (${listColumns(keyNames, 'target')}) = (${listColumns(keyNames, 'source')})`);
};

/** Tests whether the version vector of the row `alias` has an edit that the one of `otherAlias` lacks. */
export const buildUnseenEditTest = (alias: string, otherAlias: string): SQL =>
  sql.raw(`exists (select 1 from json_each(${alias}.versionVector) edit where not exists (
    select 1 from json_each(${otherAlias}.versionVector) seen where seen.key = edit.key and seen.value >= edit.value))`);

/** How `source` relates to `target`. Rows that are `equivalent` have the same content, and neither is newer. */
export type RowRelation = 'absent' | 'newer' | 'older' | 'equivalent' | 'conflict';

/** Evaluates to a `RowRelation`. */
export const buildRowRelation = ({ tableName, keyColumn, contentColumns }: VersionedTable): SQL => {
  const hasEqualContent = buildEqualityTest(contentColumns);
  const hasSourceEdit = buildUnseenEditTest('source', 'target');
  const hasTargetEdit = buildUnseenEditTest('target', 'source');
  // A template that takes the name of a deleted one takes its id too, but starts a new version vector.
  const hasCommonOrigin = tableName === 'templates' ? buildEqualityTest(['createdAt']) : sql`true`;
  return sql`case
    when target.${sql.identifier(keyColumn)} is null then 'absent'
    when source.versionVector = target.versionVector and ${hasEqualContent} then 'equivalent'
    when target.versionVector = '{}' then 'newer'
    when ${hasCommonOrigin} and ${hasSourceEdit} <> ${hasTargetEdit} then iif(${hasSourceEdit}, 'newer', 'older')
    else iif(${hasEqualContent}, 'equivalent', 'conflict') end`;
};

/** Inserts or updates the `target` of each `source` row that matches `condition`. `overrides` replace column values. */
export const copyRows = (
  database: Database,
  sourceSchema: SchemaName,
  tableName: string,
  condition: SQL,
  overrides: Record<string, SQL> = {},
): void => {
  const { columnNames, keyNames } = getTableShape(tableName);
  const values = columnNames.map((name) => overrides[name] ?? sql.raw(`source."${name}"`));
  const assignments = columnNames
    .filter((name) => !keyNames.includes(name))
    .map((name) => `"${name}" = excluded."${name}"`);
  const target = `${getOtherSchema(sourceSchema)}.${tableName} (${columnNames.map((name) => `"${name}"`).join()})`;
  // The order of insertion decides between two photos of one step.
  database.run(sql`
    insert into ${sql.raw(target)}
    select ${sql.join(values, sql`,`)} from ${buildRowPairs(sourceSchema, tableName)} where ${condition}
    order by source.rowid
    on conflict (${sql.raw(keyNames.join())}) do update set ${sql.raw(assignments.join())}`);
};

/** Calls `processBatch` with conditions on `source.rowid` that together cover `qualifiedTableName`. */
export const forEachRowBatch = async (
  database: Database,
  qualifiedTableName: string,
  onBatchEnd: BatchCallback,
  processBatch: (isInBatch: SQL) => Promise<void> | void,
): Promise<void> => {
  for (let endRowid = Number.MIN_SAFE_INTEGER; ;) {
    const [firstRow] = database.all<{ rowid: number }>(
      sql.raw(`select rowid from ${qualifiedTableName} where rowid >= ${endRowid} order by rowid limit 1`),
    );
    if (!firstRow) return;
    endRowid = firstRow.rowid + ROWS_PER_BATCH;
    if (!Number.isSafeInteger(endRowid)) throw new Error(`Invalid rowid: table=${qualifiedTableName}`);
    await processBatch(sql.raw(`(source.rowid >= ${firstRow.rowid} and source.rowid < ${endRowid})`));
    await onBatchEnd();
  }
};

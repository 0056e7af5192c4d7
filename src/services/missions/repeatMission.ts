import { sql, type SQL } from 'drizzle-orm';
import { v4 as createUuid } from 'uuid';
import type { Services } from '@/services/createServices';
import { commitWrite } from '@/services/database/commitWrite';
import { VERSIONED_TABLES } from '@/services/database/versionedTables';
import type { Database } from '@/types/storage.types';
import { MAX_NAME_LENGTH, nameSchema } from './missionInputs';

/**
 * Copies the content columns of the rows that match `condition`, and returns the ids of the copies. An expression in
 * `overrides` refers to the copied row as `source`.
 */
const copyRows = (
  transaction: Database,
  tableName: string,
  condition: SQL,
  overrides: Record<string, SQL | string | number>,
): string[] => {
  const table = sql.identifier(tableName);
  const contentColumns = VERSIONED_TABLES.find((entry) => entry.tableName === tableName)?.contentColumns ?? [];
  const columnNames = [...new Set([...contentColumns, ...Object.keys(overrides)])];
  const columns = columnNames.map((name) => sql.identifier(name));
  const values = columnNames.map((name) => sql`${overrides[name] ?? sql`source.${sql.identifier(name)}`}`);
  const sourceRows = transaction.all<{ id: string }>(sql`select id from ${table} where ${condition} order by rowid`);
  const copyIdsBySourceId = Object.fromEntries(sourceRows.map(({ id }) => [id, createUuid()]));
  transaction.run(sql`
    insert into ${table} (id, ${sql.join(columns, sql`, `)})
    select copyId.value, ${sql.join(values, sql`, `)}
    from json_each(${JSON.stringify(copyIdsBySourceId)}) copyId cross join ${table} source on source.id = copyId.key
  `);
  return Object.values(copyIdsBySourceId);
};

/**
 * Stores a mission with the settings, layers and points of `previousMissionId`, and returns its id. Its points have no
 * visit or survey, and those that were removed from the list are omitted.
 */
export const repeatMission = (services: Services, previousMissionId: string, typedName: string): string =>
  commitWrite(services, 'missions', (transaction) => {
    const [missionId] = copyRows(transaction, 'missions', sql`id = ${previousMissionId}`, {
      name: nameSchema.parse(typedName),
      createdAt: Date.now(),
      isArchived: sql`false`,
      previousMissionId,
    });
    if (missionId === undefined) throw new Error(`Mission not found: missionId=${previousMissionId}`);

    const isInPreviousMission = sql`missionId = ${previousMissionId}`;
    copyRows(transaction, 'missionLayers', isInPreviousMission, { missionId });
    copyRows(transaction, 'missionPoints', sql`${isInPreviousMission} and not isRemovedFromList`, {
      missionId,
      previousPointId: sql`source.id`,
      searchText: sql`source.searchText`,
    });
    return missionId;
  });

/** Returns "North (2)" for "North", and "North (3)" for "North (2)". */
export const suggestRepeatName = (previousName: string): string => {
  const [, baseName = previousName, previousNumber = '1'] = /^(.+) \((\d{1,3})\)$/.exec(previousName) ?? [];
  const suffix = ` (${Number(previousNumber) + 1})`;
  return baseName.slice(0, MAX_NAME_LENGTH - suffix.length) + suffix;
};

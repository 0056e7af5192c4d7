import { sql, type SQL } from 'drizzle-orm';
import { v4 as createUuid } from 'uuid';
import type { Services } from '@/services/createServices';
import { commitBulkWrite } from '@/services/database/commitBulkWrite';
import { VERSIONED_TABLES } from '@/services/database/versionedTables';
import type { Database } from '@/types/storage.types';
import { MAX_NAME_LENGTH, nameSchema } from './missionInputs';

/**
 * Returns the statement that copies the content columns of the rows that match `condition`, and the ids of the copies.
 * An expression in `overrides` refers to the copied row as `source`.
 */
const buildRowCopy = (
  database: Database,
  tableName: string,
  condition: SQL,
  overrides: Record<string, SQL | string | number>,
): { statement: SQL; copyIds: string[] } => {
  const table = sql.identifier(tableName);
  const contentColumns = VERSIONED_TABLES.find((entry) => entry.tableName === tableName)?.contentColumns ?? [];
  const columnNames = [...new Set([...contentColumns, ...Object.keys(overrides)])];
  const columns = columnNames.map((name) => sql.identifier(name));
  const values = columnNames.map((name) => sql`${overrides[name] ?? sql`source.${sql.identifier(name)}`}`);

  const sourceRows = database.all<{ id: string }>(sql`select id from ${table} where ${condition} order by rowid`);
  const copyIdsBySourceId = Object.fromEntries(sourceRows.map(({ id }) => [id, createUuid()]));
  const statement = sql`
    insert into ${table} (id, ${sql.join(columns, sql`, `)})
    select copyId.value, ${sql.join(values, sql`, `)}
    from json_each(${JSON.stringify(copyIdsBySourceId)}) copyId cross join ${table} source on source.id = copyId.key`;
  return { statement, copyIds: Object.values(copyIdsBySourceId) };
};

/**
 * Stores a mission with the settings, layers and points of `previousMissionId`, and resolves to its id. Its points have
 * no visit or survey, and those that were removed from the list are omitted.
 */
export const repeatMission = async (
  services: Services,
  previousMissionId: string,
  typedName: string,
): Promise<string> => {
  const { database } = services;
  const missionCopy = buildRowCopy(database, 'missions', sql`id = ${previousMissionId}`, {
    name: nameSchema.parse(typedName),
    createdAt: Date.now(),
    isArchived: sql`false`,
    previousMissionId,
  });
  const [missionId] = missionCopy.copyIds;
  if (missionId === undefined) throw new Error(`Mission not found: missionId=${previousMissionId}`);

  const isInPreviousMission = sql`missionId = ${previousMissionId}`;
  const layerCopy = buildRowCopy(database, 'missionLayers', isInPreviousMission, { missionId });
  const pointCopy = buildRowCopy(database, 'missionPoints', sql`${isInPreviousMission} and not isRemovedFromList`, {
    missionId,
    previousPointId: sql`source.id`,
    searchText: sql`source.searchText`,
  });
  await commitBulkWrite(services, 'missions', [missionCopy.statement, layerCopy.statement, pointCopy.statement]);
  return missionId;
};

/** Returns "North (2)" for "North", and "North (3)" for "North (2)". */
export const suggestRepeatName = (previousName: string): string => {
  const [, baseName = previousName, previousNumber = '1'] = /^(.+) \((\d{1,3})\)$/.exec(previousName) ?? [];
  const suffix = ` (${Number(previousNumber) + 1})`;
  return baseName.slice(0, MAX_NAME_LENGTH - suffix.length) + suffix;
};

import { sql, type SQL } from 'drizzle-orm';
import { v4 as createUuid } from 'uuid';
import type { Services } from '@/services/createServices';
import { commitBulkWrite } from '@/services/database/commitBulkWrite';
import { VERSIONED_TABLES } from '@/services/database/versionedTables';
import { MAX_NAME_LENGTH, nameSchema } from './missionInputs';
import { findMission } from './missionQueries';

/** Copies the content columns of the rows that match `condition`. `overrides` can refer to the copied row. */
const buildRowCopy = (tableName: string, condition: SQL, overrides: Record<string, SQL | string | number>): SQL => {
  const table = sql.identifier(tableName);
  const contentColumns = VERSIONED_TABLES.find((entry) => entry.tableName === tableName)?.contentColumns ?? [];
  const columnNames = [...new Set([...contentColumns, ...Object.keys(overrides)])];
  const columns = columnNames.map((name) => sql.identifier(name));
  const values = columnNames.map((name) => sql`${overrides[name] ?? sql.identifier(name)}`);
  return sql`insert into ${table} (${sql.join(columns, sql`, `)})
    select ${sql.join(values, sql`, `)} from ${table} where ${condition} order by rowid`;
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
  if (!findMission(services.database, previousMissionId)) {
    throw new Error(`Mission not found: missionId=${previousMissionId}`);
  }
  const missionId = createUuid();
  const randomId = sql`lower(hex(randomblob(16)))`;
  const isInPreviousMission = sql`missionId = ${previousMissionId}`;
  await commitBulkWrite(services, 'missions', [
    buildRowCopy('missions', sql`id = ${previousMissionId}`, {
      id: missionId,
      name: nameSchema.parse(typedName),
      createdAt: Date.now(),
      isArchived: sql`false`,
      previousMissionId,
    }),
    buildRowCopy('missionLayers', isInPreviousMission, { id: randomId, missionId }),
    buildRowCopy('missionPoints', sql`${isInPreviousMission} and not isRemovedFromList`, {
      id: randomId,
      missionId,
      previousPointId: sql`id`,
      searchText: sql`searchText`,
    }),
  ]);
  return missionId;
};

/** Returns "North (2)" for "North", and "North (3)" for "North (2)". */
export const suggestRepeatName = (previousName: string): string => {
  const [, baseName = previousName, previousNumber = '1'] = /^(.+) \((\d{1,3})\)$/.exec(previousName) ?? [];
  const suffix = ` (${Number(previousNumber) + 1})`;
  return baseName.slice(0, MAX_NAME_LENGTH - suffix.length) + suffix;
};

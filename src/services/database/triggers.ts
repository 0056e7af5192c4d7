import { sql } from 'drizzle-orm';
import type { Database } from '@/types/storage.types';
import { VERSIONED_TABLES, type VersionedTable } from './versionedTables';

// These statements are plain text, since a trigger cannot have parameters. They interpolate only names of the schema.

const listColumns = (columns: string[], prefix = ''): string => columns.map((name) => `${prefix}"${name}"`).join();

/** The event of an update that gives one of `columns` a different value. */
const describeChangeEvent = (tableName: string, columns: string[]): string =>
  `update of ${listColumns(columns)} on ${tableName}
   when (${listColumns(columns, 'new.')}) is not (${listColumns(columns, 'old.')})`;

/** Logs each change, and advances the row's version unless the statement has set it, as a restore does. */
const buildVersionTriggers = ({ tableName, keyColumn, contentColumns }: VersionedTable): string[] => {
  // INSERT OR REPLACE would take the conflict policy of the statement that fires the trigger.
  const logChange = (row: 'new' | 'old'): string => `
    delete from rowChanges where tableName = '${tableName}' and rowKey = ${row}.${keyColumn};
    insert into rowChanges (tableName, rowKey, isDeleted) values ('${tableName}', ${row}.${keyColumn}, ${row === 'old'});`;
  return [
    `${tableName}Insert after insert on ${tableName} begin ${logChange('new')} end`,
    `${tableName}Delete after delete on ${tableName} begin ${logChange('old')} end`,
    `${tableName}Update after ${describeChangeEvent(tableName, contentColumns)} begin
      ${logChange('new')}
      update ${tableName}
      set versionVector = json_set(versionVector, '$.' || (select id from replica), last_insert_rowid())
      where rowid = new.rowid and new.versionVector = old.versionVector;
    end`,
  ];
};

const markPointsStale = (condition: string): string =>
  `begin update missionPoints set isStale = true where ${condition} and not isStale; end`;

/** For a table that has a `pointId`, and whose `columns` are inputs of `refreshPointStates`. */
const buildStalenessTriggers = (tableName: string, columns: string[]): string[] => [
  `${tableName}InsertStale after insert on ${tableName} ${markPointsStale('id = new.pointId')}`,
  `${tableName}DeleteStale after delete on ${tableName} ${markPointsStale('id = old.pointId')}`,
  `${tableName}UpdateStale after ${describeChangeEvent(tableName, ['pointId', ...columns])}
   ${markPointsStale('id in (old.pointId, new.pointId)')}`,
];

const listTriggers = (): string[] => [
  ...VERSIONED_TABLES.flatMap(buildVersionTriggers),
  ...buildStalenessTriggers('pointVisits', ['outcome', 'comment', 'creationOrder', 'createdAt']),
  ...buildStalenessTriggers('photos', ['surveyId', 'status', 'photoStep', 'lat']),
  ...buildStalenessTriggers('surveys', [
    'state',
    'templateVersionId',
    'hasProblem',
    'creationOrder',
    'measuredPosition',
    'templateValues',
  ]),
  `missionsUpdateStale after ${describeChangeEvent('missions', ['templateId'])}
   ${markPointsStale('missionId = new.id')}`,
  `missionPointsUpdateStale after ${describeChangeEvent('missionPoints', ['listedLat', 'listedLon'])}
   ${markPointsStale('id = new.id')}`,
];

/** Triggers are generated from the current schema, so a migration drops them first and creates them last. */
export const createTriggers = (transaction: Database): void => {
  for (const trigger of listTriggers()) transaction.run(sql.raw(`create trigger ${trigger}`));
};

export const dropTriggers = (transaction: Database): void => {
  const triggers = transaction.all<{ name: string }>(sql`select name from sqlite_master where type = 'trigger'`);
  for (const { name } of triggers) transaction.run(sql`drop trigger ${sql.identifier(name)}`);
};

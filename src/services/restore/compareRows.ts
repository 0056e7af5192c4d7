import { sql, type SQL } from 'drizzle-orm';
import { CHILD_TABLES } from '@/services/backupIndex/backupTables';
import {
  buildEqualityTest,
  buildRowPairs,
  buildRowRelation,
  buildUnseenEditTest,
  forEachRowBatch,
  type BatchCallback,
} from '@/services/backupIndex/mergeSql';
import { VERSIONED_TABLES, type VersionedTable } from '@/services/database/versionedTables';
import { ORIGINAL_FILE_NAME } from '@/services/photos/photoFiles';
import type { Database } from '@/types/storage.types';
import { createPlanTable, PLAN_LISTS, TEMPLATES_GROUP_KEY } from './plannedRows';

interface TableRule {
  /** The optional group of a row that the phone lacks. Null if the row is always added. */
  groupKey: SQL;
  /** False for a row that gets no entry in the plan. */
  isPlanned?: SQL;
  /** The survey whose draft on the phone makes an update a conflict. */
  surveyId?: SQL;
  sizeBytes?: SQL;
}

const ORIGINAL_BYTES = sql`(
  select sizeBytes from backup.backupFiles where photoId = source.id and fileName = ${ORIGINAL_FILE_NAME})`;
const STAMPED_BYTES = sql`coalesce(source.stampedSize, 0)`;
const SMALL_FILE_BYTES = sql`(
  select total(sizeBytes) from backup.backupFiles
  where photoId = source.id and fileName <> ${ORIGINAL_FILE_NAME} and fileName not glob 'stamped-*')`;
const SURVEY_MISSION_ID = sql`(select missionId from backup.missionPoints where id = source.pointId)`;

/** Tests whether the user has deleted the row, on this phone or on the one that made the backup. */
const buildDeletionTest = (tableName: string, rowKey = sql`source.id`): SQL => sql`(
  exists (select 1 from backup.deletedRows where tableName = ${tableName} and rowKey = ${rowKey})
  or exists (select 1 from main.rowChanges where tableName = ${tableName} and rowKey = ${rowKey} and isDeleted))`;

const selectPlannedGroup = (tableName: string, rowKey: SQL): SQL =>
  sql`(select groupKey from backup.plannedRows where tableName = ${tableName} and rowKey = ${rowKey})`;

const selectDeletedGroup = (tableName: string, missionId: SQL, parentGroupKey = sql`null`): SQL =>
  sql`iif(${buildDeletionTest(tableName)}, 'deleted/' || coalesce(${missionId}, ''), ${parentGroupKey})`;

const buildSurveyRule = ({ contentColumns }: VersionedTable): TableRule => {
  const groupKey = selectDeletedGroup(
    'surveys',
    SURVEY_MISSION_ID,
    selectPlannedGroup('missionPoints', sql`source.pointId`),
  );
  // Any other deleted survey comes back only with one of its photos.
  const isPointRecord = sql`source.state = 'saved' and source.pointId is not null`;
  // A restore deletes no point, so a survey does not lose its point because the other phone has deleted it.
  const isOnlyUnlinked = sql`source.pointId is null and ${buildDeletionTest('missionPoints', sql`target.pointId`)}
    and ${buildEqualityTest(contentColumns.filter((name) => name !== 'pointId'))}`;
  return {
    groupKey,
    isPlanned: sql`iif(target.id is null, ${isPointRecord} or ${groupKey} is null, not (${isOnlyUnlinked}))`,
    surveyId: sql`target.id`,
  };
};

const buildTableRule = (table: VersionedTable): TableRule => {
  const { tableName, contentColumns } = table;
  const child = CHILD_TABLES.find((candidate) => candidate.tableName === tableName);
  if (child) {
    // The children of an added parent come with it.
    const hasParent = sql.raw(
      `exists (select 1 from main.${child.parentTable} where id = source.${child.parentColumn})`,
    );
    return { groupKey: sql`null`, isPlanned: sql`${hasParent} and not ${buildDeletionTest(tableName)}` };
  }
  if (tableName === 'templates')
    return { groupKey: sql`iif(${buildDeletionTest(tableName)}, ${TEMPLATES_GROUP_KEY}, null)` };
  if (tableName === 'missions') return { groupKey: selectDeletedGroup(tableName, sql`source.id`) };
  if (tableName === 'surveys') return buildSurveyRule(table);

  const missionId = contentColumns.includes('missionId') ? sql`source.missionId` : sql`null`;
  if (tableName !== 'photos') {
    return { groupKey: selectDeletedGroup(tableName, missionId, selectPlannedGroup('missions', missionId)) };
  }
  const isFreed = sql`source.originalState = 'freed' and not ${buildDeletionTest(tableName)}`;
  const imageBytes = sql`iif(${isFreed}, 0, coalesce(${ORIGINAL_BYTES}, 0) + ${STAMPED_BYTES})`;
  return {
    groupKey: selectDeletedGroup(tableName, missionId),
    surveyId: sql`target.surveyId`,
    // The new files of an updated photo take the place of its old ones.
    sizeBytes: sql`iif(target.id is null, ${SMALL_FILE_BYTES} + ${imageBytes}, 0)`,
  };
};

const planDeletedSurveys = (database: Database, isInBatch: SQL): void => {
  const isDiscardedOnPhone = sql`source.state = 'saved' and target.state = 'discarded' and not ${buildUnseenEditTest('source', 'target')}`;
  const isDiscardedInBackup = sql`source.id in backup.deletedSurveys and coalesce(target.state, 'discarded') = 'discarded'`;
  database.run(sql`
    insert into backup.plannedRows (tableName, rowKey, action, groupKey)
    select ${PLAN_LISTS.deletedSurveys}, source.id, 'add', 'deleted/' || ${SURVEY_MISSION_ID}
    from ${buildRowPairs('backup', 'surveys')}
    where ${isInBatch} and source.pointId is not null and (${isDiscardedOnPhone} or ${isDiscardedInBackup})`);
};

const planFreedImages = (database: Database, isInBatch: SQL): void => {
  database.run(sql`
    insert into backup.plannedRows
    select ${PLAN_LISTS.freedImages}, source.id, 'add', 'freed/' || coalesce(source.missionId, ''),
      ${ORIGINAL_BYTES} + ${STAMPED_BYTES}
    from ${buildRowPairs('backup', 'photos')}
    where ${isInBatch} and coalesce(target.originalState, source.originalState) = 'freed'
      and ${ORIGINAL_BYTES} is not null and ${selectPlannedGroup('photos', sql`source.id`)} is null`);
};

const planTableRows = (database: Database, table: VersionedTable, onBatchEnd: BatchCallback): Promise<void> => {
  const { tableName, contentColumns } = table;
  const { groupKey, isPlanned = sql`true`, surveyId = sql`null`, sizeBytes = sql`0` } = buildTableRule(table);
  const hasDraft = sql`exists (select 1 from main.surveyDrafts where surveyId = ${surveyId})`;
  const action = sql`case ${buildRowRelation(table)}
    when 'absent' then 'add'
    when 'conflict' then 'conflict'
    when 'newer' then iif(${hasDraft}, iif(${buildEqualityTest(contentColumns)}, null, 'conflict'), 'update') end`;

  return forEachRowBatch(database, `backup.${tableName}`, onBatchEnd, (isInBatch) => {
    database.run(sql`
      insert into backup.plannedRows
      select ${tableName}, source.id, ${action} as rowAction, iif(target.id is null, ${groupKey}, null), ${sizeBytes}
      from ${buildRowPairs('backup', tableName)} where ${isInBatch} and rowAction is not null and ${isPlanned}`);
    if (tableName === 'surveys') planDeletedSurveys(database, isInBatch);
    if (tableName === 'photos') planFreedImages(database, isInBatch);
  });
};

/** A visit or a span that the other phone has removed is removed here too, unless this phone has edited it since. */
const planRemovals = (database: Database): void => {
  for (const { tableName } of CHILD_TABLES) {
    const table = sql.identifier(tableName);
    database.run(sql`
      insert into backup.plannedRows (tableName, rowKey, action)
      select ${tableName}, target.id, 'remove'
      from backup.deletedRows source cross join main.${table} target on target.id = source.rowKey
      where source.tableName = ${tableName} and not exists (select 1 from backup.${table} where id = target.id)
        and not ${buildUnseenEditTest('target', 'source')}`);
  }
};

/** The phone's migration may have grouped the same photos otherwise, so such a survey comes only with a photo. */
const omitRegroupedSurveys = (database: Database): void => {
  database.run(sql`delete from backup.plannedRows where tableName = 'surveys' and action = 'add'`);
};

/** Fills `plannedRows` with what differs between the attached index and the phone. Settings follow their own rule. */
export const compareRows = async (
  database: Database,
  isManifest: boolean,
  onBatchEnd: BatchCallback,
): Promise<void> => {
  createPlanTable(database);
  await onBatchEnd();
  for (const table of VERSIONED_TABLES) {
    if (table.tableName !== 'appSettings') await planTableRows(database, table, onBatchEnd);
  }
  planRemovals(database);
  if (isManifest) omitRegroupedSurveys(database);
};

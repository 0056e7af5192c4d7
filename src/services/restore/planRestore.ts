import { sql } from 'drizzle-orm';
import { runDriveTask } from '@/services/backup/runDriveTask';
import { withAttachedIndex } from '@/services/backupIndex/indexDatabase';
import { forEachRowBatch, type BatchCallback } from '@/services/backupIndex/mergeSql';
import { isFullSizeImage } from '@/services/backupIndex/photoFileSets';
import { verifyPhoneFile } from '@/services/backupIndex/verifyFiles';
import type { Services } from '@/services/createServices';
import { countRows, selectValues } from '@/services/database/selectValues';
import { readRevision } from '@/services/database/versionedTables';
import { removeDeletedPhotos } from '@/services/photos/removeDeletedPhotos';
import type { PhotoFileSet, ValidBackup } from '@/types/backup.types';
import type {
  OptionalGroup,
  RestoreChoices,
  RestoreConflict,
  RestorePlan,
  RestoreScope,
  RowCounts,
} from '@/types/restore.types';
import type { Database } from '@/types/storage.types';
import type { TaskControl } from '@/types/task.types';
import { createProgressReporter, SHORT_YIELD_INTERVAL_MS, type ProgressReporter } from '@/utils/createProgressReporter';
import { groupByKey } from '@/utils/groupByKey';
import { compareRows } from './compareRows';
import { describeConflict } from './describeConflict';
import { buildPendingTest, PLAN_LISTS, type PlannedRow } from './plannedRows';
import { readFileSetPairs } from './readFileSetPairs';
import { listRestorableSettings } from './restoreSettings';

interface PlanTotal extends Pick<PlannedRow, 'action' | 'groupKey'> {
  tableName: string;
  rowCount: number;
  sizeBytes: number;
}

const planPhotoRepair = async (services: Services, { photoId, originalState, files }: PhotoFileSet): Promise<void> => {
  let sizeBytes = 0;
  for (const file of files) {
    if (!file.copyDigest || (originalState === 'freed' && isFullSizeImage(file))) continue;
    if (!(await verifyPhoneFile(services, file))) sizeBytes += file.copyDigest.sizeBytes ?? 0;
  }
  // A restore that was interrupted can have replaced the original without clearing its state.
  const isFlagged = originalState === 'damaged' && files[0].copyDigest !== null;
  if (sizeBytes === 0 && !isFlagged) return;
  services.database.run(
    sql`insert into backup.plannedRows values (${PLAN_LISTS.damagedFiles}, ${photoId}, 'files', null, ${sizeBytes})`,
  );
};

/** Hashes each file of the phone that the backup could replace. */
const planRepairs = async (services: Services, reportProgress: ProgressReporter): Promise<void> => {
  const { database } = services;
  const photoCount = countRows(database, sql`main.photos`);
  let processedCount = 0;
  const onBatchEnd = (): Promise<void> => reportProgress(processedCount / photoCount);

  await forEachRowBatch(database, 'main.photos', onBatchEnd, async (isInBatch) => {
    const photoIds = selectValues(database, sql`select id as value from main.photos source where ${isInBatch}`);
    const pairs = readFileSetPairs(database, photoIds);
    processedCount += photoIds.length - pairs.length;
    for (const { phoneSet } of pairs) {
      if (phoneSet) await planPhotoRepair(services, phoneSet);
      processedCount += 1;
      await onBatchEnd();
    }
  });
};

const listConflicts = async (
  database: Database,
  indexDatabase: Database,
  onBatchEnd: BatchCallback,
): Promise<RestoreConflict[]> => {
  const conflicts: RestoreConflict[] = [];
  const rows = database.all<{ tableName: string; rowKey: string }>(
    sql`select tableName, rowKey from backup.plannedRows where action = 'conflict' order by rowid`,
  );
  for (const row of rows) {
    conflicts.push(describeConflict(database, indexDatabase, row));
    await onBatchEnd();
  }
  return conflicts;
};

const sumSizes = (items: { sizeBytes: number }[]): number => items.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);

const sumRowCounts = (totals: PlanTotal[]): RowCounts => {
  const counts: RowCounts = {};
  for (const { tableName, rowCount } of totals) {
    const countedName =
      { [PLAN_LISTS.deletedSurveys]: 'surveys', [PLAN_LISTS.freedImages]: 'photos' }[tableName] ?? tableName;
    counts[countedName] = (counts[countedName] ?? 0) + rowCount;
  }
  return counts;
};

const buildOptionalGroup = (database: Database, groupKey: string, totals: PlanTotal[]): OptionalGroup => {
  const [kind, missionId] = groupKey.split('/') as [OptionalGroup['kind'], string];
  const [missionName = null] = selectValues(
    database,
    sql`select name as value from backup.missions where id = ${missionId}
      union all select missionName from backup.photos where missionId = ${missionId} limit 1`,
  );
  return {
    groupKey,
    kind,
    missionId: missionId || null,
    missionName,
    rowCounts: sumRowCounts(totals),
    sizeBytes: sumSizes(totals),
  };
};

/** Several totals can have the same table, action and group. */
const listPlanTotals = async (database: Database, onBatchEnd: BatchCallback): Promise<PlanTotal[]> => {
  const totals: PlanTotal[] = [];
  // A survey without a point is only the form of its photos, which are counted.
  const isCounted = sql`tableName <> 'surveys' or action <> 'add'
    or (select pointId from backup.surveys where id = rowKey) is not null`;
  await forEachRowBatch(database, 'backup.plannedRows', onBatchEnd, (isInBatch) => {
    const batchTotals = database.all<PlanTotal>(sql`
      select tableName, action, groupKey, total(sizeBytes) as sizeBytes, count(*) filter (where ${isCounted}) as rowCount
      from backup.plannedRows source where ${isInBatch} group by +tableName, action, groupKey`);
    totals.push(...batchTotals);
  });
  return totals;
};

const summarizePlan = (
  database: Database,
  totals: PlanTotal[],
): Omit<RestorePlan, 'backup' | 'revision' | 'conflicts'> => {
  const { addedKeys, updatedKeys } = listRestorableSettings(database);
  const totalsByGroup = groupByKey(totals, ({ groupKey }) => groupKey);
  const requiredTotals = totalsByGroup.get(null) ?? [];
  const countActions = (...actions: PlanTotal['action'][]): RowCounts =>
    sumRowCounts(requiredTotals.filter(({ action }) => actions.includes(action)));

  return {
    addedCounts: { ...countActions('add'), appSettings: addedKeys.length },
    updatedCounts: { ...countActions('update', 'remove'), appSettings: updatedKeys.length },
    repairCount: countActions('files')[PLAN_LISTS.damagedFiles] ?? 0,
    sizeBytes: sumSizes(requiredTotals),
    optionalGroups: [...totalsByGroup].flatMap(([groupKey, groupTotals]) =>
      groupKey === null ? [] : [buildOptionalGroup(database, groupKey, groupTotals)],
    ),
    trashedCount: countRows(
      database,
      sql`backup.photos cross join backup.plannedRows on tableName = 'photos' and rowKey = id
        where status = 'trashed' and action in ('add', 'update') and groupKey is null`,
    ),
    locallyTrashedCount: countRows(
      database,
      sql`main.photos phone cross join backup.photos copy using (id)
        where phone.status = 'trashed' and copy.status = 'active' and not ${buildPendingTest('photos', sql`phone.id`)}`,
    ),
  };
};

/** Compares a backup with this phone, and lists the differences in its staged index. Changes nothing on the phone. */
export const planRestore = (services: Services, backup: ValidBackup, control: TaskControl): Promise<RestorePlan> =>
  runDriveTask(services, 'backup.errors.readFailed', async () => {
    const { database } = services;
    const reportProgress = createProgressReporter(control, SHORT_YIELD_INTERVAL_MS);
    await removeDeletedPhotos(services);
    const revision = readRevision(database);

    return withAttachedIndex(services, backup.stagingPath, async (indexDatabase) => {
      await compareRows(database, backup.indexFile.checksum === null, () => reportProgress(0));
      await planRepairs(services, reportProgress);
      const conflicts = await listConflicts(database, indexDatabase, () => reportProgress(1));
      const totals = await listPlanTotals(database, () => reportProgress(1));
      return { backup, revision, conflicts, ...summarizePlan(database, totals) };
    });
  });

/**
 * Includes the freed images, of every mission unless `scope` names one. Leaves out what was deleted, and keeps the
 * phone's side of each conflict.
 */
export const getDefaultChoices = ({ optionalGroups }: RestorePlan, scope?: RestoreScope): RestoreChoices => ({
  groupKeys: optionalGroups
    .filter(({ kind, missionId }) => kind === 'freed' && (!scope || missionId === scope.missionId))
    .map(({ groupKey }) => groupKey),
  backupConflictKeys: [],
});

export const computeRestoreSize = ({ sizeBytes, optionalGroups }: RestorePlan, { groupKeys }: RestoreChoices): number =>
  sizeBytes + sumSizes(optionalGroups.filter(({ groupKey }) => groupKeys.includes(groupKey)));

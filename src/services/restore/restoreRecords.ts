import { eq, sql } from 'drizzle-orm';
import { copyRows } from '@/services/backupIndex/mergeSql';
import { isInList } from '@/services/database/conditions';
import { photoDrafts, templates } from '@/services/database/schema';
import { selectValues } from '@/services/database/selectValues';
import { applyPhotoDraft } from '@/services/surveys/applyDraft';
import { listStoredEntries } from '@/services/surveys/draftQueries';
import { findUnusedName } from '@/services/templates/templateNames';
import { listTemplates } from '@/services/templates/templateQueries';
import type { Database } from '@/types/storage.types';
import {
  deletePlannedRows,
  isAdded,
  isCopied,
  isReplaced,
  listRowKeys,
  planAbsentRows,
  selectRowKeys,
  type PlannedRow,
} from './plannedRows';
import { reconcileSurveys } from './reconcileSurveys';
import { writePlannedRows } from './writePlannedRows';

// Each function here writes one batch of the plan and what depends on it, inside a transaction.

/** A name that is in use gets a copy number, because the template editor refuses a duplicate. */
export const restoreTemplates = (transaction: Database, rows: PlannedRow[]): void => {
  writePlannedRows(transaction, 'templates', rows);
  for (const id of listRowKeys(rows.filter(isCopied))) {
    const allTemplates = listTemplates(transaction);
    const restoredName = allTemplates.find((template) => template.id === id)?.name ?? '';
    const name = findUnusedName(
      allTemplates.filter((template) => template.id !== id),
      restoredName,
    );
    transaction.update(templates).set({ name }).where(eq(templates.id, id)).run();
  }
};

/** Deleting a point turned the spans to it into labels. */
const relinkSpans = (transaction: Database, pointIds: string[]): void => {
  if (pointIds.length === 0) return;
  transaction.run(sql`
    update main.spans set targetPointId = target.id, targetLabel = ''
    from main.surveys survey, main.missionPoints origin, main.missionPoints target
    where targetPointId is null and survey.id = surveyId and origin.id = survey.pointId
      and ${isInList(sql`target.id`, pointIds)} and (target.missionId, target.name) = (origin.missionId, targetLabel)`);
};

export const restorePoints = (transaction: Database, rows: PlannedRow[]): void => {
  writePlannedRows(transaction, 'missionPoints', rows, {
    isStale: sql`true`,
    hasUnexportedChange: sql`source.hasUnexportedChange or coalesce(target.hasUnexportedChange, false)`,
  });
  copyRows(transaction, 'backup', 'pointVisits', sql`source.pointId in ${selectRowKeys(rows.filter(isAdded))}`);
  relinkSpans(transaction, listRowKeys(rows.filter(({ groupKey }) => groupKey !== null)));

  const isAtPoint = isInList(sql`pointId`, listRowKeys(rows.filter(isCopied)));
  reconcileSurveys(
    transaction,
    selectValues(transaction, sql`select distinct surveyId as value from main.photos where ${isAtPoint}`),
  );
};

const writeSpans = (transaction: Database, rows: PlannedRow[]): void => {
  const targetPointId = sql`(select id from main.missionPoints where id = source.targetPointId)`;
  const deletedTargetName = sql`(select name from backup.missionPoints where id = source.targetPointId and ${targetPointId} is null)`;
  writePlannedRows(transaction, 'spans', rows, {
    targetPointId,
    targetLabel: sql`coalesce(${deletedTargetName}, source.targetLabel)`,
  });
  deletePlannedRows(transaction, rows);
};

/** A span is exported with its survey, which therefore becomes new for export. */
export const restoreSpans = (transaction: Database, rows: PlannedRow[]): void => {
  const isWritten = isInList(sql`id`, listRowKeys(rows.filter(({ action }) => action !== 'keepPhone')));
  transaction.run(sql`
    update main.surveys set exportedAt = null, updatedAt = ${Date.now()} where id in (
      select surveyId from main.spans where ${isWritten} union select surveyId from backup.spans where ${isWritten})`);
  writeSpans(transaction, rows);
};

/** Leaves the photos of these surveys to `reconcileSurveys`. An unfinished survey opens its form at the next launch. */
export const writeSurveys = (transaction: Database, rows: PlannedRow[]): void => {
  if (rows.length === 0) return;
  const replacedIds = listRowKeys(rows.filter(isReplaced));
  // No trigger sees a copied `isCurrent`. The backup knows whether the office has learnt that a survey left its point.
  transaction.run(sql`
    update main.missionPoints as point
    set isStale = true, hasUnexportedChange = hasUnexportedChange
      or exists (select 1 from backup.missionPoints where id = point.id and hasUnexportedChange)
    where id in (select pointId from main.surveys where ${isInList(sql`id`, replacedIds)})`);
  writePlannedRows(transaction, 'surveys', rows, {
    pointId: sql`(select id from main.missionPoints where id = source.pointId)`,
  });
  writeSpans(
    transaction,
    planAbsentRows(transaction, 'spans', sql`source.surveyId in ${selectRowKeys(rows.filter(isAdded))}`),
  );

  transaction.run(sql`delete from main.surveyDrafts where ${isInList(sql`surveyId`, replacedIds)}`);
  copyRows(transaction, 'backup', 'surveyDrafts', sql`source.surveyId in ${selectRowKeys(rows.filter(isCopied))}`, {
    isCapturing: sql`false`,
    isFormOpen: sql`true`,
  });
  deletePlannedRows(transaction, rows);
};

/** Ends a batch. A photo's draft is saved if its survey no longer has one, since no form would show it. */
export const completeSurveyBatch = (transaction: Database, surveyIds: string[]): void => {
  const closedSurveyIds = selectValues(
    transaction,
    sql`select distinct surveyId as value from main.photoDrafts cross join main.photos on id = photoId
      where ${isInList(sql`surveyId`, surveyIds)} and surveyId not in (select surveyId from main.surveyDrafts)`,
  );
  for (const entry of closedSurveyIds.flatMap((surveyId) => listStoredEntries(transaction, surveyId))) {
    transaction.delete(photoDrafts).where(eq(photoDrafts.photoId, entry.photo.id)).run();
    applyPhotoDraft(transaction, entry);
  }
  reconcileSurveys(transaction, surveyIds);
};

export const restoreSurveys = (transaction: Database, rows: PlannedRow[]): void => {
  writeSurveys(transaction, rows);
  completeSurveyBatch(transaction, listRowKeys(rows));
};

/** Reverts `deleteSurvey`, which trashed the survey's photos at one time. */
export const restoreDeletedSurveys = (transaction: Database, rows: PlannedRow[]): void => {
  const surveyIds = listRowKeys(rows);
  restoreSurveys(transaction, planAbsentRows(transaction, 'surveys', sql`source.id in ${selectRowKeys(rows)}`));
  transaction.run(sql`
    update main.surveys set state = 'saved', exportedAt = null, updatedAt = ${Date.now()}
    where ${isInList(sql`id`, surveyIds)}`);
  transaction.run(sql`
    update main.photos set status = 'active', trashedAt = null where (surveyId, trashedAt) in (
      select surveyId, max(trashedAt) from main.photos where ${isInList(sql`surveyId`, surveyIds)} group by surveyId)`);
};

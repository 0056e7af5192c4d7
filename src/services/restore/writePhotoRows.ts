import { millisecondsInDay } from 'date-fns/constants';
import { and, or, sql, type SQL } from 'drizzle-orm';
import { OWNED_TABLES } from '@/services/backupIndex/backupTables';
import { copyRows, type BatchCallback, type SchemaName } from '@/services/backupIndex/mergeSql';
import { isInList } from '@/services/database/conditions';
import { surveys } from '@/services/database/schema';
import { selectValues } from '@/services/database/selectValues';
import { hasNoPhoto, isSurveyUnreachable } from '@/services/photos/deletePhotoRow';
import { getPhoto } from '@/services/photos/photoQueries';
import { computeExpiryTime } from '@/services/photos/trash';
import { applyPhotoDraft } from '@/services/surveys/applyDraft';
import { readPhotoDraft } from '@/services/surveys/draftQueries';
import type { VoiceNote } from '@/types/photo.types';
import type { Database } from '@/types/storage.types';
import {
  buildPendingTest,
  deletePlannedRows,
  isCopied,
  isReplaced,
  listPlannedRows,
  listRowKeys,
  planAbsentRows,
  selectRowKeys,
  type PlannedRow,
} from './plannedRows';
import { completeSurveyBatch, writeSurveys } from './restoreRecords';
import type { StagedPhoto } from './stagePhotoFiles';
import { writePlannedRows } from './writePlannedRows';

const MIN_REMAINING_TRASH_DAYS = 3;
const RENDER_COLUMNS = [
  'stampedPath',
  'thumbnailPath',
  'stampedSize',
  'stampedCrc32',
  'renderedLimits',
  'stampedSha256',
];

const selectSurveyIds = (schemaName: SchemaName, photoRows: PlannedRow[]): SQL =>
  sql`select distinct surveyId as value from ${sql.identifier(schemaName)}.photos where id in ${selectRowKeys(photoRows)}`;

/** Omits the usual case, a new survey that arrives whole at a point of the same name, which needs nothing more. */
const listSurveysToComplete = (transaction: Database, photoRows: PlannedRow[]): string[] =>
  selectValues(
    transaction,
    sql`select photo.surveyId as value from backup.photos photo
      left join main.missionPoints point on point.id = photo.pointId
      where photo.id in ${selectRowKeys(photoRows.filter(isCopied))} and (
        photo.surveyId in (select id from main.surveys)
        or photo.id in (select photoId from backup.photoDrafts)
        or point.name <> photo.pointName
        or point.id is not (select pointId from backup.surveys where id = photo.surveyId))
      union ${selectSurveyIds(
        'main',
        photoRows.filter(({ action }) => action === 'keepPhone'),
      )}`,
  );

const buildOverrides = (transaction: Database, stagedPhotos: StagedPhoto[]): Record<string, SQL> => {
  const buildFilter = (isMatch: (stagedPhoto: StagedPhoto) => boolean): SQL =>
    sql`source.id in ${selectRowKeys(stagedPhotos.filter(isMatch).map(({ row }) => row))}`;
  const wasDeleted = buildFilter(({ row }) => row.groupKey !== null);
  const lacksRender = buildFilter(({ hasStampedFile }) => !hasStampedFile);
  const minTrashedAt = computeExpiryTime(transaction) + MIN_REMAINING_TRASH_DAYS * millisecondsInDay;
  // The phone's stamped JPEG stays until the next render, which a damaged original may prevent.
  const renderOverrides = RENDER_COLUMNS.map((name): [string, SQL] => [
    name,
    sql`iif(${lacksRender}, ${sql.raw(`target.${name}, source.${name}`)})`,
  ]);
  return {
    ...Object.fromEntries(renderOverrides),
    status: sql`iif(${wasDeleted}, 'active', source.status)`,
    trashedAt: sql`case when ${wasDeleted} then null when source.trashedAt < ${minTrashedAt} then ${Date.now()} else source.trashedAt end`,
    originalSize: sql`coalesce(source.originalSize, target.originalSize)`,
    originalSha256: sql`coalesce(source.originalSha256, target.originalSha256)`,
    backupLocation: sql`coalesce(target.backupLocation, source.backupLocation)`,
  };
};

/** Records what the restore found of each photo's files, and queues a render for those that lack one. */
const writeFileStates = (transaction: Database, stagedPhotos: StagedPhoto[]): void => {
  if (stagedPhotos.length === 0) return;
  const states = stagedPhotos.map(({ row, originalState, originalDigest, hasStampedFile, missingFiles }) => ({
    id: row.rowKey,
    originalState,
    ...originalDigest,
    hasRender: hasStampedFile && !missingFiles.some(({ kind }) => kind === 'thumbnail'),
  }));
  const columns = sql`(originalState, originalSize, originalSha256, backupLocation, renderedRevision)`;
  const values = sql`(
    value ->> 'originalState', coalesce(value ->> 'sizeBytes', originalSize), coalesce(value ->> 'sha256', originalSha256),
    iif(value ->> 'originalState' = 'freed', backupLocation, null), iif(value ->> 'hasRender', renderedRevision, 0))`;
  transaction.run(sql`
    update main.photos as photo set ${columns} = ${values} from json_each(${JSON.stringify(states)})
    where photo.id = value ->> 'id' and ${columns} is not ${values}`);
};

/** Recovery can have adopted a recording that is more recent than the backup. */
const listUnknownVoiceNotes = (transaction: Database, photoIds: string[]): VoiceNote[] =>
  transaction.all(sql`
    select voice.* from main.photos photo cross join main.voiceNotes voice on voice.photoId = photo.id
    where ${isInList(sql`photo.id`, photoIds)} and versionVector = '{}' and not exists (
      select 1 from backup.backupFiles copy where copy.photoId = photo.id and instr(voice.path, fileName))`);

/** Deletes the surveys that their photos have left, if nothing leads to them or recovery made them. */
const deleteEmptiedSurveys = (transaction: Database, surveyIds: string[]): void => {
  if (surveyIds.length === 0) return;
  const isEmptied = or(isSurveyUnreachable, and(hasNoPhoto, sql`versionVector = '{}'`));
  transaction
    .delete(surveys)
    .where(and(isInList(surveys.id, surveyIds), isEmptied, sql`not ${buildPendingTest('surveys', sql`surveys.id`)}`))
    .run();
};

/** Writes a batch of photos, whose files are in place, with the surveys that they belong to. Runs inside a transaction. */
export const writePhotoRows = async (
  transaction: Database,
  stagedPhotos: StagedPhoto[],
  onTableEnd: BatchCallback,
): Promise<void> => {
  const rows = stagedPhotos.map(({ row }) => row);
  const copiedRows = rows.filter(isCopied);
  const replacedIds = listRowKeys(rows.filter(isReplaced));
  const previousSurveyIds = selectValues(transaction, selectSurveyIds('main', rows.filter(isReplaced)));
  const copiedSurveyIds = selectSurveyIds('backup', copiedRows);
  const surveyIds = listSurveysToComplete(transaction, rows);
  const unknownVoiceNotes = listUnknownVoiceNotes(transaction, replacedIds);

  planAbsentRows(transaction, 'surveys', sql`source.id in (${copiedSurveyIds})`);
  writeSurveys(transaction, listPlannedRows(transaction, 'surveys', sql`rowKey in (${copiedSurveyIds})`));
  await onTableEnd();
  writePlannedRows(transaction, 'photos', rows, buildOverrides(transaction, stagedPhotos));
  await onTableEnd();
  for (const { tableName, ownerColumn } of OWNED_TABLES.filter(({ ownerTable }) => ownerTable === 'photos')) {
    const ownerId = sql.identifier(ownerColumn);
    transaction.run(sql`delete from main.${sql.identifier(tableName)} where ${isInList(ownerId, replacedIds)}`);
    copyRows(transaction, 'backup', tableName, sql`source.${ownerId} in ${selectRowKeys(copiedRows)}`);
  }
  deletePlannedRows(transaction, rows);
  writeFileStates(
    transaction,
    stagedPhotos.filter(({ isAsInBackup }) => !isAsInBackup),
  );
  for (const voiceNote of unknownVoiceNotes) {
    const photo = getPhoto(transaction, voiceNote.photoId);
    applyPhotoDraft(transaction, { photo, draft: { ...readPhotoDraft(transaction, photo), voiceNote } });
  }

  deleteEmptiedSurveys(transaction, previousSurveyIds);
  completeSurveyBatch(transaction, surveyIds);
};

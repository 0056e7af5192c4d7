import { sql, type SQL } from 'drizzle-orm';
import type { Database } from '@/types/storage.types';
import {
  buildRowPairs,
  copyRows,
  forEachRowBatch,
  getOtherSchema,
  type BatchCallback,
  type SchemaName,
} from './mergeSql';

/**
 * A photo's number is its position. Every number of `phoneIds` stays, and so does each of `backupIds` that the phone has
 * not given. Where both gave one number to different photos, the backup's photo gets a new one.
 */
export const mergePhotoSequence = (phoneIds: string[], backupIds: string[]): string[] => {
  const mergedIds = new Set(phoneIds);
  for (const photoId of backupIds.slice(phoneIds.length)) {
    // A placeholder keeps a number unused if its photo has another one on the phone.
    mergedIds.add(mergedIds.has(photoId) ? `${photoId}/${mergedIds.size + 1}` : photoId);
  }
  return [...new Set([...mergedIds, ...backupIds])];
};

const mergeSequenceRows = (database: Database, sourceSchema: SchemaName, isInBatch: SQL): void => {
  copyRows(database, sourceSchema, 'photoSequences', sql`${isInBatch} and target.id is null`);
  const targetSchema = getOtherSchema(sourceSchema);
  const differingRows = database.all<Record<'id' | SchemaName, string>>(sql`
    select source.id, source.photoIds as ${sql.identifier(sourceSchema)}, target.photoIds as ${sql.identifier(targetSchema)}
    from ${buildRowPairs(sourceSchema, 'photoSequences')} where ${isInBatch} and source.photoIds <> target.photoIds`);
  for (const { id, main, backup } of differingRows) {
    const photoIds = mergePhotoSequence(JSON.parse(main) as string[], JSON.parse(backup) as string[]);
    database.run(
      sql`update ${sql.identifier(targetSchema)}.photoSequences set photoIds = ${JSON.stringify(photoIds)} where id = ${id}`,
    );
  }
};

/** The latest delivery of a path wins. A file is not added if the target has delivered it again under another path. */
const mergeDeliveredFiles = (database: Database, sourceSchema: SchemaName, isInBatch: SQL): void => {
  const isSuperseded = sql`exists (
    select 1 from ${sql.identifier(getOtherSchema(sourceSchema))}.deliveredFiles later
    where (later.photoId, later.kind) = (source.photoId, source.kind) and later.deliveredAt > source.deliveredAt
      and (later.missionId, later.path) not in (
        select missionId, path from ${sql.identifier(sourceSchema)}.deliveredFiles where photoId = source.photoId))`;
  const isNewer = sql`iif(target.path is null, not ${isSuperseded}, source.deliveredAt > target.deliveredAt)`;
  copyRows(database, sourceSchema, 'deliveredFiles', sql`${isInBatch} and ${isNewer}`);
};

/** Merges the tables that have neither versions nor an owner. A backup and a restore follow the same rules. */
export const mergeUnversionedRows = async (
  database: Database,
  sourceSchema: SchemaName,
  onBatchEnd: BatchCallback,
): Promise<void> => {
  await forEachRowBatch(database, `${sourceSchema}.templateVersions`, onBatchEnd, (isInBatch) =>
    copyRows(database, sourceSchema, 'templateVersions', sql`${isInBatch} and target.id is null`),
  );
  await forEachRowBatch(database, `${sourceSchema}.photoSequences`, onBatchEnd, (isInBatch) =>
    database.transaction((transaction) => mergeSequenceRows(transaction, sourceSchema, isInBatch)),
  );
  await forEachRowBatch(database, `${sourceSchema}.deliveredFiles`, onBatchEnd, (isInBatch) =>
    mergeDeliveredFiles(database, sourceSchema, isInBatch),
  );
};

import { and, getTableName, sql, type Column, type SQL, type Table } from 'drizzle-orm';
import type { Services } from '@/services/createServices';
import { isInList } from '@/services/database/conditions';
import { invalidateReversals } from '@/services/database/createReversal';
import { buildBulkInsert } from '@/services/database/jsonRows';
import { deliveredFiles, missionPoints, photos, pointVisits, spans, surveys } from '@/services/database/schema';
import { isPhotoTrashed } from '@/services/photos/photoConditions';
import type { DeliveredFile } from '@/types/delivery.types';
import type { ExportResult, FileChange, PhotoEntry, WrittenArchive } from '@/types/export.types';
import type { Database } from '@/types/storage.types';
import { createProgressReporter, SHORT_YIELD_INTERVAL_MS } from '@/utils/createProgressReporter';
import { mapInBatches } from '@/utils/mapInBatches';
import { getArchivePath } from './archive/photoEntries';
import { buildRecipientCondition } from './exportQueries';

// Each row changes a different page of several indexes.
const ROWS_PER_BATCH = 20;

// The unary plus makes the query planner use the range of revisions, which is nearly always empty.
const selectChangedIds = (table: Table, revision: number): SQL =>
  sql`(select rowKey from rowChanges where revision > ${revision} and +tableName = ${getTableName(table)})`;

const isRowUnchanged = (table: Table, id: Column, revision: number): SQL =>
  sql`${id} not in ${selectChangedIds(table, revision)}`;

/** For the children of a row: a deleted one no longer names its parent, so any change to their table counts. */
const isTableUnchanged = (table: Table, revision: number): SQL => sql`not exists ${selectChangedIds(table, revision)}`;

/** A damaged original does not matter to the office if the stamped JPEG that it received is current. */
const isFullyDelivered = ({ problems }: PhotoEntry): boolean =>
  problems.every(({ reason }) => reason === 'lastGoodCopy');

const isAnyFile = (files: DeliveredFile[]): SQL =>
  sql`(missionId, path) in (select value ->> 'missionId', value ->> 'path' from json_each(${JSON.stringify(files)}))`;

/** A trashed photo also loses its mark, so that it is sent again if it is restored. */
const deleteChangedFileRecords = (
  transaction: Database,
  { scope, content }: WrittenArchive,
  changes: FileChange[],
): void => {
  const files = changes.map(({ file }) => file);
  const photoIds = files.map(({ photoId }) => photoId);
  transaction
    .delete(deliveredFiles)
    .where(and(isAnyFile(files), buildRecipientCondition(scope, content.missions)))
    .run();
  transaction
    .update(photos)
    .set({ exportedAt: null })
    .where(and(isInList(photos.id, photoIds), isPhotoTrashed))
    .run();
};

/** Returns the photos that it has marked. */
const markPhotos = (
  transaction: Database,
  archive: WrittenArchive,
  entries: PhotoEntry[],
  exportedAt: number,
): unknown[] => {
  const files = entries.flatMap((entry) =>
    entry.includedKinds.map((kind): DeliveredFile => {
      const path = getArchivePath(entry, kind);
      const sha256 = archive.checksumsByPath.get(path) ?? null;
      return {
        missionId: entry.photo.missionId ?? '',
        path,
        photoId: entry.photo.id,
        kind,
        sha256,
        deliveredAt: exportedAt,
      };
    }),
  );
  transaction.delete(deliveredFiles).where(isAnyFile(files)).run();
  transaction.run(buildBulkInsert('deliveredFiles', files));

  const { revision } = archive.content;
  const isDelivered = isInList(
    photos.id,
    entries.filter(isFullyDelivered).map(({ photo }) => photo.id),
  );
  return transaction
    .update(photos)
    .set({ exportedAt })
    .where(
      and(isDelivered, isRowUnchanged(photos, photos.id, revision), isRowUnchanged(surveys, photos.surveyId, revision)),
    )
    .returning({ id: photos.id })
    .all();
};

/**
 * Records that the office has received `archive`, and resolves to the number of photos marked. A row
 * edited since it was read stays unmarked. Each batch commits alone: what a kill leaves unmarked is only sent again.
 */
export const markExported = async (services: Services, archive: ExportResult): Promise<number> => {
  const { database } = services;
  const { revision, points, surveys: surveyRecords } = archive.content;
  const exportedAt = Date.now();
  const reportProgress = createProgressReporter({}, SHORT_YIELD_INTERVAL_MS);
  const runBatches = <Item>(items: Item[], writeBatch: (batch: Item[]) => unknown): Promise<unknown[]> =>
    mapInBatches(
      items,
      (batch) => [writeBatch(batch)],
      () => reportProgress(0),
      ROWS_PER_BATCH,
    );

  // Undo would restore export marks that no longer describe the office's files.
  invalidateReversals(database);
  await runBatches(archive.changes, (changes) =>
    database.transaction((transaction) => deleteChangedFileRecords(transaction, archive, changes)),
  );
  const markedPhotos = await runBatches(archive.entries, (entries) =>
    database.transaction((transaction) => markPhotos(transaction, archive, entries, exportedAt)),
  );

  const surveyIds = surveyRecords.flatMap(({ survey }) => (survey.exportedAt === null ? survey.id : []));
  const isSurveyUnchanged = and(isRowUnchanged(surveys, surveys.id, revision), isTableUnchanged(spans, revision));
  await runBatches(surveyIds, (ids) =>
    database
      .update(surveys)
      .set({ exportedAt })
      .where(and(isInList(surveys.id, ids), isSurveyUnchanged))
      .run(),
  );

  const visitIds = points.flatMap(({ visits }) =>
    visits.filter((visit) => visit.exportedAt === null).map(({ id }) => id),
  );
  const isVisitUnchanged = isRowUnchanged(pointVisits, pointVisits.id, revision);
  await runBatches(visitIds, (ids) =>
    database
      .update(pointVisits)
      .set({ exportedAt })
      .where(and(isInList(pointVisits.id, ids), isVisitUnchanged))
      .run(),
  );

  const pointIds = points.flatMap(({ point }) => (point.hasUnexportedChange ? point.id : []));
  const isPointUnchanged = and(
    isRowUnchanged(missionPoints, missionPoints.id, revision),
    isTableUnchanged(surveys, revision),
  );
  await runBatches(pointIds, (ids) =>
    database
      .update(missionPoints)
      .set({ hasUnexportedChange: false })
      .where(and(isInList(missionPoints.id, ids), isPointUnchanged))
      .run(),
  );
  services.changes.emit('photos');
  return markedPhotos.flat().length;
};

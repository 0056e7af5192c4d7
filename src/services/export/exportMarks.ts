import { and, getTableName, sql, type Column, type SQL, type SQLWrapper, type Table } from 'drizzle-orm';
import type { Services } from '@/services/createServices';
import { commitBulkWrite } from '@/services/database/commitBulkWrite';
import { isInList } from '@/services/database/conditions';
import { invalidateReversals } from '@/services/database/createReversal';
import { buildBulkInsert } from '@/services/database/jsonRows';
import { deliveredFiles, missionPoints, photos, pointVisits, spans, surveys } from '@/services/database/schema';
import { isPhotoTrashed } from '@/services/photos/photoConditions';
import { countPhotos } from '@/services/photos/photoQueries';
import type { DeliveredFile } from '@/types/delivery.types';
import type { ExportResult, FileChange, PhotoEntry, WrittenArchive } from '@/types/export.types';
import type { Database } from '@/types/storage.types';
import { createProgressReporter, SHORT_YIELD_INTERVAL_MS } from '@/utils/createProgressReporter';
import { mapInBatches } from '@/utils/mapInBatches';
import { getArchivePath } from './archive/photoEntries';
import { buildRecipientCondition } from './exportQueries';

const ROWS_PER_BATCH = 500;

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

const isAnyFile = (files: DeliveredFile[]): SQL => {
  const keys = files.map(({ missionId, path }) => [missionId, path]);
  return sql`(missionId, path) in (select value ->> 0, value ->> 1 from json_each(${JSON.stringify(keys)}))`;
};

/** A trashed photo also loses its mark, so that it is sent again if it is restored. */
const buildFileWithdrawal = (
  database: Database,
  { scope, content }: WrittenArchive,
  changes: FileChange[],
): SQLWrapper[] => {
  const files = changes.map(({ file }) => file);
  const photoIds = files.map(({ photoId }) => photoId);
  return [
    database.delete(deliveredFiles).where(and(isAnyFile(files), buildRecipientCondition(scope, content.missions))),
    database
      .update(photos)
      .set({ exportedAt: null })
      .where(and(isInList(photos.id, photoIds), isPhotoTrashed)),
  ];
};

const buildPhotoMarks = (
  database: Database,
  archive: WrittenArchive,
  entries: PhotoEntry[],
  exportedAt: number,
): { statements: SQLWrapper[]; markedCount: number } => {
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
  const { revision } = archive.content;
  const photoIds = entries.filter(isFullyDelivered).map(({ photo }) => photo.id);
  const isMarked = and(
    isInList(photos.id, photoIds),
    isRowUnchanged(photos, photos.id, revision),
    isRowUnchanged(surveys, photos.surveyId, revision),
  );
  return {
    statements: [
      database.delete(deliveredFiles).where(isAnyFile(files)),
      buildBulkInsert('deliveredFiles', files),
      database.update(photos).set({ exportedAt }).where(isMarked),
    ],
    markedCount: countPhotos(database, isMarked),
  };
};

const buildPointMarks = (database: Database, { content }: WrittenArchive, exportedAt: number): SQLWrapper[] => {
  const { revision, points } = content;
  const surveyIds = content.surveys.flatMap(({ survey }) => (survey.exportedAt === null ? survey.id : []));
  const visitIds = points.flatMap(({ visits }) =>
    visits.flatMap((visit) => (visit.exportedAt === null ? visit.id : [])),
  );
  const pointIds = points.flatMap(({ point }) => (point.hasUnexportedChange ? point.id : []));
  const isUnchangedIn = (
    table: typeof surveys | typeof pointVisits | typeof missionPoints,
    ids: string[],
  ): SQL | undefined => and(isInList(table.id, ids), isRowUnchanged(table, table.id, revision));
  return [
    database
      .update(surveys)
      .set({ exportedAt })
      .where(and(isUnchangedIn(surveys, surveyIds), isTableUnchanged(spans, revision))),
    database.update(pointVisits).set({ exportedAt }).where(isUnchangedIn(pointVisits, visitIds)),
    database
      .update(missionPoints)
      .set({ hasUnexportedChange: false })
      .where(and(isUnchangedIn(missionPoints, pointIds), isTableUnchanged(surveys, revision))),
  ];
};

/**
 * Records in one transaction that the office has received `archive`, and resolves to the number of photos marked. A row
 * edited since it was read stays unmarked.
 */
export const markExported = async (services: Services, archive: ExportResult): Promise<number> => {
  const { database } = services;
  const exportedAt = Date.now();
  const reportProgress = createProgressReporter({}, SHORT_YIELD_INTERVAL_MS);
  const withdrawals = await mapInBatches(
    archive.changes,
    (changes) => buildFileWithdrawal(database, archive, changes),
    reportProgress,
    ROWS_PER_BATCH,
  );
  const photoMarks = await mapInBatches(
    archive.entries,
    (entries) => [buildPhotoMarks(database, archive, entries, exportedAt)],
    reportProgress,
    ROWS_PER_BATCH,
  );

  // Undo would restore export marks that no longer describe the office's files.
  invalidateReversals(database);
  await commitBulkWrite(services, 'photos', [
    ...withdrawals,
    ...photoMarks.flatMap(({ statements }) => statements),
    ...buildPointMarks(database, archive, exportedAt),
  ]);
  return photoMarks.reduce((total, { markedCount }) => total + markedCount, 0);
};

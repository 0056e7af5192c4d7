import { and, getTableName, sql, type Column, type SQL, type Table } from 'drizzle-orm';
import type { Services } from '@/services/createServices';
import { isInList } from '@/services/database/conditions';
import { missionPoints, photos, pointVisits, spans, surveys } from '@/services/database/schema';
import type { ExportContent, ExportMarks } from '@/types/export.types';

export const buildExportMarks = (content: ExportContent, photoIds: string[]): ExportMarks => ({
  revision: content.revision,
  photoIds,
  surveyIds: content.surveys.flatMap(({ survey }) => (survey.exportedAt === null ? survey.id : [])),
  visitIds: content.points
    .flatMap(({ visits }) => visits)
    .flatMap(({ id, exportedAt }) => (exportedAt === null ? id : [])),
  pointIds: content.points.flatMap(({ point }) => (point.hasUnexportedChange ? point.id : [])),
});

// The unary plus makes the query planner use the range of revisions, which is nearly always empty.
const selectChangedIds = (table: Table, revision: number): SQL =>
  sql`(select rowKey from rowChanges where revision > ${revision} and +tableName = ${getTableName(table)})`;

/** Marks the rows that are unchanged since `revision`. */
export const markExported = ({ database, changes }: Services, marks: ExportMarks): void => {
  const isRowUnchanged = (table: Table, id: Column): SQL =>
    sql`${id} not in ${selectChangedIds(table, marks.revision)}`;
  // A deleted row no longer names its parent, so any change to its table counts.
  const isTableUnchanged = (table: Table): SQL => sql`not exists ${selectChangedIds(table, marks.revision)}`;
  const exportedAt = Date.now();

  database.transaction((transaction) => {
    const isPhotoUnchanged = and(isRowUnchanged(photos, photos.id), isRowUnchanged(surveys, photos.surveyId));
    const isSurveyUnchanged = and(isRowUnchanged(surveys, surveys.id), isTableUnchanged(spans));
    const isPointUnchanged = and(isRowUnchanged(missionPoints, missionPoints.id), isTableUnchanged(surveys));
    transaction
      .update(photos)
      .set({ exportedAt })
      .where(and(isInList(photos.id, marks.photoIds), isPhotoUnchanged))
      .run();
    transaction
      .update(surveys)
      .set({ exportedAt })
      .where(and(isInList(surveys.id, marks.surveyIds), isSurveyUnchanged))
      .run();
    transaction
      .update(pointVisits)
      .set({ exportedAt })
      .where(and(isInList(pointVisits.id, marks.visitIds), isRowUnchanged(pointVisits, pointVisits.id)))
      .run();
    transaction
      .update(missionPoints)
      .set({ hasUnexportedChange: false })
      .where(and(isInList(missionPoints.id, marks.pointIds), isPointUnchanged))
      .run();
  });
  changes.emit('photos');
};

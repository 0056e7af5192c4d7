import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { isInList } from '@/services/database/conditions';
import { buildBulkInsert, buildBulkUpdate } from '@/services/database/jsonRows';
import { missionPoints, spans } from '@/services/database/schema';
import { findPoint, getPoint } from '@/services/missions/pointQueries';
import type { MissionPoint } from '@/types/mission.types';
import type { Database } from '@/types/storage.types';
import type { Span, Survey } from '@/types/survey.types';
import type { ProgressReporter } from '@/utils/createProgressReporter';
import { mapInBatches } from '@/utils/mapInBatches';
import { recomputeSpan } from './resolveSpan';
import { listIncomingSpans } from './spanQueries';

const SURVEYS_PER_BATCH = 200;

/** Returns `point` if it is in `missionId`, or else the point of that mission that has its name. */
const findCounterpart = (database: Database, point: MissionPoint | null, missionId: string): MissionPoint | null => {
  if (!point || point.missionId === missionId) return point;
  const hasSameName = and(eq(missionPoints.missionId, missionId), eq(missionPoints.name, point.name));
  return database.select().from(missionPoints).where(hasSameName).all()[0] ?? null;
};

/** The span keeps its label and its measured values. The computed ones described another origin. */
const detachSpan = (span: Span): Span => ({
  ...span,
  targetPointId: null,
  ...(!span.isLengthMeasured && { lengthM: null }),
  ...(!span.isAzimuthMeasured && { azimuthDeg: null, azimuthRef: null }),
});

const hasEnteredValues = ({ isLengthMeasured, isAzimuthMeasured, templateValues }: Span): boolean =>
  isLengthMeasured || isAzimuthMeasured || Object.keys(templateValues).length > 0;

/**
 * Returns `span` for a survey that has moved from `previousPointId` to `pointId`. A span between these two points
 * changes direction. Returns null if it has no entered values, and its target already has a span to `pointId`
 * other than `movedSpanIds`.
 */
export const retargetSpan = (
  database: Database,
  span: Span,
  previousPointId: string | null,
  pointId: string,
  movedSpanIds = new Set<string>(),
): Span | null => {
  if (span.targetPointId === null) return span;
  const origin = getPoint(database, pointId);
  const target = [span.targetPointId, previousPointId]
    .map((id) => (id === null ? null : findCounterpart(database, findPoint(database, id), origin.missionId)))
    .find((candidate) => candidate?.id !== pointId);
  if (!target) return detachSpan(span);
  const isDuplicate = listIncomingSpans(database, origin).some(
    (entry) => entry.span.targetPointId === target.id && !movedSpanIds.has(entry.span.id),
  );
  if (isDuplicate && !hasEnteredValues(span)) return null;
  return recomputeSpan({ ...span, targetPointId: target.id }, origin, target);
};

/** Resolves to the statements that apply `retargetSpan` to `movedSurveys`, and to those that revert it. */
export const planSpanMove = async (
  database: Database,
  movedSurveys: Pick<Survey, 'id' | 'pointId'>[],
  pointId: string,
  reportProgress: ProgressReporter,
): Promise<{ statements: SQL[]; reversalStatements: SQL[] }> => {
  const previousPointIds = new Map(movedSurveys.map((survey) => [survey.id, survey.pointId]));
  const { versionVector, ...contentColumns } = getTableColumns(spans);
  const rows = await mapInBatches(
    [...previousPointIds.keys()],
    (surveyIds) => database.select(contentColumns).from(spans).where(isInList(spans.surveyId, surveyIds)).all(),
    reportProgress,
    SURVEYS_PER_BATCH,
  );
  const movedSpanIds = new Set(rows.map(({ id }) => id));
  const updatedSpans: Span[] = [];
  const deletedRows: Span[] = [];
  for (const row of rows) {
    const span = retargetSpan(database, row, previousPointIds.get(row.surveyId) ?? null, pointId, movedSpanIds);
    if (span) updatedSpans.push(span);
    else deletedRows.push(row);
    await reportProgress(1);
  }
  const deletedIds = deletedRows.map(({ id }) => id);
  return {
    statements: [
      buildBulkUpdate('spans', updatedSpans),
      sql`delete from spans where ${isInList(spans.id, deletedIds)}`,
    ],
    reversalStatements: [buildBulkUpdate('spans', rows), buildBulkInsert('spans', deletedRows)],
  };
};

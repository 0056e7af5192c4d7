import { and, eq, getTableColumns } from 'drizzle-orm';
import { isInList } from '@/services/database/conditions';
import { missionPoints, spans, surveys } from '@/services/database/schema';
import { findPoint, getPoint } from '@/services/missions/pointQueries';
import type { MissionPoint } from '@/types/mission.types';
import type { Database } from '@/types/storage.types';
import type { Span, Survey } from '@/types/survey.types';
import { recomputeSpan } from './resolveSpan';
import { listIncomingSpans } from './spanQueries';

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
 * changes direction. Returns null if it has no entered values, and its target already has a span to `pointId`.
 */
export const retargetSpan = (
  database: Database,
  span: Span,
  previousPointId: string | null,
  pointId: string,
): Span | null => {
  if (span.targetPointId === null) return span;
  const origin = getPoint(database, pointId);
  const target = [span.targetPointId, previousPointId]
    .map((id) => (id === null ? null : findCounterpart(database, findPoint(database, id), origin.missionId)))
    .find((candidate) => candidate?.id !== pointId);
  if (!target) return detachSpan(span);
  const isDuplicate = listIncomingSpans(database, origin).some((entry) => entry.span.targetPointId === target.id);
  if (isDuplicate && !hasEnteredValues(span)) return null;
  return recomputeSpan({ ...span, targetPointId: target.id }, origin, target);
};

/**
 * Applies `retargetSpan` to those of `previousSurveys` that are now at `pointId`, and returns the function that
 * reverts this. Both run inside `commitWrite`.
 */
export const retargetMovedSpans = (
  transaction: Database,
  previousSurveys: Pick<Survey, 'id' | 'pointId'>[],
  pointId: string,
): ((revertTransaction: Database) => void) => {
  const previousPointIds = new Map(previousSurveys.map((survey) => [survey.id, survey.pointId]));
  const { versionVector, ...contentColumns } = getTableColumns(spans);
  const rows = transaction
    .select(contentColumns)
    .from(spans)
    .innerJoin(surveys, eq(surveys.id, spans.surveyId))
    .where(and(eq(surveys.pointId, pointId), isInList(spans.surveyId, [...previousPointIds.keys()])))
    .all();
  for (const row of rows) {
    const span = retargetSpan(transaction, row, previousPointIds.get(row.surveyId) ?? null, pointId);
    if (span) transaction.update(spans).set(span).where(eq(spans.id, row.id)).run();
    else transaction.delete(spans).where(eq(spans.id, row.id)).run();
  }
  return (revertTransaction) => {
    for (const row of rows) {
      revertTransaction.insert(spans).values(row).onConflictDoUpdate({ target: spans.id, set: row }).run();
    }
  };
};

import { and, eq, getTableColumns, ne } from 'drizzle-orm';
import { missionPoints, spans, surveys, templateVersions } from '@/services/database/schema';
import { findPoint, listNearestPoints } from '@/services/missions/pointQueries';
import type { IncomingSpan, SpanPoint } from '@/types/span.types';
import type { Database } from '@/types/storage.types';
import type { Span } from '@/types/survey.types';
import { normalizeDegrees } from '@/utils/geodesy';
import { recomputeSpan } from './resolveSpan';

const { versionVector, surveyId, order, ...spanColumns } = getTableColumns(spans);
const pointColumns = { id: missionPoints.id, name: missionPoints.name, lat: missionPoints.lat, lon: missionPoints.lon };

export const findSpanTarget = (database: Database, { targetPointId }: Span): SpanPoint | null => {
  if (targetPointId === null) return null;
  return database.select(pointColumns).from(missionPoints).where(eq(missionPoints.id, targetPointId)).all()[0] ?? null;
};

/** Returns the other points of the mission that are nearest to `origin`, nearest first. */
export const listSpanCandidates = (database: Database, origin: SpanPoint): SpanPoint[] => {
  const point = findPoint(database, origin.id);
  const candidates = point ? listNearestPoints(database, point.missionId, origin, ne(missionPoints.id, origin.id)) : [];
  return candidates.map(({ id, name, lat, lon }) => ({ id, name, lat, lon }));
};

/** Returns the spans that the current surveys of other points have to `point`, as seen from `point`. */
export const listIncomingSpans = (database: Database, point: SpanPoint): IncomingSpan[] =>
  database
    .select({ span: spanColumns, source: pointColumns, fields: templateVersions.spanFields })
    .from(spans)
    .innerJoin(surveys, eq(surveys.id, surveyId))
    .innerJoin(missionPoints, eq(missionPoints.id, surveys.pointId))
    .leftJoin(templateVersions, eq(templateVersions.id, surveys.templateVersionId))
    .where(and(eq(spans.targetPointId, point.id), eq(surveys.isCurrent, true)))
    .orderBy(missionPoints.order, order)
    .all()
    .map(({ span, source, fields }) => {
      const azimuthDeg = span.azimuthDeg === null ? null : normalizeDegrees(span.azimuthDeg + 180);
      const reversedSpan = { ...span, targetPointId: source.id, azimuthDeg };
      return { span: recomputeSpan(reversedSpan, point, source), fields: fields ?? [] };
    });

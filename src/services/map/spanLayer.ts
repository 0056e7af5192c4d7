import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { LineString } from 'geojson';
import { isInList } from '@/services/database/conditions';
import { readRowsAsJson } from '@/services/database/readRowsAsJson';
import { missionPoints, missions, spans, surveys } from '@/services/database/schema';
import { selectValues } from '@/services/database/selectValues';
import { isMissionInScope } from '@/services/missions/missionQueries';
import { resolveSpan } from '@/services/spans/resolveSpan';
import type { SpanPoint } from '@/types/span.types';
import type { Database } from '@/types/storage.types';
import type { Span } from '@/types/survey.types';
import { createProgressReporter, SHORT_YIELD_INTERVAL_MS } from '@/utils/createProgressReporter';
import { mapInBatches } from '@/utils/mapInBatches';
import { buildSegment } from '@/utils/shapeGeometry';
import { joinFeatures, serializeFeature } from '@/utils/shapeText';

export const SPAN_LAYER_ID = 'spans';
/** Google Maps has one native view for each span. */
export const MAX_SPAN_COUNT = 10_000;
const SPANS_PER_BATCH = 100;

export interface MapSpan extends Pick<Span, 'id' | 'lengthM' | 'azimuthDeg' | 'azimuthRef'> {
  originName: string;
  targetName: string;
  geometry: LineString;
}

export interface SpanLayer {
  geojson: string;
  /** In the order of the features. */
  spanIds: string[];
  /** Whether the spans of older surveys exceed `MAX_SPAN_COUNT`, and are omitted. */
  isTruncated: boolean;
}

const selectPoint = (pointId: SQL): SQL<SpanPoint | null> =>
  sql`json((select json_object('id', id, 'name', name, 'lat', lat, 'lon', lon) from missionPoints where id = ${pointId}))`;

const SPAN_FIELDS = {
  ...getTableColumns(spans),
  origin: selectPoint(sql`(select pointId from surveys where id = ${spans.surveyId})`),
  target: selectPoint(sql`${spans.targetPointId}`),
};

/** Omits a span that `resolveSpan` gives no line. */
const readMapSpans = (database: Database, spanIds: string[]): MapSpan[] =>
  readRowsAsJson(database, SPAN_FIELDS, sql`${spans} where ${isInList(spans.id, spanIds)}`, spans.id).flatMap((row) => {
    const { id, line, targetLabel, lengthM, azimuthDeg, azimuthRef } = resolveSpan(row, row.origin, row.target);
    if (!row.origin || !line) return [];
    const geometry = buildSegment(...line);
    return { id, lengthM, azimuthDeg, azimuthRef, originName: row.origin.name, targetName: targetLabel, geometry };
  });

export const findMapSpan = (database: Database, spanId: string): MapSpan | null =>
  readMapSpans(database, [spanId])[0] ?? null;

/** Oldest first, so that a new span changes only the end of the layer. */
const listCurrentSpanIds = (database: Database, missionId: string | null): string[] => {
  const query = database
    .select({ value: sql`${spans.id}`.as('value') })
    .from(spans)
    .innerJoin(surveys, eq(surveys.id, spans.surveyId))
    .innerJoin(missionPoints, eq(missionPoints.id, surveys.pointId))
    .innerJoin(missions, eq(missions.id, missionPoints.missionId))
    .where(and(eq(surveys.isCurrent, true), isMissionInScope(missionId)))
    .orderBy(sql`+${spans}.rowid`);
  return selectValues(database, query.getSQL());
};

/** Serializes the spans of the current surveys, and yields to the event loop between batches. */
export const buildSpanLayer = async (database: Database, missionId: string | null): Promise<SpanLayer> => {
  const reportProgress = createProgressReporter({}, SHORT_YIELD_INTERVAL_MS);
  const currentIds = listCurrentSpanIds(database, missionId);
  await reportProgress(0);

  const features = await mapInBatches(
    currentIds.slice(-MAX_SPAN_COUNT),
    (spanIds) => readMapSpans(database, spanIds).map(({ id, geometry }) => ({ id, text: serializeFeature(geometry) })),
    reportProgress,
    SPANS_PER_BATCH,
  );
  return {
    geojson: joinFeatures(features.map(({ text }) => text)),
    spanIds: features.map(({ id }) => id),
    isTruncated: currentIds.length > MAX_SPAN_COUNT,
  };
};

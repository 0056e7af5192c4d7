import { and, desc, eq, inArray, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import type { LineString } from 'geojson';
import { missionPoints, missions, spans, surveys } from '@/services/database/schema';
import { isMissionInScope } from '@/services/missions/missionScope';
import { resolveSpan } from '@/services/spans/resolveSpan';
import type { Database } from '@/types/storage.types';
import type { Span } from '@/types/survey.types';
import { createProgressReporter } from '@/utils/createProgressReporter';
import { mapInBatches } from '@/utils/mapInBatches';
import { buildSegment } from '@/utils/shapeGeometry';
import { joinFeatures, serializeFeature } from '@/utils/shapeText';

export const SPAN_LAYER_ID = 'spans';
/** Google Maps has one native view for each span. */
export const MAX_SPAN_COUNT = 10_000;
const SPANS_PER_BATCH = 200;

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

const targets = alias(missionPoints, 'targets');

/** Omits a span that `resolveSpan` gives no line. */
const readMapSpans = (database: Database, spanIds: string[]): MapSpan[] =>
  database
    .select({
      span: spans,
      origin: { name: missionPoints.name, lat: missionPoints.lat, lon: missionPoints.lon },
      target: { name: targets.name, lat: targets.lat, lon: targets.lon },
    })
    .from(spans)
    .innerJoin(surveys, eq(surveys.id, spans.surveyId))
    .innerJoin(missionPoints, eq(missionPoints.id, surveys.pointId))
    .leftJoin(targets, eq(targets.id, spans.targetPointId))
    .where(inArray(spans.id, spanIds))
    .all()
    .flatMap(({ span, origin, target }) => {
      const { id, line, targetLabel, lengthM, azimuthDeg, azimuthRef } = resolveSpan(span, origin, target);
      if (!line) return [];
      const geometry = buildSegment(...line);
      return { id, lengthM, azimuthDeg, azimuthRef, originName: origin.name, targetName: targetLabel, geometry };
    });

export const findMapSpan = (database: Database, spanId: string): MapSpan | null =>
  readMapSpans(database, [spanId])[0] ?? null;

/** Serializes the spans of the current surveys, and yields to the event loop between batches. */
export const buildSpanLayer = async (database: Database, missionId: string | null): Promise<SpanLayer> => {
  const reportProgress = createProgressReporter({});
  const newestIds = database
    .select({ id: spans.id })
    .from(spans)
    .innerJoin(surveys, eq(surveys.id, spans.surveyId))
    .innerJoin(missionPoints, eq(missionPoints.id, surveys.pointId))
    .innerJoin(missions, eq(missions.id, missionPoints.missionId))
    .where(and(eq(surveys.isCurrent, true), isMissionInScope(missionId)))
    .orderBy(desc(sql`${spans}.rowid`))
    .limit(MAX_SPAN_COUNT + 1)
    .all()
    .map(({ id }) => id);

  const features = await mapInBatches(
    // Oldest first, so that a new span changes only the end of the layer.
    newestIds.slice(0, MAX_SPAN_COUNT).reverse(),
    (spanIds) => readMapSpans(database, spanIds).map(({ id, geometry }) => ({ id, text: serializeFeature(geometry) })),
    () => reportProgress(0),
    SPANS_PER_BATCH,
  );
  return {
    geojson: joinFeatures(features.map(({ text }) => text)),
    spanIds: features.map(({ id }) => id),
    isTruncated: newestIds.length > MAX_SPAN_COUNT,
  };
};

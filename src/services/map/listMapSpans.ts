import { and, eq } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import type { LineString } from 'geojson';
import { missionPoints, missions, spans, surveys } from '@/services/database/schema';
import { isMissionInScope } from '@/services/missions/missionScope';
import { resolveSpan } from '@/services/spans/resolveSpan';
import type { Database } from '@/types/storage.types';
import type { Span } from '@/types/survey.types';
import { buildSegment } from '@/utils/shapeGeometry';

export const SPAN_LAYER_ID = 'spans';

export interface MapSpan extends Pick<Span, 'lengthM' | 'azimuthDeg' | 'azimuthRef'> {
  originName: string;
  targetName: string;
  geometry: LineString;
}

const targets = alias(missionPoints, 'targets');

/** Lists the spans of the current surveys. One that ends at a label needs a length and an azimuth from true north. */
export const listMapSpans = (database: Database, missionId: string | null): MapSpan[] =>
  database
    .select({
      span: spans,
      origin: { name: missionPoints.name, lat: missionPoints.lat, lon: missionPoints.lon },
      target: { name: targets.name, lat: targets.lat, lon: targets.lon },
    })
    .from(spans)
    .innerJoin(surveys, eq(surveys.id, spans.surveyId))
    .innerJoin(missionPoints, eq(missionPoints.id, surveys.pointId))
    .innerJoin(missions, eq(missions.id, missionPoints.missionId))
    .leftJoin(targets, eq(targets.id, spans.targetPointId))
    .where(and(eq(surveys.isCurrent, true), isMissionInScope(missionId)))
    .orderBy(spans.id)
    .all()
    .flatMap(({ span, origin, target }) => {
      const { line, targetLabel, lengthM, azimuthDeg, azimuthRef } = resolveSpan(span, origin, target);
      if (!line) return [];
      const geometry = buildSegment(...line);
      return { lengthM, azimuthDeg, azimuthRef, originName: origin.name, targetName: targetLabel, geometry };
    });

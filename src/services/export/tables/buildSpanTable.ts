import type { Geometry } from 'geojson';
import { i18n } from '@/i18n/i18n';
import { resolveSpan } from '@/services/spans/resolveSpan';
import type { Table } from '@/types/export.types';
import type { Coordinates } from '@/types/geo.types';
import type { MissionPoint } from '@/types/mission.types';
import type { Span, SurveyRecord } from '@/types/survey.types';
import { buildFieldColumns, listTemplates } from './buildValueColumns';
import { buildAuthorColumns } from './sharedColumns';
import { deduplicateHeaders, roundCoordinate, roundToHundredths } from './tableColumns';
import type { ContentIndex } from './tableContext';

export interface SpanRow {
  span: Span;
  record: SurveyRecord;
  start: Coordinates | null;
  end: Coordinates | null;
}

export const buildSpanGeometry = ({ start, end }: SpanRow): Geometry | null =>
  start && end && { type: 'LineString', coordinates: [start, end].map(({ lat, lon }) => [lon, lat]) };

/** One row for each span of a current survey, or of a survey without a point. */
export const buildSpanTable = (index: ContentIndex): Table<SpanRow> => {
  const { content, missionsById, pointsById } = index;
  const headers = i18n.t('exporting.columns', { returnObjects: true });
  const sourceLabels = i18n.t('exporting.valueSources', { returnObjects: true });
  const northLabels = i18n.t('position.azimuthReference', { returnObjects: true });
  const describeSource = (value: number | null, isMeasured: boolean): string | null =>
    value === null ? null : sourceLabels[isMeasured ? 'measured' : 'computed'];
  const records = content.surveys.filter(
    ({ survey, spans }) => spans.length > 0 && (survey.isCurrent || survey.pointId === null),
  );

  const spanTargetsById = new Map<string | null, MissionPoint>(content.spanTargets.map((point) => [point.id, point]));

  const buildRow = (record: SurveyRecord, storedSpan: Span): SpanRow => {
    const span = resolveSpan(
      storedSpan,
      pointsById.get(record.survey.pointId) ?? null,
      spanTargetsById.get(storedSpan.targetPointId) ?? null,
    );
    const [start = null, end = null] = span.line ?? [];
    return { span, record, start, end };
  };

  return {
    rows: records.flatMap((record) => record.spans.map((span) => buildRow(record, span))),
    columns: deduplicateHeaders<SpanRow>([
      { header: headers.spanStart, getValue: ({ record }) => pointsById.get(record.survey.pointId)?.name ?? null },
      { header: headers.spanEnd, getValue: ({ span }) => span.targetLabel },
      { header: headers.spanLength, getValue: ({ span }) => roundToHundredths(span.lengthM) },
      { header: headers.lengthSource, getValue: ({ span }) => describeSource(span.lengthM, span.isLengthMeasured) },
      { header: headers.azimuth, getValue: ({ span }) => roundToHundredths(span.azimuthDeg) },
      {
        header: headers.azimuthSource,
        getValue: ({ span }) => describeSource(span.azimuthDeg, span.isAzimuthMeasured),
      },
      { header: headers.azimuthRef, getValue: ({ span }) => span.azimuthRef && northLabels[span.azimuthRef] },
      ...buildFieldColumns<SpanRow>(listTemplates(records), 'spanFields', ({ span, record }) => [
        { template: record.template, values: span.templateValues },
      ]),
      { header: headers.isEndListed, getValue: ({ span }) => span.targetPointId !== null },
      { header: headers.startLatitude, getValue: ({ start }) => roundCoordinate(start?.lat) },
      { header: headers.startLongitude, getValue: ({ start }) => roundCoordinate(start?.lon) },
      { header: headers.endLatitude, getValue: ({ end }) => roundCoordinate(end?.lat) },
      { header: headers.endLongitude, getValue: ({ end }) => roundCoordinate(end?.lon) },
      {
        header: headers.mission,
        getValue: ({ record }) =>
          missionsById.get(pointsById.get(record.survey.pointId)?.missionId ?? null)?.name ?? null,
      },
      ...buildAuthorColumns<SpanRow>(index, ({ record }) => record.survey),
      { header: headers.surveyId, getValue: ({ record }) => record.survey.id },
    ]),
  };
};

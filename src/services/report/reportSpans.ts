import { resolveSpan } from '@/services/spans/resolveSpan';
import { findSpanTarget, listIncomingSpans } from '@/services/spans/spanQueries';
import type { MissionPoint } from '@/types/mission.types';
import type { ReportSpan } from '@/types/report.types';
import type { Database } from '@/types/storage.types';
import type { SurveyRecord } from '@/types/survey.types';

export const resolveSurveySpans = (
  database: Database,
  point: MissionPoint | null,
  record: SurveyRecord,
): ReportSpan[] =>
  record.spans.map((span) => ({
    ...resolveSpan(span, point, findSpanTarget(database, span)),
    fields: record.template?.spanFields ?? [],
    isIncoming: false,
  }));

export const resolveIncomingSpans = (database: Database, point: MissionPoint): ReportSpan[] =>
  listIncomingSpans(database, point).map(({ span, fields }) => ({
    ...resolveSpan(span, point, findSpanTarget(database, span)),
    fields,
    isIncoming: true,
  }));

import { getListedValues } from '@/services/listedValues/listedValues';
import { findMission } from '@/services/missions/missionQueries';
import { getPointInstruction } from '@/services/missions/pointColumns';
import { findPoint } from '@/services/missions/pointQueries';
import { recomputeSpan } from '@/services/spans/resolveSpan';
import { findSpanTarget, listIncomingSpans } from '@/services/spans/spanQueries';
import { getFieldKey } from '@/services/templates/fieldIdentity';
import { findTemplateVersion } from '@/services/templates/templateVersions';
import type { MissionPoint } from '@/types/mission.types';
import type { IncomingSpan, OutgoingSpan, SpanPoint } from '@/types/span.types';
import type { Database } from '@/types/storage.types';
import type { Survey, SurveyDraft } from '@/types/survey.types';
import type { ListedValues, TemplateValues, TemplateVersion } from '@/types/template.types';
import { computeGreatCircleDistance } from '@/utils/geodesy';
import { findAnswer, findPreviousRecord } from './previousSurvey';
import { findSurvey, listSurveySpans } from './surveyQueries';

/** What a survey's point, its mission and its neighbours add to the survey's own values. */
export interface SurveyContext {
  instruction: string | null;
  listedValues: ListedValues;
  /** The answers given in the mission that this one repeats, by the field ids of this survey. */
  previousValues: TemplateValues;
  /** The survey's point, at the position that the survey has measured if it has one. */
  origin: SpanPoint | null;
  /** From the listed position to the survey's measured one. Null for a point that was added on site. */
  listedOffsetM: number | null;
  /** The accuracy of the point's position, if that was measured outside this survey. */
  earlierAccuracyM: number | null;
  outgoingSpans: OutgoingSpan[];
  incomingSpans: IncomingSpan[];
}

const readPreviousValues = (database: Database, point: MissionPoint, template: TemplateVersion): TemplateValues => {
  const record = findPreviousRecord(database, point, template.templateId);
  return Object.fromEntries(
    template.fields.flatMap((field) => {
      const answer = findAnswer(record, getFieldKey(field));
      return answer ? [[field.id, answer.value]] : [];
    }),
  );
};

/** The last parameter is the survey's draft, or its saved content. */
export const readSurveyContext = (
  database: Database,
  survey: Survey,
  template: TemplateVersion | null,
  { measuredPosition, spans }: Pick<SurveyDraft, 'measuredPosition' | 'spans'>,
): SurveyContext => {
  const point = findPoint(database, survey.pointId);
  const mission = point && findMission(database, point.missionId);
  const position = measuredPosition ?? point;
  const origin = point && position && { id: point.id, name: point.name, lat: position.lat, lon: position.lon };
  const listedPosition = point?.origin === 'list' ? { lat: point.listedLat, lon: point.listedLon } : null;
  return {
    instruction: point && mission && getPointInstruction(mission, point),
    listedValues: point && mission && template ? getListedValues(mission, point, template.fields) : {},
    previousValues: point && template ? readPreviousValues(database, point, template) : {},
    origin,
    listedOffsetM: listedPosition && measuredPosition && computeGreatCircleDistance(listedPosition, measuredPosition),
    earlierAccuracyM: (survey.measuredPosition ? point?.siteAccuracyM : point?.measuredAccuracyM) ?? null,
    outgoingSpans: spans.map((span) => {
      const target = findSpanTarget(database, span);
      return { span: recomputeSpan(span, origin, target), target };
    }),
    incomingSpans: origin ? listIncomingSpans(database, origin) : [],
  };
};

/** Returns null if the survey has been deleted. */
export const findSavedSurveyContext = (database: Database, surveyId: string): SurveyContext | null => {
  const survey = findSurvey(database, surveyId);
  if (!survey) return null;
  const content = { measuredPosition: survey.measuredPosition, spans: listSurveySpans(database, surveyId) };
  return readSurveyContext(database, survey, findTemplateVersion(database, survey.templateVersionId), content);
};

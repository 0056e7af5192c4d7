import type { Services } from '@/services/createServices';
import { createSpan } from '@/services/spans/spanForm';
import { updateSurveyDraft } from '@/services/surveys/editDraft';
import { parseTemplateInputs } from '@/services/templates/templateValues';
import type { MissionPoint } from '@/types/mission.types';
import type { Span } from '@/types/survey.types';
import type { TemplateField, TemplateInput, TemplateInputs } from '@/types/template.types';
import { computeDestination } from '@/utils/geodesy';
import { projectToMercator } from '@/utils/mercator';
import { listMissionPoints } from './listMissionPoints';

/** The point that differs from the list, has defects, a measured position and a span to a façade. */
const SHOWCASE_ORDER = 2;

const buildSampleInput = ({ type, choices, allowsMultiple }: TemplateField, order: number): TemplateInput =>
  ({
    text: `BX-${1200 + order}`,
    number: String(5.5 + order),
    choice: allowsMultiple ? choices.slice(0, 2) : (choices[order % choices.length] ?? ''),
    bool: order === SHOWCASE_ORDER,
  })[type];

/** Answers every field. A prefilled answer is kept, except at the showcase point. */
export const buildSampleInputs = (
  fields: TemplateField[],
  { order }: MissionPoint,
  prefilledInputs: TemplateInputs = {},
): TemplateInputs =>
  Object.fromEntries(
    fields.map((field) => {
      const input = prefilledInputs[field.id] ?? '';
      return [field.id, input === '' || order === SHOWCASE_ORDER ? buildSampleInput(field, order) : input];
    }),
  );

/** Adds a span to the next point of the route to the draft of `surveyId`. */
export const addSampleMeasurements = (
  services: Services,
  surveyId: string,
  point: MissionPoint,
  spanFields: TemplateField[],
): void => {
  const nextPoint = listMissionPoints(services.database, point.missionId)[point.order + 1] ?? null;
  const templateValues = parseTemplateInputs(spanFields, buildSampleInputs(spanFields, point));
  const routeSpan = { ...createSpan(point, nextPoint), templateValues };
  if (point.order !== SHOWCASE_ORDER) return updateSurveyDraft(services, surveyId, { spans: [routeSpan] });

  const facadeSpan: Span = {
    ...createSpan(point, null),
    targetLabel: 'Façade n° 14',
    lengthM: 12.5,
    isLengthMeasured: true,
    azimuthDeg: 128,
    azimuthRef: 'true',
    isAzimuthMeasured: true,
  };
  const position = computeDestination(point, 300, 6);
  const measuredPosition = { ...position, ...projectToMercator(position), accuracyM: 2, fixCount: 20 };
  updateSurveyDraft(services, surveyId, { spans: [routeSpan, facadeSpan], measuredPosition });
};

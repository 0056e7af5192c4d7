import { i18n } from '@/i18n/i18n';
import { formatDecimal, formatFieldValue } from '@/i18n/localizedFormats';
import { getListedValues, listDifferingFields } from '@/services/listedValues/listedValues';
import { pairAnswers, type ComparedPair, type FieldAnswer } from '@/services/surveys/previousSurvey';
import { listDefects } from '@/services/templates/listDefects';
import type { ReportEntry, ReportSpan, ReportSurvey } from '@/types/report.types';
import type { ResolvedSpan, SurveyRecord } from '@/types/survey.types';
import type { TemplateField, TemplateValues } from '@/types/template.types';
import { formatLocalDate } from '@/utils/dateRange';
import { formatAzimuth, METRES_PER_FOOT } from '@/utils/geoFormatting';
import { joinLabels } from '@/utils/photoLabels';
import { textStyles, type TextStyle } from '../layout/pageStyles';
import { buildBarRow, buildValueRows, formatTimestamp, type LabelledValue } from './commonRows';
import { drawTable, type TableColumn } from './drawTable';
import type { ReportContext } from './reportContext.types';

const BLANK_VALUE = '–';

const findAnswer = (field: TemplateField, values: TemplateValues): FieldAnswer | null => {
  const value = values[field.id];
  return value === undefined ? null : { field, value };
};

const isDefect = ({ field, value }: FieldAnswer): boolean => listDefects([field], { [field.id]: value }).length > 0;

/** A defect has a sign as well as a colour, for a print without colour. */
const formatAnswer = (answer: FieldAnswer | null): string =>
  answer ? `${isDefect(answer) ? '⚠ ' : ''}${formatFieldValue(answer.field, answer.value)}` : BLANK_VALUE;

const getAnswerStyle = (answer: FieldAnswer | null): TextStyle =>
  answer && isDefect(answer) ? textStyles.warning : textStyles.strong;

const formatSurveyTitle = ({ labels, statusLabels }: ReportContext, { kind, record, visit }: ReportSurvey): string => {
  const { survey, template } = record;
  if (kind === 'unsaved') return labels.unsavedSurvey;
  return joinLabels([
    kind === 'earlier' && labels.earlierSurvey,
    survey.hasProblem ? labels.proof : (template?.name ?? labels.photoCount),
    survey.hasProblem && visit?.outcome && statusLabels[visit.outcome],
    formatTimestamp(survey.createdAt),
    survey.surveyorName,
  ]);
};

const listValues = (
  { labels }: ReportContext,
  entry: ReportEntry,
  { survey, template }: SurveyRecord,
): LabelledValue[] => {
  const { templateValues, hasProblem } = survey;
  // A problem exempts a survey from its fields, so its blank ones are not omissions.
  const fields = (template?.fields ?? []).filter(({ id }) => !hasProblem || templateValues[id] !== undefined);
  const listedValues = entry.point ? getListedValues(entry.mission, entry.point, fields) : {};
  const differingFields = listDifferingFields(fields, templateValues, listedValues);
  return fields.map((field) => {
    const answer = findAnswer(field, templateValues);
    const listedText = differingFields.includes(field)
      ? ` (${labels.listedValue} ${listedValues[field.id]?.text})`
      : '';
    return { label: field.label + listedText, value: formatAnswer(answer), style: getAnswerStyle(answer) };
  });
};

const drawComparison = (context: ReportContext, before: SurveyRecord, after: SurveyRecord): Promise<void> => {
  const buildColumn = (side: 'before' | 'after', { survey }: SurveyRecord): TableColumn<ComparedPair<FieldAnswer>> => ({
    header: joinLabels([context.labels[side], formatLocalDate(survey.createdAt)]),
    getText: (pair) => formatAnswer(pair[side]),
    getStyle: (pair) => getAnswerStyle(pair[side]),
  });
  return drawTable(context, {
    columns: [
      { header: '', getText: ({ label }) => label ?? '' },
      buildColumn('before', before),
      buildColumn('after', after),
    ],
    items: pairAnswers(before, after),
  });
};

export const drawSpans = (context: ReportContext, spans: ReportSpan[]): Promise<void> => {
  const { labels } = context;
  const { units } = context.content.displayOptions;
  const appendSource = (text: string, isMeasured: boolean): string =>
    isMeasured ? text : `${text} (${labels.computed})`;
  const formatSpanLength = ({ lengthM, isLengthMeasured }: ResolvedSpan): string => {
    if (lengthM === null) return BLANK_VALUE;
    const length = units === 'ft' ? lengthM / METRES_PER_FOOT : lengthM;
    return appendSource(
      `${formatDecimal(Number(length.toFixed(isLengthMeasured ? 2 : 1)))} ${units}`,
      isLengthMeasured,
    );
  };
  const formatSpanAzimuth = ({ azimuthDeg, azimuthRef, isAzimuthMeasured }: ResolvedSpan): string =>
    azimuthDeg === null || azimuthRef === null
      ? BLANK_VALUE
      : appendSource(formatAzimuth({ azimuthDeg, azimuthRef }, i18n.t), isAzimuthMeasured);
  const listAnswers = ({ fields, templateValues }: ReportSpan): FieldAnswer[] =>
    fields.flatMap((field) => findAnswer(field, templateValues) ?? []);
  const formatLabelledAnswer = (answer: FieldAnswer): string =>
    i18n.t('spans.answer', { label: answer.field.label, value: formatAnswer(answer) });

  return drawTable(context, {
    columns: [
      { header: labels.spanTarget, width: 129, getText: ({ targetLabel }) => targetLabel },
      { header: labels.spanLength, width: 80, getText: formatSpanLength },
      { header: labels.spanAzimuth, width: 96, getText: formatSpanAzimuth },
      {
        header: '',
        getText: (span) =>
          joinLabels([...listAnswers(span).map(formatLabelledAnswer), span.isIncoming && labels.incomingSpan]),
        getStyle: (span) => (listAnswers(span).some(isDefect) ? textStyles.warning : textStyles.body),
      },
    ],
    items: spans,
  });
};

/** Draws the survey's heading and its values. */
export const drawSurveyValues = async (
  context: ReportContext,
  entry: ReportEntry,
  survey: ReportSurvey,
): Promise<void> => {
  const { canvas, flow, labels } = context;
  const { kind, record, previousRecord } = survey;
  // The photos of several such surveys share one grid, which one survey's date would misdescribe.
  const isMerged = !entry.point && !record.template;
  flow.drawRow(
    buildBarRow(canvas, isMerged ? labels.photoCount : formatSurveyTitle(context, survey), textStyles.strong),
  );
  if (kind === 'unsaved') return;
  if (previousRecord) await drawComparison(context, previousRecord, record);
  else buildValueRows(canvas, listValues(context, entry, record), 4).forEach(flow.drawRow);
};

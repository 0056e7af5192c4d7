import { i18n } from '@/i18n/i18n';
import type { TableColumn } from '@/types/export.types';
import type { PointVisit } from '@/types/mission.types';
import type { SurveyRecord } from '@/types/survey.types';
import { buildFindingColumns } from './buildFindingColumns';
import { buildAuthorColumns, buildMeasurementColumns, buildPointLinkColumns } from './sharedColumns';
import type { TableContext } from './tableContext';
import { deduplicateHeaders, formatTimestamp } from './tableColumns';

/** The columns of `surveys.csv`. */
export const buildSurveyColumns = (context: TableContext): TableColumn<SurveyRecord>[] => {
  const headers = i18n.t('exporting.columns', { returnObjects: true });
  return deduplicateHeaders<SurveyRecord>([
    ...buildPointLinkColumns<SurveyRecord>(context, ({ survey }) => survey.pointId),
    { header: headers.surveyedAt, textFormat: 'dateTime', getValue: ({ survey }) => formatTimestamp(survey.createdAt) },
    { header: headers.isCurrent, getValue: ({ survey }) => (survey.pointId === null ? null : survey.isCurrent) },
    { header: headers.hasProblem, getValue: ({ survey }) => survey.hasProblem },
    ...buildFindingColumns(context, context.content.surveys, (record) => [record]),
    ...buildMeasurementColumns(
      context,
      context.content.surveys,
      ({ survey: { measuredPosition, pointId } }) => measuredPosition && { ...measuredPosition, pointId },
    ),
    ...buildAuthorColumns<SurveyRecord>(context, ({ survey }) => survey),
    { header: headers.editedAt, textFormat: 'dateTime', getValue: ({ survey }) => formatTimestamp(survey.updatedAt) },
    { header: headers.surveyId, getValue: ({ survey }) => survey.id },
  ]);
};

/** The columns of `visits.csv`. */
export const buildVisitColumns = (context: TableContext): TableColumn<PointVisit>[] => {
  const headers = i18n.t('exporting.columns', { returnObjects: true });
  const outcomeLabels = i18n.t('missions.pointStatus', { returnObjects: true });
  const untickedLabel = i18n.t('exporting.untickedOutcome');
  return [
    ...buildPointLinkColumns<PointVisit>(context, ({ pointId }) => pointId),
    { header: headers.visitedAt, textFormat: 'dateTime', getValue: ({ createdAt }) => formatTimestamp(createdAt) },
    { header: headers.visitOutcome, getValue: ({ outcome }) => (outcome ? outcomeLabels[outcome] : untickedLabel) },
    { header: headers.visitComment, getValue: ({ comment }) => comment },
    ...buildAuthorColumns<PointVisit>(context, (visit) => visit),
    { header: headers.surveyId, getValue: ({ surveyId }) => (context.surveysById.has(surveyId) ? surveyId : null) },
  ];
};

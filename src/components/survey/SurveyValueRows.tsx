import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { describeListedValue } from '@/components/listedValues/describeListedValue';
import { FieldValue } from '@/components/pointDetail/FieldValue';
import { AppText } from '@/components/shared/AppText';
import { DetailRow } from '@/components/shared/DetailRow';
import { SpanSummary } from '@/components/spans/SpanSummary';
import { formatTravelDistance } from '@/i18n/localizedFormats';
import { isListedAnswer } from '@/services/listedValues/listedValues';
import { useAppSettings } from '@/store/storeHooks';
import { useGetSurveyContextQuery } from '@/store/surveyEndpoints';
import type { SurveyRecord } from '@/types/survey.types';
import type { TemplateField } from '@/types/template.types';
import { formatAccuracy } from '@/utils/geoFormatting';

interface SurveyValueRowsProps extends Pick<SurveyRecord, 'survey' | 'template'> {
  showsBlankFields: boolean;
}

/** A survey's saved answers, each beside a listed value that differs, then its spans and its measured position. */
export const SurveyValueRows: FC<SurveyValueRowsProps> = ({ survey, template, showsBlankFields }) => {
  const { t } = useTranslation();
  const { units } = useAppSettings();
  const { currentData: context } = useGetSurveyContextQuery(survey.id);
  const { templateValues, measuredPosition } = survey;
  const fields = (template?.fields ?? []).filter(({ id }) => showsBlankFields || id in templateValues);
  const listedOffsetM = context?.listedOffsetM ?? null;
  const incomingSpans = context && survey.isCurrent && template?.spanFields ? context.incomingSpans : [];
  const spanSummaries = [
    ...incomingSpans.map((entry) => ({ ...entry, isIncoming: true })),
    ...(context?.outgoingSpans ?? []).map(({ span }) => ({ span, fields: template?.spanFields ?? [] })),
  ];

  const describeDifference = (field: TemplateField): string | undefined => {
    const listedValue = context?.listedValues[field.id];
    const answer = templateValues[field.id];
    return listedValue && !isListedAnswer(listedValue, answer)
      ? describeListedValue(field, listedValue, answer)
      : undefined;
  };

  return (
    <>
      {fields.map((field) => (
        <DetailRow
          key={field.id}
          label={field.label}
          value={<FieldValue field={field} value={templateValues[field.id]} />}
          aside={describeDifference(field)}
        />
      ))}
      {spanSummaries.map((summary) => (
        <DetailRow key={summary.span.id} label={t('spans.span')} value={<SpanSummary {...summary} />} />
      ))}
      {measuredPosition && (
        <DetailRow
          label={t('measurement.measuredPosition')}
          value={
            <AppText variant="label" style={styles.fill}>
              {formatAccuracy(measuredPosition.accuracyM)}
            </AppText>
          }
          aside={
            listedOffsetM !== null && t('measurement.offset', { distance: formatTravelDistance(listedOffsetM, units) })
          }
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

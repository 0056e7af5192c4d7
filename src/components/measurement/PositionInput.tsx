import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AccuracyBadge } from '@/components/position/AccuracyBadge';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { IconButton } from '@/components/shared/IconButton';
import { IconCaption } from '@/components/shared/IconCaption';
import { Section } from '@/components/shared/Section';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { formatTravelDistance } from '@/i18n/localizedFormats';
import { updateSurveyDraft } from '@/services/surveys/editDraft';
import type { SurveyFormView } from '@/services/surveys/surveyViews';
import { useAppSettings } from '@/store/storeHooks';
import { spacing } from '@/theme/dimensions';
import { palette } from '@/theme/palette';
import type { MeasuredPosition } from '@/types/survey.types';
import { formatAccuracy } from '@/utils/geoFormatting';
import { MeasurementDialog } from './MeasurementDialog';

/** Poles are about 40 m apart, so a larger offset may be that of the next one. */
const SUSPICIOUS_OFFSET_M = 25;

interface PositionInputProps {
  view: SurveyFormView;
}

/** Measures the asset's position into the survey's draft. */
export const PositionInput: FC<PositionInputProps> = ({ view: { draft, context } }) => {
  const { t } = useTranslation();
  const services = useServices();
  const { runAction, showToast } = useFeedback();
  const { units } = useAppSettings();
  const [isMeasuring, setIsMeasuring] = useState(false);
  const { surveyId, measuredPosition } = draft;
  const { listedOffsetM, earlierAccuracyM } = context;

  const storePosition = (position: MeasuredPosition | null): void => {
    updateSurveyDraft(services, surveyId, { measuredPosition: position });
    setIsMeasuring(false);
  };

  const removePosition = (): void => {
    storePosition(null);
    const action = { label: t('common.undo'), onPress: () => storePosition(measuredPosition) };
    showToast({ message: t('measurement.removed'), action });
  };

  const describePosition = (): string | undefined => {
    if (listedOffsetM !== null)
      return t('measurement.offset', { distance: formatTravelDistance(listedOffsetM, units) });
    if (measuredPosition) return undefined;
    if (earlierAccuracyM === null) return t('listedValues.asListed');
    return t('measurement.measuredEarlier', { accuracy: formatAccuracy(earlierAccuracyM) });
  };

  return (
    <Section title={t('measurement.position')} aside={describePosition()}>
      {measuredPosition && (
        <View style={styles.row}>
          <AccuracyBadge accuracyM={measuredPosition.accuracyM} />
          <AppText style={styles.fill}>{t('measurement.fixCount', { count: measuredPosition.fixCount })}</AppText>
          <IconButton icon="delete-outline" label={t('measurement.remove')} onPress={() => runAction(removePosition)} />
        </View>
      )}
      {(listedOffsetM ?? 0) > SUSPICIOUS_OFFSET_M && (
        <IconCaption icon="wrong-location" color={palette.error} text={t('measurement.farFromList')} />
      )}
      <Button
        variant="secondary"
        icon="my-location"
        label={t(measuredPosition ? 'measurement.repeat' : 'measurement.start')}
        onPress={() => setIsMeasuring(true)}
      />
      {isMeasuring && (
        <MeasurementDialog
          onMeasured={(position) => runAction(() => storePosition(position))}
          onClose={() => setIsMeasuring(false)}
        />
      )}
    </Section>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
});

import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AccuracyBadge } from '@/components/position/AccuracyBadge';
import { LocationBanner } from '@/components/position/LocationBanner';
import { AppText } from '@/components/shared/AppText';
import { ProgressBar } from '@/components/shared/ProgressBar';
import type { Measurement } from '@/hooks/measurement/useMeasurement';
import { useCurrentFix } from '@/hooks/position/usePosition';
import { TARGET_FIX_COUNT } from '@/services/positionAveraging/startMeasurement';
import { useAppSettings } from '@/store/storeHooks';
import { spacing } from '@/theme/dimensions';
import { classifyAccuracy } from '@/utils/accuracy';
import { formatAccuracy, formatCoordinates } from '@/utils/geoFormatting';

interface MeasurementReadoutProps {
  measurement: Measurement;
}

/** The count and the accuracy of a measurement in progress, or why it does not advance. */
export const MeasurementReadout: FC<MeasurementReadoutProps> = ({ measurement }) => {
  const { t } = useTranslation();
  const { coordFormat } = useAppSettings();
  const fix = useCurrentFix();
  const { position, isComplete, locationProblem } = measurement;
  const fixCount = position?.fixCount ?? 0;
  const poorFix = !isComplete && fix && classifyAccuracy(fix.accuracyM) === 'poor' ? fix : null;

  const getHint = (): string => {
    if (isComplete) return t('measurement.complete');
    if (poorFix) return t('measurement.poorFix', { accuracy: formatAccuracy(poorFix.accuracyM) });
    return fix ? t('measurement.standStill') : t('position.noFixYet');
  };

  return (
    <View style={styles.readout}>
      {locationProblem && <LocationBanner problem={locationProblem} />}
      <View style={styles.row}>
        <AppText variant="heading">{t('measurement.fixCount', { count: fixCount })}</AppText>
        <AccuracyBadge accuracyM={(position ?? fix)?.accuracyM ?? null} />
      </View>
      <ProgressBar label={t('measurement.title')} fraction={isComplete ? 1 : fixCount / TARGET_FIX_COUNT} />
      <AppText variant="caption">{position ? formatCoordinates(position, coordFormat) : '–'}</AppText>
      <AppText aria-live="polite" variant="caption" color={poorFix ? 'error' : 'caption'}>
        {getHint()}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  readout: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});

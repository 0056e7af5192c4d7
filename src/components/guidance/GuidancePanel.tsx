import { useKeepAwake } from 'expo-keep-awake';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AccuracyBadge } from '@/components/position/AccuracyBadge';
import { AppText } from '@/components/shared/AppText';
import { useCompassSelector, useCompassStatus, useCompassTracking } from '@/hooks/compass/useCompass';
import { useArrivalVibration } from '@/hooks/guidance/useArrivalVibration';
import { useCurrentFix } from '@/hooks/position/usePosition';
import { formatTravelDistance } from '@/i18n/localizedFormats';
import { classifyGuidance, findRelativeDirection } from '@/services/guidance/guidanceRules';
import { useAppSettings } from '@/store/storeHooks';
import { spacing } from '@/theme/dimensions';
import type { Coordinates } from '@/types/geo.types';
import { computeGreatCircleDistance, computeInitialBearing } from '@/utils/geodesy';
import { formatDirection } from '@/utils/geoFormatting';
import { GuidanceDial } from './GuidanceDial';

interface GuidancePanelProps {
  target: Coordinates;
}

/** The live arrow, distance and accuracy. It keeps the screen on. */
export const GuidancePanel: FC<GuidancePanelProps> = ({ target }) => {
  const { t } = useTranslation();
  const { units } = useAppSettings();
  const fix = useCurrentFix();
  const course = fix && { distanceM: computeGreatCircleDistance(fix, target), accuracyM: fix.accuracyM };
  const bearingDeg = fix ? computeInitialBearing(fix, target) : 0;
  const status = course ? classifyGuidance(course.distanceM, course.accuracyM) : 'searching';
  const isUncalibrated = useCompassStatus() === 'uncalibrated';
  const direction = useCompassSelector((tracker) => {
    const heading = tracker.readHeading('true');
    return heading && findRelativeDirection(heading.azimuthDeg, bearingDeg);
  });
  useCompassTracking();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useArrivalVibration(course?.distanceM, course?.accuracyM);

  const describeCourse = (): string => {
    if (status !== 'approaching') return t(`guidance.status.${status}`);
    const bearing = formatDirection(bearingDeg);
    if (direction) return `${t(`guidance.direction.${direction}`)} · ${bearing}`;
    return t(isUncalibrated ? 'guidance.uncalibrated' : 'guidance.noCompass', { bearing });
  };

  return (
    <View style={styles.panel}>
      <GuidanceDial status={status} bearingDeg={bearingDeg} hasHeading={direction !== null} />
      {course && (
        <AppText variant="display" maxFontSizeMultiplier={1} style={styles.distance}>
          {formatTravelDistance(course.distanceM, units)}
        </AppText>
      )}
      <AppText color="accent" style={styles.description}>
        {describeCourse()}
      </AppText>
      <AccuracyBadge accuracyM={fix?.accuracyM ?? null} />
    </View>
  );
};

const styles = StyleSheet.create({
  panel: { flex: 1, alignItems: 'center', gap: spacing.sm, padding: spacing.lg, paddingBottom: spacing.xl },
  distance: { fontSize: 68, lineHeight: 80 },
  description: { fontSize: 18, lineHeight: 24, textAlign: 'center' },
});

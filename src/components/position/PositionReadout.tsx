import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AzimuthReadout } from '@/components/compass/AzimuthReadout';
import { AppText } from '@/components/shared/AppText';
import { StatusBadge } from '@/components/shared/StatusBadge';
import { useCurrentFix, useStaleFixAge, type LocationProblem } from '@/hooks/position/usePosition';
import { useAppSettings } from '@/store/storeHooks';
import { spacing } from '@/theme/dimensions';
import { palette } from '@/theme/palette';
import { formatCoordinates, formatLength } from '@/utils/geoFormatting';
import { AccuracyBadge } from './AccuracyBadge';

interface PositionReadoutProps {
  locationProblem: LocationProblem | null;
}

/** The live accuracy, position and azimuth, in a narrow column. It goes inside a `FooterBar`. */
export const PositionReadout: FC<PositionReadoutProps> = ({ locationProblem }) => {
  const { t } = useTranslation();
  const { coordFormat, units } = useAppSettings();
  const fix = useCurrentFix();
  const staleAgeSec = useStaleFixAge();
  const isOff = locationProblem === 'denied' || locationProblem === 'disabled';
  const altitude = fix && fix.altitude !== null ? formatLength(fix.altitude, units) : null;

  return (
    <View style={styles.readout}>
      {staleAgeSec === null ? (
        <AccuracyBadge accuracyM={fix?.accuracyM ?? null} />
      ) : (
        <StatusBadge icon="history" text={t('capture.fixAge', { ageSec: staleAgeSec })} color={palette.fair} />
      )}
      {fix?.isMocked && <AppText variant="small">{t('position.externalGps')}</AppText>}
      {!isOff && (
        <AppText variant="small">{fix ? formatCoordinates(fix, coordFormat) : t('position.searching')}</AppText>
      )}
      <View style={styles.row}>
        {altitude !== null && (
          <AppText variant="small" aria-label={t('position.altitude', { altitude })}>
            {altitude}
          </AppText>
        )}
        <AzimuthReadout />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  readout: { alignItems: 'flex-start', gap: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignSelf: 'stretch', columnGap: spacing.xs },
});

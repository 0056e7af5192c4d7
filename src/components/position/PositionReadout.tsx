import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AzimuthBadge } from '@/components/compass/AzimuthBadge';
import { AppText } from '@/components/shared/AppText';
import { useCurrentFix, type LocationProblem } from '@/hooks/position/usePosition';
import { useAppSettings } from '@/store/storeHooks';
import { spacing } from '@/theme/dimensions';
import { formatCoordinates, formatLength } from '@/utils/geoFormatting';
import { AccuracyBadge } from './AccuracyBadge';

interface PositionReadoutProps {
  locationProblem: LocationProblem | null;
}

/** The live position, azimuth and accuracy. It goes inside a `FooterBar`. */
export const PositionReadout: FC<PositionReadoutProps> = ({ locationProblem }) => {
  const { t } = useTranslation();
  const { coordFormat, units } = useAppSettings();
  const fix = useCurrentFix();
  const isOff = locationProblem === 'denied' || locationProblem === 'disabled';

  return (
    <View style={styles.row}>
      <View style={styles.position}>
        <AppText variant="badge">
          {fix ? formatCoordinates(fix, coordFormat) : t(isOff ? 'position.unavailable' : 'position.searching')}
        </AppText>
        {fix && fix.altitude !== null && (
          <AppText variant="caption" color="caption">
            {t('position.altitude', { altitude: formatLength(fix.altitude, units) })}
          </AppText>
        )}
      </View>
      <View style={styles.badges}>
        <AzimuthBadge />
        <AccuracyBadge
          caption={t(fix?.isMocked ? 'position.externalGps' : 'position.gps')}
          accuracyM={fix?.accuracyM ?? null}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  // Fits a DMS longitude in large text. With less room, the badges wrap below.
  position: { flex: 1, minWidth: 130 },
  badges: { flexDirection: 'row', gap: spacing.xs },
});

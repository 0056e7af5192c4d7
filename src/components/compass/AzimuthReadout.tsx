import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { useAzimuthLock } from '@/hooks/capture/useAzimuthLock';
import { useCompassSelector, useCompassStatus, useCompassTracking } from '@/hooks/compass/useCompass';
import { useIsScreenVisible } from '@/hooks/navigation/useAppLifecycle';
import { useAppSettings } from '@/store/storeHooks';
import { radii } from '@/theme/dimensions';
import { palette } from '@/theme/palette';
import { formatAzimuth } from '@/utils/geoFormatting';

/** The azimuth that the next photo would store. It runs the sensors while its screen is visible. */
export const AzimuthReadout: FC = () => {
  const { t } = useTranslation();
  const { azimuthRef } = useAppSettings();
  const { lockedAzimuth } = useAzimuthLock();
  const isVisible = useIsScreenVisible();
  const status = useCompassStatus();
  const azimuthText = useCompassSelector((tracker) => {
    // A hidden tab stays mounted, and must not render for the samples of another screen.
    const azimuth = lockedAzimuth ?? (isVisible ? tracker.readAzimuth(azimuthRef) : null);
    return azimuth ? formatAzimuth(azimuth, t) : t('compass.noValue');
  });
  useCompassTracking();

  if (lockedAzimuth) {
    return (
      <View
        accessible
        aria-label={`${t('compass.locked')} ${azimuthText}`}
        style={[styles.readout, styles.highlighted]}
      >
        <Icon name="lock" size={12} />
        <AppText variant="small">{azimuthText}</AppText>
      </View>
    );
  }
  if (status === 'unavailable') return null;
  const isUncalibrated = status === 'uncalibrated';
  return (
    <View style={[styles.readout, isUncalibrated && styles.highlighted]}>
      <AppText variant="small">{isUncalibrated ? t('compass.uncalibrated') : azimuthText}</AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  readout: { flexDirection: 'row', alignItems: 'center', gap: 2, paddingHorizontal: 3, borderRadius: radii.input },
  highlighted: { backgroundColor: palette.fair },
});

import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { StatusBadge } from '@/components/shared/StatusBadge';
import { useCompassSelector, useCompassStatus, useCompassTracking } from '@/hooks/compass/useCompass';
import { useIsScreenVisible } from '@/hooks/navigation/useAppLifecycle';
import { useAppSelector, useAppSettings } from '@/store/storeHooks';
import { palette } from '@/theme/palette';
import { formatAzimuth } from '@/utils/geoFormatting';

// Fits three digits, so that the footer does not reflow as the phone turns.
const MIN_WIDTH = 70;

/** The azimuth that the next photo would store. It runs the sensors while its screen is visible. */
export const AzimuthBadge: FC = () => {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { azimuthRef } = useAppSettings();
  const lockedAzimuth = useAppSelector((state) => state.capture.lockedAzimuth);
  const isVisible = useIsScreenVisible();
  const status = useCompassStatus();
  const azimuthText = useCompassSelector((tracker) => {
    // A hidden tab stays mounted, and must not render for the samples of another screen.
    const azimuth = lockedAzimuth ?? (isVisible ? tracker.readAzimuth(azimuthRef) : null);
    return azimuth ? formatAzimuth(azimuth, t) : t('compass.noValue');
  });
  useCompassTracking();

  if (lockedAzimuth) {
    return <StatusBadge caption={t('compass.locked')} icon="lock" text={azimuthText} color={palette.fair} />;
  }
  if (status === 'unavailable') return null;
  return (
    <View style={{ minWidth: MIN_WIDTH * fontScale }}>
      {status === 'uncalibrated' ? (
        <StatusBadge caption={t('compass.title')} text={t('compass.calibrate')} color={palette.fair} />
      ) : (
        <StatusBadge caption={t('compass.azimuth')} text={azimuthText} />
      )}
    </View>
  );
};

import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { useServices } from '@/contexts/ServicesContext';
import { useCompassStatus, useCompassTracking, useHeadingSelector } from '@/hooks/compass/useCompass';
import { usePositionTracking } from '@/hooks/position/usePosition';
import { useAppSettings } from '@/store/storeHooks';
import type { Azimuth } from '@/types/geo.types';
import { formatAzimuth } from '@/utils/geoFormatting';
import { joinLabels } from '@/utils/photoLabels';

interface CompassSightButtonProps {
  onSighting: (azimuth: Azimuth) => void;
}

/** Shows the live heading, and reports it on a tap. Absent on a phone without a compass. */
export const CompassSightButton: FC<CompassSightButtonProps> = ({ onSighting }) => {
  const { t } = useTranslation();
  const { azimuthTracker } = useServices();
  const { azimuthRef } = useAppSettings();
  const status = useCompassStatus();
  const headingText = useHeadingSelector((heading) => formatAzimuth(heading, t));
  useCompassTracking();
  // True north needs the declination, which needs a position.
  usePositionTracking();
  if (status === 'unavailable') return null;

  const handlePress = (): void => {
    const heading = azimuthTracker.readHeading(azimuthRef);
    if (heading) onSighting(heading);
  };

  return (
    <>
      <Button
        variant="secondary"
        icon="explore"
        label={joinLabels([t('spans.useCompass'), headingText])}
        aria-label={t('spans.useCompass')}
        disabled={headingText === null}
        onPress={handlePress}
      />
      {status === 'uncalibrated' && (
        <AppText variant="caption" color="caption">
          {t('compass.hints.uncalibrated')}
        </AppText>
      )}
    </>
  );
};

import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { useCompassSelector } from '@/hooks/compass/useCompass';
import { useAppSettings } from '@/store/storeHooks';
import { palette } from '@/theme/palette';

const WARNING_HINTS = ['uncalibrated', 'zenith', 'noDeclination'];

/** Says what the dial measures or, if it cannot, what to do. */
export const CompassHint: FC = () => {
  const { t } = useTranslation();
  const { azimuthRef } = useAppSettings();
  const hint = useCompassSelector((tracker) => {
    const heading = tracker.readHeading(azimuthRef);
    if (heading) return heading.azimuthRef === azimuthRef ? heading.axis : 'noDeclination';
    const status = tracker.getStatus();
    return status === 'ready' ? 'zenith' : status;
  });

  return (
    <AppText
      aria-live="polite"
      variant="caption"
      color="caption"
      style={[styles.hint, WARNING_HINTS.includes(hint) && styles.warning]}
    >
      {t(`compass.hints.${hint}`)}
    </AppText>
  );
};

const styles = StyleSheet.create({
  hint: { textAlign: 'center' },
  warning: { color: palette.fair },
});

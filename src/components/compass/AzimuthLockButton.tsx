import { impactAsync } from 'expo-haptics';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/shared/Button';
import { useServices } from '@/contexts/ServicesContext';
import { useAzimuthLock } from '@/hooks/capture/useAzimuthLock';
import { useHeadingSelector } from '@/hooks/compass/useCompass';
import { useAppSettings } from '@/store/storeHooks';
import { sizes } from '@/theme/dimensions';

export const AzimuthLockButton: FC = () => {
  const { t } = useTranslation();
  const { azimuthTracker } = useServices();
  const { azimuthRef } = useAppSettings();
  const { lockedAzimuth, lockAzimuth, unlockAzimuth } = useAzimuthLock();
  const isLocked = lockedAzimuth !== null;
  const hasHeading = useHeadingSelector(() => true);

  const handlePress = (): void => {
    const heading = isLocked ? null : azimuthTracker.readHeading(azimuthRef);
    if (heading) lockAzimuth({ azimuthDeg: heading.azimuthDeg, azimuthRef: heading.azimuthRef });
    else unlockAzimuth();
    void impactAsync();
  };

  return (
    <Button
      variant="contrast"
      icon={isLocked ? 'lock-open' : 'lock'}
      label={t(isLocked ? 'compass.unlock' : 'compass.lock')}
      disabled={!isLocked && !hasHeading}
      style={styles.button}
      onPress={handlePress}
    />
  );
};

const styles = StyleSheet.create({
  button: { minHeight: sizes.largeTouchTarget },
});

import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/shared/Banner';
import { OptionTiles } from '@/components/shared/OptionTiles';
import { useAzimuthLock } from '@/hooks/capture/useAzimuthLock';
import { useUpdateSetting } from '@/hooks/settings/useUpdateSetting';
import { useAppSettings } from '@/store/storeHooks';
import { spacing } from '@/theme/dimensions';
import { formatAzimuth } from '@/utils/geoFormatting';
import { AzimuthLockButton } from './AzimuthLockButton';
import { CompassDial } from './CompassDial';
import { CompassHint } from './CompassHint';

export const CompassPanel: FC = () => {
  const { t } = useTranslation();
  const { azimuthRef } = useAppSettings();
  const updateSetting = useUpdateSetting();
  const { lockedAzimuth } = useAzimuthLock();

  return (
    <>
      {lockedAzimuth && (
        <Banner icon="lock" message={t('compass.lockedMessage', { azimuth: formatAzimuth(lockedAzimuth, t) })} />
      )}
      <View style={styles.panel}>
        <CompassDial />
        <CompassHint />
        <OptionTiles
          label={t('compass.reference')}
          options={[
            { value: 'true', label: t('compass.trueNorth') },
            { value: 'magnetic', label: t('compass.magneticNorth') },
          ]}
          value={azimuthRef}
          onChange={(reference) => updateSetting('azimuthRef', reference)}
        />
        <AzimuthLockButton />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  panel: { flex: 1, gap: spacing.md, padding: spacing.lg },
});

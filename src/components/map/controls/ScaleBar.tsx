import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { formatTravelDistance } from '@/i18n/localizedFormats';
import { computeScaleBar } from '@/services/map/computeScaleBar';
import { useAppSettings } from '@/store/storeHooks';
import { spacing } from '@/theme/dimensions';
import { mapCaptionFill } from '@/theme/mapStyles';
import { palette } from '@/theme/palette';
import type { MapRegion } from '@/types/mapView.types';

interface ScaleBarProps {
  region: MapRegion;
}

export const ScaleBar: FC<ScaleBarProps> = ({ region }) => {
  const { t } = useTranslation();
  const { units } = useAppSettings();
  const { distanceM, widthDp } = computeScaleBar(region, units);
  const distance = formatTravelDistance(distanceM, units);

  return (
    <View accessible role="img" aria-label={t('map.scale', { distance })} style={styles.scale}>
      <AppText variant="small" style={styles.distance}>
        {distance}
      </AppText>
      <View style={[styles.bar, { width: widthDp }]} />
    </View>
  );
};

const styles = StyleSheet.create({
  scale: { backgroundColor: mapCaptionFill, pointerEvents: 'none' },
  distance: { marginBottom: -spacing.xs, paddingHorizontal: 6 },
  bar: { height: spacing.sm, borderWidth: 2, borderTopWidth: 0, borderColor: palette.navy },
});

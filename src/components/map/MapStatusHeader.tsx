import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { MARKER_LAYERS, type LayerChoices } from '@/services/map/layerChoices';
import { spacing } from '@/theme/dimensions';
import { palette } from '@/theme/palette';
import type { TileStatus } from '@/types/mapView.types';

const NOTICES = {
  failed: { icon: 'cloud-off', color: palette.fair, messageKey: 'map.tilesUnavailable' },
  loading: { icon: 'cloud-queue', color: palette.accent, messageKey: 'map.tilesLoading' },
  streets: { icon: 'map', color: palette.accent, messageKey: 'map.baseLayer.streets' },
  satellite: { icon: 'satellite', color: palette.accent, messageKey: 'map.baseLayer.satellite' },
  grid: { icon: 'grid-on', color: palette.accent, messageKey: 'map.baseLayer.grid' },
} as const;

interface MapStatusHeaderProps {
  choices: LayerChoices;
  tileStatus: TileStatus;
}

/** Names the base layer or says why its tiles are missing, and recalls that marker layers are hidden. */
export const MapStatusHeader: FC<MapStatusHeaderProps> = ({ choices: { baseLayer, markerLayers }, tileStatus }) => {
  const { t } = useTranslation();
  const { icon, color, messageKey } = NOTICES[baseLayer === 'grid' || tileStatus === 'loaded' ? baseLayer : tileStatus];
  const hiddenLayerCount = MARKER_LAYERS.length - markerLayers.length;

  return (
    <View style={styles.header}>
      <Icon name={icon} color={color} />
      <View style={styles.texts}>
        <AppText role="heading" aria-live="polite" variant="badge">
          {t(messageKey)}
        </AppText>
        {hiddenLayerCount > 0 && (
          <AppText variant="small" color="accent">
            {t('map.hiddenLayerCount', { count: hiddenLayerCount })}
          </AppText>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 44,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  texts: { flex: 1 },
});

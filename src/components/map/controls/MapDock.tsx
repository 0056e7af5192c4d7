import type { FC, PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { IconButton } from '@/components/shared/IconButton';
import type { MapBaseState } from '@/hooks/map/useMapBase';
import type { MapCamera } from '@/hooks/map/useMapCamera';
import { CREDIT_HEIGHT_DP } from '@/services/map/mapFraming';
import { spacing } from '@/theme/dimensions';
import { mapCaptionFill } from '@/theme/mapStyles';
import type { MapRegion } from '@/types/mapView.types';
import { MAX_MAP_ZOOM, MIN_MAP_ZOOM } from '@/utils/mapRegion';
import { ScaleBar } from './ScaleBar';

interface MapDockProps extends PropsWithChildren {
  region: MapRegion;
  base: MapBaseState;
  camera: MapCamera;
  /** A new key measures the card again. */
  cardKey: string | undefined;
  /** `coveredHeight` runs from the bottom of the view to the top of the card. */
  onCardLayout: (coveredHeight: number) => void;
}

/** From the bottom up: the map's credit, the card, then the scale and the camera buttons, which no card covers. */
export const MapDock: FC<MapDockProps> = ({ region, base, camera, cardKey, onCardLayout, children }) => {
  const { t } = useTranslation();
  const attribution = base.mapFile?.attribution;

  return (
    <View style={styles.dock}>
      <View style={styles.controls}>
        <ScaleBar region={region} />
        <View style={styles.buttons}>
          <IconButton
            variant="overlay"
            icon="my-location"
            label={t('map.recenter')}
            onPress={camera.centerOnOwnPosition}
          />
          <IconButton
            isRepeatable
            variant="overlay"
            icon="add"
            label={t('common.zoomIn')}
            disabled={region.zoom >= MAX_MAP_ZOOM}
            onPress={() => camera.changeZoom(1)}
          />
          <IconButton
            isRepeatable
            variant="overlay"
            icon="remove"
            label={t('common.zoomOut')}
            disabled={region.zoom <= MIN_MAP_ZOOM}
            onPress={() => camera.changeZoom(-1)}
          />
        </View>
      </View>
      <View
        key={cardKey}
        style={styles.card}
        onLayout={({ nativeEvent }) => onCardLayout(nativeEvent.layout.height + CREDIT_HEIGHT_DP)}
      >
        {children}
      </View>
      <View style={styles.credit}>
        {Boolean(attribution) && (
          <AppText variant="small" numberOfLines={2} maxFontSizeMultiplier={1} style={styles.attribution}>
            {attribution}
          </AppText>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    paddingTop: spacing.md,
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  controls: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  buttons: { gap: spacing.sm },
  card: { flexShrink: 1, maxHeight: '48%', paddingTop: spacing.sm },
  credit: { height: CREDIT_HEIGHT_DP, alignItems: 'flex-end', justifyContent: 'center', pointerEvents: 'none' },
  attribution: { paddingHorizontal: spacing.xs, backgroundColor: mapCaptionFill },
});

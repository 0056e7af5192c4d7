import type { FC } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useMapCamera } from '@/hooks/map/useMapCamera';
import { useLayoutSize } from '@/hooks/layout/useLayoutSize';
import type { LayerChoices } from '@/services/map/layerChoices';
import { palette } from '@/theme/palette';
import type { TileStatus } from '@/types/mapView.types';
import { ClusterMap } from './ClusterMap';
import { MapButtons } from './MapButtons';

interface MapViewportProps {
  choices: LayerChoices;
  hasTiles: boolean;
  onChoicesChange: (choices: LayerChoices) => void;
  onTileStatusChange: (status: TileStatus) => void;
}

/** Measures the area between the header and the footer, and fills it with the map and its buttons. */
export const MapViewport: FC<MapViewportProps> = (props) => {
  const [size, handleLayout] = useLayoutSize();
  const camera = useMapCamera(size, props.choices.markerLayers);

  // A hidden tab can be measured as empty, which must not change the region.
  const handleVisibleLayout = (event: LayoutChangeEvent): void => {
    if (event.nativeEvent.layout.width > 0) handleLayout(event);
  };

  return (
    <View testID="mapViewport" style={styles.viewport} onLayout={handleVisibleLayout}>
      {camera.region && <ClusterMap {...props} size={size} region={camera.region} camera={camera} />}
      <MapButtons camera={camera} choices={props.choices} onChoicesChange={props.onChoicesChange} />
    </View>
  );
};

const styles = StyleSheet.create({
  viewport: { flex: 1, backgroundColor: palette.divider },
});

import type { FC } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { LiveRegionContext } from '@/contexts/LiveRegionContext';
import { useGridGestures } from '@/hooks/map/useGridGestures';
import { buildGraticule } from '@/services/map/buildGraticule';
import { OVERSCAN_DP } from '@/services/map/mapFraming';
import { useAppSettings } from '@/store/storeHooks';
import { palette } from '@/theme/palette';
import type { MapContentProps, MapMarker } from '@/types/mapView.types';
import { computeRegionBounds, computeViewOffset } from '@/utils/mapRegion';
import { GridLine } from './GridLine';
import { GridMarker } from './GridMarker';

/** The offline map: markers on a grey base with a labelled coordinate grid. */
export const GridMap: FC<MapContentProps> = (props) => {
  const { size, region, markers, renderOwnPosition, onBackgroundPress } = props;
  const { coordFormat } = useAppSettings();
  const { gesture, liveRegion, isPanning } = useGridGestures(props);
  const lines = buildGraticule(computeRegionBounds(region, size, OVERSCAN_DP), region.zoom, coordFormat);

  // A marker follows the finger during a pan, so releasing it is not a press.
  const handleMarkerPress = ({ onPress }: MapMarker): void => {
    if (!isPanning.get()) onPress?.();
  };

  return (
    <GestureDetector gesture={gesture}>
      <View testID="gridMap" collapsable={false} style={styles.base}>
        <Pressable
          testID="mapBackground"
          accessible={false}
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={onBackgroundPress}
        />
        <LiveRegionContext value={liveRegion}>
          {lines.map((line) => (
            <GridLine
              key={`${line.axis}:${line.label}`}
              line={line}
              offsetTop={size.height / 2 + computeViewOffset(region, line).y}
            />
          ))}
          {renderOwnPosition(GridMarker)}
          {markers.map((marker) => (
            <GridMarker key={marker.id} {...marker} onPress={() => handleMarkerPress(marker)} />
          ))}
        </LiveRegionContext>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  base: { position: 'absolute', inset: 0, overflow: 'hidden', backgroundColor: palette.divider },
});

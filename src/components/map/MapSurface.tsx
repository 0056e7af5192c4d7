import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { useViewAdapters } from '@/contexts/ViewAdaptersContext';
import type { MapBaseState } from '@/hooks/map/useMapBase';
import { baseMapColors } from '@/theme/mapStyles';
import type { MapContentProps } from '@/types/mapView.types';
import { GridOverlay } from './overlays/GridOverlay';

const HIDDEN_MAP_PROPS: Partial<MapContentProps> = {
  shapeLayers: [],
  renderOverlay: () => null,
  onRegionChange: () => {},
};

interface MapSurfaceProps extends MapContentProps {
  base: MapBaseState;
}

/** The offline map covers the online one until its tiles have loaded, so a weak signal never leaves the screen blank. */
export const MapSurface: FC<MapSurfaceProps> = ({ base, ...contentProps }) => {
  const { MapView } = useViewAdapters();
  const { onlineBase, offlineBase, mapFile } = base;
  const { region, size, renderOverlay } = contentProps;

  return (
    <>
      {onlineBase && (
        // A collapsable view is flattened whenever aria-hidden turns false, which would reparent the native map.
        <View collapsable={false} aria-hidden={offlineBase !== null} style={StyleSheet.absoluteFill}>
          <MapView
            {...contentProps}
            {...(offlineBase && HIDDEN_MAP_PROPS)}
            base={onlineBase}
            onTileLoad={() => base.setTileStatus('loaded')}
            onTileError={() => base.setTileStatus('failed')}
          />
        </View>
      )}
      {offlineBase && (
        <View testID={mapFile ? 'fileMap' : 'gridMap'} collapsable={false} style={styles.offlineMap}>
          <MapView
            {...contentProps}
            base={offlineBase}
            renderOverlay={(components) => (
              <>
                {renderOverlay(components)}
                {!mapFile && <GridOverlay {...components} region={region} size={size} />}
              </>
            )}
            onTileError={base.reportFileFailure}
          />
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  offlineMap: { position: 'absolute', inset: 0, backgroundColor: baseMapColors.grid },
});

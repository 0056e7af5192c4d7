import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { useViewAdapters } from '@/contexts/ViewAdaptersContext';
import type { BaseLayer } from '@/services/map/layerChoices';
import type { MapContentProps, TileStatus } from '@/types/mapView.types';
import { GridMap } from './grid/GridMap';

interface MapSurfaceProps extends MapContentProps {
  baseLayer: BaseLayer;
  hasTiles: boolean;
  onTileStatusChange: (status: TileStatus) => void;
}

/** The grid map covers the tile map until its tiles have loaded, so a weak signal never leaves the screen blank. */
export const MapSurface: FC<MapSurfaceProps> = ({ baseLayer, hasTiles, onTileStatusChange, ...contentProps }) => {
  const { MapView } = useViewAdapters();
  return (
    <>
      {baseLayer !== 'grid' && (
        <View aria-hidden={!hasTiles} style={StyleSheet.absoluteFill}>
          <MapView
            {...contentProps}
            tileType={baseLayer}
            onRegionChange={(region, source) => {
              if (hasTiles) contentProps.onRegionChange(region, source);
            }}
            onTileLoad={() => onTileStatusChange('loaded')}
            onTileError={() => onTileStatusChange('failed')}
          />
        </View>
      )}
      {!hasTiles && <GridMap {...contentProps} />}
    </>
  );
};

import type { ComponentType, ReactNode } from 'react';
import type { MercatorPosition } from './geo.types';
import type { Size } from './graphics.types';
import type { MapCluster } from './mapCluster.types';

/** The centre of the view and its zoom level. The world is 256 × 2^zoom dp wide. */
export type MapRegion = Record<keyof MercatorPosition | 'zoom', number>;

/** What set a region: the app, or a gesture on one of the two maps. */
export type RegionSource = 'app' | 'gridMap' | 'tileMap';

export type TileType = 'streets' | 'satellite';

export type TileStatus = 'loading' | 'loaded' | 'failed';

export interface MarkerProps extends MercatorPosition {
  /** The accessibility label. */
  label: string;
  /** Centred on the position. It changes only together with `label` or `isSelected`. */
  view: ReactNode;
  isSelected?: boolean;
  /** A marker without it is drawn under the others. */
  onPress?: () => void;
}

export type MapMarker = MapCluster & MarkerProps;

/** The props that the tile map and the offline grid map have in common. */
export interface MapContentProps {
  size: Size;
  region: MapRegion;
  /** A map moves to `region` unless it is the source. */
  regionSource: RegionSource;
  markers: MapMarker[];
  /** Separate from `markers`, so that a new fix re-renders one marker. It receives the map's own marker component. */
  renderOwnPosition: (Marker: ComponentType<MarkerProps>) => ReactNode;
  onRegionChange: (region: MapRegion, source: RegionSource) => void;
  onBackgroundPress: () => void;
}

export interface MapViewProps extends MapContentProps {
  tileType: TileType;
  /** Tiles are unavailable. The view stays mounted, and calls `onTileLoad` if they come back. */
  onTileError: () => void;
  onTileLoad: () => void;
}

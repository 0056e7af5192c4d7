import type { ComponentType, ReactNode } from 'react';
import type { MercatorPosition } from './geo.types';
import type { Size } from './graphics.types';
import type { MapCluster } from './mapCluster.types';

/** The centre of the view and its zoom level. The world is 256 × 2^zoom dp wide. */
export type MapRegion = Record<keyof MercatorPosition | 'zoom', number>;

export type TileType = 'streets' | 'satellite';

export type TileStatus = 'loading' | 'loaded' | 'failed';

export interface OnlineBase {
  type: 'online';
  tileType: TileType;
}

export interface OfflineBase {
  type: 'offline';
  /** A MapLibre style with local sources only. */
  styleJson: string;
}

type MapBase = OnlineBase | OfflineBase;

/** What set a region: the app, or a gesture on the map with that base. */
export type RegionSource = 'app' | MapBase['type'];

export interface MarkerProps extends MercatorPosition {
  /** The accessibility label. A marker without one is decorative. */
  label?: string;
  /** Centred on the position. */
  view: ReactNode;
  /** A marker is drawn above those with a lower value. */
  zIndex: number;
  /** Clockwise. */
  rotationDeg?: number;
  isSelected?: boolean;
  /** Without it, a press on the marker is a press on the map. Not every provider reports `pressPosition`. */
  onPress?: (pressPosition?: MercatorPosition) => void;
}

export interface MapMarker extends MapCluster, MarkerProps {
  /** Changes whenever `view` looks different. */
  viewKey: string;
}

export interface ShapeStyle {
  /** A shape is drawn above those with a lower value, and below every marker. */
  zIndex: number;
  /** `#RRGGBB`. */
  color: string;
  widthDp: number;
  fillOpacity?: number;
  /** A white edge, where the provider can draw one at no cost. */
  hasCasing?: boolean;
  isDashed?: boolean;
}

/** A provider sends a layer to its native view again only when one of these props changes identity. */
export interface ShapeLayerProps {
  id: string;
  /** A serialized `FeatureCollection` of lines and polygons without properties. */
  geojson: string;
  shapeStyle: ShapeStyle;
}

/** A provider's own components. */
export interface MapComponents {
  Marker: ComponentType<MarkerProps>;
  ShapeLayer: ComponentType<ShapeLayerProps>;
}

export interface MapContentProps {
  size: Size;
  region: MapRegion;
  /** A map moves to `region` unless it is the source. */
  regionSource: RegionSource;
  markers: MapMarker[];
  shapeLayers: ShapeLayerProps[];
  /** For content that subscribes to its own data, so that a new fix does not re-render the map. */
  renderOverlay: (components: MapComponents) => ReactNode;
  onRegionChange: (region: MapRegion, source: RegionSource) => void;
  /** A press that no marker has handled. */
  onPress: (position: MercatorPosition) => void;
}

export interface MapViewProps<Base extends MapBase = MapBase> extends MapContentProps {
  base: Base;
  /** The tiles of `base` are unavailable. The view stays mounted. */
  onTileError: () => void;
  /** Online tiles have loaded, or have come back. */
  onTileLoad?: () => void;
}

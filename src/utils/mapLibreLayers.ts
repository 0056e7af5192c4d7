import type {
  ExpressionSpecification,
  FillLayerSpecification,
  LayerSpecification,
  LineLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import { shapeStyles } from '@/theme/mapStyles';
import { palette } from '@/theme/palette';
import type { ShapeStyle } from '@/types/mapView.types';

export const IS_POLYGON: ExpressionSpecification = [
  'match',
  ['geometry-type'],
  ['Polygon', 'MultiPolygon'],
  true,
  false,
];
export const IS_LINE: ExpressionSpecification = [
  'match',
  ['geometry-type'],
  ['LineString', 'MultiLineString'],
  true,
  false,
];

const CASING_WIDTH_DP = 2;

export const getAnchorLayerId = (zIndex: number): string => `anchor-${zIndex}`;

/** Every style ends with these. A shape is inserted below the one of its `zIndex`, whatever the order of mounting. */
export const ANCHOR_LAYERS = [...new Set(Object.values(shapeStyles).map(({ zIndex }) => zIndex))].map(
  (zIndex): LayerSpecification => ({
    id: getAnchorLayerId(zIndex),
    type: 'background',
    layout: { visibility: 'none' },
  }),
);

/** Returns the layers that draw the GeoJSON source `source`, from bottom to top. */
export const buildShapeLayers = (
  source: string,
  { color, widthDp, fillOpacity, hasCasing, isDashed }: ShapeStyle,
): (FillLayerSpecification | LineLayerSpecification)[] => {
  const buildLine = (name: string, paint: LineLayerSpecification['paint']): LineLayerSpecification => ({
    id: `${source}-${name}`,
    type: 'line',
    source,
    layout: { 'line-join': 'round' },
    paint,
  });
  const fill: FillLayerSpecification = {
    id: `${source}-fill`,
    type: 'fill',
    source,
    filter: IS_POLYGON,
    paint: { 'fill-color': color, 'fill-opacity': fillOpacity },
  };
  return [
    ...(fillOpacity ? [fill] : []),
    ...(hasCasing
      ? [buildLine('casing', { 'line-color': palette.white, 'line-width': widthDp + CASING_WIDTH_DP })]
      : []),
    buildLine('line', { 'line-color': color, 'line-width': widthDp, ...(isDashed && { 'line-dasharray': [2, 1.5] }) }),
  ];
};

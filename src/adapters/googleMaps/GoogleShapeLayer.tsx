import type { FeatureCollection } from 'geojson';
import { memo } from 'react';
import { Geojson } from 'react-native-maps';
import type { ShapeLayerProps } from '@/types/mapView.types';

const toAlphaSuffix = (opacity: number): string =>
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');

/**
 * Each line is a native view, and a render would send its coordinates again. Lines are solid, because the iOS SDK
 * measures dashes in metres.
 */
export const GoogleShapeLayer = memo<ShapeLayerProps>(function GoogleShapeLayer({ geojson, shapeStyle }) {
  const { color, widthDp, fillOpacity = 0, zIndex } = shapeStyle;
  return (
    <Geojson
      geojson={JSON.parse(geojson) as FeatureCollection}
      strokeColor={color}
      strokeWidth={widthDp}
      fillColor={color + toAlphaSuffix(fillOpacity)}
      zIndex={zIndex}
      tappable={false}
    />
  );
});

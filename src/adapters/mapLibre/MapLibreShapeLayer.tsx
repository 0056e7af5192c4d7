import { GeoJSONSource, Layer } from '@maplibre/maplibre-react-native';
import { memo } from 'react';
import type { ShapeLayerProps } from '@/types/mapView.types';
import { buildShapeLayers, getAnchorLayerId } from '@/utils/mapLibreLayers';

/** `geojson` reaches the native source as text, with no parsing in JavaScript. */
export const MapLibreShapeLayer = memo<ShapeLayerProps>(function MapLibreShapeLayer({ id, geojson, shapeStyle }) {
  return (
    <GeoJSONSource id={id} data={geojson}>
      {buildShapeLayers(id, shapeStyle).map((layer) => (
        <Layer key={layer.id} {...layer} beforeId={getAnchorLayerId(shapeStyle.zIndex)} />
      ))}
    </GeoJSONSource>
  );
});

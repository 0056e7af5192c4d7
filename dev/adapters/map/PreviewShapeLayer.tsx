import type { FeatureCollection } from 'geojson';
import type { GeoJSONSource, LayerSpecification } from 'maplibre-gl';
import { useEffect, type FC } from 'react';
import { useRequiredContext } from '@/contexts/useRequiredContext';
import type { ShapeLayerProps } from '@/types/mapView.types';
import { buildShapeLayers, getAnchorLayerId } from '@/utils/mapLibreLayers';
import { PreviewMapContext } from './PreviewMapContext';

export const PreviewShapeLayer: FC<ShapeLayerProps> = ({ id, geojson, shapeStyle }) => {
  const { map, hasStyle } = useRequiredContext(PreviewMapContext, 'PreviewMapContext');

  useEffect(() => {
    if (!hasStyle) return;
    // maplibre-gl declares an older version of the style specification.
    const layers = buildShapeLayers(id, shapeStyle) as LayerSpecification[];
    map.addSource(id, { type: 'geojson', data: { type: 'FeatureCollection', features: [] } });
    for (const layer of layers) map.addLayer(layer, getAnchorLayerId(shapeStyle.zIndex));
    return () => {
      // React removes the map before its children.
      if (!map.style || !map.getSource(id)) return;
      for (const layer of layers) map.removeLayer(layer.id);
      map.removeSource(id);
    };
  }, [map, hasStyle, id, shapeStyle]);

  useEffect(() => {
    if (hasStyle) map.getSource<GeoJSONSource>(id)?.setData(JSON.parse(geojson) as FeatureCollection);
  }, [map, hasStyle, id, shapeStyle, geojson]);

  return null;
};

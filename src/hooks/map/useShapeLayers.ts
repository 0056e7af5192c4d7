import { useIsFocused } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import type { LayerChoices } from '@/services/map/layerChoices';
import { SPAN_LAYER_ID } from '@/services/map/spanLayer';
import { useGetLayerGeometriesQuery, useGetSpanLayerQuery, useListMissionLayersQuery } from '@/store/mapShapeEndpoints';
import { getMissionLayerStyle, shapeStyles } from '@/theme/mapStyles';
import type { ShapeLayerProps } from '@/types/mapView.types';

/** Returns the missions' layers, then the surveyed spans. */
export const useShapeLayers = ({ missionId, hasLines }: LayerChoices): ShapeLayerProps[] => {
  // A skipped query keeps its last data.
  const scope = useIsFocused() && hasLines ? missionId : skipToken;
  const { data: summaries } = useListMissionLayersQuery(scope);
  const drawnIds = summaries?.filter(({ isDrawn }) => isDrawn).map(({ id }) => id);
  const { data: geometries } = useGetLayerGeometriesQuery(drawnIds ?? skipToken);
  const { data: spanLayer } = useGetSpanLayerQuery(scope);

  const missionLayers = (summaries ?? []).flatMap(({ id, layerIndex }) => {
    const geometry = geometries?.find((candidate) => candidate.id === id);
    return geometry ? { ...geometry, shapeStyle: getMissionLayerStyle(layerIndex) } : [];
  });
  const spanLayers = spanLayer?.spanIds.length
    ? [{ id: SPAN_LAYER_ID, geojson: spanLayer.geojson, shapeStyle: shapeStyles.span }]
    : [];

  return hasLines ? [...missionLayers, ...spanLayers] : [];
};

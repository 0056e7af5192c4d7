import { buildSpanLayer, findMapSpan, type MapSpan, type SpanLayer } from '@/services/map/spanLayer';
import {
  findShapeAttributes,
  listMissionLayers,
  readLayerGeometries,
  type LayerGeometry,
  type MissionLayerSummary,
  type ShapeAttributes,
} from '@/services/missionLayers/missionLayerQueries';
import { serviceApi } from './serviceApi';

export const {
  useListMissionLayersQuery,
  useGetLayerGeometriesQuery,
  useGetShapeAttributesQuery,
  useGetSpanLayerQuery,
  useGetMapSpanQuery,
} = serviceApi.injectEndpoints({
  endpoints: (build) => ({
    listMissionLayers: build.query<MissionLayerSummary[], string | null>({
      query: (missionId) => (services) => listMissionLayers(services.database, missionId),
      providesTags: ['missions'],
    }),
    // A layer never changes, so these two have no tag, and a visit does not read the geometries again.
    getLayerGeometries: build.query<LayerGeometry[], string[]>({
      query: (layerIds) => (services) => readLayerGeometries(services.database, layerIds),
    }),
    getShapeAttributes: build.query<ShapeAttributes | null, { layerId: string; featureIndex: number }>({
      query:
        ({ layerId, featureIndex }) =>
        (services) =>
          findShapeAttributes(services.database, layerId, featureIndex),
    }),
    getSpanLayer: build.query<SpanLayer, string | null>({
      query: (missionId) => (services) => buildSpanLayer(services.database, missionId),
      providesTags: ['photos', 'missions'],
    }),
    getMapSpan: build.query<MapSpan | null, string>({
      query: (spanId) => (services) => findMapSpan(services.database, spanId),
      providesTags: ['photos', 'missions'],
    }),
  }),
});

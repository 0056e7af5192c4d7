import { listMapSpans, type MapSpan } from '@/services/map/listMapSpans';
import {
  findShapeAttributes,
  listMissionLayers,
  readLayerGeometries,
  type LayerGeometry,
  type MissionLayerSummary,
  type ShapeAttributes,
} from '@/services/missionLayers/missionLayerQueries';
import { serviceApi } from './serviceApi';

export const { useListMissionLayersQuery, useGetLayerGeometriesQuery, useGetShapeAttributesQuery, useListMapSpansQuery } =
  serviceApi.injectEndpoints({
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
        query: ({ layerId, featureIndex }) => (services) => findShapeAttributes(services.database, layerId, featureIndex),
      }),
      listMapSpans: build.query<MapSpan[], string | null>({
        query: (missionId) => (services) => listMapSpans(services.database, missionId),
        providesTags: ['photos', 'missions'],
      }),
    }),
  });

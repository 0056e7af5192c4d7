import { readLayerChoices, type LayerChoices } from '@/services/map/layerChoices';
import { listClusterMembers, type ClusterMemberQuery, type ClusterMembers } from '@/services/map/listClusterMembers';
import { listClusters, type ClusterQuery } from '@/services/map/listClusters';
import { hasMapContent } from '@/services/map/positionQueries';
import type { MapCluster, MarkerLayer } from '@/types/mapCluster.types';
import { serviceApi } from './serviceApi';

export const { useListClustersQuery, useListClusterMembersQuery, useHasMapContentQuery, useGetLayerChoicesQuery } =
  serviceApi.injectEndpoints({
    endpoints: (build) => ({
      listClusters: build.query<MapCluster[], ClusterQuery>({
        query: (clusterQuery) => (services) => listClusters(services.database, clusterQuery),
        providesTags: ['photos', 'missions'],
      }),
      listClusterMembers: build.query<ClusterMembers, ClusterMemberQuery>({
        query: (memberQuery) => (services) => listClusterMembers(services.database, memberQuery),
        providesTags: ['photos', 'missions'],
      }),
      hasMapContent: build.query<boolean, MarkerLayer[]>({
        query: (layers) => (services) => hasMapContent(services.database, layers),
        providesTags: ['photos', 'missions'],
      }),
      getLayerChoices: build.query<LayerChoices, void>({
        query: () => (services) => readLayerChoices(services.preferences),
      }),
    }),
  });

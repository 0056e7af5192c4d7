import { readLayerChoices, type LayerChoices } from '@/services/map/layerChoices';
import { listClusterMembers, type ClusterMemberQuery, type ClusterMembers } from '@/services/map/listClusterMembers';
import { listClusters, type ClusterQuery } from '@/services/map/listClusters';
import { hasMapContent } from '@/services/map/positionQueries';
import { searchMapPoints, type MapPointSearch } from '@/services/map/searchMapPoints';
import { listAllMissions } from '@/services/missions/missionQueries';
import type { MapCluster, MarkerFilter } from '@/types/mapCluster.types';
import type { Mission } from '@/types/mission.types';
import { serviceApi } from './serviceApi';

export const mapApi = serviceApi.injectEndpoints({
  endpoints: (build) => ({
    listClusters: build.query<MapCluster[], ClusterQuery>({
      query: (clusterQuery) => (services) => listClusters(services.database, clusterQuery),
      providesTags: ['photos', 'missions'],
    }),
    listClusterMembers: build.query<ClusterMembers, ClusterMemberQuery>({
      query: (memberQuery) => (services) => listClusterMembers(services.database, memberQuery),
      providesTags: ['photos', 'missions'],
    }),
    hasMapContent: build.query<boolean, MarkerFilter>({
      query: (filter) => (services) => hasMapContent(services.database, filter),
      providesTags: ['photos', 'missions'],
    }),
    searchMapPoints: build.query<ReturnType<typeof searchMapPoints>, MapPointSearch>({
      query: (search) => (services) => searchMapPoints(services.database, search),
      providesTags: ['missions'],
    }),
    listAllMissions: build.query<Mission[], void>({
      query: () => (services) => listAllMissions(services.database),
      providesTags: ['missions'],
    }),
    getLayerChoices: build.query<LayerChoices, void>({
      query: () => (services) => readLayerChoices(services.preferences),
    }),
  }),
});

export const {
  useListClustersQuery,
  useListClusterMembersQuery,
  useHasMapContentQuery,
  useSearchMapPointsQuery,
  useListAllMissionsQuery,
  useGetLayerChoicesQuery,
} = mapApi;

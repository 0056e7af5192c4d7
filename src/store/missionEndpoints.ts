import { readCaptureJob, type CaptureSelection } from '@/services/capture/captureTarget';
import { findMissionSummary, listMissionSummaries } from '@/services/missions/missionQueries';
import { readPhotoCoverage, type CoverageScope } from '@/services/missions/photoCoverage';
import { listPointPhotos } from '@/services/missions/pointPhotos';
import { findPoint, listPointSummaries, listUnvisitedPointsInBand } from '@/services/missions/pointQueries';
import { readPointSearchIndex, type PointSearchIndex } from '@/services/missions/pointSearch';
import type { CoverageByPointId, MissionPoint, MissionSummary, PointSummary } from '@/types/mission.types';
import type { Photo } from '@/types/photo.types';
import { serviceApi } from './serviceApi';

export const {
  useListMissionSummariesQuery,
  useGetMissionSummaryQuery,
  useListPointSummariesQuery,
  useGetPointSearchIndexQuery,
  useListUnvisitedPointsInBandQuery,
  useGetMissionPointQuery,
  useGetSelectedPointQuery,
  useGetPhotoCoverageQuery,
  useListPointPhotosQuery,
} = serviceApi.injectEndpoints({
  endpoints: (build) => ({
    listMissionSummaries: build.query<MissionSummary[], void>({
      query: () => (services) => listMissionSummaries(services.database),
      providesTags: ['missions'],
    }),
    getMissionSummary: build.query<MissionSummary | null, string>({
      query: (missionId) => (services) => findMissionSummary(services.database, missionId),
      providesTags: ['missions'],
    }),
    listPointSummaries: build.query<PointSummary[], string>({
      query: (missionId) => (services) => listPointSummaries(services.database, missionId),
      providesTags: ['missions'],
    }),
    getPointSearchIndex: build.query<PointSearchIndex, string>({
      query: (missionId) => (services) => readPointSearchIndex(services.database, missionId),
      providesTags: ['missions'],
    }),
    listUnvisitedPointsInBand: build.query<PointSummary[], number>({
      query: (centerLat) => (services) => listUnvisitedPointsInBand(services.database, centerLat),
      providesTags: ['missions'],
    }),
    getMissionPoint: build.query<MissionPoint | null, string>({
      query: (pointId) => (services) => findPoint(services.database, pointId),
      providesTags: ['missions'],
    }),
    getSelectedPoint: build.query<MissionPoint | null, CaptureSelection>({
      query: (selection) => (services) => {
        const { pointId } = readCaptureJob(services.database, selection);
        return pointId === null ? null : findPoint(services.database, pointId);
      },
      providesTags: ['missions', 'photos'],
    }),
    getPhotoCoverage: build.query<CoverageByPointId, CoverageScope>({
      query: (scope) => (services) => readPhotoCoverage(services.database, scope),
      providesTags: ['photos'],
    }),
    listPointPhotos: build.query<Photo[], string>({
      query: (pointId) => (services) => listPointPhotos(services.database, pointId),
      providesTags: ['photos'],
    }),
  }),
});

import { findMissionSummary, listMissionSummaries } from '@/services/missions/missionQueries';
import { findPoint, listPointSummaries, listUnvisitedPointsInBand } from '@/services/missions/pointQueries';
import { readPointSearchIndex, type PointSearchIndex } from '@/services/missions/pointSearch';
import { listPointRecords } from '@/services/surveys/surveyQueries';
import type { MissionPoint, MissionSummary, PointSummary } from '@/types/mission.types';
import type { SurveyRecord } from '@/types/survey.types';
import { serviceApi } from './serviceApi';

export const {
  useListMissionSummariesQuery,
  useGetMissionSummaryQuery,
  useListPointSummariesQuery,
  useGetPointSearchIndexQuery,
  useListUnvisitedPointsInBandQuery,
  useGetMissionPointQuery,
  useListPointRecordsQuery,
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
    listPointRecords: build.query<SurveyRecord[], string>({
      query: (pointId) => (services) => listPointRecords(services.database, pointId),
      providesTags: ['photos', 'missions'],
    }),
  }),
});

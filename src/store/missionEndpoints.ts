import {
  findMissionSummary,
  countArchivedMissions,
  listArchivedMissions,
  listMissionSummaries,
} from '@/services/missions/missionQueries';
import { listImportedColumns, type ImportedColumn } from '@/services/missions/pointColumns';
import { findPoint } from '@/services/missions/pointQueries';
import { readPointSearchIndex, type PointSearchIndex } from '@/services/missions/pointSearch';
import { readChecklist } from '@/services/missions/readChecklist';
import { readPointDetail } from '@/services/surveys/readPointDetail';
import type { Checklist } from '@/types/checklist.types';
import type { MissionPoint, MissionSummary } from '@/types/mission.types';
import type { PointDetail } from '@/types/pointDetail.types';
import { serviceApi } from './serviceApi';

export const {
  useListMissionSummariesQuery,
  useCountArchivedMissionsQuery,
  useListArchivedMissionsQuery,
  useGetMissionSummaryQuery,
  useGetChecklistQuery,
  useGetPointSearchIndexQuery,
  useListImportedColumnsQuery,
  useGetMissionPointQuery,
  useGetPointDetailQuery,
} = serviceApi.injectEndpoints({
  endpoints: (build) => ({
    listMissionSummaries: build.query<MissionSummary[], void>({
      query: () => (services) => listMissionSummaries(services.database),
      providesTags: ['missions'],
    }),
    countArchivedMissions: build.query<number, void>({
      query: () => (services) => countArchivedMissions(services.database),
      providesTags: ['missions'],
    }),
    listArchivedMissions: build.query<MissionSummary[], void>({
      query: () => (services) => listArchivedMissions(services.database),
      providesTags: ['missions'],
    }),
    getMissionSummary: build.query<MissionSummary | null, string>({
      query: (missionId) => (services) => findMissionSummary(services.database, missionId),
      providesTags: ['missions'],
    }),
    getChecklist: build.query<Checklist | null, string>({
      query: (missionId) => (services) => readChecklist(services.database, missionId),
      providesTags: ['missions', 'templates'],
      // Comparing 2,000 points costs more than rendering the few mounted rows again.
      structuralSharing: false,
    }),
    getPointSearchIndex: build.query<PointSearchIndex, string>({
      query: (missionId) => (services) => readPointSearchIndex(services.database, missionId),
      providesTags: ['missions'],
    }),
    listImportedColumns: build.query<ImportedColumn[], string>({
      query: (missionId) => (services) => listImportedColumns(services.database, missionId),
      providesTags: ['missions'],
    }),
    getMissionPoint: build.query<MissionPoint | null, string>({
      query: (pointId) => (services) => findPoint(services.database, pointId),
      providesTags: ['missions'],
    }),
    getPointDetail: build.query<PointDetail | null, string>({
      query: (pointId) => (services) => readPointDetail(services.database, pointId),
      providesTags: ['missions', 'photos', 'drafts', 'templates'],
    }),
  }),
});

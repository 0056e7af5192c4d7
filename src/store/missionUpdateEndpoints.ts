import { findMission } from '@/services/missions/missionQueries';
import { findRevisedMission, listStoredPoints } from '@/services/missionUpdate/missionUpdateQueries';
import type { Coordinates } from '@/types/geo.types';
import type { Mission } from '@/types/mission.types';
import type { StoredPoint } from '@/types/missionUpdate.types';
import { serviceApi } from './serviceApi';

export const { useGetMissionToUpdateQuery, useFindRevisedMissionQuery } = serviceApi.injectEndpoints({
  endpoints: (build) => ({
    getMissionToUpdate: build.query<{ mission: Mission | null; storedPoints: StoredPoint[] }, string>({
      query:
        (missionId) =>
        async ({ database }) => ({
          mission: findMission(database, missionId),
          storedPoints: await listStoredPoints(database, missionId),
        }),
      providesTags: ['missions'],
    }),
    findRevisedMission: build.query<Pick<Mission, 'id' | 'name'> | null, (Coordinates & { name: string })[]>({
      query: (points) => (services) => findRevisedMission(services.database, points),
      providesTags: ['missions'],
    }),
  }),
});

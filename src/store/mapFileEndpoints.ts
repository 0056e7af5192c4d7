import { listMapFiles } from '@/services/mapFiles/storedMapFiles';
import { summarizeMapFiles, type MapFileSummary } from '@/services/mapFiles/summarizeMapFiles';
import type { MapFile } from '@/types/mapFile.types';
import { serviceApi } from './serviceApi';

export const { useListMapFilesQuery, useSummarizeMapFilesQuery } = serviceApi.injectEndpoints({
  endpoints: (build) => ({
    listMapFiles: build.query<MapFile[], void>({
      query: () => (services) => listMapFiles(services.fileStorage),
      providesTags: ['mapFiles'],
    }),
    summarizeMapFiles: build.query<MapFileSummary[], string | null>({
      query: (missionId) => (services) => summarizeMapFiles(services, missionId),
      providesTags: ['mapFiles', 'missions'],
    }),
  }),
});

import { countExportPhotos } from '@/services/export/exportQueries';
import { summarizeExport } from '@/services/export/summarizeExport';
import type { ExportRequest, ExportSummary } from '@/types/export.types';
import { serviceApi } from './serviceApi';

export const { useGetExportSummaryQuery, useCountUnexportedPhotosQuery } = serviceApi.injectEndpoints({
  endpoints: (build) => ({
    getExportSummary: build.query<ExportSummary, ExportRequest>({
      query: (request) => (services) => summarizeExport(services, request),
      providesTags: ['photos', 'missions'],
    }),
    countUnexportedPhotos: build.query<number, void>({
      query: () => (services) => countExportPhotos(services.database, { kind: 'notExported' }),
      providesTags: ['photos'],
    }),
  }),
});

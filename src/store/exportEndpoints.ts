import { countUnexported } from '@/services/export/exportQueries';
import { summarizeExport } from '@/services/export/summarizeExport';
import type { ExportRequest, ExportSummary, UnexportedCounts } from '@/types/export.types';
import { serviceApi } from './serviceApi';

export const { useGetExportSummaryQuery, useCountUnexportedQuery } = serviceApi.injectEndpoints({
  endpoints: (build) => ({
    getExportSummary: build.query<ExportSummary, ExportRequest>({
      query: (request) => (services) => summarizeExport(services, request),
      providesTags: ['photos', 'missions'],
    }),
    countUnexported: build.query<UnexportedCounts, void>({
      query: () => (services) => countUnexported(services.database),
      providesTags: ['photos', 'missions'],
    }),
  }),
});

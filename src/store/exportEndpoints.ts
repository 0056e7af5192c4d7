import { readDeliveryForm, type DeliveryForm } from '@/services/export/deliverySettings';
import { countUnexported } from '@/services/export/exportQueries';
import { countOutdatedStamps } from '@/services/export/restampPhotos';
import { summarizeExport } from '@/services/export/summarizeExport';
import type { ExportScope, ExportSummary, UnexportedCounts } from '@/types/export.types';
import { serviceApi } from './serviceApi';

export const {
  useGetExportSummaryQuery,
  useCountOutdatedStampsQuery,
  useGetDeliveryFormQuery,
  useCountUnexportedQuery,
} = serviceApi.injectEndpoints({
  endpoints: (build) => ({
    getExportSummary: build.query<ExportSummary, ExportScope>({
      query: (scope) => (services) => summarizeExport(services, scope),
      providesTags: ['photos', 'missions'],
    }),
    countOutdatedStamps: build.query<number, ExportScope>({
      query: (scope) => (services) => countOutdatedStamps(services.database, scope),
      providesTags: ['photos', 'missions'],
    }),
    getDeliveryForm: build.query<DeliveryForm, string | null>({
      query: (missionId) => (services) => readDeliveryForm(services.database, missionId),
      providesTags: ['missions', 'templates'],
    }),
    countUnexported: build.query<UnexportedCounts, void>({
      query: () => (services) => countUnexported(services.database),
      providesTags: ['photos', 'missions'],
    }),
  }),
});

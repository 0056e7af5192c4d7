import { readStorageUsage } from '@/services/storageUsage/readStorageUsage';
import type { StorageUsage } from '@/types/storageUsage.types';
import { serviceApi } from './serviceApi';

export const { useGetStorageUsageQuery } = serviceApi.injectEndpoints({
  endpoints: (build) => ({
    getStorageUsage: build.query<StorageUsage, void>({
      query: () => readStorageUsage,
      providesTags: ['photos', 'missions'],
    }),
  }),
});

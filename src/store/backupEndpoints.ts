import { readBackupStatus } from '@/services/backup/backupStatus';
import type { BackupStatus } from '@/types/backup.types';
import { serviceApi } from './serviceApi';

export const { useGetBackupStatusQuery } = serviceApi.injectEndpoints({
  endpoints: (build) => ({
    getBackupStatus: build.query<BackupStatus, void>({
      query: () => readBackupStatus,
      providesTags: ['backups', 'photos', 'missions', 'templates'],
    }),
  }),
});

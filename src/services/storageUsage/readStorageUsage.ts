import { sql } from 'drizzle-orm';
import type { Services } from '@/services/createServices';
import type { MissionUsage, StorageUsage } from '@/types/storageUsage.types';

// An original that has not been measured yet is about as large as its stamped JPEG.
const IMAGE_BYTES = sql`total(coalesce(originalSize, stampedSize, 0) + coalesce(stampedSize, 0))
  filter (where originalState <> 'freed')`;

/** Reads sizes from the rows, and no file. Thumbnails and voice notes, which are small, are not counted. */
export const readStorageUsage = async ({ database, fileStorage }: Services): Promise<StorageUsage> => {
  const freeBytes = await fileStorage.getFreeBytes();
  const missions = database.all<MissionUsage>(sql`
    select missionId, coalesce((select name from missions where id = missionId), max(missionName)) as missionName,
      count(*) as photoCount, ${IMAGE_BYTES} as sizeBytes, max(backupLocation) as backupLocation,
      count(*) filter (where originalState = 'freed') as freedCount,
      count(*) filter (where originalState <> 'freed' and exportedAt is null) as unexportedCount
    from photos where +status = 'active' group by missionId order by sizeBytes desc`);
  const [trash = { photoCount: 0, sizeBytes: 0 }] = database.all<StorageUsage['trash']>(
    sql`select count(*) as photoCount, ${IMAGE_BYTES} as sizeBytes from photos where status = 'trashed'`,
  );
  return { freeBytes: Number.isFinite(freeBytes) ? freeBytes : null, missions, trash };
};

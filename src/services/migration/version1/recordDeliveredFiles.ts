import { isNotNull } from 'drizzle-orm';
import { isInList } from '@/services/database/conditions';
import { buildBulkInsert } from '@/services/database/jsonRows';
import { photos } from '@/services/database/schema';
import { getArchivePath, listFileKinds } from '@/services/export/archive/photoEntries';
import { reserveBaseNames } from '@/services/fileNames/reservePhotoNames';
import type { DeliveredFile } from '@/types/delivery.types';
import type { Database } from '@/types/storage.types';
import type { ProgressReporter } from '@/utils/createProgressReporter';

// Each batch rewrites the sequences of its names, which can hold every photo. A fixed count keeps the total linear.
const BATCH_COUNT = 20;

const listDeliveredFiles = (database: Database, photoIds: string[]): DeliveredFile[] => {
  const baseNames = new Map(reserveBaseNames(database, photoIds).map(({ row, baseName }) => [row.id, baseName]));
  const { id, missionId, note, voiceNoteId, stampedSha256, exportedAt } = photos;
  return database
    .select({ id, missionId, note, voiceNoteId, stampedSha256, exportedAt })
    .from(photos)
    .where(isInList(id, photoIds))
    .all()
    .flatMap((photo) =>
      listFileKinds(photo, false).map((kind) => ({
        missionId: photo.missionId ?? '',
        path: getArchivePath({ relativePath: baseNames.get(photo.id) ?? photo.id }, kind),
        photoId: photo.id,
        kind,
        sha256: kind === 'image' ? photo.stampedSha256 : null,
        deliveredAt: photo.exportedAt ?? 0,
      })),
    );
};

/** Version 1 kept only a mark. A marked photo has not changed since, so the office holds it under its present name. */
export const recordDeliveredFiles = async (database: Database, reportProgress: ProgressReporter): Promise<void> => {
  const photoIds = database
    .select({ id: photos.id })
    .from(photos)
    .where(isNotNull(photos.exportedAt))
    .orderBy(photos.createdAt)
    .all()
    .map(({ id }) => id);

  const batchSize = Math.ceil(photoIds.length / BATCH_COUNT);
  for (let offset = 0; offset < photoIds.length; offset += batchSize) {
    await reportProgress(offset / photoIds.length);
    const files = listDeliveredFiles(database, photoIds.slice(offset, offset + batchSize));
    database.run(buildBulkInsert('deliveredFiles', files));
  }
};

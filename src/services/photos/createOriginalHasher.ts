import { and, not, sql } from 'drizzle-orm';
import type { CoreServices } from '@/services/createServices';
import { isInList } from '@/services/database/conditions';
import { photos } from '@/services/database/schema';
import { readIntactOriginal } from './originalIntegrity';

const ORIGINALS_PER_RUN = 5;

/**
 * Returns the job that hashes a few of the originals that have no digest: those that were migrated or recovered. It
 * resolves to false once there is none. An original that cannot be read is skipped until the next launch.
 */
export const createOriginalHasher = (services: CoreServices): (() => Promise<boolean>) => {
  const failedPhotoIds: string[] = [];

  return () =>
    services.photoFileLock.runExclusively(async () => {
      // Literal values, so that SQLite can use the partial index photosPendingDigest.
      const isPending = sql`originalSha256 is null and originalState = 'present'`;
      const pendingPhotos = services.database
        .select()
        .from(photos)
        .where(and(isPending, not(isInList(photos.id, failedPhotoIds))))
        .limit(ORIGINALS_PER_RUN)
        .all();
      for (const photo of pendingPhotos) {
        await readIntactOriginal(services, photo).catch(() => failedPhotoIds.push(photo.id));
      }
      return pendingPhotos.length > 0;
    });
};

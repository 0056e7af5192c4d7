import { millisecondsInDay } from 'date-fns/constants';
import { desc } from 'drizzle-orm';
import type { Services } from '@/services/createServices';
import { photos } from '@/services/database/schema';
import { isPhotoTrashed } from '@/services/photos/photoConditions';
import { countPhotos } from '@/services/photos/photoQueries';
import { computeExpiryTime } from '@/services/photos/trash';
import type { TrashPage } from '@/types/library.types';
import type { Photo } from '@/types/photo.types';
import type { Database } from '@/types/storage.types';
import { photoSummaryColumns } from './photoSummaryColumns';

/** Returns the `limit` most recently trashed photos. `remainingDays` is rounded up, so 0 means expired. */
export const readTrashPage = (database: Database, limit: number): TrashPage => {
  const expiryTime = computeExpiryTime(database);
  const rows = database
    .select({ ...photoSummaryColumns, trashedAt: photos.trashedAt })
    .from(photos)
    .where(isPhotoTrashed)
    .orderBy(desc(photos.trashedAt), desc(photos.createdAt))
    .limit(limit)
    .all();
  return {
    photos: rows.map(({ trashedAt, ...summary }) => ({
      ...summary,
      remainingDays: Math.max(0, Math.ceil(((trashedAt ?? 0) - expiryTime) / millisecondsInDay)),
    })),
    totalCount: countPhotos(database, isPhotoTrashed),
  };
};

export const listAllTrashedPhotos = ({ database }: Services): Pick<Photo, 'id'>[] =>
  database.select({ id: photos.id }).from(photos).where(isPhotoTrashed).all();

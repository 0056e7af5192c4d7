import { and, eq } from 'drizzle-orm';
import { readPointLink } from '@/services/capture/captureTarget';
import type { Services } from '@/services/createServices';
import { isInList } from '@/services/database/conditions';
import { photos } from '@/services/database/schema';
import { assertNotInOpenSeries } from '@/services/drafts/assertNotInOpenSeries';
import { editPhoto } from '@/services/photos/editPhoto';
import { isPhotoActive } from '@/services/photos/photoConditions';
import type { Photo, PointLink } from '@/types/photo.types';
import type { Database } from '@/types/storage.types';

type LinksByPhotoId = Record<string, PointLink>;

/** Returns the point's active photos, oldest first. */
export const listPointPhotos = (database: Database, pointId: string): Photo[] =>
  database
    .select()
    .from(photos)
    .where(and(eq(photos.pointId, pointId), isPhotoActive))
    .orderBy(photos.createdAt)
    .all();

/** Applies `links` in one transaction, and returns the previous links of the photos whose point changed. */
export const writePointLinks = ({ database, changes }: Services, links: LinksByPhotoId): LinksByPhotoId => {
  const previousLinks: LinksByPhotoId = {};
  database.transaction((transaction) => {
    const isTarget = and(isInList(photos.id, Object.keys(links)), isPhotoActive);
    for (const photo of transaction.select().from(photos).where(isTarget).all()) {
      const { id, missionId, missionName, pointId, pointName } = photo;
      const link = links[id];
      if (!link || link.pointId === pointId) continue;
      editPhoto(transaction, photo, link);
      previousLinks[id] = { missionId, missionName, pointId, pointName };
    }
  });
  changes.emit('photos');
  return previousLinks;
};

/** A null `pointId` unlinks the photos. Passing the result to `writePointLinks` reverts the move. */
export const movePhotosToPoint = (services: Services, photoIds: string[], pointId: string | null): LinksByPhotoId => {
  // The remaining steps of a series take their point from its first photo.
  assertNotInOpenSeries(services.database, photoIds, 'capture.finishSeriesFirst');
  const link = readPointLink(services.database, pointId);
  return writePointLinks(services, Object.fromEntries(photoIds.map((photoId) => [photoId, link])));
};

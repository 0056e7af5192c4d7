import { millisecondsInDay } from 'date-fns/constants';
import { and, lt, lte, type SQL } from 'drizzle-orm';
import { rejoinOpenSeries } from '@/services/capture/rejoinOpenSeries';
import type { Services } from '@/services/createServices';
import { isInList } from '@/services/database/conditions';
import { photos } from '@/services/database/schema';
import { applyDraft } from '@/services/drafts/applyDraft';
import { listDraftEntries } from '@/services/drafts/draftQueries';
import { readSettings } from '@/services/settings/storedSettings';
import type { Database } from '@/types/storage.types';
import { isPhotoActive, isPhotoTrashed } from './photoConditions';

// A phone that loses its clock while offline can restart at a date such as 1970 or 2000.
const MIN_VALID_TIMESTAMP = Date.UTC(2020, 0);

/** Runs inside the caller's transaction. Open drafts are applied first, so that a restore brings them back. */
export const markPhotosTrashed = (transaction: Database, photoIds: string[]): void => {
  for (const entry of listDraftEntries(transaction)) {
    if (photoIds.includes(entry.photo.id)) applyDraft(transaction, entry);
  }
  transaction
    .update(photos)
    .set({ status: 'trashed', trashedAt: Date.now() })
    .where(and(isInList(photos.id, photoIds), isPhotoActive))
    .run();
};

export const trashPhotos = ({ database, changes }: Services, photoIds: string[]): void => {
  database.transaction((transaction) => markPhotosTrashed(transaction, photoIds));
  changes.emit('photos');
};

const updateTrashedPhotos = (
  { database, changes }: Services,
  condition: SQL,
  values: Partial<Pick<typeof photos.$inferInsert, 'status' | 'trashedAt'>>,
): void => {
  database.update(photos).set(values).where(and(condition, isPhotoTrashed)).run();
  changes.emit('photos');
};

export const restorePhotos = (services: Services, photoIds: string[]): void => {
  updateTrashedPhotos(services, isInList(photos.id, photoIds), { status: 'active', trashedAt: null });
  rejoinOpenSeries(services, photoIds);
};

/** Marks trashed photos as deleted. The render queue then removes their files and rows. */
export const deletePhotosForever = (services: Services, photoIds: string[]): void =>
  updateTrashedPhotos(services, isInList(photos.id, photoIds), { status: 'deleted' });

/** Returns the latest `trashedAt` for which the retention period has passed. */
export const computeExpiryTime = (database: Database): number =>
  Date.now() - readSettings(database).retentionDays * millisecondsInDay;

/** A photo that was trashed while the clock was unset starts its retention period again. */
export const purgeExpiredPhotos = (services: Services): void => {
  updateTrashedPhotos(services, lt(photos.trashedAt, MIN_VALID_TIMESTAMP), { trashedAt: Date.now() });
  updateTrashedPhotos(services, lte(photos.trashedAt, computeExpiryTime(services.database)), { status: 'deleted' });
};

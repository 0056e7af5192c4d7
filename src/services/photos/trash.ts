import { millisecondsInDay } from 'date-fns/constants';
import { and, lt, lte, type SQL } from 'drizzle-orm';
import type { Services } from '@/services/createServices';
import { commitWrite } from '@/services/database/commitWrite';
import { isInList } from '@/services/database/conditions';
import { photos } from '@/services/database/schema';
import { readSettings } from '@/services/settings/storedSettings';
import type { Database } from '@/types/storage.types';
import { isPhotoActive, isPhotoTrashed } from './photoConditions';

// A phone that loses its clock while offline can restart at a date such as 1970 or 2000.
const MIN_VALID_TIMESTAMP = Date.UTC(2020, 0);

/** Runs inside `commitWrite`. A trashed photo keeps its survey and its draft, so a restore changes nothing else. */
export const markPhotosTrashed = (transaction: Database, photoIds: string[]): void => {
  transaction
    .update(photos)
    .set({ status: 'trashed', trashedAt: Date.now() })
    .where(and(isInList(photos.id, photoIds), isPhotoActive))
    .run();
};

export const trashPhotos = (services: Services, photoIds: string[]): void =>
  commitWrite(services, 'photos', (transaction) => markPhotosTrashed(transaction, photoIds));

const updateTrashedPhotos = (
  services: Services,
  condition: SQL,
  values: Partial<Pick<typeof photos.$inferInsert, 'status' | 'trashedAt'>>,
): void => {
  commitWrite(services, 'photos', (transaction) =>
    transaction.update(photos).set(values).where(and(condition, isPhotoTrashed)).run(),
  );
};

/** Runs inside `commitWrite`. */
export const markPhotosActive = (transaction: Database, photoIds: string[]): void => {
  transaction
    .update(photos)
    .set({ status: 'active', trashedAt: null })
    .where(and(isInList(photos.id, photoIds), isPhotoTrashed))
    .run();
};

export const restorePhotos = (services: Services, photoIds: string[]): void =>
  commitWrite(services, 'photos', (transaction) => markPhotosActive(transaction, photoIds));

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

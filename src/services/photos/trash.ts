import { millisecondsInDay } from 'date-fns/constants';
import { and, lt, lte, sql, type SQL } from 'drizzle-orm';
import type { Services } from '@/services/createServices';
import { commitBulkWrite } from '@/services/database/commitBulkWrite';
import { commitWrite } from '@/services/database/commitWrite';
import { isInList } from '@/services/database/conditions';
import { photos } from '@/services/database/schema';
import { readSettings } from '@/services/settings/storedSettings';
import type { Database } from '@/types/storage.types';
import { isPhotoActive, isPhotoTrashed } from './photoConditions';

// A phone that loses its clock while offline can restart at a date such as 1970 or 2000.
const MIN_VALID_TIMESTAMP = Date.UTC(2020, 0);

export type TrashCommand = 'trash' | 'restore' | 'delete';

/** A trashed photo keeps its survey and its draft, so a restore changes nothing else. */
const buildStatusUpdate = (command: TrashCommand, photoIds: string[]): SQL => {
  const change = {
    trash: sql`status = 'trashed', trashedAt = ${Date.now()} where ${isPhotoActive}`,
    restore: sql`status = 'active', trashedAt = null where ${isPhotoTrashed}`,
    delete: sql`status = 'deleted' where ${isPhotoTrashed}`,
  }[command];
  return sql`update photos set ${change} and ${isInList(photos.id, photoIds)}`;
};

/** Runs inside `commitWrite`. */
export const markPhotosTrashed = (transaction: Database, photoIds: string[]): void => {
  transaction.run(buildStatusUpdate('trash', photoIds));
};

/** Runs inside `commitWrite`. */
export const markPhotosActive = (transaction: Database, photoIds: string[]): void => {
  transaction.run(buildStatusUpdate('restore', photoIds));
};

export const trashPhotos = (services: Services, photoIds: string[]): void =>
  commitWrite(services, 'photos', (transaction) => markPhotosTrashed(transaction, photoIds));

export const restorePhotos = (services: Services, photoIds: string[]): void =>
  commitWrite(services, 'photos', (transaction) => markPhotosActive(transaction, photoIds));

/** Marks trashed photos as deleted. A background job then removes their files and rows. */
export const deletePhotosForever = (services: Services, photoIds: string[]): void => {
  commitWrite(services, 'photos', (transaction) => transaction.run(buildStatusUpdate('delete', photoIds)));
};

export const runBulkTrashCommand = (services: Services, command: TrashCommand, photoIds: string[]): Promise<void> =>
  commitBulkWrite(services, 'photos', [buildStatusUpdate(command, photoIds)]);

/** Returns the latest `trashedAt` for which the retention period has passed. */
export const computeExpiryTime = (database: Database): number =>
  Date.now() - readSettings(database).retentionDays * millisecondsInDay;

/** A photo that was trashed while the clock was unset starts its retention period again. */
export const purgeExpiredPhotos = (services: Services): void =>
  commitWrite(services, 'photos', (transaction) => {
    const hasInvalidTime = and(isPhotoTrashed, lt(photos.trashedAt, MIN_VALID_TIMESTAMP));
    const isExpired = and(isPhotoTrashed, lte(photos.trashedAt, computeExpiryTime(transaction)));
    transaction.update(photos).set({ trashedAt: Date.now() }).where(hasInvalidTime).run();
    transaction.update(photos).set({ status: 'deleted' }).where(isExpired).run();
  });

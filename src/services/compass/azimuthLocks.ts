import { millisecondsInMinute } from 'date-fns/constants';
import type { Azimuth } from '@/types/geo.types';

// Covers a survey and its retakes. After that, the surveyor has probably moved.
const LOCK_DURATION_MS = 30 * millisecondsInMinute;

/** Overrides the live azimuth for one photo and its retakes. */
export interface AzimuthLock {
  azimuth: Azimuth;
  lockedAt: number;
  /** Null until a photo has used it. */
  photoId: string | null;
}

/** A lock from the future, after the clock has been set back, has an unknown age. */
export const isLockExpired = ({ lockedAt }: AzimuthLock, time: number): boolean =>
  time < lockedAt || time >= lockedAt + LOCK_DURATION_MS;

/** Returns the lock for a photo taken at `time`: the unused one, or else that of the photo that it replaces. */
export const findAzimuthLock = (
  locks: AzimuthLock[],
  retakenPhotoId: string | null,
  time: number,
): AzimuthLock | null => {
  const findLock = (photoId: string | null): AzimuthLock | undefined =>
    locks.find((lock) => lock.photoId === photoId && !isLockExpired(lock, time));
  return findLock(null) ?? findLock(retakenPhotoId) ?? null;
};

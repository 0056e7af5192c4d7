import { usePolledValue } from '@/hooks/time/usePolledValue';
import { findAzimuthLock, isLockExpired, type AzimuthLock } from '@/services/compass/azimuthLocks';
import { setAzimuthLocks } from '@/store/captureSlice';
import { useAppDispatch, useAppSelector } from '@/store/storeHooks';
import type { Azimuth } from '@/types/geo.types';
import { useCaptureView } from './useCaptureView';

interface AzimuthLockController {
  /** Overrides the live azimuth for the next photo. */
  lockedAzimuth: Azimuth | null;
  lockAzimuth: (azimuth: Azimuth) => void;
  unlockAzimuth: () => void;
  /** Gives the lock, if there is one, to the photo that has used it. It then applies only to a retake. */
  assignLock: (photoId: string) => void;
}

export const useAzimuthLock = (): AzimuthLockController => {
  const dispatch = useAppDispatch();
  const locks = useAppSelector((state) => state.capture.azimuthLocks);
  const retakenPhotoId = useCaptureView()?.currentStep?.photo?.id ?? null;
  const currentLock = usePolledValue(() => findAzimuthLock(locks, retakenPhotoId, Date.now()));

  const replaceLock = (newLock: AzimuthLock | null): void => {
    const otherLocks = locks.filter(
      (lock) => lock.photoId !== null && lock.photoId !== retakenPhotoId && !isLockExpired(lock, Date.now()),
    );
    dispatch(setAzimuthLocks(newLock ? [...otherLocks, newLock] : otherLocks));
  };

  return {
    lockedAzimuth: currentLock?.azimuth ?? null,
    lockAzimuth: (azimuth) => replaceLock({ azimuth, lockedAt: Date.now(), photoId: null }),
    unlockAzimuth: () => replaceLock(null),
    assignLock: (photoId) => {
      if (currentLock) replaceLock({ ...currentLock, photoId });
    },
  };
};

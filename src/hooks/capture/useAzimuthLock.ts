import { unlockAzimuth } from '@/store/captureSlice';
import { useAppDispatch, useAppSelector } from '@/store/storeHooks';
import type { Azimuth } from '@/types/geo.types';
import { useCaptureView } from './useCaptureView';

interface AzimuthLock {
  /** The azimuth locked for the next photo or, for a retake, the one that was locked for the photo that it replaces. */
  lockedAzimuth: Azimuth | null;
  releaseLock: () => void;
}

export const useAzimuthLock = (): AzimuthLock => {
  const dispatch = useAppDispatch();
  const retakenPhotoId = useCaptureView()?.currentStep?.photo?.id;
  const { lockedAzimuth, lockedAzimuthsByPhotoId } = useAppSelector((state) => state.capture);
  const inheritedAzimuth = retakenPhotoId ? lockedAzimuthsByPhotoId[retakenPhotoId] : null;
  return {
    lockedAzimuth: lockedAzimuth ?? inheritedAzimuth ?? null,
    releaseLock: () => dispatch(unlockAzimuth({ retakenPhotoId })),
  };
};

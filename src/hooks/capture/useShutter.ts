import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/ServicesContext';
import { useSingleFlight } from '@/hooks/feedback/useSingleFlight';
import { useStoreWithRetry } from '@/hooks/feedback/useStoreWithRetry';
import { buildCaptureRecord, buildShutterReading } from '@/services/capture/captureRecord';
import { resolveCaptureTarget } from '@/services/capture/captureTarget';
import { deleteUnstoredCapture, prepareCaptureStorage } from '@/services/capture/storeCapture';
import { setLockedAzimuth } from '@/store/captureSlice';
import { useAppDispatch, useAppSelector, useAppSettings } from '@/store/storeHooks';
import type { CameraHandle } from '@/types/camera.types';
import type { CaptureRecord } from '@/types/photo.types';
import { getErrorMessage, UserFacingError } from '@/utils/errors';

interface Shutter {
  isCapturing: boolean;
  takePhoto: (camera: CameraHandle) => void;
}

/** The shutter workflow. `onStored` runs once the photo's files and row are committed. */
export const useShutter = (photoStepIndex: number, onStored: (record: CaptureRecord) => void): Shutter => {
  const { t } = useTranslation();
  const services = useServices();
  const { database, positionTracker, azimuthTracker } = services;
  const { isRunning: isCapturing, runSingleFlight } = useSingleFlight();
  const storeWithRetry = useStoreWithRetry(t('capture.notStoredTitle'));
  const dispatch = useAppDispatch();
  const { azimuthRef } = useAppSettings();
  const { selection, lockedAzimuth } = useAppSelector((state) => state.capture);

  const capturePhoto = async (camera: CameraHandle): Promise<void> => {
    const reading = buildShutterReading(
      positionTracker.readFix(),
      lockedAzimuth ?? azimuthTracker.readAzimuth(azimuthRef),
    );
    const record = buildCaptureRecord(database, reading, resolveCaptureTarget(database, selection, photoStepIndex));
    void impactAsync(ImpactFeedbackStyle.Heavy);

    const imageUri = await camera.takePicture().catch((error) => {
      throw new UserFacingError(`takePicture failed: ${getErrorMessage(error)}`, 'capture.pictureFailed');
    });
    const isStored = await storeWithRetry(prepareCaptureStorage(services, record, imageUri));
    if (!isStored) return deleteUnstoredCapture(services, record.id);
    dispatch(setLockedAzimuth(null));
    onStored(record);
  };

  const takePhoto = (camera: CameraHandle): void => runSingleFlight(() => capturePhoto(camera));

  return { isCapturing, takePhoto };
};

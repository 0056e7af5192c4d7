import { useNavigation } from '@react-navigation/native';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/ServicesContext';
import { useSingleFlight } from '@/hooks/feedback/useSingleFlight';
import { useStoreWithRetry } from '@/hooks/feedback/useStoreWithRetry';
import { readShutterRecord } from '@/services/capture/captureRecord';
import { deleteUnstoredCapture, prepareCaptureStorage } from '@/services/capture/storeCapture';
import { useAppSelector, useAppSettings } from '@/store/storeHooks';
import type { CameraHandle } from '@/types/camera.types';
import { getErrorMessage, UserFacingError } from '@/utils/errors';
import { useAzimuthLock } from './useAzimuthLock';

interface Shutter {
  isCapturing: boolean;
  takePhoto: (camera: CameraHandle) => void;
}

/** Takes and stores a photo, then opens the form unless its survey has a step left. */
export const useShutter = (): Shutter => {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useNavigation();
  const { isRunning: isCapturing, runSingleFlight } = useSingleFlight();
  const storeWithRetry = useStoreWithRetry(t('capture.notStoredTitle'));
  const { azimuthRef } = useAppSettings();
  const selection = useAppSelector((state) => state.capture.selection);
  const { lockedAzimuth, assignLock } = useAzimuthLock();

  const capturePhoto = async (camera: CameraHandle): Promise<void> => {
    const azimuth = lockedAzimuth ?? services.azimuthTracker.readAzimuth(azimuthRef);
    const record = readShutterRecord(services, selection, azimuth);
    void impactAsync(ImpactFeedbackStyle.Heavy);

    const imageUri = await camera.takePicture().catch((error) => {
      throw new UserFacingError(`takePicture failed: ${getErrorMessage(error)}`, 'capture.pictureFailed');
    });
    const storeCapture = prepareCaptureStorage(services, record, imageUri);
    const isStored = await storeWithRetry(async () => {
      const { surveyId, isFormOpen } = await storeCapture();
      assignLock(record.id);
      if (isFormOpen) navigation.navigate('SurveyForm', { surveyId });
    });
    if (!isStored) deleteUnstoredCapture(services, record.id);
  };

  const takePhoto = (camera: CameraHandle): void => runSingleFlight(() => capturePhoto(camera));

  return { isCapturing, takePhoto };
};

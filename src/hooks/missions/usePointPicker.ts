import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { useCaptureActions } from '@/hooks/capture/useCaptureActions';
import { findCaptureMissionId, findPhotoMissionId } from '@/services/capture/findMissionId';
import { readPointName } from '@/services/missions/nearbyPoints';
import { movePhotosToPoint } from '@/services/surveys/movePhotos';
import { endLibrarySelection } from '@/store/librarySelectionSlice';
import { useAppDispatch, useAppSelector } from '@/store/storeHooks';

interface PointPicker {
  /** The mission of the first photo, or else of Capture's point. */
  initialMissionId: string | null;
  /** Applies the choice and closes the screen. Null means no point. */
  pickPoint: (pointId: string | null) => void;
}

/** Selects Capture's point or, with `photoIds`, moves those photos and offers Undo. */
export const usePointPicker = (photoIds: string[] | undefined): PointPicker => {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { runAction, runWithProgress, showToast } = useFeedback();
  const { selectPoint } = useCaptureActions();
  const selection = useAppSelector((state) => state.capture.selection);
  const [initialMissionId] = useState(
    () => findPhotoMissionId(services, photoIds?.[0]) ?? findCaptureMissionId(services, selection),
  );

  const movePhotos = async (movedPhotoIds: string[], pointId: string | null): Promise<void> => {
    const count = movedPhotoIds.length;
    const reversal = await runWithProgress(t('missions.moving', { count }), (control) =>
      movePhotosToPoint(services, movedPhotoIds, pointId, control),
    );
    const name = pointId === null ? null : readPointName(services, pointId);
    dispatch(endLibrarySelection());
    showToast({
      message: name === null ? t('missions.unlinked', { count }) : t('missions.moved', { count, name }),
      action: {
        label: t('common.undo'),
        onPress: () => runWithProgress(t('missions.undoingMove'), reversal.revertChange),
        isAvailable: reversal.canRevert,
      },
    });
  };

  return {
    initialMissionId,
    pickPoint: (pointId) =>
      runAction(async () => {
        if (photoIds) await movePhotos(photoIds, pointId);
        else selectPoint(pointId);
        navigation.goBack();
      }),
  };
};

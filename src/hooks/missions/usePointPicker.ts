import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { useCaptureActions } from '@/hooks/capture/useCaptureActions';
import { readPointLink } from '@/services/missions/pointQueries';
import { findPhoto } from '@/services/photos/photoQueries';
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
  const selectedPointId = useAppSelector((state) => state.capture.selection.pointId);
  const { database } = services;

  const [initialMissionId] = useState(() => {
    const firstPhoto = photoIds?.[0] === undefined ? null : findPhoto(database, photoIds[0]);
    return firstPhoto?.missionId ?? readPointLink(database, selectedPointId).missionId;
  });

  const movePhotos = async (movedPhotoIds: string[], pointId: string | null): Promise<void> => {
    const count = movedPhotoIds.length;
    const reversal = await runWithProgress(t('missions.moveTitle', { count }), (control) =>
      movePhotosToPoint(services, movedPhotoIds, pointId, control),
    );
    const { pointName: name } = readPointLink(database, pointId);
    dispatch(endLibrarySelection());
    showToast({
      message: name === null ? t('missions.unlinked', { count }) : t('missions.moved', { count, name }),
      action: { label: t('common.undo'), onPress: reversal.revertChange },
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

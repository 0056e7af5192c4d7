import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { readPointName } from '@/services/missions/pointQueries';
import { movePhotosToPoint } from '@/services/surveys/movePhotos';
import { planVisitMove, type VisitMove } from '@/services/surveys/moveVisit';
import { endLibrarySelection } from '@/store/librarySelectionSlice';
import { useAppDispatch } from '@/store/storeHooks';
import { abbreviatePointName } from '@/utils/abbreviatePointName';
import { useVisitActions } from './useVisitActions';

/**
 * Returns the function that moves photos to a point, or unlinks them if `pointId` is null, and closes the screen. If
 * they are all the photos of a visit, it then offers to move that too. Call it inside `runAction`.
 */
export const usePhotoMove = (): ((photoIds: string[], pointId: string | null) => Promise<void>) => {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { requestChoice, runWithProgress, runWithSpinner, showToast } = useFeedback();
  const { moveVisit } = useVisitActions();

  const confirmVisitMove = ({ source, target, prefilledLabels }: VisitMove): Promise<true | null> => {
    const keyPrefix = target ? 'missions.visitMove' : 'missions.visitUntick';
    const names = { sourceName: source.name, targetName: target?.name };
    const paragraphs: string[] = [t(`${keyPrefix}.message`, names)];
    if (prefilledLabels.length > 0) {
      paragraphs.push(t('missions.visitMove.prefilledValues', { ...names, labels: prefilledLabels.join(', ') }));
    }
    return requestChoice({
      title: t(`${keyPrefix}.title`, names),
      message: paragraphs.join('\n\n'),
      choices: [{ label: t(`${keyPrefix}.confirm`), value: true, variant: 'primary' }],
      // "Cancel" would read as cancelling the move of the photos.
      cancelLabel: t(`${keyPrefix}.decline`),
    });
  };

  return async (photoIds, pointId) => {
    const count = photoIds.length;
    const visitMove = planVisitMove(services, photoIds, pointId);
    const reversal = await runWithProgress(t('missions.moving', { count }), (control) =>
      movePhotosToPoint(services, photoIds, pointId, control),
    );
    dispatch(endLibrarySelection());
    navigation.goBack();
    // Adding visits ends `reversal`, so that toast reports and undoes only the visits.
    if (visitMove && (await confirmVisitMove(visitMove))) return moveVisit(visitMove);

    const name = pointId === null ? null : abbreviatePointName(readPointName(services, pointId));
    showToast({
      message: name === null ? t('missions.unlinked', { count }) : t('missions.moved', { count, name }),
      action: {
        label: t('common.undo'),
        onPress: () => runWithSpinner(t('missions.undoingMove'), reversal.revertChange),
        isAvailable: reversal.canRevert,
      },
    });
  };
};

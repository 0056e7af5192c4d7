import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { trashPhotos } from '@/services/photos/trash';
import { useTrashToast } from './useTrashToast';

/** Returns the action that moves photos to the trash with Undo. `onTrashed` runs only if the move succeeds. */
export const useTrashPhotos = (onTrashed?: () => void): ((photoIds: string[]) => void) => {
  const services = useServices();
  const { runAction } = useFeedback();
  const showTrashToast = useTrashToast();

  return (photoIds) =>
    runAction(() => {
      trashPhotos(services, photoIds);
      showTrashToast(photoIds);
      onTrashed?.();
    });
};

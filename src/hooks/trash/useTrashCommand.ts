import { useTranslation } from 'react-i18next';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import {
  deletePhotosForever,
  restorePhotos,
  runBulkTrashCommand,
  trashPhotos,
  type TrashCommand,
} from '@/services/photos/trash';

/** About 10 ms of database work in Node. */
const MAX_SYNCHRONOUS_PHOTO_COUNT = 50;

const SYNCHRONOUS_COMMANDS = { trash: trashPhotos, restore: restorePhotos, delete: deletePhotosForever };

/** Returns the function that runs a command: at once for a few photos, and behind a progress dialog for more. */
export const useTrashCommand = (): ((command: TrashCommand, photoIds: string[]) => Promise<void>) => {
  const { t } = useTranslation();
  const services = useServices();
  const { runWithSpinner } = useFeedback();

  return async (command, photoIds) => {
    if (photoIds.length <= MAX_SYNCHRONOUS_PHOTO_COUNT) SYNCHRONOUS_COMMANDS[command](services, photoIds);
    else await runWithSpinner(t(`trash.progress.${command}`), () => runBulkTrashCommand(services, command, photoIds));
  };
};

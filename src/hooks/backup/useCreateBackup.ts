import { useTranslation } from 'react-i18next';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { describeBackupResult } from '@/services/backup/backupMessages';
import { createBackup } from '@/services/backup/createBackup';

/** Returns the action that asks for a directory, backs up to it and shows the result. */
export const useCreateBackup = (): (() => void) => {
  const { t } = useTranslation();
  const services = useServices();
  const { runAction, runWithProgress, showNotice } = useFeedback();

  return () =>
    runAction(async () => {
      const directory = await services.externalStorage.pickDirectory();
      if (!directory) return;

      const result = await runWithProgress(t('backup.progress.backingUp'), (control) =>
        createBackup(services, directory, control),
      );
      await showNotice({
        title: t(result.damage.fileCount > 0 ? 'backup.backupResult.partialTitle' : 'backup.backupResult.title'),
        message: describeBackupResult(result),
      });
    });
};

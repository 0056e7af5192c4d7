import { useTranslation } from 'react-i18next';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { describeFoundBackup } from '@/services/backup/backupMessages';
import { ensureInstallationId } from '@/services/backup/backupStatus';
import { findBackups, releaseBackups, requireValidBackup } from '@/services/backup/findBackups';
import type { FoundBackup, ValidBackup } from '@/types/backup.types';

type BackupTask = (backup: ValidBackup) => Promise<void>;

/** Returns the function that asks for a directory and for one of its backups, and runs `task` on it. */
export const useSelectBackup = (): ((task: BackupTask) => Promise<void>) => {
  const { t } = useTranslation();
  const services = useServices();
  const { runWithProgress, requestChoice } = useFeedback();

  const requestBackup = async (backups: FoundBackup[]): Promise<FoundBackup | null> => {
    const installationId = await ensureInstallationId(services);
    return requestChoice({
      title: t('backup.choice.title'),
      message: t('backup.choice.message'),
      choices: backups.map((backup) => ({
        label: describeFoundBackup(backup, installationId),
        value: backup,
        variant: backup.status === 'valid' && !backup.isRetained ? 'primary' : 'secondary',
      })),
    });
  };

  return async (task) => {
    const directory = await services.externalStorage.pickDirectory();
    if (!directory) return;

    const backups = await runWithProgress(t('backup.progress.searching'), (control) =>
      findBackups(services, directory, control),
    );
    try {
      const backup = backups.length === 1 ? backups[0] : await requestBackup(backups);
      if (backup) await task(requireValidBackup(backup));
    } finally {
      releaseBackups(services, backups);
    }
  };
};

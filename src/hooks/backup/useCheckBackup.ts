import { useTranslation } from 'react-i18next';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { describeCheckResult } from '@/services/backup/backupMessages';
import { checkBackup } from '@/services/backup/checkBackup';
import type { ValidBackup } from '@/types/backup.types';
import { useSelectBackup } from './useSelectBackup';

/** Returns the action that asks for a backup, reads all its files and shows the result. */
export const useCheckBackup = (): (() => void) => {
  const { t } = useTranslation();
  const services = useServices();
  const { runAction, runWithProgress, showNotice } = useFeedback();
  const selectBackup = useSelectBackup();

  const runCheck = async (backup: ValidBackup): Promise<void> => {
    const result = await runWithProgress(t('backup.progress.checking'), (control) =>
      checkBackup(services, backup, control),
    );
    const isDamaged = result.damage.fileCount + backup.damagedFileNames.length > 0;
    const intactTitleKey = result.repairedCount > 0 ? 'repairedTitle' : 'title';
    await showNotice({
      title: t(`backup.checkResult.${isDamaged ? 'damagedTitle' : intactTitleKey}`),
      message: describeCheckResult(backup, result),
    });
  };

  return () => runAction(() => selectBackup(runCheck));
};

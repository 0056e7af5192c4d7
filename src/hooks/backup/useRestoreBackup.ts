import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { applyLanguage } from '@/i18n/applyLanguage';
import { i18n } from '@/i18n/i18n';
import { applyRestorePlan } from '@/services/backup/applyRestorePlan';
import {
  describeInstallation,
  describeRestorePlan,
  describeRestoreResult,
  listPlanAdditions,
} from '@/services/backup/backupMessages';
import { getInstallationId } from '@/services/backup/backupStatus';
import { findBackups, requireValidBackup } from '@/services/backup/findBackups';
import { planRestore } from '@/services/backup/planRestore';
import { readSettings } from '@/services/settings/storedSettings';
import { replaceSettings } from '@/store/settingsSlice';
import { useAppDispatch } from '@/store/storeHooks';
import type { FoundBackup, RestorePlan, ValidBackup } from '@/types/backup.types';

/**
 * Returns the action that asks for a directory and a backup, shows what it adds, and restores it once confirmed.
 * It translates with `i18n.t`, because a restore can change the language before its result is shown.
 */
export const useRestoreBackup = (): (() => void) => {
  const services = useServices();
  const dispatch = useAppDispatch();
  const { runAction, runWithProgress, requestChoice, requestConfirmation, showNotice } = useFeedback();

  const selectBackup = async (): Promise<FoundBackup | null> => {
    const directory = await services.externalStorage.pickDirectory();
    if (!directory) return null;

    const backups = await runWithProgress(i18n.t('backup.progress.searching'), (control) =>
      findBackups(services, directory, control),
    );
    if (backups.length === 1) return backups[0] ?? null;

    const installationId = await getInstallationId(services);
    return requestChoice({
      title: i18n.t('backup.choice.title'),
      message: i18n.t('backup.choice.message'),
      choices: backups.map((backup) => ({
        label: describeInstallation(backup, installationId),
        value: backup,
        variant: backup.status === 'valid' ? 'primary' : 'secondary',
      })),
    });
  };

  const confirmPlan = async (backup: ValidBackup, plan: RestorePlan): Promise<boolean> => {
    const message = describeRestorePlan(backup, plan);
    if (listPlanAdditions(plan).length === 0) {
      await showNotice({ title: i18n.t('backup.plan.emptyTitle'), message });
      return false;
    }
    return requestConfirmation({
      title: i18n.t('backup.plan.title'),
      message,
      confirmLabel: i18n.t('backup.plan.confirm'),
    });
  };

  const reloadSettings = (): void => {
    const settings = readSettings(services.database);
    dispatch(replaceSettings(settings));
    applyLanguage(settings.language);
  };

  return () =>
    runAction(async () => {
      const selectedBackup = await selectBackup();
      if (!selectedBackup) return;

      const backup = requireValidBackup(selectedBackup);
      const plan = await runWithProgress(i18n.t('backup.progress.checking'), (control) =>
        planRestore(services, backup, control),
      );
      if (!(await confirmPlan(backup, plan))) return;

      const result = await runWithProgress(i18n.t('backup.progress.restoring'), (control) =>
        applyRestorePlan(services, plan, control),
      ).finally(reloadSettings);
      await showNotice({
        title: i18n.t(
          result.damagedFiles.length > 0 ? 'backup.restoreResult.partialTitle' : 'backup.restoreResult.title',
        ),
        message: describeRestoreResult(result),
      });
    });
};

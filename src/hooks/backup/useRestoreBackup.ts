import { useState } from 'react';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { applyLanguage } from '@/i18n/applyLanguage';
import { i18n } from '@/i18n/i18n';
import { applyRestorePlan } from '@/services/restore/applyRestorePlan';
import { getDefaultChoices, planRestore } from '@/services/restore/planRestore';
import { describeEmptyPlan, describeRestoreResult, hasRequiredChanges } from '@/services/restore/restoreMessages';
import { readRestoredSettings } from '@/services/restore/restoreSettings';
import { replaceSettings } from '@/store/settingsSlice';
import { useAppDispatch } from '@/store/storeHooks';
import type { ValidBackup } from '@/types/backup.types';
import type { RestoreChoices, RestorePlan, RestoreReviewRequest, RestoreScope } from '@/types/restore.types';
import { useSelectBackup } from './useSelectBackup';

interface RestoreFlow {
  startRestore: (scope?: RestoreScope) => void;
  /** The plan that is waiting for the user's choices. */
  review: RestoreReviewRequest | null;
}

/**
 * Asks for a backup, has the user review what it changes, and restores it. It translates with `i18n.t`, because a
 * restore can change the language before its result is shown.
 */
export const useRestoreBackup = (): RestoreFlow => {
  const services = useServices();
  const dispatch = useAppDispatch();
  const { runAction, runWithProgress, showNotice } = useFeedback();
  const selectBackup = useSelectBackup();
  const [review, setReview] = useState<RestoreReviewRequest | null>(null);

  const requestChoices = (plan: RestorePlan, defaultChoices: RestoreChoices): Promise<RestoreChoices | null> =>
    new Promise<RestoreChoices | null>((onClose) => setReview({ plan, defaultChoices, onClose })).finally(() =>
      setReview(null),
    );

  const reloadSettings = (): void => {
    const settings = readRestoredSettings(services);
    dispatch(replaceSettings(settings));
    applyLanguage(settings.language);
  };

  const restoreBackup = async (backup: ValidBackup, scope?: RestoreScope): Promise<void> => {
    const plan = await runWithProgress(i18n.t('restore.comparing'), (control) =>
      planRestore(services, backup, control),
    );
    // An empty plan is applied too: it may bring export records and file numbers, and it updates the backup status.
    const isEmpty = !hasRequiredChanges(plan) && plan.optionalGroups.length === 0;
    const defaultChoices = getDefaultChoices(plan, scope);
    const choices = isEmpty ? defaultChoices : await requestChoices(plan, defaultChoices);
    if (!choices) return;

    const result = await runWithProgress(i18n.t(isEmpty ? 'restore.comparing' : 'restore.restoring'), (control) =>
      applyRestorePlan(services, plan, choices, control),
    ).finally(reloadSettings);
    const titleKey = result.damage.fileCount > 0 ? 'restore.result.partialTitle' : 'restore.result.title';
    await showNotice(
      isEmpty
        ? { title: i18n.t('restore.emptyTitle'), message: describeEmptyPlan(plan) }
        : { title: i18n.t(titleKey), message: describeRestoreResult(result) },
    );
  };

  return { review, startRestore: (scope) => runAction(() => selectBackup((backup) => restoreBackup(backup, scope))) };
};

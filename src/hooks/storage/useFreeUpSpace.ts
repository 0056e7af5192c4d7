import { useTranslation } from 'react-i18next';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { formatByteSize } from '@/i18n/localizedFormats';
import { joinParagraphs } from '@/services/backup/backupMessages';
import { planImageRemoval, removePhotoImages } from '@/services/storageUsage/freeUpSpace';

/** Returns the action that backs up, checks the images of a mission on the drive, and removes them once confirmed. */
export const useFreeUpSpace = (): ((missionId: string | null) => void) => {
  const { t } = useTranslation();
  const services = useServices();
  const { runAction, runWithProgress, requestConfirmation, showNotice, showToast } = useFeedback();

  return (missionId) =>
    runAction(async () => {
      const directory = await services.externalStorage.pickDirectory();
      if (!directory) return;

      const plan = await runWithProgress(t('storage.checking'), (control) =>
        planImageRemoval(services, directory, missionId, control),
      );
      const skippedText = t('storage.skipped', { count: plan.skippedCount });
      if (plan.photoIds.length === 0) return showNotice({ title: t('storage.nothingTitle'), message: skippedText });

      const size = formatByteSize(plan.sizeBytes);
      const isConfirmed = await requestConfirmation({
        title: t('storage.confirmTitle', { size }),
        message: joinParagraphs([
          t('storage.confirmMessage', { count: plan.photoIds.length, location: plan.backupLocation }),
          plan.unexportedCount > 0 && t('storage.unexportedWarning', { count: plan.unexportedCount }),
          plan.skippedCount > 0 && skippedText,
        ]),
        confirmLabel: t('storage.confirm'),
        isDestructive: true,
      });
      if (!isConfirmed) return;

      await runWithProgress(t('storage.removing'), (control) => removePhotoImages(services, plan, control));
      showToast({ message: t('storage.done', { size }) });
    });
};

import { useTranslation } from 'react-i18next';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { summarizeDeletion, type DeletionScope } from '@/services/surveys/summarizeDeletion';

const DELETED_ROW_KINDS = ['points', 'visits', 'surveys', 'layers'] as const;

/** Returns the function that says what goes with a mission or a point, and resolves to true if the user confirms. */
export const useDeletionConfirmation = (): ((scope: DeletionScope, name: string) => Promise<boolean>) => {
  const { t } = useTranslation();
  const services = useServices();
  const { requestConfirmation } = useFeedback();

  return (scope, name) => {
    const { deletedCounts, keptPhotoCount } = summarizeDeletion(services, scope);
    const deletedItems = DELETED_ROW_KINDS.filter((kind) => deletedCounts[kind] > 0).map(
      (kind) => `• ${t(`missions.deletion.${kind}`, { count: deletedCounts[kind] })}`,
    );
    const paragraphs = [
      deletedItems.length > 0
        ? [t('missions.deletion.listIntroduction'), ...deletedItems].join('\n')
        : t('missions.deletion.irreversible'),
      keptPhotoCount > 0 && t('missions.deletion.keptPhotos', { count: keptPhotoCount }),
      'pointId' in scope && t('missions.deletion.notFoundHint'),
    ];
    return requestConfirmation({
      title: t('missions.deletion.title', { name }),
      message: paragraphs.filter(Boolean).join('\n\n'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
  };
};

import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { NavigationCard } from '@/components/shared/NavigationCard';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { restampPhotos } from '@/services/export/restampPhotos';
import { useCountOutdatedStampsQuery } from '@/store/exportEndpoints';
import type { ExportSource } from '@/types/export.types';

interface RestampCardProps {
  source: ExportSource;
}

/** Shown only while some stamps differ from the current settings. */
export const RestampCard: FC<RestampCardProps> = ({ source }) => {
  const { t } = useTranslation();
  const services = useServices();
  const { requestConfirmation, runAction, runWithSpinner, showToast } = useFeedback();
  const { data: count } = useCountOutdatedStampsQuery(source);
  if (!count) return null;

  const confirmAndRestamp = async (): Promise<void> => {
    const title = t('exporting.restamp.title');
    const message = t('exporting.restamp.message', { count });
    if (!(await requestConfirmation({ title, message, confirmLabel: t('exporting.restamp.confirm') }))) return;
    await runWithSpinner(title, () => restampPhotos(services, source));
    showToast({ message: t('exporting.restamp.done', { count }) });
  };

  return (
    <NavigationCard
      icon="autorenew"
      label={t('exporting.restamp.title')}
      caption={t('exporting.restamp.caption', { count })}
      onPress={() => runAction(confirmAndRestamp)}
    />
  );
};

import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionTiles } from '@/components/shared/OptionTiles';
import { Section } from '@/components/shared/Section';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useUpdateSetting } from '@/hooks/settings/useUpdateSetting';
import { useAppSettings } from '@/store/storeHooks';

const RETENTION_OPTIONS_DAYS = [7, 30, 90];

export const RetentionSetting: FC = () => {
  const { t } = useTranslation();
  const { retentionDays } = useAppSettings();
  const { requestConfirmation } = useFeedback();
  const updateSetting = useUpdateSetting();

  const handleChange = async (count: number): Promise<void> => {
    const isConfirmed =
      count >= retentionDays ||
      (await requestConfirmation({
        title: t('settings.shortenRetentionTitle', { count }),
        message: t('settings.shortenRetentionMessage'),
        confirmLabel: t('settings.shortenRetention', { count }),
        isDestructive: true,
      }));
    if (isConfirmed) updateSetting('retentionDays', count);
  };

  return (
    <Section title={t('settings.retention')}>
      <OptionTiles
        label={t('settings.retention')}
        options={RETENTION_OPTIONS_DAYS.map((count) => ({ value: count, label: t('settings.dayCount', { count }) }))}
        value={retentionDays}
        onChange={(count) => void handleChange(count)}
      />
    </Section>
  );
};

import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { useCreateBackup } from '@/hooks/backup/useCreateBackup';

export const BackupSection: FC = () => {
  const { t } = useTranslation();
  const startBackup = useCreateBackup();
  return (
    <>
      <Button icon="save" label={t('backup.backUp')} onPress={startBackup} />
      <AppText variant="caption" color="caption">
        {t('backup.backUpHint')}
      </AppText>
    </>
  );
};

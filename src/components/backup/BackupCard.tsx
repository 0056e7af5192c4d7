import { useIsFocused, useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { NavigationCard } from '@/components/shared/NavigationCard';
import { formatBackupTime } from '@/services/backup/backupMessages';
import { useGetBackupStatusQuery } from '@/store/backupEndpoints';
import { joinLabels } from '@/utils/photoLabels';

export const BackupCard: FC = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: status } = useGetBackupStatusQuery(useIsFocused() ? undefined : skipToken);
  const caption = status?.lastBackup
    ? joinLabels([t(`backup.status.badge.${status.state}`), formatBackupTime(status.lastBackup.createdAt)])
    : t('backup.status.none');

  return (
    <NavigationCard
      icon="save"
      label={t('backup.title')}
      caption={status && caption}
      onPress={() => navigation.navigate('Backup')}
    />
  );
};

import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { Icon } from '@/components/shared/Icon';
import { formatBackupTime } from '@/services/backup/backupMessages';
import { spacing } from '@/theme/dimensions';
import { palette } from '@/theme/palette';
import type { BackupStatus } from '@/types/backup.types';
import { joinLabels } from '@/utils/photoLabels';

interface BackupStatusCardProps {
  status: BackupStatus;
}

export const BackupStatusCard: FC<BackupStatusCardProps> = ({ status: { lastBackup, newPhotoCount } }) => {
  const { t } = useTranslation();
  const hasNewPhotos = newPhotoCount > 0;
  return (
    <Card>
      {lastBackup ? (
        <View>
          <AppText variant="label">{t('backup.status.lastBackupTitle')}</AppText>
          <AppText>{formatBackupTime(lastBackup.createdAt)}</AppText>
          <AppText variant="caption" color="caption">
            {joinLabels([t('common.photoCount', { count: lastBackup.photoCount }), lastBackup.location])}
          </AppText>
        </View>
      ) : (
        <AppText variant="label">{t('backup.status.none')}</AppText>
      )}
      {(hasNewPhotos || lastBackup) && (
        <View style={styles.row}>
          <Icon name={hasNewPhotos ? 'warning' : 'check-circle'} color={hasNewPhotos ? palette.fair : palette.good} />
          <AppText style={styles.message}>
            {hasNewPhotos ? t('backup.status.newPhotos', { count: newPhotoCount }) : t('backup.status.noNewPhotos')}
          </AppText>
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  message: { flex: 1 },
});

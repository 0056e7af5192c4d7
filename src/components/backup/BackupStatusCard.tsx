import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { CardTitle } from '@/components/shared/CardTitle';
import { StatusBadge } from '@/components/shared/StatusBadge';
import { describeBackupStatus, formatBackupTime } from '@/services/backup/backupMessages';
import { palette } from '@/theme/palette';
import type { BackupStatus } from '@/types/backup.types';
import { joinLabels } from '@/utils/photoLabels';

const BADGE_STYLES = {
  none: { icon: 'warning', color: palette.fair },
  current: { icon: 'check-circle', color: palette.good },
  outdated: { icon: 'warning', color: palette.fair },
  damaged: { icon: 'error', color: palette.poor },
  rebuilt: { icon: 'warning', color: palette.fair },
} as const;

interface BackupStatusCardProps {
  status: BackupStatus;
}

export const BackupStatusCard: FC<BackupStatusCardProps> = ({ status }) => {
  const { t } = useTranslation();
  const { state, lastBackup } = status;
  return (
    <Card>
      <CardTitle title={t(lastBackup ? 'backup.status.lastBackupTitle' : 'backup.status.none')}>
        <StatusBadge text={t(`backup.status.badge.${state}`)} {...BADGE_STYLES[state]} />
      </CardTitle>
      {lastBackup && (
        <View>
          <AppText>{formatBackupTime(lastBackup.createdAt)}</AppText>
          <AppText variant="caption" color="caption">
            {joinLabels([t('common.photoCount', { count: lastBackup.photoCount }), lastBackup.location])}
          </AppText>
          {lastBackup.checkedAt !== undefined && (
            <AppText variant="caption" color="caption">
              {t('backup.status.checked', { time: formatBackupTime(lastBackup.checkedAt) })}
            </AppText>
          )}
        </View>
      )}
      <AppText>{describeBackupStatus(status)}</AppText>
    </Card>
  );
};

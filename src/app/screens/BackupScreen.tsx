import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { BackupAction } from '@/components/backup/BackupAction';
import { BackupStatusCard } from '@/components/backup/BackupStatusCard';
import { RestoreReview } from '@/components/restore/RestoreReview';
import { QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { ScrollContent } from '@/components/shared/ScrollContent';
import { useCheckBackup } from '@/hooks/backup/useCheckBackup';
import { useCreateBackup } from '@/hooks/backup/useCreateBackup';
import { useRestoreBackup } from '@/hooks/backup/useRestoreBackup';
import { useGetBackupStatusQuery } from '@/store/backupEndpoints';
import type { RootScreenProps } from '@/types/navigation.types';

export const BackupScreen: FC<RootScreenProps<'Backup'>> = ({ navigation }) => {
  const { t } = useTranslation();
  // A change of a setting emits no topic.
  const statusQuery = useGetBackupStatusQuery(undefined, { refetchOnMountOrArgChange: true });
  const startBackup = useCreateBackup();
  const startCheck = useCheckBackup();
  const { review, startRestore } = useRestoreBackup();
  const needsRestore = statusQuery.data?.state === 'rebuilt';

  if (review) return <RestoreReview {...review} />;
  return (
    <Screen header={<ScreenHeader title={t('backup.title')} onBack={() => navigation.goBack()} />}>
      <ScrollContent>
        <QueryView query={statusQuery}>{(status) => <BackupStatusCard status={status} />}</QueryView>
        <BackupAction
          icon="save"
          variant={needsRestore ? 'secondary' : 'primary'}
          label={t('backup.backUp')}
          hint={t('backup.backUpHint')}
          onPress={startBackup}
        />
        <BackupAction
          icon="settings-backup-restore"
          variant={needsRestore ? 'primary' : 'secondary'}
          label={t('backup.restore')}
          hint={t('backup.restoreHint')}
          onPress={() => startRestore()}
        />
        <BackupAction
          icon="fact-check"
          variant="secondary"
          label={t('backup.check')}
          hint={t('backup.checkHint')}
          onPress={startCheck}
        />
      </ScrollContent>
    </Screen>
  );
};

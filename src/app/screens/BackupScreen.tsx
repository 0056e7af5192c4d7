import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { BackupSection } from '@/components/backup/BackupSection';
import { BackupStatusCard } from '@/components/backup/BackupStatusCard';
import { RestoreSection } from '@/components/backup/RestoreSection';
import { QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { ScrollContent } from '@/components/shared/ScrollContent';
import { useGetBackupStatusQuery } from '@/store/backupEndpoints';
import type { RootScreenProps } from '@/types/navigation.types';

export const BackupScreen: FC<RootScreenProps<'Backup'>> = ({ navigation }) => {
  const { t } = useTranslation();
  const statusQuery = useGetBackupStatusQuery();
  return (
    <Screen header={<ScreenHeader title={t('backup.title')} onBack={() => navigation.goBack()} />}>
      <ScrollContent>
        <QueryView query={statusQuery}>{(status) => <BackupStatusCard status={status} />}</QueryView>
        <BackupSection />
        <RestoreSection />
      </ScrollContent>
    </Screen>
  );
};

import { useKeepAwake } from 'expo-keep-awake';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageView } from '@/components/shared/MessageView';
import { ProgressBar } from '@/components/shared/ProgressBar';
import { Screen } from '@/components/shared/Screen';

interface MigrationScreenProps {
  fraction: number;
}

export const MigrationScreen: FC<MigrationScreenProps> = ({ fraction }) => {
  const { t } = useTranslation();
  // The screen lock would suspend the migration.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <Screen>
      <MessageView icon="system-update-alt" title={t('common.migrationTitle')} message={t('common.migrationMessage')}>
        <ProgressBar label={t('common.migrationTitle')} fraction={fraction} />
      </MessageView>
    </Screen>
  );
};

import { useKeepAwake } from 'expo-keep-awake';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageView } from '@/components/shared/MessageView';
import { ProgressBar } from '@/components/shared/ProgressBar';
import { Screen } from '@/components/shared/Screen';
import type { StartupProgress } from '@/services/recovery/openServices';

const TASK_VIEWS = {
  migration: { icon: 'system-update-alt', titleKey: 'common.migrationTitle', messageKey: 'common.migrationMessage' },
  rebuild: { icon: 'healing', titleKey: 'rebuild.progressTitle', messageKey: 'rebuild.progressMessage' },
} as const;

export const StartupProgressScreen: FC<StartupProgress> = ({ task, fraction }) => {
  const { t } = useTranslation();
  const { icon, titleKey, messageKey } = TASK_VIEWS[task];
  // The screen lock would suspend the task.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <Screen>
      <MessageView icon={icon} title={t(titleKey)} message={t(messageKey)}>
        <ProgressBar label={t(titleKey)} fraction={fraction} />
      </MessageView>
    </Screen>
  );
};

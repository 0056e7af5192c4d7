import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';
import { MessageView } from '@/components/shared/MessageView';
import { Screen } from '@/components/shared/Screen';

interface DamagedDatabaseScreenProps {
  onRebuild: () => void;
  onRetry: () => void;
}

export const DamagedDatabaseScreen: FC<DamagedDatabaseScreenProps> = ({ onRebuild, onRetry }) => {
  const { t } = useTranslation();
  return (
    <Screen>
      <MessageView icon="healing" title={t('rebuild.title')} message={t('rebuild.message')}>
        <Button label={t('rebuild.confirm')} onPress={() => onRebuild()} />
        <Button variant="secondary" label={t('common.retry')} onPress={() => onRetry()} />
      </MessageView>
    </Screen>
  );
};

import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { MessageView } from '@/components/shared/MessageView';
import { Screen } from '@/components/shared/Screen';
import { getErrorMessage } from '@/utils/errors';

const TEXT_KEYS = {
  startup: { titleKey: 'errors.startupTitle', messageKey: 'errors.startupMessage' },
  render: { titleKey: 'errors.crashTitle', messageKey: 'errors.unexpected' },
} as const;

interface FailureScreenProps {
  phase: keyof typeof TEXT_KEYS;
  error: unknown;
  onRetry: () => void;
}

export const FailureScreen: FC<FailureScreenProps> = ({ phase, error, onRetry }) => {
  const { t } = useTranslation();
  const { titleKey, messageKey } = TEXT_KEYS[phase];
  return (
    <Screen>
      <MessageView icon="error-outline" title={t(titleKey)} message={t(messageKey)}>
        <Button label={t('common.retry')} onPress={() => onRetry()} />
        <AppText selectable variant="small" color="caption">
          {getErrorMessage(error)}
        </AppText>
      </MessageView>
    </Screen>
  );
};

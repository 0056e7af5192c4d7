import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageView } from '@/components/shared/MessageView';
import { NewMissionButton } from './NewMissionButton';

export const NoMissionsView: FC = () => {
  const { t } = useTranslation();
  return (
    <MessageView icon="flag" title={t('missions.emptyTitle')} message={t('missions.emptyMessage')}>
      <NewMissionButton />
    </MessageView>
  );
};

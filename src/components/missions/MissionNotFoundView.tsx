import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageView } from '@/components/shared/MessageView';

export const MissionNotFoundView: FC = () => {
  const { t } = useTranslation();
  return <MessageView icon="flag" title={t('missions.notFoundTitle')} />;
};

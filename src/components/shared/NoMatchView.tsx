import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageView } from './MessageView';

/** The empty result of a search by name. */
export const NoMatchView: FC = () => {
  const { t } = useTranslation();
  return <MessageView icon="search-off" title={t('common.noMatchTitle')} message={t('common.noMatchMessage')} />;
};

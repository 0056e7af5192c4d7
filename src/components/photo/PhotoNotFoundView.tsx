import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageView } from '@/components/shared/MessageView';

export const PhotoNotFoundView: FC = () => {
  const { t } = useTranslation();
  return <MessageView icon="hide-image" title={t('photo.notFoundTitle')} />;
};

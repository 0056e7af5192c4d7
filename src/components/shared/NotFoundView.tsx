import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/types/icon.types';
import { Button } from './Button';
import { MessageView } from './MessageView';

const RECORD_ICONS = {
  mission: 'flag',
  point: 'wrong-location',
  survey: 'history',
  surveyDraft: 'assignment',
  photo: 'hide-image',
} satisfies Record<string, IconName>;

interface NotFoundViewProps {
  recordType: keyof typeof RECORD_ICONS;
}

/** Replaces the content of a screen whose record no longer exists. */
export const NotFoundView: FC<NotFoundViewProps> = ({ recordType }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <MessageView icon={RECORD_ICONS[recordType]} title={t(`errors.notFound.${recordType}`)}>
      <Button label={t('common.close')} onPress={() => navigation.goBack()} />
    </MessageView>
  );
};

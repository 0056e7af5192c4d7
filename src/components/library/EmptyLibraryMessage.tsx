import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';
import { MessageView } from '@/components/shared/MessageView';

export const EmptyLibraryMessage: FC = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <MessageView icon="photo-library" title={t('library.noPhotosTitle')}>
      <Button
        icon="photo-camera"
        label={t('common.openCamera')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Capture' })}
      />
    </MessageView>
  );
};

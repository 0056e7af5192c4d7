import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { NavigationCard } from '@/components/shared/NavigationCard';

export const StorageCard: FC = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <NavigationCard
      icon="sd-storage"
      label={t('storage.title')}
      caption={t('storage.caption')}
      onPress={() => navigation.navigate('Storage')}
    />
  );
};

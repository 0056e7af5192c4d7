import { useIsFocused, useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { NavigationCard } from '@/components/shared/NavigationCard';
import { useCountUnexportedPhotosQuery } from '@/store/exportEndpoints';

export const ExportCard: FC = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: photoCount } = useCountUnexportedPhotosQuery(useIsFocused() ? undefined : skipToken);

  return (
    <NavigationCard
      icon="archive"
      label={t('exporting.title')}
      caption={photoCount === undefined ? undefined : t('exporting.unexported', { count: photoCount })}
      onPress={() => navigation.navigate('Export', { source: { kind: 'library' } })}
    />
  );
};

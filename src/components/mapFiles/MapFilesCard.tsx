import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { NavigationCard } from '@/components/shared/NavigationCard';
import { formatByteSize } from '@/i18n/localizedFormats';
import { useListMapFilesQuery } from '@/store/mapFileEndpoints';

export const MapFilesCard: FC = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: mapFiles } = useListMapFilesQuery();
  const size = formatByteSize(mapFiles?.reduce((total, { sizeBytes }) => total + sizeBytes, 0) ?? 0);
  const caption = mapFiles?.length ? t('mapFiles.summary', { count: mapFiles.length, size }) : t('mapFiles.none');

  return (
    <NavigationCard
      icon="map"
      label={t('mapFiles.title')}
      caption={mapFiles && caption}
      onPress={() => navigation.navigate('MapFiles')}
    />
  );
};

import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { PhotoThumbnail } from '@/components/photo/PhotoThumbnail';
import { Touchable } from '@/components/shared/Touchable';
import { EMPTY_FILTERS } from '@/services/library/libraryFilters';
import { useGetLatestPhotoQuery } from '@/store/photoEndpoints';
import { sizes } from '@/theme/dimensions';
import type { LibraryCriteria } from '@/types/library.types';

const ALL_PHOTOS: LibraryCriteria = { filters: EMPTY_FILTERS, grouping: 'day' };

export const LastPhotoButton: FC = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: photo } = useGetLatestPhotoQuery();
  if (!photo) return null;
  return (
    <Touchable
      label={t('capture.lastPhoto')}
      onPress={() =>
        navigation.navigate('PhotoDetail', { photoId: photo.id, list: { photoIds: [photo.id], criteria: ALL_PHOTOS } })
      }
    >
      <PhotoThumbnail photo={photo} size={sizes.touchTarget} />
    </Touchable>
  );
};

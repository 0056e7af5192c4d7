import { skipToken } from '@reduxjs/toolkit/query';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { PhotoActions } from '@/components/photo/PhotoActions';
import { PhotoNotFoundView } from '@/components/photo/PhotoNotFoundView';
import { PhotoRecord } from '@/components/photo/PhotoRecord';
import { IconButton } from '@/components/shared/IconButton';
import { QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { useTrashPhotos } from '@/hooks/photo/useTrashPhotos';
import { useGetAdjacentPhotosQuery, useGetPhotoViewQuery } from '@/store/photoEndpoints';
import type { RootScreenProps } from '@/types/navigation.types';

export const PhotoDetailScreen: FC<RootScreenProps<'PhotoDetail'>> = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { photoId, list } = route.params;
  const query = useGetPhotoViewQuery(photoId);
  const { data: adjacentPhotos } = useGetAdjacentPhotosQuery(list ? { list, photoId } : skipToken);
  const trashPhotos = useTrashPhotos(() => navigation.goBack());
  const photo = query.data?.photo;

  const header = (
    <ScreenHeader
      title={photo?.pointName ?? t('photo.title')}
      subtitle={photo?.photoStep ?? undefined}
      onBack={() => navigation.goBack()}
    >
      {photo?.status === 'active' && (
        <IconButton icon="delete" label={t('photo.moveToTrash')} onPress={() => trashPhotos([photo.id])} />
      )}
    </ScreenHeader>
  );

  return (
    <Screen tone="light" header={header}>
      <QueryView query={query}>
        {(view) =>
          view ? (
            <>
              <PhotoRecord
                key={view.photo.id}
                view={view}
                adjacentPhotos={adjacentPhotos}
                onPhotoChange={(nextPhotoId) => navigation.setParams({ photoId: nextPhotoId })}
              />
              <PhotoActions photo={view.photo} />
            </>
          ) : (
            <PhotoNotFoundView />
          )
        }
      </QueryView>
    </Screen>
  );
};

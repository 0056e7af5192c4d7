import { useEffect, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { PhotoActions } from '@/components/photo/PhotoActions';
import { PhotoRecord } from '@/components/photo/PhotoRecord';
import { IconButton } from '@/components/shared/IconButton';
import { NotFoundView } from '@/components/shared/NotFoundView';
import { QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { useServices } from '@/contexts/ServicesContext';
import { useTrashPhotos } from '@/hooks/photo/useTrashPhotos';
import { extendPhotoList } from '@/services/library/extendPhotoList';
import { useGetPhotoViewQuery } from '@/store/photoEndpoints';
import type { RootScreenProps } from '@/types/navigation.types';

export const PhotoDetailScreen: FC<RootScreenProps<'PhotoDetail'>> = ({ navigation, route }) => {
  const { t } = useTranslation();
  const services = useServices();
  const { photoId, list = { photoIds: [photoId] } } = route.params;
  const { photoIds, criteria } = list;
  const query = useGetPhotoViewQuery(photoId);
  const trashPhotos = useTrashPhotos(() => navigation.goBack());
  const photo = query.data?.photo;

  useEffect(() => {
    if (criteria && photoId === photoIds.at(-1)) {
      navigation.setParams({ list: extendPhotoList(services, { photoIds, criteria }) });
    }
  }, [navigation, services, photoId, photoIds, criteria]);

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
                photoIds={photoIds}
                onPhotoChange={(nextPhotoId) => navigation.setParams({ photoId: nextPhotoId })}
              />
              <PhotoActions photo={view.photo} hasDraft={view.hasDraft} />
            </>
          ) : (
            <NotFoundView recordType="photo" />
          )
        }
      </QueryView>
    </Screen>
  );
};

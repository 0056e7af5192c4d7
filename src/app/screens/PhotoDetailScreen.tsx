import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { PhotoActions } from '@/components/photo/PhotoActions';
import { PhotoNotFoundView } from '@/components/photo/PhotoNotFoundView';
import { PhotoRecord } from '@/components/photo/PhotoRecord';
import { TrashPhotoButton } from '@/components/photo/TrashPhotoButton';
import { QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { useGetPhotoQuery } from '@/store/photoEndpoints';
import type { RootScreenProps } from '@/types/navigation.types';

export const PhotoDetailScreen: FC<RootScreenProps<'PhotoDetail'>> = ({ navigation, route }) => {
  const { t } = useTranslation();
  const query = useGetPhotoQuery(route.params.photoId);
  return (
    <Screen
      tone="light"
      header={
        <ScreenHeader title={query.data?.pointName ?? t('photo.title')} onBack={() => navigation.goBack()}>
          {query.data && <TrashPhotoButton photoId={query.data.id} />}
        </ScreenHeader>
      }
    >
      <QueryView query={query}>
        {(photo) =>
          photo ? (
            <>
              <PhotoRecord photo={photo} />
              <PhotoActions photoId={photo.id} />
            </>
          ) : (
            <PhotoNotFoundView />
          )
        }
      </QueryView>
    </Screen>
  );
};

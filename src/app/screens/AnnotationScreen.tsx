import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { AnnotationEditor } from '@/components/annotation/AnnotationEditor';
import { NotFoundView } from '@/components/shared/NotFoundView';
import { QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { useGetPhotoToAnnotateQuery } from '@/store/annotationEndpoints';
import type { RootScreenProps } from '@/types/navigation.types';

export const AnnotationScreen: FC<RootScreenProps<'Annotation'>> = ({ navigation, route }) => {
  const { t } = useTranslation();
  const query = useGetPhotoToAnnotateQuery(route.params.photoId);
  const handleBack = (): void => navigation.goBack();

  if (query.data?.photo) {
    return <AnnotationEditor photo={query.data.photo} draftStrokes={query.data.draftStrokes} onBack={handleBack} />;
  }
  return (
    <Screen header={<ScreenHeader title={t('annotation.title')} onBack={handleBack} />}>
      <QueryView query={query}>{() => <NotFoundView recordType="photo" />}</QueryView>
    </Screen>
  );
};

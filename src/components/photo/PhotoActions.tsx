import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '@/components/shared/ActionBar';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { useSharePhotos } from '@/hooks/photo/useSharePhotos';
import { restorePhotos } from '@/services/photos/trash';
import { openSurveyForm } from '@/services/surveys/openDraft';
import type { Photo } from '@/types/photo.types';

interface PhotoActionsProps {
  photo: Photo;
  hasDraft: boolean;
}

/** A trashed photo can only be restored, and one with a draft cannot be moved. */
export const PhotoActions: FC<PhotoActionsProps> = ({ photo: { id: photoId, surveyId, status }, hasDraft }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const { runAction } = useFeedback();
  const sharePhotos = useSharePhotos();

  const handleEdit = (): void =>
    runAction(() => {
      openSurveyForm(services, surveyId, photoId);
      navigation.navigate('SurveyForm', { surveyId, startsAtNote: true });
    });

  const handleRestore = (): void => runAction(() => restorePhotos(services, [photoId]));

  if (status !== 'active') {
    return <ActionBar actions={[{ icon: 'restore-from-trash', label: t('trash.restore'), onPress: handleRestore }]} />;
  }
  const moveAction = {
    icon: 'flag',
    label: t('photo.move'),
    accessibilityLabel: t('photo.moveToPoint'),
    onPress: () => navigation.navigate('PointPicker', { photoIds: [photoId] }),
  } as const;

  return (
    <ActionBar
      actions={[
        { icon: 'edit-note', label: t('photo.editNote'), onPress: handleEdit },
        { icon: 'draw', label: t('photo.annotate'), onPress: () => navigation.navigate('Annotation', { photoId }) },
        ...(hasDraft ? [] : [moveAction]),
        { icon: 'share', label: t('common.share'), onPress: () => sharePhotos([photoId]) },
      ]}
    />
  );
};

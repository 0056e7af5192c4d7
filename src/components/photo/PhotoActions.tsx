import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '@/components/shared/ActionBar';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { useSharePhotos } from '@/hooks/photo/useSharePhotos';
import { openDraft } from '@/services/drafts/editDraft';

interface PhotoActionsProps {
  photoId: string;
}

export const PhotoActions: FC<PhotoActionsProps> = ({ photoId }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const { runAction } = useFeedback();
  const sharePhotos = useSharePhotos();

  const handleEdit = (): void =>
    runAction(() => {
      openDraft(services, photoId);
      navigation.navigate('NoteEditor', { photoId });
    });

  return (
    <ActionBar
      actions={[
        { icon: 'edit-note', label: t('photo.editNote'), onPress: handleEdit },
        { icon: 'draw', label: t('photo.annotate'), onPress: () => navigation.navigate('Annotation', { photoId }) },
        { icon: 'share', label: t('common.share'), onPress: () => sharePhotos([photoId]) },
      ]}
    />
  );
};

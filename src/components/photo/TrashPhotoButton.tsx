import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/shared/IconButton';
import { useTrashPhotos } from '@/hooks/photo/useTrashPhotos';

interface TrashPhotoButtonProps {
  photoId: string;
}

/** Belongs in the header, away from the Save button of the screens that return to Photo Detail. */
export const TrashPhotoButton: FC<TrashPhotoButtonProps> = ({ photoId }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const trashPhotos = useTrashPhotos(() => navigation.goBack());
  return <IconButton icon="delete" label={t('photo.moveToTrash')} onPress={() => trashPhotos([photoId])} />;
};

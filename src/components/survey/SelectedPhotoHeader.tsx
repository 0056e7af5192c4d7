import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { IconButton } from '@/components/shared/IconButton';
import { useTrashPhotos } from '@/hooks/photo/useTrashPhotos';
import { spacing } from '@/theme/dimensions';
import { palette } from '@/theme/palette';
import type { Photo } from '@/types/photo.types';
import { PhotoLabelDialog } from './PhotoLabelDialog';

interface SelectedPhotoHeaderProps {
  photo: Photo;
  photoSteps: string[];
  /** Runs `action` once a recording, a dictation or typed text is stored. */
  runAfterInput: (action: () => void) => void;
  onRetake: (stepIndex: number) => void;
}

/** Names the photo that the note belongs to. The photo of a step can be retaken, and any other labelled. */
export const SelectedPhotoHeader: FC<SelectedPhotoHeaderProps> = ({ photo, photoSteps, runAfterInput, onRetake }) => {
  const { t } = useTranslation();
  const trashPhotos = useTrashPhotos();
  const [isLabelling, setIsLabelling] = useState(false);
  const stepIndex = photo.photoStepIndex === null ? -1 : photoSteps.indexOf(photo.photoStep ?? '');

  return (
    <View style={styles.header}>
      <AppText role="heading" variant="heading" numberOfLines={2} style={styles.title}>
        {photo.photoStep ?? t('photo.title')}
      </AppText>
      {stepIndex === -1 ? (
        <Button
          variant="secondary"
          icon="label-outline"
          label={t('note.namePhoto')}
          aria-label={t('note.nameThisPhoto')}
          onPress={() => runAfterInput(() => setIsLabelling(true))}
        />
      ) : (
        <Button
          variant="secondary"
          icon="replay"
          label={t('note.retake')}
          aria-label={t('note.retakePhoto')}
          onPress={() => onRetake(stepIndex)}
        />
      )}
      <IconButton
        variant="outlined"
        icon="delete"
        label={t('photo.moveToTrash')}
        onPress={() => runAfterInput(() => trashPhotos([photo.id]))}
      />
      {isLabelling && <PhotoLabelDialog photo={photo} onClose={() => setIsLabelling(false)} />}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderColor: palette.divider,
  },
  title: { flex: 1 },
});

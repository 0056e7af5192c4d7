import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PhotoThumbnail } from '@/components/photo/PhotoThumbnail';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Section } from '@/components/shared/Section';
import { Touchable } from '@/components/shared/Touchable';
import { radii, spacing } from '@/theme/dimensions';
import { palette } from '@/theme/palette';
import type { Photo } from '@/types/photo.types';

interface SeriesPhotoPickerProps {
  photos: Photo[];
  selectedPhoto: Photo;
  onSelect: (photoId: string) => void;
  onRetake: (stepIndex: number) => void;
}

/** Selects the photo of a series that the note, the voice note and the annotation belong to. */
export const SeriesPhotoPicker: FC<SeriesPhotoPickerProps> = ({ photos, selectedPhoto, onSelect, onRetake }) => {
  const { t } = useTranslation();
  return (
    <Section title={t('note.seriesPhotos')}>
      <View role="radiogroup" aria-label={t('note.seriesPhotos')} style={styles.grid}>
        {photos.map((photo) => {
          const isSelected = photo.id === selectedPhoto.id;
          return (
            <Touchable
              key={photo.id}
              role="radio"
              label={photo.photoStep ?? ''}
              aria-checked={isSelected}
              style={[styles.tile, isSelected && styles.selectedTile]}
              onPress={() => onSelect(photo.id)}
            >
              <PhotoThumbnail photo={photo} size="100%" />
              <AppText variant="small" numberOfLines={2} style={[styles.name, isSelected && styles.selectedName]}>
                {photo.photoStep}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      <Button
        variant="secondary"
        icon="replay"
        label={t('note.retakePhoto')}
        onPress={() => onRetake(selectedPhoto.photoStepIndex ?? 0)}
      />
    </Section>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginBottom: spacing.xs },
  tile: { width: '25%', gap: 2, padding: spacing.xs, borderRadius: radii.dialog },
  selectedTile: { backgroundColor: palette.primary },
  name: { textAlign: 'center' },
  selectedName: { color: palette.white },
});

import type { FC, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { buildSurveySteps } from '@/services/surveys/surveySteps';
import type { Photo } from '@/types/photo.types';
import type { StepChoice } from '@/types/survey.types';
import { PhotoStripTile, TILE_PADDING } from './PhotoStripTile';

interface PhotoStripProps {
  /** In the order of `SurveyRecord.photos`. */
  photos: Photo[];
  photoSteps: string[];
  /** Makes the photos a single choice. */
  selectedPhotoId?: string;
  onPhotoPress: (photo: Photo) => void;
  /** Adds a tile for each missing step, and one for an additional photo. */
  onTakePhoto?: (step: StepChoice) => void;
}

/** The photos of one survey: its steps in order, then the others. */
export const PhotoStrip: FC<PhotoStripProps> = ({ photos, photoSteps, selectedPhotoId, onPhotoPress, onTakePhoto }) => {
  const { t } = useTranslation();
  const steps = buildSurveySteps(photoSteps, photos);
  const additionalPhotos = photos.filter((photo) => !steps.some((step) => step.photo === photo));

  const renderPhoto = (photo: Photo): ReactNode => (
    <PhotoStripTile
      key={photo.id}
      photo={photo}
      caption={photo.photoStep}
      label={photo.photoStep ?? t('note.numberedPhoto', { number: photos.indexOf(photo) + 1 })}
      {...(selectedPhotoId !== undefined && { role: 'radio', 'aria-checked': photo.id === selectedPhotoId })}
      onPress={() => onPhotoPress(photo)}
    />
  );

  const renderEmptyTile = (step: StepChoice, caption: string | null, label: string): ReactNode =>
    onTakePhoto && (
      <PhotoStripTile key={step} photo={null} caption={caption} label={label} onPress={() => onTakePhoto(step)} />
    );

  return (
    <View style={styles.strip}>
      {steps.map(({ photo, stepIndex, name }) =>
        photo ? renderPhoto(photo) : renderEmptyTile(stepIndex, name, t('note.takeMissingStep', { name })),
      )}
      {additionalPhotos.map(renderPhoto)}
      {renderEmptyTile('additional', null, t('capture.addPhoto'))}
    </View>
  );
};

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', margin: -TILE_PADDING },
});

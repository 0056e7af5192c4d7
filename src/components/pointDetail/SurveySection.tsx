import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeSurvey } from '@/components/points/pointLabels';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { PhotoStrip } from '@/components/survey/PhotoStrip';
import { SurveyValueRows } from '@/components/survey/SurveyValueRows';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useCaptureActions } from '@/hooks/capture/useCaptureActions';
import { useSurveyActions } from '@/hooks/missions/useSurveyActions';
import type { Photo } from '@/types/photo.types';
import type { StepChoice, SurveyRecord } from '@/types/survey.types';

interface SurveySectionProps {
  record: SurveyRecord;
  hasTitle: boolean;
  /** Offers to take the missing photos and to edit the values, and lists the blank fields. */
  isEditable?: boolean;
}

/** One survey's photos and values, under the labels of its own template version. */
export const SurveySection: FC<SurveySectionProps> = ({ record, hasTitle, isEditable = false }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { runAction } = useFeedback();
  const { resumeSurvey } = useCaptureActions();
  const { editSurvey } = useSurveyActions();
  const { survey, template, photos } = record;

  const handlePhotoPress = (photo: Photo): void =>
    navigation.navigate('PhotoDetail', { photoId: photo.id, list: { photoIds: photos.map(({ id }) => id) } });

  const handleTakePhoto = (step: StepChoice): void => runAction(() => resumeSurvey(survey.id, step));

  return (
    <>
      {hasTitle && (
        <AppText role="heading" variant="label">
          {describeSurvey(record, t)}
        </AppText>
      )}
      <View>
        <PhotoStrip
          photos={photos}
          photoSteps={template?.photoSteps ?? []}
          onPhotoPress={handlePhotoPress}
          onTakePhoto={isEditable ? handleTakePhoto : undefined}
        />
        <SurveyValueRows survey={survey} template={template} showsBlankFields={isEditable} />
      </View>
      {isEditable && template && (
        <Button
          variant="secondary"
          icon="edit"
          label={t('point.editValues')}
          onPress={() => runAction(() => editSurvey(survey.id))}
        />
      )}
    </>
  );
};

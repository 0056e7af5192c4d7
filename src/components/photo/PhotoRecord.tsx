import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Banner } from '@/components/shared/Banner';
import { SurveyValueRows } from '@/components/survey/SurveyValueRows';
import { TemplateValueDetails } from '@/components/templates/TemplateValueDetails';
import { SavedVoiceNote } from '@/components/voice/SavedVoiceNote';
import { useStampedFile } from '@/hooks/photo/useStampedFile';
import type { PhotoView } from '@/services/surveys/surveyViews';
import { spacing } from '@/theme/dimensions';
import { CaptureDetails } from './CaptureDetails';
import { OriginalStateBanner } from './OriginalStateBanner';
import { PhotoPager } from './PhotoPager';
import { PositionDetails } from './PositionDetails';
import { StampedImage } from './StampedImage';

interface PhotoRecordProps {
  view: PhotoView;
  /** The photos to page through. */
  photoIds: string[];
  onPhotoChange: (photoId: string) => void;
}

export const PhotoRecord: FC<PhotoRecordProps> = ({ view, photoIds, onPhotoChange }) => {
  const { photo, survey, template, hasDraft } = view;
  const { t } = useTranslation();
  const { stampedPath, errorMessage, retryRender } = useStampedFile(photo);
  const isTrashed = photo.status !== 'active';
  return (
    <ScrollView>
      <PhotoPager photoIds={photoIds} currentPhotoId={photo.id} onPhotoChange={onPhotoChange}>
        <StampedImage photo={photo} stampedPath={hasDraft ? null : stampedPath} style={styles.image} />
      </PhotoPager>
      {/* Above the pager, a banner would move its buttons between two taps. */}
      {errorMessage !== null && (
        <Banner
          icon="error-outline"
          message={t('photo.renderFailedWithCause', { cause: errorMessage })}
          action={{ label: t('common.retry'), onPress: retryRender }}
        />
      )}
      <OriginalStateBanner photo={photo} />
      {isTrashed && <Banner icon="delete" message={t('photo.inTrash')} />}
      {hasDraft && !isTrashed && <Banner icon="burst-mode" message={t('photo.surveyInProgress')} />}
      <View style={styles.details}>
        {photo.note !== '' && <AppText selectable>{photo.note}</AppText>}
        {photo.voiceNoteId !== null && !hasDraft && <SavedVoiceNote photoId={photo.id} />}
        {template && <TemplateValueDetails survey={survey} template={template} />}
        {!template && survey.measuredPosition && <SurveyValueRows survey={survey} template={null} showsBlankFields />}
        <PositionDetails photo={photo} />
        <CaptureDetails photo={photo} />
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  image: { width: '100%', aspectRatio: 1 },
  details: { gap: spacing.lg, padding: spacing.lg },
});

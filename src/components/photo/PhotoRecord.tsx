import { useIsFocused } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query/react';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { MoveToPointButton } from '@/components/missions/picker/MoveToPointButton';
import { AppText } from '@/components/shared/AppText';
import { Banner } from '@/components/shared/Banner';
import { TemplateValueDetails } from '@/components/templates/TemplateValueDetails';
import { SavedVoiceNote } from '@/components/voice/SavedVoiceNote';
import { useStampedFile } from '@/hooks/photo/useStampedFile';
import { useGetSeriesDraftQuery } from '@/store/draftEndpoints';
import { spacing } from '@/theme/dimensions';
import type { Photo } from '@/types/photo.types';
import { CaptureDetails } from './CaptureDetails';
import { PositionDetails } from './PositionDetails';
import { StampedImage } from './StampedImage';

interface PhotoRecordProps {
  photo: Photo;
}

export const PhotoRecord: FC<PhotoRecordProps> = ({ photo }) => {
  const { t } = useTranslation();
  const { stampedPath, errorMessage, retryRender } = useStampedFile(photo);
  // Autosave emits no change, so the draft is read again on return from the editor.
  const { data: seriesDraft } = useGetSeriesDraftQuery(useIsFocused() ? photo.id : skipToken);
  const { note, annotationStrokes } = seriesDraft ?? photo;
  return (
    <ScrollView>
      {errorMessage !== null && (
        <Banner
          icon="error-outline"
          message={errorMessage}
          action={{ label: t('common.retry'), onPress: retryRender }}
        />
      )}
      {seriesDraft && <Banner icon="burst-mode" message={t('photo.seriesInProgress')} />}
      <StampedImage
        photo={{ ...photo, note, annotationStrokes }}
        stampedPath={seriesDraft ? null : stampedPath}
        style={styles.image}
      />
      <View style={styles.details}>
        {note !== '' && <AppText selectable>{note}</AppText>}
        {photo.voiceNoteId !== null && <SavedVoiceNote photoId={photo.id} />}
        <TemplateValueDetails photo={photo} />
        <PositionDetails photo={photo} />
        <CaptureDetails photo={photo} />
        {!seriesDraft && <MoveToPointButton photoId={photo.id} />}
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  image: { width: '100%', aspectRatio: 1 },
  details: { gap: spacing.lg, padding: spacing.lg },
});

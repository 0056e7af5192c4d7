import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { IconButton } from '@/components/shared/IconButton';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import type { VoiceNoteEditor } from '@/hooks/voice/useVoiceNoteEditor';
import { opacities, spacing } from '@/theme/dimensions';
import type { PhotoDraft } from '@/types/photo.types';
import { VoicePlayer } from './VoicePlayer';

interface VoiceNoteFieldProps {
  draft: PhotoDraft;
  editor: VoiceNoteEditor;
}

export const VoiceNoteField: FC<VoiceNoteFieldProps> = ({ draft: { photoId, voiceNote }, editor }) => {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  const { runAction } = useFeedback();
  const { audioSession, microphone, removedVoiceNote } = editor;
  const canUndo = removedVoiceNote?.photoId === photoId;
  const isRecording = audioSession.activity === 'recording';

  return (
    <>
      {microphone.isDenied && (
        <Banner
          icon="mic-off"
          message={t('voice.microphoneDenied')}
          action={{ label: t('common.openSettings'), onPress: () => runAction(() => openSystemSettings('app')) }}
        />
      )}
      {(voiceNote !== null || canUndo) && (
        <View aria-hidden={isRecording} style={[styles.field, isRecording && styles.inactive]}>
          {voiceNote && (
            <VoicePlayer key={voiceNote.id} voiceNote={voiceNote} audioSession={audioSession}>
              <IconButton
                variant="outlined"
                icon="delete"
                label={t('voice.delete')}
                onPress={() => editor.deleteVoiceNote(voiceNote)}
              />
            </VoicePlayer>
          )}
          {canUndo && (
            <View style={styles.undoRow}>
              <AppText role="alert" variant="caption" color="caption" style={styles.undoMessage}>
                {voiceNote ? t('voice.replaced') : t('voice.deleted')}
              </AppText>
              <Button
                variant="secondary"
                icon="undo"
                label={t('voice.undo')}
                onPress={() => editor.restoreVoiceNote(removedVoiceNote)}
              />
            </View>
          )}
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  inactive: { opacity: opacities.disabled, pointerEvents: 'none' },
  undoRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  undoMessage: { flex: 1 },
});

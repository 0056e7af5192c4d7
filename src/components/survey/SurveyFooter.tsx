import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/shared/Button';
import { RecordButton } from '@/components/voice/RecordButton';
import { RecordingMeter } from '@/components/voice/RecordingMeter';
import type { VoiceNoteEditor } from '@/hooks/voice/useVoiceNoteEditor';
import { spacing } from '@/theme/dimensions';
import type { RecordingProgress } from '@/types/audio.types';
import type { PhotoDraft } from '@/types/photo.types';

interface SurveyFooterProps {
  /** The photo that a recording belongs to. Omitted if the survey has none. */
  photoDraft?: PhotoDraft;
  voiceEditor: VoiceNoteEditor;
  onSave: () => void;
  onComplete?: () => void;
}

export const SurveyFooter: FC<SurveyFooterProps> = ({ photoDraft, voiceEditor, onSave, onComplete }) => {
  const { t } = useTranslation();
  const { audioSession, microphone, startRecording } = voiceEditor;
  // Held here, so that the input level does not re-render the form.
  const [progress, setProgress] = useState<RecordingProgress | null>(null);
  const isRecording = audioSession.activity === 'recording';

  return (
    <View style={styles.footer}>
      {isRecording && progress && <RecordingMeter progress={progress} photoName={photoDraft?.photoStep ?? null} />}
      <View style={styles.buttons}>
        {photoDraft && (
          <RecordButton
            isRecording={isRecording}
            isCompact={onComplete !== undefined}
            hasVoiceNote={photoDraft.voiceNote !== null}
            disabled={microphone.isDenied}
            onStart={() => startRecording(photoDraft, setProgress)}
            onStop={audioSession.stopActivity}
          />
        )}
        <Button
          variant={onComplete ? 'secondary' : 'primary'}
          label={t('common.save')}
          style={onComplete ? styles.secondary : styles.primary}
          onPress={onSave}
        />
        {onComplete && <Button label={t('note.doneNext')} style={styles.primary} onPress={onComplete} />}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  footer: { flex: 1, gap: spacing.sm, marginVertical: -spacing.xs },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  primary: { flex: 1 },
  secondary: { minWidth: 88 },
});

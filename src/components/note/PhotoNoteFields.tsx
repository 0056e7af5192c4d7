import { useNavigation } from '@react-navigation/native';
import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LiveTranscript } from '@/components/dictation/LiveTranscript';
import { StampedImage } from '@/components/photo/StampedImage';
import { ScannerModal } from '@/components/scanner/ScannerModal';
import { Button } from '@/components/shared/Button';
import { Section } from '@/components/shared/Section';
import { TextField } from '@/components/shared/TextField';
import { VoiceNoteField } from '@/components/voice/VoiceNoteField';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useDictation } from '@/hooks/dictation/useDictation';
import { useNoteText } from '@/hooks/note/useNoteText';
import type { VoiceNoteEditor } from '@/hooks/voice/useVoiceNoteEditor';
import { MAX_NOTE_LENGTH } from '@/services/surveys/editDraft';
import { radii, spacing } from '@/theme/dimensions';
import type { DraftEntry } from '@/types/photo.types';

interface PhotoNoteFieldsProps {
  entry: DraftEntry;
  voiceEditor: VoiceNoteEditor;
  /** Runs `action` once a recording, a dictation or typed text is stored. */
  runAfterInput: (action: () => void) => void;
}

/** The part of the form that belongs to one photo. */
export const PhotoNoteFields: FC<PhotoNoteFieldsProps> = ({ entry: { photo, draft }, voiceEditor, runAfterInput }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { runAction } = useFeedback();
  const { note, setNote, setCursorIndex, insertScanReference, insertTranscript } = useNoteText(draft);
  const { audioSession, microphone } = voiceEditor;
  const { partialTranscript, startDictation } = useDictation(audioSession, microphone, insertTranscript);
  const [isScannerOpen, setIsScannerOpen] = useState(false);
  const isDictating = audioSession.activity === 'dictation';

  const handleScan = (value: string): void => {
    setIsScannerOpen(false);
    runAction(() => insertScanReference(value));
  };

  return (
    <View style={styles.fields}>
      <View style={styles.previewRow}>
        <StampedImage photo={{ ...photo, note }} stampedPath={null} style={styles.preview} />
        <View style={styles.tools}>
          <Button
            variant="secondary"
            icon="qr-code-scanner"
            label={t('scanner.title')}
            style={styles.tool}
            onPress={() => runAfterInput(() => setIsScannerOpen(true))}
          />
          <Button
            variant="secondary"
            icon="draw"
            label={t('photo.annotate')}
            style={styles.tool}
            onPress={() => runAfterInput(() => navigation.navigate('Annotation', { photoId: photo.id }))}
          />
          <Button
            variant={isDictating ? 'primary' : 'secondary'}
            icon={isDictating ? 'stop' : 'record-voice-over'}
            label={isDictating ? t('dictation.stop') : t('dictation.title')}
            disabled={microphone.isDenied}
            style={styles.tool}
            onPress={isDictating ? audioSession.stopActivity : startDictation}
          />
        </View>
      </View>
      {isDictating && <LiveTranscript transcript={partialTranscript} />}
      <Section title={t('note.label')} aside={`${note.length} / ${MAX_NOTE_LENGTH}`}>
        <TextField
          multiline
          label={t('note.label')}
          placeholder={t('note.placeholder')}
          maxLength={MAX_NOTE_LENGTH}
          value={note}
          onChangeText={setNote}
          onSelectionChange={({ nativeEvent }) => setCursorIndex(nativeEvent.selection.end)}
        />
      </Section>
      <VoiceNoteField draft={draft} editor={voiceEditor} />
      {isScannerOpen && <ScannerModal onScan={handleScan} onClose={() => setIsScannerOpen(false)} />}
    </View>
  );
};

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
  previewRow: { flexDirection: 'row', gap: spacing.md },
  preview: { flex: 1, aspectRatio: 3 / 4, borderRadius: radii.card, overflow: 'hidden' },
  tools: { flex: 1, gap: spacing.sm },
  tool: { flexGrow: 1 },
});

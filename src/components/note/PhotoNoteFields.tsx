import { useNavigation } from '@react-navigation/native';
import { useImperativeHandle, type FC, type Ref } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StampedImage } from '@/components/photo/StampedImage';
import { Button } from '@/components/shared/Button';
import { Section } from '@/components/shared/Section';
import { TextField } from '@/components/shared/TextField';
import { MAX_NOTE_LENGTH } from '@/services/drafts/editDraft';
import { radii, spacing } from '@/theme/dimensions';
import type { DraftEntry, NoteFormValues } from '@/types/photo.types';

export interface PhotoNoteHandle {
  /** Stops a recording or a dictation, and resolves once its result is in the draft or the form. */
  finishPendingInput: () => Promise<void>;
}

interface PhotoNoteFieldsProps {
  entry: DraftEntry;
  ref: Ref<PhotoNoteHandle>;
}

/** The part of the editor that belongs to one photo. */
export const PhotoNoteFields: FC<PhotoNoteFieldsProps> = ({ entry: { photo, draft }, ref }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { value: note, onChange } = useController<NoteFormValues, `notes.${string}`>({
    name: `notes.${photo.id}`,
  }).field;
  useImperativeHandle(ref, () => ({ finishPendingInput: () => Promise.resolve() }));

  return (
    <>
      <View style={styles.previewRow}>
        <StampedImage
          photo={{ ...photo, note, annotationStrokes: draft.annotationStrokes }}
          stampedPath={null}
          style={styles.preview}
        />
        <View style={styles.tools}>
          <Button
            variant="secondary"
            icon="draw"
            label={t('photo.annotate')}
            style={styles.tool}
            onPress={() => navigation.navigate('Annotation', { photoId: photo.id })}
          />
        </View>
      </View>
      <Section title={t('note.label')} aside={`${note.length} / ${MAX_NOTE_LENGTH}`}>
        <TextField
          multiline
          label={t('note.label')}
          placeholder={t('note.placeholder')}
          maxLength={MAX_NOTE_LENGTH}
          value={note}
          onChangeText={onChange}
        />
      </Section>
    </>
  );
};

const styles = StyleSheet.create({
  previewRow: { flexDirection: 'row', gap: spacing.md },
  preview: { flex: 1, aspectRatio: 3 / 4, borderRadius: radii.card, overflow: 'hidden' },
  tools: { flex: 1, gap: spacing.sm },
  tool: { flexGrow: 1 },
});

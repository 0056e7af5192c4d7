import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FittedImage } from '@/components/photo/FittedImage';
import { IconButton } from '@/components/shared/IconButton';
import { useAnnotationExit } from '@/hooks/annotation/useAnnotationExit';
import { useStrokeHistory } from '@/hooks/annotation/useStrokeHistory';
import { spacing } from '@/theme/dimensions';
import { palette } from '@/theme/palette';
import type { Pen } from '@/types/annotation.types';
import type { Photo } from '@/types/photo.types';
import { DrawingCanvas } from './DrawingCanvas';
import { PenToolbar } from './PenToolbar';

interface AnnotationEditorProps {
  photo: Photo;
}

export const AnnotationEditor: FC<AnnotationEditorProps> = ({ photo }) => {
  const { t } = useTranslation();
  const [pen, setPen] = useState<Pen>({ color: 'red', width: 'medium' });
  const { strokes, hasChanges, canUndo, addStroke, clearStrokes, undoChange } = useStrokeHistory(
    photo.annotationStrokes ?? [],
  );
  const saveAndClose = useAnnotationExit(photo.id, strokes, hasChanges);
  const bandContent = { ...photo, annotationStrokes: null };

  return (
    <>
      <View style={styles.canvasRow}>
        <FittedImage
          path={photo.originalPath}
          renderOverlay={(size) => (
            <DrawingCanvas size={size} pen={pen} strokes={strokes} bandContent={bandContent} onStrokeEnd={addStroke} />
          )}
        />
        <View style={styles.actions}>
          <IconButton variant="primary" icon="check" label={t('common.save')} onPress={saveAndClose} />
          <IconButton
            variant="overlay"
            icon="undo"
            label={t('annotation.undo')}
            disabled={!canUndo}
            onPress={undoChange}
          />
          <IconButton
            variant="overlay"
            icon="delete-sweep"
            label={t('annotation.clear')}
            disabled={strokes.length === 0}
            onPress={clearStrokes}
          />
        </View>
      </View>
      <PenToolbar pen={pen} onChange={setPen} />
    </>
  );
};

const styles = StyleSheet.create({
  canvasRow: { flex: 1, flexDirection: 'row', backgroundColor: palette.deepNavy },
  // Beside the photo, so that every part of it can be drawn on.
  actions: { justifyContent: 'center', gap: spacing.md, paddingHorizontal: spacing.sm },
});

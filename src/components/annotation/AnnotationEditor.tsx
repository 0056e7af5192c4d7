import { useEffect, useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ImageZoomButtons } from '@/components/photo/ImageZoomButtons';
import { FooterBar } from '@/components/shared/FooterBar';
import { IconButton } from '@/components/shared/IconButton';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useAnnotationStorage } from '@/hooks/annotation/useAnnotationStorage';
import { useStrokeHistory } from '@/hooks/annotation/useStrokeHistory';
import { useImageZoom } from '@/hooks/photo/useImageZoom';
import { spacing } from '@/theme/dimensions';
import type { AnnotationTool, Pen, Stroke } from '@/types/annotation.types';
import type { Photo } from '@/types/photo.types';
import { DrawingCanvas } from './DrawingCanvas';
import { PenToolbar } from './PenToolbar';
import { ToolSelector } from './ToolSelector';

interface AnnotationEditorProps {
  photo: Photo;
  /** The unsaved strokes of an interrupted annotation. */
  draftStrokes: Stroke[] | null;
  onBack: () => void;
}

export const AnnotationEditor: FC<AnnotationEditorProps> = ({ photo, draftStrokes, onBack }) => {
  const { t } = useTranslation();
  const { dismissToast } = useFeedback();
  const [tool, setTool] = useState<AnnotationTool>('freehand');
  const [pen, setPen] = useState<Pen>({ color: 'red', width: 'medium' });
  const zoom = useImageZoom(tool === 'pan' ? 1 : 2);
  const { strokes, hasChanges, canUndo, addStroke, clearStrokes, undoChange } = useStrokeHistory(
    photo.annotationStrokes ?? [],
    draftStrokes,
  );
  const saveAndClose = useAnnotationStorage(photo.id, strokes, hasChanges);

  // The previous screen's toast would resize the canvas in mid-stroke when it expires.
  useEffect(dismissToast, [dismissToast]);

  return (
    <Screen
      tone="light"
      header={
        <ScreenHeader title={t('annotation.title')} onBack={onBack}>
          <ImageZoomButtons onZoom={zoom.scaleAboutCenter} />
          <IconButton
            icon="delete-sweep"
            label={t('annotation.clear')}
            disabled={strokes.length === 0}
            onPress={clearStrokes}
          />
        </ScreenHeader>
      }
    >
      <DrawingCanvas photo={photo} zoom={zoom} tool={tool} pen={pen} strokes={strokes} onStrokeEnd={addStroke} />
      <FooterBar style={styles.footer}>
        <PenToolbar pen={pen} onChange={setPen} />
        <View style={styles.row}>
          <ToolSelector tool={tool} onChange={setTool} />
          <IconButton
            isRepeatable
            variant="outlined"
            icon="undo"
            label={t('annotation.undo')}
            disabled={!canUndo}
            onPress={undoChange}
          />
          <IconButton variant="primary" icon="check" label={t('common.save')} onPress={saveAndClose} />
        </View>
      </FooterBar>
    </Screen>
  );
};

const styles = StyleSheet.create({
  footer: { gap: spacing.xs, padding: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.xs },
});

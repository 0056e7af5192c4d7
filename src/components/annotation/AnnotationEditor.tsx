import { useMemo, useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FittedImage } from '@/components/photo/FittedImage';
import { Icon } from '@/components/shared/Icon';
import { IconButton } from '@/components/shared/IconButton';
import { OverlayColumn } from '@/components/shared/OverlayColumn';
import { Touchable } from '@/components/shared/Touchable';
import { useAnnotationExit } from '@/hooks/annotation/useAnnotationExit';
import { useStrokeHistory } from '@/hooks/annotation/useStrokeHistory';
import { overlayShadow, radii, sizes } from '@/theme/dimensions';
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
  const bandContent = useMemo(() => ({ ...photo, annotationStrokes: null }), [photo]);

  return (
    <View style={styles.editor}>
      <FittedImage
        path={photo.originalPath}
        renderOverlay={(size) => (
          <DrawingCanvas size={size} pen={pen} strokes={strokes} bandContent={bandContent} onStrokeEnd={addStroke} />
        )}
      />
      <OverlayColumn side="right">
        <Touchable label={t('common.save')} style={styles.saveButton} onPress={saveAndClose}>
          <Icon name="check" size={sizes.largeIcon} />
        </Touchable>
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
      </OverlayColumn>
      <PenToolbar pen={pen} onChange={setPen} />
    </View>
  );
};

const styles = StyleSheet.create({
  editor: { flex: 1 },
  saveButton: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: palette.primary,
    boxShadow: overlayShadow,
  },
});

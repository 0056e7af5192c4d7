import { Canvas, Picture } from '@shopify/react-native-skia';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { StampOverlay } from '@/components/photo/StampOverlay';
import { usePenGesture, type PenGestureOptions } from '@/hooks/annotation/usePenGesture';
import type { StampContent } from '@/services/stamp/buildStampLines';

interface DrawingCanvasProps extends PenGestureOptions {
  /** Drawn over the strokes, as in the JPEG. */
  bandContent: StampContent;
}

export const DrawingCanvas: FC<DrawingCanvasProps> = ({ bandContent, ...penOptions }) => {
  const { t } = useTranslation();
  const { gesture, picture } = usePenGesture(penOptions);
  const { size } = penOptions;

  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label={t('annotation.canvas')} collapsable={false} style={size}>
        <View style={[styles.strokeLayer, size]}>
          <Canvas style={size}>
            <Picture picture={picture} />
          </Canvas>
        </View>
        <StampOverlay content={bandContent} size={size} />
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  strokeLayer: { position: 'absolute', pointerEvents: 'none' },
});

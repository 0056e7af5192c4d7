import { Canvas, Picture } from '@shopify/react-native-skia';
import type { FC, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StampOverlay } from '@/components/photo/StampOverlay';
import { ZoomableImage } from '@/components/photo/ZoomableImage';
import { usePenGesture, type PenGestureOptions } from '@/hooks/annotation/usePenGesture';
import type { Size } from '@/types/graphics.types';
import type { Photo } from '@/types/photo.types';
import { findSubstituteImagePath } from '@/utils/findSubstituteImagePath';

interface DrawingCanvasProps extends PenGestureOptions {
  photo: Photo;
}

export const DrawingCanvas: FC<DrawingCanvasProps> = ({ photo, ...penOptions }) => {
  const { t } = useTranslation();
  const { gesture, picture } = usePenGesture(penOptions);

  // The band lies over the strokes, as in the JPEG.
  const renderStrokesAndBand = (size: Size): ReactNode => (
    <View accessible role="img" aria-label={t('annotation.canvas')} style={size}>
      <View style={[styles.strokeLayer, size]}>
        <Canvas style={size}>
          <Picture picture={picture} />
        </Canvas>
      </View>
      <StampOverlay content={{ ...photo, annotationStrokes: null }} size={size} />
    </View>
  );

  return (
    <ZoomableImage
      path={findSubstituteImagePath(photo) ?? photo.originalPath}
      zoom={penOptions.zoom}
      penGesture={gesture}
      renderOverlay={renderStrokesAndBand}
    />
  );
};

const styles = StyleSheet.create({
  strokeLayer: { position: 'absolute', pointerEvents: 'none' },
});

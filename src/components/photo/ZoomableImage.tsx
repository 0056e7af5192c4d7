import type { ComponentProps, FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { ImageZoom } from '@/hooks/photo/useImageZoom';
import { FittedImage } from './FittedImage';

interface ZoomableImageProps extends Pick<ComponentProps<typeof FittedImage>, 'path' | 'renderOverlay'> {
  zoom: ImageZoom;
  /** Receives positions relative to the viewport, which the zoom does not transform. */
  penGesture?: PanGesture;
}

export const ZoomableImage: FC<ZoomableImageProps> = ({ zoom, penGesture, ...imageProps }) => {
  const { gesture, transform, setAspectRatio, handleViewportLayout } = zoom;

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={penGesture ? Gesture.Simultaneous(penGesture, gesture) : gesture}>
      <View testID="zoom-viewport" collapsable={false} style={styles.viewport} onLayout={handleViewportLayout}>
        <Animated.View style={[styles.content, animatedStyle]}>
          <FittedImage isFullResolution {...imageProps} onAspectRatioChange={setAspectRatio} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, pointerEvents: 'none' },
});

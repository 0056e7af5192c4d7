import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { useLayoutSize } from '@/hooks/layout/useLayoutSize';
import { fitSize } from '@/utils/fitSize';
import { scaleContent, translateContent, type ZoomLayout, type ZoomTransform } from '@/utils/zoomTransform';

export interface ImageZoom {
  layout: ZoomLayout;
  transform: SharedValue<ZoomTransform>;
  gesture: ComposedGesture;
  scaleAboutCenter: (factor: number) => void;
  setAspectRatio: (aspectRatio: number) => void;
  handleViewportLayout: (event: LayoutChangeEvent) => void;
}

/**
 * The state of a `ZoomableImage`, which a pinch and a drag update on the UI thread. A `dragPointerCount` of 2 leaves a
 * single finger to the pen. With 1, a tap also centres the image on its position, for gloves.
 */
export const useImageZoom = (dragPointerCount: 1 | 2): ImageZoom => {
  const [viewportSize, handleViewportLayout] = useLayoutSize();
  const [aspectRatio, setAspectRatio] = useState(1);
  const transform = useSharedValue({ scale: 1, x: 0, y: 0 });
  const layout = { viewportSize, contentSize: fitSize(aspectRatio, viewportSize) };
  const center = { x: viewportSize.width / 2, y: viewportSize.height / 2 };

  const translateImage = (x: number, y: number): void => {
    'worklet';
    transform.set(translateContent(transform.get(), layout, { x, y }));
  };

  const pinchAndDrag = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) =>
      transform.set(scaleContent(transform.get(), layout, scaleChange, { x: focalX, y: focalY })),
    ),
    Gesture.Pan()
      .minPointers(dragPointerCount)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => translateImage(changeX, changeY)),
  );

  const tap = Gesture.Tap()
    .enabled(dragPointerCount === 1)
    .onStart(({ x, y }) => translateImage(center.x - x, center.y - y));

  return {
    layout,
    transform,
    gesture: Gesture.Race(pinchAndDrag, tap),
    scaleAboutCenter: (factor) => transform.set(scaleContent(transform.get(), layout, factor, center)),
    setAspectRatio,
    handleViewportLayout,
  };
};

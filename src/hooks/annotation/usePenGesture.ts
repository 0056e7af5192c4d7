import { createPicture, type SkPicture } from '@shopify/react-native-skia';
import { useEffect, useState } from 'react';
import { Gesture, State, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { useServices } from '@/contexts/ServicesContext';
import type { ImageZoom } from '@/hooks/photo/useImageZoom';
import { createStrokeRecorder } from '@/services/annotation/createStrokeRecorder';
import { drawStrokes } from '@/services/annotation/drawStrokes';
import type { AnnotationTool, Pen, Stroke } from '@/types/annotation.types';
import { convertToContentPoint, type ViewPoint } from '@/utils/zoomTransform';

export interface PenGestureOptions {
  zoom: ImageZoom;
  tool: AnnotationTool;
  pen: Pen;
  strokes: Stroke[];
  onStrokeEnd: (stroke: Stroke) => void;
}

interface PenGesture {
  gesture: PanGesture;
  /** `strokes` and the stroke in progress. Skia repaints when it changes, without a React render. */
  picture: SharedValue<SkPicture>;
}

export const usePenGesture = ({ zoom, tool, pen, strokes, onStrokeEnd }: PenGestureOptions): PenGesture => {
  const { skia } = useServices().graphics;
  const [recorder] = useState(createStrokeRecorder);
  const size = zoom.layout.contentSize;
  const shape = tool === 'arrow' || tool === 'ellipse' ? tool : undefined;
  // Recorded once for each render, so that a touch point builds only the path of the active stroke.
  const completedPicture = createPicture((canvas) => drawStrokes(skia, canvas, size, strokes), size);
  const picture = useSharedValue(completedPicture);

  const updatePicture = (): void =>
    picture.set(
      createPicture((canvas) => {
        canvas.drawPicture(completedPicture);
        const activeStroke = recorder.getActiveStroke();
        if (activeStroke) drawStrokes(skia, canvas, size, [activeStroke]);
      }, size),
    );
  useEffect(updatePicture);

  const handleTouch = (touch: ViewPoint): void => {
    recorder.addTouch(convertToContentPoint(zoom.transform.get(), zoom.layout, touch), size, { ...pen, shape });
    updatePicture();
  };

  // A second finger starts a pinch. With `maxPointers(1)`, iOS would go on drawing with the first.
  const handleTouchesDown = ({ numberOfTouches }: { numberOfTouches: number }): void => {
    if (numberOfTouches > 1) recorder.cancelStroke();
  };

  // A tap ends as FAILED, and is kept as a dot. A system gesture, such as a back swipe, ends as CANCELLED.
  const handleFinalize = ({ state }: { state: State }): void => {
    const stroke = recorder.finishStroke();
    if (stroke && state !== State.CANCELLED) onStrokeEnd(stroke);
    else updatePicture();
  };

  const gesture = Gesture.Pan()
    .withTestId('pen')
    .enabled(tool !== 'pan')
    .runOnJS(true)
    .minDistance(0)
    .onTouchesDown(handleTouchesDown)
    .onBegin(handleTouch)
    .onStart(handleTouch)
    .onUpdate(handleTouch)
    .onFinalize(handleFinalize);

  return { gesture, picture };
};

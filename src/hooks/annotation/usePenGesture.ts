import { createPicture, type SkPicture } from '@shopify/react-native-skia';
import { useEffect, useState } from 'react';
import { Gesture, State, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { useServices } from '@/contexts/ServicesContext';
import { createStrokeRecorder } from '@/services/annotation/createStrokeRecorder';
import { drawStrokes } from '@/services/annotation/drawStrokes';
import type { Pen, Stroke } from '@/types/annotation.types';
import type { Size } from '@/types/graphics.types';

export interface PenGestureOptions {
  /** The displayed size of the image. */
  size: Size;
  pen: Pen;
  strokes: Stroke[];
  onStrokeEnd: (stroke: Stroke) => void;
}

interface PenGesture {
  gesture: PanGesture;
  /** `strokes` and the stroke in progress. Skia repaints when it changes, without a React render. */
  picture: SharedValue<SkPicture>;
}

export const usePenGesture = ({ size, pen, strokes, onStrokeEnd }: PenGestureOptions): PenGesture => {
  const { skia } = useServices().graphics;
  const [recorder] = useState(createStrokeRecorder);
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

  const handleTouch = (touch: { x: number; y: number }): void => {
    recorder.addTouch(touch, size, pen);
    updatePicture();
  };

  // A tap ends as FAILED, and is kept as a dot. A system gesture, such as a back swipe, ends as CANCELLED.
  const handleFinalize = ({ state }: { state: State }): void => {
    const stroke = recorder.finishStroke();
    if (stroke && state !== State.CANCELLED) onStrokeEnd(stroke);
    else updatePicture();
  };

  const gesture = Gesture.Pan()
    .withTestId('pen')
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(handleTouch)
    .onStart(handleTouch)
    .onUpdate(handleTouch)
    .onFinalize(handleFinalize);

  return { gesture, picture };
};

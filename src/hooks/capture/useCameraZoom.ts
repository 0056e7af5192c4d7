import { useState } from 'react';
import { Gesture, type PinchGesture } from 'react-native-gesture-handler';
import { setZoom } from '@/store/captureSlice';
import { useAppDispatch, useAppSelector } from '@/store/storeHooks';
import { clampNumber } from '@/utils/numbers';
import { useCaptureView } from './useCaptureView';

// Spreading the fingers to four times their distance covers the whole range.
const PINCH_DOUBLINGS_PER_RANGE = 2;

interface CameraZoom {
  /** From 0 (widest) to 1. */
  zoom: number;
  changeZoom: (delta: number) => void;
  pinchGesture: PinchGesture;
}

const toZoomDelta = (pinchScale: number): number => Math.log2(pinchScale) / PINCH_DOUBLINGS_PER_RANGE;

/** Keeps one zoom level for each photo step, since it needs the same framing at every point. */
export const useCameraZoom = (): CameraZoom => {
  const dispatch = useAppDispatch();
  const view = useCaptureView();
  const zoomKey = [view?.template?.templateId, view?.currentStep?.name].join('/');
  const storedZoom = useAppSelector((state) => state.capture.zoomsByKey[zoomKey] ?? 0);
  // A pinch is stored only when it ends, since each stored change is a disk write.
  const [pinchedZoom, setPinchedZoom] = useState<number | null>(null);

  const offsetZoom = (delta: number): number => clampNumber(storedZoom + delta, 0, 1);
  const changeZoom = (delta: number): void => void dispatch(setZoom({ zoomKey, zoom: offsetZoom(delta) }));

  const pinchGesture = Gesture.Pinch()
    .runOnJS(true)
    .withTestId('camera-pinch')
    .onUpdate(({ scale }) => setPinchedZoom(offsetZoom(toZoomDelta(scale))))
    .onEnd(({ scale }) => {
      changeZoom(toZoomDelta(scale));
      setPinchedZoom(null);
    });

  return { zoom: pinchedZoom ?? storedZoom, changeZoom, pinchGesture };
};

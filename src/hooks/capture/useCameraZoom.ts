import { useState } from 'react';
import { Gesture, type PinchGesture } from 'react-native-gesture-handler';
import { clampNumber } from '@/utils/numbers';

// Spreading the fingers to four times their distance covers the whole range.
const PINCH_DOUBLINGS_PER_RANGE = 2;

interface CameraZoom {
  /** From 0 (widest) to 1. */
  zoom: number;
  changeZoom: (delta: number) => void;
  pinchGesture: PinchGesture;
}

/** Keeps one zoom level for each `zoomKey`, since a photo step needs the same framing at every point. */
export const useCameraZoom = (zoomKey: string): CameraZoom => {
  const [zoomsByKey, setZoomsByKey] = useState<ReadonlyMap<string, number>>(new Map());

  const changeZoom = (delta: number): void =>
    setZoomsByKey((zooms) => new Map(zooms).set(zoomKey, clampNumber((zooms.get(zoomKey) ?? 0) + delta, 0, 1)));

  const pinchGesture = Gesture.Pinch()
    .runOnJS(true)
    .withTestId('camera-pinch')
    .onChange(({ scaleChange }) => changeZoom(Math.log2(scaleChange) / PINCH_DOUBLINGS_PER_RANGE));

  return { zoom: zoomsByKey.get(zoomKey) ?? 0, changeZoom, pinchGesture };
};

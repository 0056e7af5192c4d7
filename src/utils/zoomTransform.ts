import type { Size } from '@/types/graphics.types';
import { clampNumber } from './numbers';

const MIN_ZOOM_SCALE = 1;
const MAX_ZOOM_SCALE = 8;

export interface ViewPoint {
  x: number;
  y: number;
}

/** Scales centred content about its centre, then translates it by `x` and `y`. */
export interface ZoomTransform extends ViewPoint {
  scale: number;
}

export interface ZoomLayout {
  viewportSize: Size;
  /** At scale 1. */
  contentSize: Size;
}

/** Translates by `delta`, as far as the content's edges. Content that is smaller than the viewport stays centred. */
export const translateContent = (transform: ZoomTransform, layout: ZoomLayout, delta: ViewPoint): ZoomTransform => {
  'worklet';
  const { scale, x, y } = transform;
  const maxX = Math.max(0, layout.contentSize.width * scale - layout.viewportSize.width) / 2;
  const maxY = Math.max(0, layout.contentSize.height * scale - layout.viewportSize.height) / 2;
  return { scale, x: clampNumber(x + delta.x, -maxX, maxX), y: clampNumber(y + delta.y, -maxY, maxY) };
};

/** Multiplies the scale by `factor`, about the viewport position `focalPoint`. */
export const scaleContent = (
  transform: ZoomTransform,
  layout: ZoomLayout,
  factor: number,
  focalPoint: ViewPoint,
): ZoomTransform => {
  'worklet';
  const scale = clampNumber(transform.scale * factor, MIN_ZOOM_SCALE, MAX_ZOOM_SCALE);
  const relativeChange = scale / transform.scale - 1;
  return translateContent({ ...transform, scale }, layout, {
    x: (layout.viewportSize.width / 2 + transform.x - focalPoint.x) * relativeChange,
    y: (layout.viewportSize.height / 2 + transform.y - focalPoint.y) * relativeChange,
  });
};

/** Converts a viewport position to a position on the content at scale 1. */
export const convertToContentPoint = (
  { scale, x, y }: ZoomTransform,
  { viewportSize, contentSize }: ZoomLayout,
  viewportPoint: ViewPoint,
): ViewPoint => ({
  x: (viewportPoint.x - viewportSize.width / 2 - x) / scale + contentSize.width / 2,
  y: (viewportPoint.y - viewportSize.height / 2 - y) / scale + contentSize.height / 2,
});

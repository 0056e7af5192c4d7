import type { Pen, Stroke } from '@/types/annotation.types';
import type { Size } from '@/types/graphics.types';

// A closer point adds only finger jitter.
const MIN_POINT_DISTANCE_DP = 2;

/** Holds the stroke in progress outside React state. */
interface StrokeRecorder {
  getActiveStroke: () => Stroke | null;
  /** `touch` is relative to an image displayed at `size`, and can be outside it. The first one starts a stroke. */
  addTouch: (touch: { x: number; y: number }, size: Size, pen: Pen) => void;
  /** Drops the active stroke, and ignores touches until `finishStroke`. */
  cancelStroke: () => void;
  /** Returns null if there is nothing to draw. */
  finishStroke: () => Stroke | null;
}

// Four decimals are finer than a pixel of a 12 MP photo, and keep the stored JSON short.
const normalizeCoordinate = (coordinate: number, extent: number): number =>
  Math.round((coordinate / extent) * 1e4) / 1e4;

const isStrokeVisible = ({ shape, points }: Stroke): boolean => {
  const isBesideImage = ([0, 1] as const).some(
    (axis) => points.every((point) => point[axis] < 0) || points.every((point) => point[axis] > 1),
  );
  return !isBesideImage && (shape === undefined || points.length > 1);
};

export const createStrokeRecorder = (): StrokeRecorder => {
  let activeStroke: Stroke | null = null;
  let isCancelled = false;
  return {
    getActiveStroke: () => activeStroke,
    addTouch: ({ x, y }, { width, height }, pen) => {
      if (isCancelled) return;
      activeStroke ??= { ...pen, points: [] };
      const lastPoint = activeStroke.points.at(-1);
      if (lastPoint && Math.hypot(x - lastPoint[0] * width, y - lastPoint[1] * height) < MIN_POINT_DISTANCE_DP) return;
      if (activeStroke.shape) activeStroke.points.splice(1);
      activeStroke.points.push([normalizeCoordinate(x, width), normalizeCoordinate(y, height)]);
    },
    cancelStroke: () => {
      activeStroke = null;
      isCancelled = true;
    },
    finishStroke: () => {
      const stroke = activeStroke;
      activeStroke = null;
      isCancelled = false;
      return stroke && isStrokeVisible(stroke) ? stroke : null;
    },
  };
};

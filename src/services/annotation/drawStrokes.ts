import type { SkCanvas, SkPathBuilder, SkPoint } from '@shopify/react-native-skia';
import { penColors, penWidthRatios } from '@/theme/penStyles';
import type { NormalizedPoint, Stroke } from '@/types/annotation.types';
import type { Size, SkiaModule } from '@/types/graphics.types';

// Anti-aliasing doubles the drawing time. From this size up, the steps that it would hide show only under zoom.
const MIN_ALIASED_SIDE_PX = 1600;
// A fraction of the stroke width, which hides finer detail.
const MIN_POINT_DISTANCE_RATIO = 0.75;
const ARROWHEAD_ANGLE_RAD = Math.PI / 6;
// A multiple of the stroke width.
const ARROWHEAD_LENGTH_RATIO = 5;

/**
 * Each point is the control point of a curve between two segment midpoints, which removes the corners.
 * An inner point within `minDistance` of the previous one is skipped.
 */
const addSmoothContour = (builder: SkPathBuilder, size: Size, points: NormalizedPoint[], minDistance: number): void => {
  let controlX = 0;
  let controlY = 0;
  points.forEach((point, index) => {
    const x = point[0] * size.width;
    const y = point[1] * size.height;
    const isLast = index === points.length - 1;
    if (index > 0 && !isLast && Math.hypot(x - controlX, y - controlY) < minDistance) return;

    if (index === 0) builder.moveTo(x, y);
    else builder.quadTo(controlX, controlY, (controlX + x) / 2, (controlY + y) / 2);
    // With a single point this line has zero length, and its round caps form a dot.
    if (isLast) builder.lineTo(x, y);
    controlX = x;
    controlY = y;
  });
};

const addArrow = (builder: SkPathBuilder, tail: SkPoint, tip: SkPoint, strokeWidth: number): void => {
  const shaftAngle = Math.atan2(tail.y - tip.y, tail.x - tip.x);
  const headLength = Math.min(ARROWHEAD_LENGTH_RATIO * strokeWidth, Math.hypot(tail.x - tip.x, tail.y - tip.y) / 2);
  builder.moveTo(tail.x, tail.y);
  builder.lineTo(tip.x, tip.y);
  for (const angle of [shaftAngle - ARROWHEAD_ANGLE_RAD, shaftAngle + ARROWHEAD_ANGLE_RAD]) {
    builder.moveTo(tip.x, tip.y);
    builder.lineTo(tip.x + headLength * Math.cos(angle), tip.y + headLength * Math.sin(angle));
  }
};

const addEllipse = (builder: SkPathBuilder, corner: SkPoint, oppositeCorner: SkPoint): void => {
  builder.addOval({
    x: Math.min(corner.x, oppositeCorner.x),
    y: Math.min(corner.y, oppositeCorner.y),
    width: Math.abs(corner.x - oppositeCorner.x),
    height: Math.abs(corner.y - oppositeCorner.y),
  });
};

const addStroke = (builder: SkPathBuilder, size: Size, { shape, points }: Stroke, strokeWidth: number): void => {
  if (!shape) return addSmoothContour(builder, size, points, MIN_POINT_DISTANCE_RATIO * strokeWidth);

  const [start, end] = points.map(([x, y]) => ({ x: x * size.width, y: y * size.height }));
  if (!start || !end) return;
  if (shape === 'arrow') addArrow(builder, start, end, strokeWidth);
  else addEllipse(builder, start, end);
};

/** Draws `strokes` in order on an upright image of `size`. Serves the screen and the JPEG. */
export const drawStrokes = (skia: SkiaModule, canvas: SkCanvas, size: Size, strokes: Stroke[]): void => {
  const { Skia, PaintStyle, StrokeCap, StrokeJoin } = skia;
  const longerSide = Math.max(size.width, size.height);
  const builder = Skia.PathBuilder.Make();
  const paint = Skia.Paint();
  paint.setAntiAlias(longerSide < MIN_ALIASED_SIDE_PX);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);

  for (const stroke of strokes) {
    const strokeWidth = penWidthRatios[stroke.width] * longerSide;
    paint.setColor(Skia.Color(penColors[stroke.color]));
    paint.setStrokeWidth(strokeWidth);
    addStroke(builder, size, stroke, strokeWidth);
    const path = builder.detach();
    canvas.drawPath(path, paint);
    path.dispose();
  }
  paint.dispose();
  builder.dispose();
};

import type { SkCanvas, SkPathBuilder } from '@shopify/react-native-skia';
import { penColors, penWidthRatios } from '@/theme/penStyles';
import type { NormalizedPoint, Stroke } from '@/types/annotation.types';
import type { Size, SkiaModule } from '@/types/graphics.types';

/** Each point is the control point of a curve between two segment midpoints, which removes the corners. */
const addSmoothContour = (builder: SkPathBuilder, { width, height }: Size, points: NormalizedPoint[]): void => {
  points.forEach(([x, y], index) => {
    const nextPoint = points[index + 1];
    if (index === 0) builder.moveTo(x * width, y * height);
    if (nextPoint) {
      builder.quadTo(x * width, y * height, ((x + nextPoint[0]) / 2) * width, ((y + nextPoint[1]) / 2) * height);
    } else {
      // With a single point this line has zero length, and its round caps form a dot.
      builder.lineTo(x * width, y * height);
    }
  });
};

/** Draws `strokes` in order on an upright image of `size`. Serves the screen and the JPEG. */
export const drawStrokes = (skia: SkiaModule, canvas: SkCanvas, size: Size, strokes: Stroke[]): void => {
  const { Skia, PaintStyle, StrokeCap, StrokeJoin } = skia;
  const builder = Skia.PathBuilder.Make();
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);

  for (const { color, width, points } of strokes) {
    paint.setColor(Skia.Color(penColors[color]));
    paint.setStrokeWidth(penWidthRatios[width] * Math.max(size.width, size.height));
    addSmoothContour(builder, size, points);
    const path = builder.detach();
    canvas.drawPath(path, paint);
    path.dispose();
  }
  paint.dispose();
  builder.dispose();
};

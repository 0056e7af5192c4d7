import type { SkCanvas } from '@shopify/react-native-skia';
import { drawStrokes } from '@/services/annotation/drawStrokes';
import type { Size } from '@/types/graphics.types';
import { buildStampLines, type StampContent } from './buildStampLines';
import type { Graphics } from './createGraphics';
import { layOutStampLine } from './layOutStampLine';

// The band is laid out for this height and then scaled, so that lines wrap identically on screen and in the JPEG.
const LAYOUT_HEIGHT = 4000;
const FONT_SIZE = 0.025 * LAYOUT_HEIGHT;
const PADDING = FONT_SIZE / 2;
const BAND_COLOR = 'rgba(0, 0, 0, 0.62)';

const drawBand = (graphics: Graphics, canvas: SkCanvas, layoutWidth: number, content: StampContent): void => {
  const { Skia } = graphics.skia;
  const layout = { width: layoutWidth - 2 * PADDING, fontSize: FONT_SIZE };
  const paragraphs = buildStampLines(content).map((line) => layOutStampLine(graphics, line, layout));
  const bandHeight = paragraphs.reduce((height, paragraph) => height + paragraph.getHeight(), 2 * PADDING);
  const bandTop = content.stampOptions.stampPosition === 'top' ? 0 : LAYOUT_HEIGHT - bandHeight;

  const paint = Skia.Paint();
  paint.setColor(Skia.Color(BAND_COLOR));
  canvas.drawRect(Skia.XYWHRect(0, bandTop, layoutWidth, bandHeight), paint);
  paint.dispose();

  let lineTop = bandTop + PADDING;
  for (const paragraph of paragraphs) {
    paragraph.paint(canvas, PADDING, lineTop);
    lineTop += paragraph.getHeight();
    paragraph.dispose();
  }
};

/** Draws the annotation, then the band over it, on an upright image of `size`. Serves the screen and the JPEG. */
export const drawStamp = (graphics: Graphics, canvas: SkCanvas, size: Size, content: StampContent): void => {
  drawStrokes(graphics.skia, canvas, size, content.annotationStrokes ?? []);

  const scale = size.height / LAYOUT_HEIGHT;
  canvas.save();
  canvas.scale(scale, scale);
  drawBand(graphics, canvas, size.width / scale, content);
  canvas.restore();
};

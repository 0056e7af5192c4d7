import type { SkCanvas, SkParagraph } from '@shopify/react-native-skia';
import { drawStrokes } from '@/services/annotation/drawStrokes';
import { palette } from '@/theme/palette';
import type { Size } from '@/types/graphics.types';
import { buildStampLines, type StampContent } from './buildStampLines';
import { STAMP_FONTS, type Graphics } from './createGraphics';

// The band is laid out for this height and then scaled, so that lines wrap identically on screen and in the JPEG.
const LAYOUT_HEIGHT = 4000;
const FONT_SIZE = 0.025 * LAYOUT_HEIGHT;
const PADDING = FONT_SIZE / 2;
const BAND_COLOR = 'rgba(0, 0, 0, 0.62)';

const layOutLine = ({ skia: { Skia }, fontProvider }: Graphics, text: string, width: number): SkParagraph => {
  const builder = Skia.ParagraphBuilder.Make({ maxLines: 2, ellipsis: '…' }, fontProvider);
  builder.pushStyle({ color: Skia.Color(palette.white), fontFamilies: STAMP_FONTS, fontSize: FONT_SIZE });
  const paragraph = builder.addText(text).build();
  paragraph.layout(width);
  return paragraph;
};

const drawBand = (graphics: Graphics, canvas: SkCanvas, layoutWidth: number, content: StampContent): void => {
  const { Skia } = graphics.skia;
  const paragraphs = buildStampLines(content).map((line) => layOutLine(graphics, line, layoutWidth - 2 * PADDING));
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

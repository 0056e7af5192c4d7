import type { PDFDocument, PDFImage, RGB } from '@cantoo/pdf-lib';
import type { Size } from '@/types/graphics.types';
import type { ReportFont } from './embedReportFonts';
import { PAGE_HEIGHT, PAGE_MARGIN, PAGE_WIDTH, type FontWeight, type TextStyle } from './pageStyles';
import { REPLACEMENT_CHARACTER, wrapText } from './wrapText';

const CAP_HEIGHT_RATIO = 0.71;

/** `x` is measured from the left margin, and `y` down from the top edge of the page. */
interface Position {
  x: number;
  y: number;
}

export interface TextLine {
  text: string;
  style: TextStyle;
  width: number;
}

/** Draws at absolute positions on the current page. */
export interface PageCanvas {
  addPage: () => void;
  selectPage: (pageIndex: number) => void;
  /** Compresses the current page now, instead of during serialization. Nothing can be drawn on it afterwards. */
  finishPage: () => void;
  /** Wraps `text`. If it has more than `maxLineCount` lines, the last one kept ends with an ellipsis. */
  layOutText: (text: string, style: TextStyle, maxWidth: number, maxLineCount?: number) => TextLine[];
  drawLines: (lines: TextLine[], position: Position, alignment?: 'left' | 'right') => void;
  drawImage: (image: PDFImage, bounds: Position & Size) => void;
  fillRectangle: (color: RGB, bounds: Position & Size) => void;
  hasReplacedGlyphs: () => boolean;
}

export const measureLinesHeight = (lines: TextLine[]): number =>
  lines.reduce((sum, { style }) => sum + style.lineHeight, 0);

const convertToPdfBounds = ({ x, y, width, height }: Position & Size): Position & Size => ({
  x: PAGE_MARGIN + x,
  y: PAGE_HEIGHT - y - height,
  width,
  height,
});

/** Adds the first page to `document`. */
export const createPageCanvas = (document: PDFDocument, fonts: Record<FontWeight, ReportFont>): PageCanvas => {
  let page = document.addPage([PAGE_WIDTH, PAGE_HEIGHT]);
  let hasReplacedGlyphs = false;

  return {
    addPage: () => {
      page = document.addPage([PAGE_WIDTH, PAGE_HEIGHT]);
    },
    selectPage: (pageIndex) => {
      page = document.getPage(pageIndex);
    },
    finishPage: () => {
      // A content stream compresses itself to report its size, and caches the result.
      for (const streamRef of page.node.normalizedEntries().Contents?.asArray() ?? []) {
        document.context.lookup(streamRef)?.sizeInBytes();
      }
    },
    layOutText: (text, style, maxWidth, maxLineCount = Infinity) => {
      const font = fonts[style.weight];
      let lines = wrapText(text, font, style.size, maxWidth);
      if (lines.length > maxLineCount) {
        lines = wrapText(text, font, style.size, maxWidth - font.measureWidth('…', style.size)).slice(0, maxLineCount);
        lines[maxLineCount - 1] += '…';
      }
      return lines.map((line) => ({ text: line, style, width: font.measureWidth(line, style.size) }));
    },
    drawLines: (lines, { x, y }, alignment = 'left') => {
      let lineTop = y;
      for (const { text, style, width } of lines) {
        const { weight, size, lineHeight, color } = style;
        const baselineY = PAGE_HEIGHT - lineTop - (lineHeight + size * CAP_HEIGHT_RATIO) / 2;
        let runX = PAGE_MARGIN + (alignment === 'right' ? x - width : x);
        for (const run of fonts[weight].splitRuns(text)) {
          page.drawText(run.text, { x: runX, y: baselineY, font: run.pdfFont, size, color });
          runX += fonts[weight].measureWidth(run.text, size);
        }
        lineTop += lineHeight;
        hasReplacedGlyphs ||= text.includes(REPLACEMENT_CHARACTER);
      }
    },
    drawImage: (image, bounds) => page.drawImage(image, convertToPdfBounds(bounds)),
    fillRectangle: (color, bounds) => page.drawRectangle({ ...convertToPdfBounds(bounds), color }),
    hasReplacedGlyphs: () => hasReplacedGlyphs,
  };
};

import { PDFName, type PDFDocument, type PDFImage, type PDFPage, type PDFRef, type RGB } from '@cantoo/pdf-lib';
import { strToU8 } from 'fflate';
import type { Size } from '@/types/graphics.types';
import { ByteStream } from './ByteStream';
import { PAGE_HEIGHT, PAGE_MARGIN, PAGE_WIDTH, type FontWeight, type TextStyle } from './pageStyles';
import type { EmbeddedFonts, ReportFont } from './reportFonts';
import { REPLACEMENT_CHARACTER, wrapText } from './wrapText';

const CAP_HEIGHT_RATIO = 0.71;
const ALIGNMENT_FRACTIONS = { left: 0, center: 0.5, right: 1 };

/** `x` is measured from the left margin, and `y` down from the top edge of the page. */
export interface Position {
  x: number;
  y: number;
}

export type Bounds = Position & Size;

export interface TextLine {
  text: string;
  style: TextStyle;
  width: number;
}

interface PageBuffer {
  page: PDFPage;
  /** Lines of the content stream. As text they cost a fraction of pdf-lib's operator objects. */
  operators: string[];
  imageRefs: Record<string, PDFRef>;
}

/** Draws at absolute positions on the current page. */
export interface PageCanvas {
  addPage: () => void;
  getPageIndex: () => number;
  selectPage: (pageIndex: number) => void;
  /** Writes the current page's content to the document. Nothing can be drawn on it afterwards. */
  finishPage: () => void;
  /** Wraps `text`. If it has more than `maxLineCount` lines, the last one kept ends with an ellipsis. */
  layOutText: (text: string, style: TextStyle, maxWidth: number, maxLineCount?: number) => TextLine[];
  drawLines: (lines: TextLine[], position: Position, alignment?: keyof typeof ALIGNMENT_FRACTIONS) => void;
  drawImage: (image: PDFImage, bounds: Bounds) => void;
  fillRectangle: (color: RGB, bounds: Bounds) => void;
  fillCircle: (color: RGB, center: Position, diameter: number) => void;
  strokePolyline: (color: RGB, vertices: Position[], thickness: number) => void;
  hasReplacedGlyphs: () => boolean;
}

export const measureLinesHeight = (lines: TextLine[]): number =>
  lines.reduce((sum, { style }) => sum + style.lineHeight, 0);

const roundOperand = (value: number): number => Math.round(value * 100) / 100;

const formatPosition = (x: number, y: number): string =>
  `${roundOperand(PAGE_MARGIN + x)} ${roundOperand(PAGE_HEIGHT - y)}`;

const formatColor = ({ red, green, blue }: RGB): string =>
  `${roundOperand(red)} ${roundOperand(green)} ${roundOperand(blue)}`;

/** Adds the first page to `document`. */
export const createPageCanvas = (
  document: PDFDocument,
  metrics: Record<FontWeight, ReportFont>,
  { pdfFonts, encodeRuns }: EmbeddedFonts,
): PageCanvas => {
  const { context } = document;
  const fontsRef = context.register(
    context.obj(Object.fromEntries(pdfFonts.map(({ ref }, index) => [`F${index}`, ref]))),
  );
  // The first operators select round line caps and joins.
  const createBuffer = (): PageBuffer => ({
    page: document.addPage([PAGE_WIDTH, PAGE_HEIGHT]),
    operators: ['1 J 1 j'],
    imageRefs: {},
  });
  let buffer = createBuffer();
  let currentPageIndex = 0;
  let hasReplacedGlyphs = false;
  const buffers = [buffer];

  const selectPage = (pageIndex: number): void => {
    const selectedBuffer = buffers[pageIndex];
    if (!selectedBuffer) throw new Error(`Page not found: pageIndex=${pageIndex}`);
    buffer = selectedBuffer;
    currentPageIndex = pageIndex;
  };

  const strokePolyline: PageCanvas['strokePolyline'] = (color, vertices, thickness) => {
    const path = vertices.map(({ x, y }, index) => `${formatPosition(x, y)} ${index === 0 ? 'm' : 'l'}`).join(' ');
    buffer.operators.push(`${formatColor(color)} RG ${thickness} w ${path} S`);
  };

  return {
    addPage: () => selectPage(buffers.push(createBuffer()) - 1),
    getPageIndex: () => currentPageIndex,
    selectPage,
    finishPage: () => {
      const { page, operators, imageRefs } = buffer;
      page.node.set(PDFName.Resources, context.obj({ Font: fontsRef, XObject: imageRefs }));
      const contents = new ByteStream(context.obj({}), strToU8(operators.splice(0).join('\n')));
      page.node.set(PDFName.Contents, context.register(contents));
    },
    layOutText: (text, style, maxWidth, maxLineCount = Infinity) => {
      const font = metrics[style.weight];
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
        const baselineY = lineTop + (lineHeight + size * CAP_HEIGHT_RATIO) / 2;
        const origin = formatPosition(x - width * ALIGNMENT_FRACTIONS[alignment], baselineY);
        const runs = encodeRuns[weight](text).map((run) => `/F${run.fontIndex} ${size} Tf <${run.glyphCodes}> Tj`);
        buffer.operators.push(`BT ${formatColor(color)} rg ${origin} Td ${runs.join(' ')} ET`);
        lineTop += lineHeight;
        hasReplacedGlyphs ||= text.includes(REPLACEMENT_CHARACTER);
      }
    },
    drawImage: ({ ref }, { x, y, width, height }) => {
      const name = `I${ref.objectNumber}`;
      const matrix = `${roundOperand(width)} 0 0 ${roundOperand(height)} ${formatPosition(x, y + height)}`;
      buffer.imageRefs[name] = ref;
      buffer.operators.push(`q ${matrix} cm /${name} Do Q`);
    },
    fillRectangle: (color, { x, y, width, height }) => {
      const size = `${roundOperand(width)} ${roundOperand(height)}`;
      buffer.operators.push(`${formatColor(color)} rg ${formatPosition(x, y + height)} ${size} re f`);
    },
    // The round caps of a very short line. Some viewers skip a line of no length.
    fillCircle: (color, center, diameter) =>
      strokePolyline(color, [center, { x: center.x + 0.05, y: center.y }], diameter),
    strokePolyline,
    hasReplacedGlyphs: () => hasReplacedGlyphs,
  };
};

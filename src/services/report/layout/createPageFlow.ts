import type { RGB } from '@cantoo/pdf-lib';
import { measureLinesHeight, type PageCanvas, type TextLine } from './createPageCanvas';
import { CONTENT_BOTTOM, CONTENT_WIDTH, PAGE_MARGIN, pageColors } from './pageStyles';

/** A taller block starts wherever this much space remains, and continues on the next pages. */
const MAX_RESERVED_HEIGHT = 520;
/** The same for one row. It is lower by more than an image's height, so that a long caption starts under its image. */
const MAX_RESERVED_ROW_HEIGHT = 240;
const DIVIDER_THICKNESS = 0.5;

export interface Cell {
  x: number;
  lines: TextLine[];
}

export interface Row {
  cells: Cell[];
  verticalPadding: number;
  /** Only for a row that is short enough never to span two pages. */
  background?: RGB;
  hasDivider?: boolean;
}

/** Stacks content from top to bottom, adding pages as needed. */
export interface PageFlow {
  getCursorY: () => number;
  advanceCursor: (height: number) => void;
  /** Starts a new page unless `height` fits on the current one. */
  reserveHeight: (height: number) => void;
  /** Sets the row that starts each further page, such as a table's header. */
  setRepeatedRow: (row: Row | null) => void;
  drawRow: (row: Row) => void;
}

export const measureRowsHeight = (rows: Row[]): number =>
  rows.reduce(
    (sum, { cells, verticalPadding }) =>
      sum + 2 * verticalPadding + Math.max(...cells.map(({ lines }) => measureLinesHeight(lines))),
    0,
  );

export const drawDivider = (canvas: PageCanvas, y: number): void =>
  canvas.fillRectangle(pageColors.divider, { x: 0, y, width: CONTENT_WIDTH, height: DIVIDER_THICKNESS });

export const createPageFlow = (canvas: PageCanvas): PageFlow => {
  let cursorY = PAGE_MARGIN;
  let repeatedRow: Row | null = null;

  const reserveHeight = (height: number): void => {
    if (cursorY + Math.min(height, MAX_RESERVED_HEIGHT) <= CONTENT_BOTTOM) return;
    canvas.addPage();
    cursorY = PAGE_MARGIN;
    if (repeatedRow) drawRow(repeatedRow);
  };

  const drawCellLines = (cells: Cell[], lineIndex: number): void => {
    const lineCells = cells.map(({ x, lines }) => ({ x, lines: lines.slice(lineIndex, lineIndex + 1) }));
    const lineHeight = measureRowsHeight([{ cells: lineCells, verticalPadding: 0 }]);
    reserveHeight(lineHeight);
    lineCells.forEach(({ x, lines }) => canvas.drawLines(lines, { x, y: cursorY }));
    cursorY += lineHeight;
  };

  const drawRow = (row: Row): void => {
    const { cells, verticalPadding, background, hasDivider } = row;
    const height = measureRowsHeight([row]);
    const lineCount = Math.max(...cells.map(({ lines }) => lines.length));
    reserveHeight(Math.min(height, MAX_RESERVED_ROW_HEIGHT));
    if (background) canvas.fillRectangle(background, { x: 0, y: cursorY, width: CONTENT_WIDTH, height });
    cursorY += verticalPadding;
    for (let lineIndex = 0; lineIndex < lineCount; lineIndex += 1) drawCellLines(cells, lineIndex);
    cursorY += verticalPadding;
    if (hasDivider) drawDivider(canvas, cursorY);
  };

  return {
    getCursorY: () => cursorY,
    advanceCursor: (height) => {
      cursorY += height;
    },
    reserveHeight,
    setRepeatedRow: (row) => {
      repeatedRow = row;
    },
    drawRow,
  };
};

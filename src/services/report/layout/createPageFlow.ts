import type { RGB } from '@cantoo/pdf-lib';
import { measureLinesHeight, type PageCanvas, type TextLine } from './createPageCanvas';
import { CONTENT_BOTTOM, CONTENT_WIDTH, PAGE_MARGIN, pageColors } from './pageStyles';

/** A taller block starts wherever this much space remains, and continues on the next pages. */
const MAX_RESERVED_HEIGHT = 520;
/** The same for one row. It is lower by more than an image's height, so that a long caption starts under its image. */
const MAX_RESERVED_ROW_HEIGHT = 240;
const DIVIDER_THICKNESS = 0.5;

interface Cell {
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
  getRemainingHeight: () => number;
  advanceCursor: (height: number) => void;
  startPage: () => void;
  /** Starts a new page unless `height` fits on the current one. */
  reserveHeight: (height: number) => void;
  /** Adds a row that starts each further page, such as a table's header, until `popRepeatedRow`. */
  pushRepeatedRow: (row: Row) => void;
  popRepeatedRow: () => void;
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
  const repeatedRows: Row[] = [];

  const startPage = (): void => {
    canvas.addPage();
    cursorY = PAGE_MARGIN;
    repeatedRows.forEach(drawRow);
  };

  const reserveHeight = (height: number): void => {
    if (cursorY + Math.min(height, MAX_RESERVED_HEIGHT) > CONTENT_BOTTOM) startPage();
  };

  /** Draws the lines that fit on the current page, and returns the others. */
  const drawFittingLines = ({ x, lines }: Cell): Cell => {
    let lineBottom = cursorY;
    const fittingLines = lines.filter(({ style }) => (lineBottom += style.lineHeight) <= CONTENT_BOTTOM);
    canvas.drawLines(fittingLines, { x, y: cursorY });
    return { x, lines: lines.slice(fittingLines.length) };
  };

  const drawCells = (cells: Cell[]): void => {
    const remainingCells = cells.map(drawFittingLines);
    if (remainingCells.some(({ lines }) => lines.length > 0)) {
      startPage();
      drawCells(remainingCells);
    } else {
      cursorY += measureRowsHeight([{ cells, verticalPadding: 0 }]);
    }
  };

  const drawRow = (row: Row): void => {
    const { cells, verticalPadding, background, hasDivider } = row;
    const height = measureRowsHeight([row]);
    reserveHeight(Math.min(height, MAX_RESERVED_ROW_HEIGHT));
    if (background) canvas.fillRectangle(background, { x: 0, y: cursorY, width: CONTENT_WIDTH, height });
    cursorY += verticalPadding;
    drawCells(cells);
    cursorY += verticalPadding;
    if (hasDivider) drawDivider(canvas, cursorY);
  };

  return {
    getCursorY: () => cursorY,
    getRemainingHeight: () => CONTENT_BOTTOM - cursorY,
    advanceCursor: (height) => {
      cursorY += height;
    },
    startPage,
    reserveHeight,
    pushRepeatedRow: (row) => void repeatedRows.push(row),
    popRepeatedRow: () => void repeatedRows.pop(),
    drawRow,
  };
};

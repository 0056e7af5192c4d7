import { measureRowsHeight, type Row } from '../layout/createPageFlow';
import { CELL_PADDING, CONTENT_WIDTH, pageColors, textStyles, type TextStyle } from '../layout/pageStyles';
import type { ReportContext } from './reportContext.types';

/** The width of a last column in which `Navigation` prints page numbers. */
export const PAGE_COLUMN_WIDTH = 36;

export interface TableColumn<Item> {
  header: string;
  /** The columns without one share the rest of the page's width. */
  width?: number;
  maxLineCount?: number;
  getText: (item: Item) => string;
  getStyle?: (item: Item) => TextStyle;
}

interface Table<Item> {
  columns: TableColumn<Item>[];
  items: Item[];
  /** Makes a row a link to a sheet. Such a row must be short enough never to span two pages. */
  getLink?: (item: Item) => { anchorId: string; fallbackLabel: string } | null;
}

/** Draws nothing if there are no `items`. Each further page repeats the header. */
export const drawTable = async <Item>(
  context: ReportContext,
  { columns, items, getLink }: Table<Item>,
): Promise<void> => {
  const { canvas, flow, navigation, advanceProgress } = context;
  const [firstItem] = items;
  if (firstItem === undefined) return;

  const freeWidth = columns.reduce((rest, { width = 0 }) => rest - width, CONTENT_WIDTH);
  const sharedWidth = freeWidth / columns.filter(({ width }) => width === undefined).length;
  const buildCells = (getContent: (column: TableColumn<Item>) => [string, TextStyle]): Row['cells'] => {
    let columnEndX = 0;
    return columns.map((column) => {
      const { width = sharedWidth, maxLineCount } = column;
      const [text, style] = getContent(column);
      const x = columnEndX + CELL_PADDING;
      columnEndX += width;
      return { x, lines: canvas.layOutText(text, style, width - CELL_PADDING, maxLineCount) };
    });
  };
  const buildRow = (item: Item): Row => ({
    cells: buildCells(({ getText, getStyle }) => [getText(item), getStyle?.(item) ?? textStyles.body]),
    verticalPadding: 2,
    hasDivider: true,
  });
  const headerCells = buildCells(({ header }) => [header, textStyles.strong]);
  const headerRow = { cells: headerCells, verticalPadding: 3, background: pageColors.surface };

  flow.reserveHeight(measureRowsHeight([headerRow, buildRow(firstItem)]));
  flow.drawRow(headerRow);
  flow.pushRepeatedRow(headerRow);
  for (const item of items) {
    const row = buildRow(item);
    const link = getLink?.(item);
    flow.drawRow(row);
    if (link) {
      const height = measureRowsHeight([row]);
      navigation.addLink({ ...link, bounds: { x: 0, y: flow.getCursorY() - height, width: CONTENT_WIDTH, height } });
    }
    await advanceProgress(0);
  }
  flow.popRepeatedRow();
};

import type { CellValue, Table, TableColumn } from '@/types/export.types';
import { createValueFormatter } from '../formats/createValueFormatter';
import { encodeBlocks } from '../formats/encodeText';
import { escapeMarkup } from '../formats/escapeMarkup';
import { CELL_STYLES, NAMESPACES, XML_DECLARATION } from './workbookXml';

// Excel's limits.
const MAX_TEXT_LENGTH = 32_767;
const MAX_LINK_COUNT = 65_530;
const MAX_ROW_HEIGHT_PT = 409;

// In characters. The header's padding leaves room for its filter button.
const MAX_COLUMN_WIDTH = 70;
const CELL_PADDING = 4;
const HEADER_PADDING = 6;

const LINE_HEIGHT_PT = 15;
const MS_PER_DAY = 86_400_000;
const UNIX_EPOCH_SERIAL = 25_569;

const FROZEN_PANES_XML =
  '<sheetViews><sheetView workbookViewId="0">' +
  '<pane xSplit="1" ySplit="1" topLeftCell="B2" activePane="bottomRight" state="frozen"/></sheetView></sheetViews>';

interface CellLink {
  reference: string;
  target: string;
}

export interface Sheet {
  name: string;
  /** All its cells, such as `$A$1:$C$9`. */
  absoluteRange: string;
  /** The XML refers to each of `linkTargets` by its relationship id. */
  encodeXml: (yieldIfBusy: () => Promise<void>) => Promise<{ blocks: Uint8Array[]; linkTargets: string[] }>;
}

const formatColumnName = (index: number): string =>
  (index < 26 ? '' : formatColumnName(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26));

/** A serial is a number of days, with no time zone. */
const convertToSerial = (text: string, textFormat: 'date' | 'time' | 'dateTime'): number => {
  if (textFormat === 'time') return Date.parse(`1970-01-01T${text}Z`) / MS_PER_DAY;
  return Date.parse(textFormat === 'date' ? text : `${text.replace(' ', 'T')}Z`) / MS_PER_DAY + UNIX_EPOCH_SERIAL;
};

/** An inline string is never evaluated. Spreadsheets read `_x0041_` as an escape, so its underscore is escaped. */
const formatTextCell = (reference: string, style: number, text: string): string => {
  const content = escapeMarkup(text.slice(0, MAX_TEXT_LENGTH)).replace(/_(?=x[\da-fA-F]{4}_)/g, '_x005F_');
  const space = text === text.trim() ? '' : ' xml:space="preserve"';
  return `<c r="${reference}" s="${style}" t="inlineStr"><is><t${space}>${content}</t></is></c>`;
};

const formatNumberCell = (reference: string, style: number, value: number): string =>
  `<c r="${reference}" s="${style}"><v>${value}</v></c>`;

const selectTextStyle = (text: string): 'paragraph' | 'text' =>
  text.length > MAX_COLUMN_WIDTH || text.includes('\n') ? 'paragraph' : 'text';

const countWrappedLines = (text: string): number =>
  selectTextStyle(text) === 'text'
    ? 1
    : text.split('\n').reduce((sum, { length }) => sum + Math.max(1, Math.ceil(length / MAX_COLUMN_WIDTH)), 0);

/** LibreOffice does not fit a row to its wrapped text when it opens the file. */
const formatRowHeight = (lineCount: number): string =>
  lineCount === 1 ? '' : ` ht="${Math.min(lineCount * LINE_HEIGHT_PT, MAX_ROW_HEIGHT_PT)}" customHeight="1"`;

function* formatLinks(links: CellLink[]): Generator<string> {
  if (links.length === 0) return;
  yield '<hyperlinks>';
  for (const [index, { reference }] of links.entries()) yield `<hyperlink ref="${reference}" r:id="rId${index + 1}"/>`;
  yield '</hyperlinks>';
}

/** A sheet with a frozen header and first column, filters and fitted columns. */
export const createSheet = <Row>(name: string, { columns, rows }: Table<Row>): Sheet => {
  const sheetColumns = columns.map((column, index) => ({
    ...column,
    name: formatColumnName(index),
    width: column.header.length + HEADER_PADDING,
  }));
  const lastColumnName = formatColumnName(columns.length - 1);
  const range = `A1:${lastColumnName}${rows.length + 1}`;
  const links: CellLink[] = [];
  const formatValue = createValueFormatter();

  const formatCell = (
    reference: string,
    { textFormat, isDefect }: TableColumn<Row>,
    row: Row,
    value: NonNullable<CellValue>,
  ): string => {
    if (typeof value === 'number') return formatNumberCell(reference, CELL_STYLES.number, value);
    const text = formatValue(value);
    if (textFormat === undefined)
      return formatTextCell(reference, CELL_STYLES[isDefect?.(row) ? 'defect' : selectTextStyle(text)], text);
    if (textFormat !== 'path')
      return formatNumberCell(reference, CELL_STYLES[textFormat], convertToSerial(text, textFormat));
    if (links.length === MAX_LINK_COUNT) return formatTextCell(reference, CELL_STYLES.text, text);
    links.push({ reference, target: text });
    return formatTextCell(reference, CELL_STYLES.link, text);
  };

  /** Also collects `links`, and fits the widths of `sheetColumns`. */
  function* formatRows(): Generator<string> {
    const headerCells = sheetColumns.map((column) =>
      formatTextCell(`${column.name}1`, CELL_STYLES.header, column.header),
    );
    yield `<sheetData><row r="1">${headerCells.join('')}</row>`;
    for (const [rowIndex, row] of rows.entries()) {
      let cells = '';
      let lineCount = 1;
      for (const column of sheetColumns) {
        const value = column.getValue(row);
        if (value === null || value === '') continue;
        const text = String(value);
        column.width = Math.max(column.width, text.length + CELL_PADDING);
        lineCount = Math.max(lineCount, countWrappedLines(text));
        cells += formatCell(`${column.name}${rowIndex + 2}`, column, row, value);
      }
      yield `<row r="${rowIndex + 2}"${formatRowHeight(lineCount)}>${cells}</row>`;
    }
    yield `</sheetData><autoFilter ref="${range}"/>`;
    yield* formatLinks(links);
    yield `<ignoredErrors><ignoredError sqref="${range}" numberStoredAsText="1"/></ignoredErrors></worksheet>`;
  }

  const formatHead = (): string[] => [
    `${XML_DECLARATION}<worksheet ${NAMESPACES}><dimension ref="${range}"/>${FROZEN_PANES_XML}<cols>`,
    ...sheetColumns.map(
      ({ width }, index) =>
        `<col min="${index + 1}" max="${index + 1}" width="${Math.min(width, MAX_COLUMN_WIDTH)}" customWidth="1"/>`,
    ),
    '</cols>',
  ];

  return {
    name,
    absoluteRange: `$A$1:$${lastColumnName}$${rows.length + 1}`,
    encodeXml: async (yieldIfBusy) => {
      const body = await encodeBlocks(formatRows(), yieldIfBusy);
      const head = await encodeBlocks(formatHead(), yieldIfBusy);
      return { blocks: head.concat(body), linkTargets: links.map(({ target }) => target) };
    },
  };
};

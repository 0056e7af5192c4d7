import type { ProgressReporter } from '@/utils/createProgressReporter';
import { assertTableSize } from '../../sourceLayer';
import { streamXml, type XmlHandler } from '../xml/streamXml';
import { appendSheetRow, formatCellDate, type SheetRows } from './sheetRows';

type XmlAttributes = Record<string, string>;

const isCell = (tagName: string): boolean => tagName === 'table-cell' || tagName === 'covered-table-cell';

/** True inside a paragraph of the cell itself, and not of its comment or drawing. */
const isInCellParagraph = (path: readonly string[]): boolean => path[path.indexOf('table-cell') + 1] === 'p';

const parseCount = (text = '1'): number => Math.max(1, Number.parseInt(text, 10) || 1);

const createOdsHandler = (sheets: SheetRows[]): XmlHandler => {
  let rowNumber = 1;
  let row = { repeatCount: 1, columnCount: 0, cells: [] as string[], storedCells: [] as string[] };
  let cell = { attributes: {} as XmlAttributes, text: '' };

  const closeCell = (): void => {
    const date = cell.attributes['office:date-value'];
    const text = date ? formatCellDate(date) : cell.text.trim();
    const storedText = cell.attributes['office:value'] ?? text;
    const startIndex = row.columnCount;
    row.columnCount += parseCount(cell.attributes['table:number-columns-repeated']);
    // Blank cells and rows repeat to the edge of the sheet, so only those before a value are stored.
    if (storedText === '') return;
    assertTableSize(0, row.columnCount);
    const startRow = rowNumber - 1;
    const endRow = startRow + parseCount(cell.attributes['table:number-rows-spanned']) - 1;
    if (endRow > startRow) sheets.at(-1)?.merges.push({ startRow, endRow, startCol: startIndex });
    for (let index = row.cells.length; index < row.columnCount; index += 1) {
      row.cells.push(index < startIndex ? '' : text || storedText);
      row.storedCells.push(index < startIndex ? '' : storedText);
    }
  };

  const closeRow = (): void => {
    const { repeatCount, cells, storedCells } = row;
    const sheet = sheets.at(-1);
    for (let index = 0; sheet && cells.length > 0 && index < repeatCount; index += 1) {
      appendSheetRow(sheet, { rowNumber: rowNumber + index, cells, storedCells });
    }
    rowNumber += repeatCount;
  };

  return {
    handleOpenTag: (tagName, path, attributes, text) => {
      if (isCell(tagName)) {
        cell = { attributes, text: '' };
      } else if (tagName === 'table-row') {
        const repeatCount = parseCount(attributes['table:number-rows-repeated']);
        row = { repeatCount, columnCount: 0, cells: [], storedCells: [] };
      } else if (tagName === 'table') {
        sheets.push({ name: attributes['table:name'] ?? '', rows: [], merges: [] });
        rowNumber = 1;
      } else if (tagName !== 'p' && isInCellParagraph(path)) {
        cell.text += /^(s|tab|line-break)$/.test(tagName) ? `${text} ` : text;
      }
    },
    handleCloseTag: (tagName, path, text) => {
      if (isCell(tagName)) closeCell();
      else if (tagName === 'table-row') closeRow();
      else if (isInCellParagraph(path)) cell.text += tagName === 'p' ? `${text}\n` : text;
    },
  };
};

/**
 * Reads the `content.xml` of an OpenDocument spreadsheet. The workbook library drops grouped rows and the rows that
 * repeat on each printed page, and has no displayed text for this format.
 */
export const readOdsSheets = async (contentXml: string, reportProgress: ProgressReporter): Promise<SheetRows[]> => {
  const sheets: SheetRows[] = [];
  await streamXml(contentXml, () => createOdsHandler(sheets), reportProgress);
  return sheets;
};

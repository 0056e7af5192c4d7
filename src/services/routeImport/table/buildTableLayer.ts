import type { ProgressReporter } from '@/utils/createProgressReporter';
import { collapseWhitespace } from '@/utils/text';
import { findNameColumnIndex } from '../findNameColumnIndex';
import type { SourceLayer, TableRow } from '../sourceLayer';
import { detectTableStructure, type TableStructure } from './detectTableStructure';
import { locateTableRows } from './locateTableRows';

/** Converts 0, 25 and 26 to A, Z and AA. */
const formatColumnLetter = (columnIndex: number): string =>
  (columnIndex >= 26 ? formatColumnLetter(Math.floor(columnIndex / 26) - 1) : '') +
  String.fromCharCode(65 + (columnIndex % 26));

const countColumns = (cells: string[]): number => cells.findLastIndex(Boolean) + 1;

/** In a header of two rows, a cell that spans both has its text in the upper one. A lone value there is a title. */
const readHeaderCells = ({ rowNumber, cells }: TableRow, tableRows: TableRow[]): string[] => {
  const upperCells = tableRows.find((row) => row.rowNumber === rowNumber - 1)?.cells ?? [];
  if (cells.length === 0 || upperCells.filter(Boolean).length < 2) return cells;
  const length = Math.max(cells.length, countColumns(upperCells));
  return Array.from({ length }, (_, index) => [cells[index], upperCells[index]].find(Boolean) ?? '');
};

/** Returns a unique header for each column up to the last one with a value. */
const buildHeaders = (headerCells: string[], rows: TableRow[]): string[] => {
  const columnCount = rows.reduce(
    (count, { cells }) => (cells.length > count ? Math.max(count, countColumns(cells)) : count),
    countColumns(headerCells),
  );
  const headers = new Set<string>();
  for (let columnIndex = 0; columnIndex < columnCount; columnIndex += 1) {
    const columnLetter = formatColumnLetter(columnIndex);
    let header = collapseWhitespace(headerCells[columnIndex] ?? '') || columnLetter;
    while (headers.has(header)) header += ` (${columnLetter})`;
    headers.add(header);
  }
  return [...headers];
};

/** Builds the layer of a CSV file, a sheet or JSON records from its non-blank rows, titles and header included. */
export const buildTableLayer = async (
  name: string,
  tableRows: TableRow[],
  reportProgress: ProgressReporter,
  { headerRow, coordinateColumns }: TableStructure = detectTableStructure(tableRows),
): Promise<SourceLayer> => {
  const headerCells = headerRow ? readHeaderCells(headerRow, tableRows) : [];
  const headerRowNumber = headerRow?.rowNumber ?? 0;
  const { latColumnIndex = null, lonColumnIndex = null, isAmbiguous = true } = coordinateColumns ?? {};
  const dataRows = tableRows.filter(({ rowNumber }) => rowNumber > headerRowNumber);
  const rows = await locateTableRows(headerCells, dataRows, { latColumnIndex, lonColumnIndex }, reportProgress);
  const headers = buildHeaders(headerCells, rows);
  const nameColumnIndex = findNameColumnIndex(
    headers.map((_, index) => headerCells[index] ?? ''),
    rows,
    [latColumnIndex, lonColumnIndex].filter((index) => index !== null),
  );
  return {
    name,
    headers,
    headerCells,
    rows,
    detectedMapping: { nameColumnIndex, latColumnIndex, lonColumnIndex },
    areColumnsAmbiguous: isAmbiguous,
    declaredCrs: null,
    shapeCount: 0,
  };
};

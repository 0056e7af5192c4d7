import type { ColumnMapping } from '@/types/routeImport.types';
import type { ProgressReporter } from '@/utils/createProgressReporter';
import { collapseWhitespace } from '@/utils/text';
import { findNameColumnIndex } from '../findNameColumnIndex';
import type { CoordinateColumns } from '../headerMatching';
import type { RouteTable } from '../routeTable';
import { buildRouteRows } from './buildRouteRows';
import { detectCsvStructure } from './detectCsvStructure';
import { type CsvRow, readCsvRows } from './readCsvRows';

const SEP_LINE_PATTERN = /^"?sep=([^"\n]).*\n/i;

/** Converts 0, 25 and 26 to A, Z and AA. */
const formatColumnLetter = (columnIndex: number): string =>
  (columnIndex >= 26 ? formatColumnLetter(Math.floor(columnIndex / 26) - 1) : '') +
  String.fromCharCode(65 + (columnIndex % 26));

/** Returns a unique header for each column up to the last one with a value. */
const buildHeaders = (headerCells: string[], rows: CsvRow[]): string[] => {
  const countColumns = (cells: string[]): number => cells.map(Boolean).lastIndexOf(true) + 1;
  const columnCount = rows.reduce(
    (count, { cells }) => Math.max(count, countColumns(cells)),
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

const detectMapping = (
  headerCells: string[],
  dataRows: CsvRow[],
  coordinateColumns: CoordinateColumns | null,
): ColumnMapping => {
  const { latColumnIndex = null, lonColumnIndex = null } = coordinateColumns ?? {};
  const clearCoordinateCells = (cells: string[]): string[] =>
    cells.map((cell, index) => (index === latColumnIndex || index === lonColumnIndex ? '' : cell));
  const firstCells = clearCoordinateCells(dataRows[0]?.cells ?? []);
  // A number after the coordinates is usually an altitude.
  const isPlausibleName = (cell: string, index: number): boolean =>
    index < (latColumnIndex ?? 1) ? cell !== '' : /[^\d\s.,+-]/.test(cell);
  const fallbackIndexes = firstCells.flatMap((cell, index) => (isPlausibleName(cell, index) ? [index] : []));
  const nameColumnIndex = findNameColumnIndex(clearCoordinateCells(headerCells), dataRows, fallbackIndexes);
  return { nameColumnIndex, latColumnIndex, lonColumnIndex, areAxesSwapped: false };
};

/** Parses delimited text. Positions come from the columns of `requestedMapping`, or else from the detected ones. */
export const parseCsv = async (
  fileText: string,
  requestedMapping: ColumnMapping | undefined,
  reportProgress: ProgressReporter,
): Promise<RouteTable> => {
  // Exports of dBASE tables pad text with NUL.
  const normalizedText = fileText.replace(/\r\n?/g, '\n').replace(/\0/g, '');
  const [sepLine = '', declaredDelimiter] = SEP_LINE_PATTERN.exec(normalizedText) ?? [];
  const text = normalizedText.slice(sepLine.length);

  const { delimiter, headerRow, coordinateColumns } = detectCsvStructure(text, declaredDelimiter);
  const { cells: headerCells = [], rowNumber: headerRowNumber = 0 } = headerRow ?? {};
  const allRows = await readCsvRows(text, delimiter, reportProgress);
  const dataRows = allRows.filter(({ rowNumber }) => rowNumber > headerRowNumber);

  const detectedMapping = detectMapping(headerCells, dataRows, coordinateColumns);

  return {
    format: 'csv',
    headers: buildHeaders(headerCells, dataRows),
    rows: buildRouteRows(headerCells, dataRows, requestedMapping ?? detectedMapping),
    detectedMapping,
    isMappingAmbiguous: requestedMapping
      ? requestedMapping.latColumnIndex === null || requestedMapping.lonColumnIndex === null
      : (coordinateColumns?.isAmbiguous ?? true),
    declaredCrs: null,
    hasTracks: false,
  };
};

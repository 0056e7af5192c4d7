import type { ColumnMapping } from '@/types/routeImport.types';
import type { ProgressReporter } from '@/utils/createProgressReporter';
import { collapseWhitespace } from '@/utils/text';
import { type CoordinateColumns, findNameColumnIndex, findUtmZoneColumnIndex } from '../headerMatching';
import type { RouteTable } from '../routeTable';
import { createPositionReader } from './createPositionReader';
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
  firstCells: string[],
  coordinateColumns: CoordinateColumns | null,
): ColumnMapping => {
  const { latColumnIndex = null, lonColumnIndex = null } = coordinateColumns ?? {};
  const clearCoordinateCells = (cells: string[]): string[] =>
    cells.map((cell, index) => (index === latColumnIndex || index === lonColumnIndex ? '' : cell));
  const firstOtherIndex = clearCoordinateCells(firstCells).findIndex(Boolean);
  // A number after the coordinates is usually an altitude.
  const isPlausibleName = firstOtherIndex === 0 || /[^\d\s.,+-]/.test(firstCells[firstOtherIndex] ?? '');
  const nameColumnIndex =
    findNameColumnIndex(clearCoordinateCells(headerCells)) ?? (isPlausibleName ? firstOtherIndex : null);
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

  const detectedMapping = detectMapping(headerCells, dataRows[0]?.cells ?? [], coordinateColumns);
  const readPosition = createPositionReader(headerCells, requestedMapping ?? detectedMapping);
  const zoneColumnIndex = findUtmZoneColumnIndex(headerCells);
  const readUtmZone = (cells: string[]): number | undefined =>
    zoneColumnIndex === null ? undefined : Number.parseInt(cells[zoneColumnIndex] ?? '', 10) || undefined;

  return {
    format: 'csv',
    headers: buildHeaders(headerCells, dataRows),
    rows: dataRows.map((row) => ({ ...row, position: readPosition(row.cells), utmZone: readUtmZone(row.cells) })),
    detectedMapping,
    isMappingAmbiguous: requestedMapping
      ? requestedMapping.latColumnIndex === null || requestedMapping.lonColumnIndex === null
      : (coordinateColumns?.isAmbiguous ?? true),
    declaredCrs: null,
    hasTracks: false,
  };
};

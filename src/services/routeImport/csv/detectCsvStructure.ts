import { parsePosition, parsePositionPair } from '../coordinateText';
import { type CoordinateColumns, matchCoordinateColumns } from '../headerMatching';
import { RouteRejectionError } from '../routeRejectionError';
import { isMetricPosition, isSourcePosition } from '../routeTable';
import { createPositionReader } from './createPositionReader';
import { type CsvRow, readSampleRows } from './readCsvRows';

interface CsvStructure {
  delimiter: string;
  headerRow: CsvRow | null;
  coordinateColumns: CoordinateColumns | null;
}

interface CsvSample {
  delimiter: string;
  rows: CsvRow[];
}

interface ColumnCandidate {
  coordinateColumns: CoordinateColumns;
  positionCount: number;
}

interface HeaderCandidate extends ColumnCandidate {
  delimiter: string;
  headerRow: CsvRow;
}

// The comma is last, because it also appears in decimals and in text.
const DELIMITERS = ['\t', ';', '|', ','];

const countValues = ({ cells }: CsvRow): number => cells.filter(Boolean).length;

const isSingleColumn = (columns: CoordinateColumns): boolean => columns.latColumnIndex === columns.lonColumnIndex;

const evaluateColumns = (headerRow: CsvRow, dataRows: CsvRow[], columns: CoordinateColumns): ColumnCandidate => {
  const readPosition = createPositionReader(headerRow.cells, columns);
  // `[a, b]` is longitude first when copied from GeoJSON, and latitude first otherwise.
  const hasArrayCell = dataRows.some(({ cells }) => cells[columns.latColumnIndex]?.startsWith('['));
  return {
    coordinateColumns: { ...columns, isAmbiguous: columns.isAmbiguous || (isSingleColumn(columns) && hasArrayCell) },
    positionCount: dataRows.filter(({ cells }) => isSourcePosition(readPosition(cells))).length,
  };
};

/** Lists each row that names coordinates, with its best-named columns that are not mostly empty. */
const listHeaderCandidates = ({ delimiter, rows }: CsvSample): HeaderCandidate[] =>
  rows.flatMap((headerRow, rowIndex) => {
    const candidates = matchCoordinateColumns(headerRow.cells)
      .map((columns) => evaluateColumns(headerRow, rows.slice(rowIndex + 1), columns))
      // One cell such as "GPS survey" is a title unless positions follow it.
      .filter(({ coordinateColumns, positionCount }) => positionCount > 0 || !isSingleColumn(coordinateColumns));
    const maxPositionCount = Math.max(...candidates.map(({ positionCount }) => positionCount));
    const candidate = candidates.find(({ positionCount }) => positionCount >= maxPositionCount / 2);
    return candidate ? [{ delimiter, headerRow, ...candidate }] : [];
  });

/** Finds a cell, or two adjacent cells, whose values are precise enough to be a position. */
const suggestCoordinateColumns = ({ cells }: CsvRow): CoordinateColumns | null => {
  const isPreciseAngle = (text = ''): boolean => /[.,]\d{3}|°/.test(text);
  for (const [index, cell] of cells.entries()) {
    const position = parsePosition(cells[index + 1], cell);
    if (isSourcePosition(position) && isMetricPosition(position)) {
      return { lonColumnIndex: index, latColumnIndex: index + 1, isAmbiguous: true };
    }
    if (isSourcePosition(position) && isPreciseAngle(cell) && isPreciseAngle(cells[index + 1])) {
      return { latColumnIndex: index, lonColumnIndex: index + 1, isAmbiguous: true };
    }
    if (isPreciseAngle(cell) && isSourcePosition(parsePositionPair(cell, false))) {
      return { latColumnIndex: index, lonColumnIndex: index, isAmbiguous: true };
    }
  }
  return null;
};

const inferStructureFromValues = (samples: CsvSample[]): CsvStructure => {
  const sample =
    samples.find(({ rows }) => rows.filter(({ cells }) => cells.length > 1).length > rows.length / 2) ??
    samples.find(({ rows }) => rows.some(suggestCoordinateColumns));
  if (!sample) throw new RouteRejectionError({ rejectionReason: 'unrecognized_format' });

  const { delimiter, rows } = sample;
  const isDataRow = (row: CsvRow): boolean =>
    suggestCoordinateColumns(row) !== null || row.cells.filter((cell) => /^[+-]?[\d.,]+$/.test(cell)).length > 1;
  // The header is the widest row above the data; titles are narrower.
  let headerRow: CsvRow | null = null;
  for (const row of rows) {
    if (isDataRow(row)) break;
    if (!headerRow || countValues(row) > countValues(headerRow)) headerRow = row;
  }
  return { delimiter, headerRow, coordinateColumns: rows.map(suggestCoordinateColumns).find(Boolean) ?? null };
};

/** Chooses the delimiter and the header row that yield the most positions in the first rows of `text`. */
export const detectCsvStructure = (text: string, declaredDelimiter?: string): CsvStructure => {
  const delimiters = declaredDelimiter ? [declaredDelimiter] : DELIMITERS;
  const samples = delimiters.map((delimiter) => ({ delimiter, rows: readSampleRows(text, delimiter) }));
  const [bestCandidate] = samples
    .flatMap(listHeaderCandidates)
    .sort((a, b) => b.positionCount - a.positionCount || countValues(b.headerRow) - countValues(a.headerRow));
  return bestCandidate ?? inferStructureFromValues(samples);
};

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

interface HeaderCandidate extends CsvStructure {
  headerRow: CsvRow;
  positionCount: number;
}

// The comma is last, because it also appears in decimals and in text.
const DELIMITERS = ['\t', ';', '|', ','];

const countValues = ({ cells }: CsvRow): number => cells.filter(Boolean).length;

/** Lists each row that names coordinates, with the number of positions that it yields in the rows below. */
const listHeaderCandidates = ({ delimiter, rows }: CsvSample): HeaderCandidate[] =>
  rows.flatMap((headerRow, rowIndex) =>
    matchCoordinateColumns(headerRow.cells).flatMap((coordinateColumns) => {
      const readPosition = createPositionReader(headerRow.cells, coordinateColumns);
      const positionCount = rows
        .slice(rowIndex + 1)
        .filter(({ cells }) => isSourcePosition(readPosition(cells))).length;
      // One cell such as "GPS survey" is a title unless positions follow it.
      const isTitle = positionCount === 0 && coordinateColumns.latColumnIndex === coordinateColumns.lonColumnIndex;
      return isTitle ? [] : [{ delimiter, headerRow, coordinateColumns, positionCount }];
    }),
  );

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

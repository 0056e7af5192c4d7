import { type CoordinateColumns, matchCoordinateColumns } from '../headerMatching';
import { isSourcePosition, type TableRow } from '../sourceLayer';
import { createPositionReader } from './createPositionReader';
import { inferCoordinateColumns } from './inferCoordinateColumns';

export interface TableStructure {
  headerRow: TableRow | null;
  coordinateColumns: CoordinateColumns | null;
  /** The number of sampled rows that have a position in those columns. */
  positionCount: number;
}

export const STRUCTURE_SAMPLE_ROW_COUNT = 50;

const countValues = (row: TableRow | null): number => row?.cells.filter(Boolean).length ?? 0;

const countNumbers = ({ cells }: TableRow): number => cells.filter((cell) => /^[+-]?[\d.,]+$/.test(cell)).length;

const evaluateStructure = (
  headerRow: TableRow | null,
  coordinateColumns: CoordinateColumns | null,
  dataRows: TableRow[],
): TableStructure => {
  if (!coordinateColumns) return { headerRow, coordinateColumns, positionCount: 0 };
  const readPosition = createPositionReader(headerRow?.cells ?? [], coordinateColumns);
  const positions = dataRows.map(({ cells, storedCells }) => readPosition(storedCells ?? cells));
  return { headerRow, coordinateColumns, positionCount: positions.filter(isSourcePosition).length };
};

/** Sorts the structure with the most positions first, and then the one with the widest header. */
export const compareStructures = (a: TableStructure, b: TableStructure): number =>
  b.positionCount - a.positionCount || countValues(b.headerRow) - countValues(a.headerRow);

/** Returns the best-named coordinate columns of `headerRow` that are not mostly empty. */
const evaluateHeaderRow = (headerRow: TableRow, dataRows: TableRow[]): TableStructure | undefined => {
  const structures = matchCoordinateColumns(headerRow.cells).flatMap((columns) => {
    const structure = evaluateStructure(headerRow, columns, dataRows);
    // One cell such as "GPS survey" is a title unless positions follow it.
    return structure.positionCount > 0 || columns.latColumnIndex !== columns.lonColumnIndex ? [structure] : [];
  });
  const maxPositionCount = Math.max(...structures.map(({ positionCount }) => positionCount));
  return structures.find(({ positionCount }) => positionCount >= maxPositionCount / 2);
};

/** Finds the row whose headers name the coordinates of the most rows below it. */
export const findNamedStructure = (sampleRows: TableRow[]): TableStructure | null => {
  let bestStructure: TableStructure | null = null;
  for (const [rowIndex, headerRow] of sampleRows.entries()) {
    const dataRows = sampleRows.slice(rowIndex + 1);
    if (bestStructure && bestStructure.positionCount > dataRows.length) break;
    const structure = evaluateHeaderRow(headerRow, dataRows);
    if (structure && (!bestStructure || compareStructures(structure, bestStructure) < 0)) bestStructure = structure;
  }
  return bestStructure;
};

/** Finds the coordinates by their values. The header is the widest row above the data; titles are narrower. */
export const inferStructure = (sampleRows: TableRow[]): TableStructure => {
  const coordinateColumns = inferCoordinateColumns(sampleRows);
  let headerRow: TableRow | null = null;
  for (const row of sampleRows) {
    if (countNumbers(row) > 1 || inferCoordinateColumns([row])) break;
    const { latColumnIndex = 0, lonColumnIndex = 0 } = coordinateColumns ?? {};
    const isTitle =
      coordinateColumns && ![latColumnIndex, lonColumnIndex].every((index) => /\D/.test(row.cells[index] ?? ''));
    // A title above a table without a header stands as a header without cells, so that it is not reported as skipped.
    const candidateRow = isTitle ? { ...row, cells: [] } : row;
    if (countValues(headerRow) === 0 || countValues(candidateRow) > countValues(headerRow)) headerRow = candidateRow;
  }
  return evaluateStructure(headerRow, coordinateColumns, sampleRows);
};

export const detectTableStructure = (rows: TableRow[]): TableStructure => {
  const sampleRows = rows.slice(0, STRUCTURE_SAMPLE_ROW_COUNT);
  return findNamedStructure(sampleRows) ?? inferStructure(sampleRows);
};

import { listNameColumnIndexes } from './headerMatching';

const SAMPLE_ROW_COUNT = 200;

type RowCells = { cells: (string | undefined)[] };

const hasMostlyDistinctValues = (rows: RowCells[], columnIndex: number): boolean => {
  const values = rows.map(({ cells }) => cells[columnIndex]).filter(Boolean);
  return new Set(values).size > values.length / 2;
};

/**
 * Returns the column headed `Name`, or else the best candidate whose values distinguish the rows, which excludes a
 * column such as the technician's name. `fallbackIndexes` are candidates after those that `headers` suggest.
 */
export const findNameColumnIndex = (
  headers: string[],
  rows: RowCells[],
  fallbackIndexes: number[] = [],
): number | null => {
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  const candidateIndexes = [...listNameColumnIndexes(headers), ...fallbackIndexes];
  const isNameColumn = (index: number): boolean =>
    /^(name|nom)$/i.test(headers[index] ?? '') || hasMostlyDistinctValues(sampleRows, index);
  return candidateIndexes.find(isNameColumn) ?? candidateIndexes[0] ?? null;
};

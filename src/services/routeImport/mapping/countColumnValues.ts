import type { SourceLayer } from '../sourceLayer';

export interface ColumnValue {
  /** Empty for blank cells. */
  value: string;
  rowCount: number;
}

/** Returns the distinct values of a column, most frequent first. */
export const countColumnValues = ({ rows }: SourceLayer, columnIndex: number): ColumnValue[] => {
  const rowCounts = new Map<string, number>();
  for (const { cells } of rows) {
    const value = cells[columnIndex] ?? '';
    rowCounts.set(value, (rowCounts.get(value) ?? 0) + 1);
  }
  return [...rowCounts].map(([value, rowCount]) => ({ value, rowCount })).sort((a, b) => b.rowCount - a.rowCount);
};

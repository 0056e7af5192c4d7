import type { MergeRange } from 'hucre';
import type { ProgressReporter } from '@/utils/createProgressReporter';
import { groupByKey } from '@/utils/groupByKey';
import { forEachInBatches } from '@/utils/mapInBatches';
import { assertTableSize, type TableRow } from '../../sourceLayer';

export interface SheetRows {
  name: string;
  /** Without the blank rows. */
  rows: TableRow[];
  /** Zero-based and inclusive. */
  merges: Omit<MergeRange, 'endCol'>[];
}

/** Converts ISO 8601 to `2027-01-08 14:30:00`, or to the date alone at midnight. A displayed date is ambiguous. */
export const formatCellDate = (isoText: string): string =>
  isoText.slice(0, 19).replace('T', ' ').replace(' 00:00:00', '');

export const appendSheetRow = ({ rows }: SheetRows, row: TableRow): void => {
  assertTableSize(rows.length, row.cells.length);
  rows.push(row);
};

/**
 * Repeats the text of a merged cell in each row that it spans. `storedCells` stay as they are, so that a merged
 * position gives one point, and not one for each of its rows.
 */
export const fillMergedCells = async (
  { rows, merges }: SheetRows,
  reportProgress: ProgressReporter,
): Promise<TableRow[]> => {
  const mergesByStartRow = groupByKey(merges, ({ startRow }) => startRow);
  const filledRows: TableRow[] = [];
  let openMerges: { startCol: number; endRow: number; text: string }[] = [];

  await forEachInBatches(rows, reportProgress, (row) => {
    const rowIndex = row.rowNumber - 1;
    const cells = [...row.cells];
    openMerges = openMerges.filter(({ endRow }) => endRow >= rowIndex);
    for (const { startCol, text } of openMerges) {
      while (cells.length < startCol) cells.push('');
      cells[startCol] = text;
    }
    for (const merge of mergesByStartRow.get(rowIndex) ?? []) {
      const text = cells[merge.startCol];
      if (text) openMerges.push({ ...merge, text });
    }
    filledRows.push({ ...row, cells });
  });
  return filledRows;
};

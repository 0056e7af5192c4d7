import { assertTableSize, type TableRow } from '../../sourceLayer';

export interface SheetRows {
  name: string;
  /** Without the blank rows. */
  rows: TableRow[];
}

/** Converts ISO 8601 to `2027-01-08 14:30:00`, or to the date alone at midnight. A displayed date is ambiguous. */
export const formatCellDate = (isoText: string): string =>
  isoText.slice(0, 19).replace('T', ' ').replace(' 00:00:00', '');

export const appendSheetRow = ({ rows }: SheetRows, row: TableRow): void => {
  assertTableSize(rows.length, row.cells.length);
  rows.push(row);
};

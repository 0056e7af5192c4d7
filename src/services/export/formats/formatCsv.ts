import Papa from 'papaparse';
import { getCurrentLanguage } from '@/i18n/i18n';
import type { Table, TableColumn } from '@/types/export.types';
import { createValueFormatter, type ValueFormatter } from './createValueFormatter';
import { escapeSpreadsheetText } from './escapeSpreadsheetText';

const DELIMITERS = { en: ',', fr: ';' } as const;
const LINE_ENDING = '\r\n';

const formatCell = <Row>({ getValue, textFormat }: TableColumn<Row>, row: Row, formatValue: ValueFormatter): string => {
  const value = getValue(row) ?? '';
  return typeof value === 'string' && !textFormat ? escapeSpreadsheetText(value) : formatValue(value);
};

/** Also quotes the other usual delimiters, except a decimal comma: some readers split on all of them at once. */
const requiresQuotes = (cell: string): boolean => /[\t;]|,\D/.test(cell);

const formatLine = (cells: string[]): string =>
  Papa.unparse([cells], { delimiter: DELIMITERS[getCurrentLanguage()], quotes: requiresQuotes }) + LINE_ENDING;

/** Yields the lines of a table, in the dialect that Excel opens directly in the current language. */
export function* formatCsv<Row>({ columns, rows }: Table<Row>): Generator<string, undefined> {
  const formatValue = createValueFormatter();
  yield Papa.BYTE_ORDER_MARK + formatLine(columns.map(({ header }) => escapeSpreadsheetText(header)));
  for (const row of rows) yield formatLine(columns.map((column) => formatCell(column, row, formatValue)));
}

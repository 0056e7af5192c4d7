import Papa from 'papaparse';
import { getCurrentLanguage } from '@/i18n/i18n';
import { formatTemplateValue } from '@/i18n/localizedFormats';
import type { TableColumn } from '@/types/export.types';
import { escapeSpreadsheetText } from './escapeSpreadsheetText';

const DELIMITERS = { en: ',', fr: ';' } as const;
const LINE_ENDING = '\r\n';

const formatCell = <Row>({ getValue, isTemporal }: TableColumn<Row>, row: Row): string => {
  const value = getValue(row) ?? '';
  return typeof value === 'string' && !isTemporal ? escapeSpreadsheetText(value) : formatTemplateValue(value);
};

/** Also quotes the other usual delimiters, except a decimal comma: some readers split on all of them at once. */
const requiresQuotes = (cell: string): boolean => /[\t;]|,\D/.test(cell);

/** Formats a table in the dialect that Excel opens directly in the current language. */
export const formatCsv = <Row>(columns: TableColumn<Row>[], rows: Row[]): string => {
  const records = [
    columns.map(({ header }) => escapeSpreadsheetText(header)),
    ...rows.map((row) => columns.map((column) => formatCell(column, row))),
  ];
  const options = { delimiter: DELIMITERS[getCurrentLanguage()], newline: LINE_ENDING, quotes: requiresQuotes };
  return Papa.BYTE_ORDER_MARK + Papa.unparse(records, options) + LINE_ENDING;
};

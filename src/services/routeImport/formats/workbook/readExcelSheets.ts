import type { CellValue, Sheet, Workbook } from 'hucre';
import { createStageReporter, type ProgressReporter } from '@/utils/createProgressReporter';
import { forEachInBatches } from '@/utils/mapInBatches';
import { createMalformedFileError, RouteRejectionError } from '../../routeRejectionError';
import type { SourceFile } from '../../sourceLayer';
import { loadWorkbookLibrary } from '../deferredLibraries';
import { hasSignature } from '../hasSignature';
import { appendSheetRow, formatCellDate, type SheetRows } from './sheetRows';
import { splitXlsx } from './splitXlsx';

/** Starts an XLS workbook, an encrypted XLSX workbook, and other legacy Office files. */
export const COMPOUND_FILE_SIGNATURE = '\xd0\xcf\x11\xe0';

const COMPOUND_FILE_ALIGNMENT_BYTES = 64;
const ENCRYPTED_STREAM_NAME = [...'EncryptedPackage'].join('\0');
const XLS_START_RECORD = { signature: '\x09\x08\x10\x00\x00\x06\x05\x00', sizeBytes: 20 };
const XLS_PASSWORD_RECORD_SIGNATURE = '\x2f\x00';
/** Excel displays no more, which hides the rounding error of a formula. */
const SIGNIFICANT_DIGIT_COUNT = 15;

/** The library reads an encrypted XLS as noise, and reports any other compound file, such as a DOC, as encrypted. */
const assertReadableCompoundFile = (bytes: Uint8Array): void => {
  for (let offset = 0; offset < bytes.length; offset += COMPOUND_FILE_ALIGNMENT_BYTES) {
    const isXlsStart = hasSignature(bytes, XLS_START_RECORD.signature, offset);
    const isEncrypted = isXlsStart
      ? hasSignature(bytes, XLS_PASSWORD_RECORD_SIGNATURE, offset + XLS_START_RECORD.sizeBytes)
      : hasSignature(bytes, ENCRYPTED_STREAM_NAME, offset);
    if (isEncrypted) throw new RouteRejectionError({ rejectionReason: 'password_protected' });
    if (isXlsStart) return;
  }
  throw new RouteRejectionError({ rejectionReason: 'unsupported_workbook' });
};

const readWorkbook = async (bytes: Uint8Array): Promise<Workbook> => {
  if (hasSignature(bytes, COMPOUND_FILE_SIGNATURE)) assertReadableCompoundFile(bytes);
  const { read } = loadWorkbookLibrary();
  try {
    return await read(bytes, { readStyles: true });
  } catch {
    throw createMalformedFileError();
  }
};

const formatStoredValue = (value: CellValue | undefined): string => {
  if (typeof value === 'string') return value.trim();
  if (typeof value === 'number' && !Number.isInteger(value)) {
    return String(Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT)));
  }
  // A serial date is a fraction of a day, and can fall just short of its second. An invalid date has no JSON.
  if (value instanceof Date) return formatCellDate(new Date(value.getTime() + 500).toJSON() ?? '');
  return String(value ?? '');
};

/** The library groups thousands with a comma, which a French reader takes for the decimal separator. */
const removeGrouping = (numberFormat: string): string => numberFormat.replace(/([#0]),(?=[#0])/g, '$1');

/** Returns a function that appends a row of `sheet` to `sheetRows`, unless it is blank. */
const createRowAppender = (sheet: Sheet, sheetRows: SheetRows): ((rowNumber: number, rowIndex: number) => void) => {
  const { formatValue } = loadWorkbookLibrary();
  return (rowNumber, rowIndex) => {
    const paddedValues = sheet.rows[rowIndex] ?? [];
    const values = paddedValues.slice(0, paddedValues.findLastIndex((value) => value !== null) + 1);
    const storedCells = values.map(formatStoredValue);
    if (!storedCells.some(Boolean)) return;
    const cells = storedCells.map((storedText, columnIndex) => {
      const value = values[columnIndex];
      const format = typeof value === 'number' && sheet.cells?.get(`${rowIndex},${columnIndex}`)?.style?.numFmt;
      return format && /[0#]/.test(format) ? formatValue(value, removeGrouping(format)).trim() : storedText;
    });
    appendSheetRow(sheetRows, { rowNumber, cells, storedCells });
  };
};

/** Reads XLS or XLSB in one call to the library, which exposes no number format for them. */
export const readBinarySheets = async (bytes: Uint8Array, reportProgress: ProgressReporter): Promise<SheetRows[]> => {
  const { sheets } = await readWorkbook(bytes);
  const allSheetRows: SheetRows[] = [];
  for (const [index, sheet] of sheets.entries()) {
    const sheetRows: SheetRows = { name: sheet.name, rows: [], merges: sheet.merges ?? [] };
    const appendRow = createRowAppender(sheet, sheetRows);
    const reportSheetProgress = createStageReporter(reportProgress, index, sheets.length);
    await forEachInBatches(sheet.rows, reportSheetProgress, (_, rowIndex) => appendRow(rowIndex + 1, rowIndex));
    allSheetRows.push(sheetRows);
  }
  return allSheetRows;
};

/** Reads the entries of an XLSX workbook, in one call to the library for each slice of its rows. */
export const readXlsxSheets = async (entries: SourceFile[], reportProgress: ProgressReporter): Promise<SheetRows[]> => {
  const allSheetRows: SheetRows[] = [];
  await splitXlsx(entries, reportProgress, async ({ bytes, rowNumbers }) => {
    const { sheets } = await readWorkbook(bytes);
    for (const [index, sheet] of sheets.entries()) {
      const sheetRows = (allSheetRows[index] ??= { name: sheet.name, rows: [], merges: [] });
      for (const merge of sheet.merges ?? []) sheetRows.merges.push(merge);
      rowNumbers.slice(0, sheet.rows.length).forEach(createRowAppender(sheet, sheetRows));
    }
  });
  return allSheetRows;
};

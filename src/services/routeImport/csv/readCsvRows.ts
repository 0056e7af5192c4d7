import Papa from 'papaparse';
import type { ProgressReporter } from '@/utils/createProgressReporter';
import { RouteRejectionError } from '../routeRejectionError';
import { assertTableSize } from '../routeTable';

export interface CsvRow {
  rowNumber: number;
  cells: string[];
}

const CHUNK_LENGTH = 256 * 1024;
const SAMPLE_LINE_COUNT = 500;
const SAMPLE_ROW_COUNT = 50;

const hasValue = (cell: string): boolean => cell.trim() !== '';

/** Tools that export for Excel write `="0747699"` to keep a leading zero. */
const normalizeCell = (cell: string): string => cell.trim().replace(/^="([^"]*)"$/, '$1');

const listNonBlankRows = (records: string[][], firstRowNumber: number): CsvRow[] =>
  records.flatMap((cells, index) =>
    cells.some(hasValue) ? [{ rowNumber: firstRowNumber + index, cells: cells.map(normalizeCell) }] : [],
  );

/** Returns the first non-blank rows. Ignores syntax errors, because `delimiter` is only a candidate. */
export const readSampleRows = (text: string, delimiter: string): CsvRow[] => {
  const options = { delimiter, newline: '\n' as const, preview: SAMPLE_LINE_COUNT };
  const { data } = Papa.parse<string[]>(text.slice(0, CHUNK_LENGTH), options);
  return listNonBlankRows(data, 1).slice(0, SAMPLE_ROW_COUNT);
};

/** A misplaced quote merges the rows after it, so it rejects the whole file. */
const assertValidChunk = (
  { data, errors, meta }: Papa.ParseResult<string[]>,
  text: string,
  rowOffset: number,
): void => {
  // An error past the last complete row belongs to a partial row, which the next chunk parses again.
  const error = errors.find(({ row = 0 }) => row < data.length);
  const isRowUnterminated = data.length === 0 && meta.cursor + CHUNK_LENGTH < text.length;
  if (!error && !isRowUnterminated) return;

  const isInLastLine = error?.code === 'MissingQuotes' && !data.at(-1)?.at(-1)?.includes('\n');
  throw new RouteRejectionError(
    isInLastLine
      ? { rejectionReason: 'truncated_file' }
      : { rejectionReason: 'malformed_file', lineNumber: rowOffset + (error?.row ?? 0) + 1 },
  );
};

/** Returns every non-blank row of `text`, whose line endings must be `\n`. */
export const readCsvRows = (text: string, delimiter: string, reportProgress: ProgressReporter): Promise<CsvRow[]> =>
  new Promise((resolve, reject) => {
    const rows: CsvRow[] = [];
    let rowOffset = 0;

    const appendChunk = async (chunk: Papa.ParseResult<string[]>): Promise<void> => {
      assertValidChunk(chunk, text, rowOffset);
      for (const row of listNonBlankRows(chunk.data, rowOffset + 1)) {
        assertTableSize(rows.length, row.cells.length);
        rows.push(row);
      }
      rowOffset += chunk.data.length;
      await reportProgress(chunk.meta.cursor / text.length);
    };

    Papa.parse<string[]>(text, {
      delimiter,
      newline: '\n',
      chunkSize: CHUNK_LENGTH,
      chunk: (chunk: Papa.ParseResult<string[]>, parser: Papa.Parser) => {
        parser.pause();
        appendChunk(chunk)
          .then(() => parser.resume())
          .catch(reject);
      },
      complete: () => resolve(rows),
    });
  });

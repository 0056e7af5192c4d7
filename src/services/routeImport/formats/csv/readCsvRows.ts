import Papa from 'papaparse';
import type { ProgressReporter } from '@/utils/createProgressReporter';
import { createMalformedFileError, RouteRejectionError } from '../../routeRejectionError';
import { createStageReporter } from '../../slicedWork';
import { assertTableSize, type TableRow } from '../../sourceLayer';
import { STRUCTURE_SAMPLE_ROW_COUNT } from '../../table/detectTableStructure';
import { escapeStrayQuotes } from './escapeStrayQuotes';

/** Separates the cells of a survey listing, where any number of them counts as one. */
export const LISTING_DELIMITER = ' ';

const CHUNK_LENGTH = 256 * 1024;
const SAMPLE_LINE_COUNT = 500;

/** Tools that export for Excel write `="0747699"` to keep a leading zero. */
const normalizeCell = (cell: string): string => {
  const text = cell.trim();
  return text.startsWith('=') ? text.replace(/^="([^"]*)"$/, '$1') : text;
};

/** A listing ends with a free description, whose words are one cell. */
const groupListingWords = (words: string[]): string[] => {
  const isNumber = (word = ''): boolean => /^[+-]?[\d.,]+$/.test(word);
  const descriptionIndex = words.findIndex(
    (word, index) => !isNumber(word) && isNumber(words[index - 1]) && /^-?\d+[.,]\d+$/.test(words[index - 2] ?? ''),
  );
  if (descriptionIndex === -1) return words;
  return [...words.slice(0, descriptionIndex), words.slice(descriptionIndex).join(' ')];
};

const listNonBlankRows = (records: string[][], delimiter: string, firstRowNumber: number): TableRow[] =>
  records
    .map((record) => record.map(normalizeCell))
    .map((cells, index) => ({
      rowNumber: firstRowNumber + index,
      cells: delimiter === LISTING_DELIMITER ? groupListingWords(cells.filter(Boolean)) : cells,
    }))
    .filter(({ cells }) => cells.some(Boolean));

/** Returns the first non-blank rows. Ignores syntax errors, because `delimiter` is only a candidate. */
export const readSampleRows = async (text: string, delimiter: string): Promise<TableRow[]> => {
  const sampleText = await escapeStrayQuotes(text.slice(0, CHUNK_LENGTH), delimiter, () => Promise.resolve());
  const { data } = Papa.parse<string[]>(sampleText, { delimiter, newline: '\n', preview: SAMPLE_LINE_COUNT });
  return listNonBlankRows(data, delimiter, 1).slice(0, STRUCTURE_SAMPLE_ROW_COUNT);
};

const assertValidChunk = (
  { data, errors, meta }: Papa.ParseResult<string[]>,
  text: string,
  rowOffset: number,
): void => {
  // An error past the last complete row belongs to a partial row, which the next chunk parses again.
  const hasUnclosedQuote = errors.some(({ row = 0 }) => row < data.length);
  if (hasUnclosedQuote) throw new RouteRejectionError({ rejectionReason: 'truncated_file' });
  const isRowTooLong = data.length === 0 && meta.cursor + CHUNK_LENGTH < text.length;
  if (isRowTooLong) throw createMalformedFileError(rowOffset + 1);
};

const parseInChunks = (text: string, delimiter: string, reportProgress: ProgressReporter): Promise<TableRow[]> =>
  new Promise((resolve, reject) => {
    const rows: TableRow[] = [];
    let rowOffset = 0;

    const appendChunk = async (chunk: Papa.ParseResult<string[]>): Promise<void> => {
      assertValidChunk(chunk, text, rowOffset);
      for (const row of listNonBlankRows(chunk.data, delimiter, rowOffset + 1)) {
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

/** Returns every non-blank row of `text`, whose line endings must be `\n`. */
export const readCsvRows = async (
  text: string,
  delimiter: string,
  reportProgress: ProgressReporter,
): Promise<TableRow[]> => {
  const validText = await escapeStrayQuotes(text, delimiter, createStageReporter(reportProgress, 0, 2));
  return parseInChunks(validText, delimiter, createStageReporter(reportProgress, 1, 2));
};

import Papa from 'papaparse';
import { createStageReporter, type ProgressReporter } from '@/utils/createProgressReporter';
import { forEachInBatches } from '@/utils/mapInBatches';
import { createMalformedFileError, RouteRejectionError } from '../../routeRejectionError';
import { assertTableSize, type TableRow } from '../../sourceLayer';
import { STRUCTURE_SAMPLE_ROW_COUNT } from '../../table/detectTableStructure';
import { escapeStrayQuotes } from './escapeStrayQuotes';

/** Separates the cells of a survey listing, where any number of them counts as one. */
export const LISTING_DELIMITER = ' ';

const CHUNK_LENGTH = 64 * 1024;
const MAX_ROW_LENGTH = 256 * 1024;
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

const buildRow = (record: string[], delimiter: string, rowNumber: number): TableRow => {
  const cells = record.map(normalizeCell);
  return { rowNumber, cells: delimiter === LISTING_DELIMITER ? groupListingWords(cells.filter(Boolean)) : cells };
};

const hasValue = ({ cells }: TableRow): boolean => cells.some(Boolean);

/** Returns the first non-blank rows. Ignores syntax errors, because `delimiter` is only a candidate. */
export const readSampleRows = async (
  text: string,
  delimiter: string,
  reportProgress: ProgressReporter,
): Promise<TableRow[]> => {
  const sampleText = await escapeStrayQuotes(text.slice(0, MAX_ROW_LENGTH), delimiter, () => reportProgress(0));
  await reportProgress(0);
  const { data } = Papa.parse<string[]>(sampleText, { delimiter, newline: '\n', preview: SAMPLE_LINE_COUNT });
  return data
    .map((record, index) => buildRow(record, delimiter, index + 1))
    .filter(hasValue)
    .slice(0, STRUCTURE_SAMPLE_ROW_COUNT);
};

const assertValidChunk = (
  { data, errors, meta }: Papa.ParseResult<string[]>,
  parsedLength: number,
  rowOffset: number,
): void => {
  // An error past the last complete row belongs to a partial row, which the next chunk parses again.
  const hasUnclosedQuote = errors.some(({ row = 0 }) => row < data.length);
  if (hasUnclosedQuote) throw new RouteRejectionError({ rejectionReason: 'truncated_file' });
  if (parsedLength - meta.cursor > MAX_ROW_LENGTH) throw createMalformedFileError(rowOffset + data.length + 1);
};

const parseInChunks = (text: string, delimiter: string, reportProgress: ProgressReporter): Promise<TableRow[]> =>
  new Promise((resolve, reject) => {
    const rows: TableRow[] = [];
    let rowOffset = 0;
    let parsedLength = 0;

    const appendChunk = async (chunk: Papa.ParseResult<string[]>): Promise<void> => {
      parsedLength = Math.min(parsedLength + CHUNK_LENGTH, text.length);
      assertValidChunk(chunk, parsedLength, rowOffset);
      const reportChunkProgress = (): Promise<void> => reportProgress(chunk.meta.cursor / text.length);
      await forEachInBatches(chunk.data, reportChunkProgress, (record, index) => {
        const row = buildRow(record, delimiter, rowOffset + index + 1);
        if (!hasValue(row)) return;
        assertTableSize(rows.length, row.cells.length);
        rows.push(row);
      });
      rowOffset += chunk.data.length;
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

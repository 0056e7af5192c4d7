import { createStageReporter, type ProgressReporter } from '@/utils/createProgressReporter';
import { RouteRejectionError } from '../../routeRejectionError';
import type { SourceLayer, TableRow } from '../../sourceLayer';
import { buildTableLayer } from '../../table/buildTableLayer';
import {
  compareStructures,
  findNamedStructure,
  inferStructure,
  type TableStructure,
} from '../../table/detectTableStructure';
import { LISTING_DELIMITER, readCsvRows, readSampleRows } from './readCsvRows';

interface CsvStructure extends TableStructure {
  delimiter: string;
}

const SEP_LINE_PATTERN = /^"?sep=([^"\n]).*\n/i;
// The comma is last, because it also appears in decimals and in text.
const DELIMITERS = ['\t', ';', '|', ','];

const hasSeveralColumns = (rows: TableRow[]): boolean =>
  rows.filter(({ cells }) => cells.length > 1).length > rows.length / 2;

/** Chooses the delimiter and the header row that yield the most positions in the first rows of `text`. */
const findBestStructure = async (
  text: string,
  delimiters: string[],
  reportProgress: ProgressReporter,
): Promise<CsvStructure | undefined> => {
  const samples: { delimiter: string; rows: TableRow[] }[] = [];
  const namedStructures: CsvStructure[] = [];
  for (const delimiter of delimiters) {
    const rows = await readSampleRows(text, delimiter, reportProgress);
    await reportProgress(0);
    const structure = findNamedStructure(rows);
    samples.push({ delimiter, rows });
    if (structure) namedStructures.push({ ...structure, delimiter });
  }
  if (namedStructures.length > 0) return namedStructures.sort(compareStructures)[0];

  return samples
    .map(({ delimiter, rows }) => ({ ...inferStructure(rows), delimiter, isSplit: hasSeveralColumns(rows) }))
    .filter(({ positionCount, isSplit }) => positionCount > 0 || isSplit)
    .sort((a, b) => b.positionCount - a.positionCount || Number(b.isSplit) - Number(a.isSplit))[0];
};

const detectCsvStructure = async (
  text: string,
  declaredDelimiter: string | undefined,
  reportProgress: ProgressReporter,
): Promise<CsvStructure | undefined> => {
  const structure = await findBestStructure(text, declaredDelimiter ? [declaredDelimiter] : DELIMITERS, reportProgress);
  if (structure?.positionCount) return structure;
  // Any prose has spaces, so they count as delimiters only if they reveal positions.
  const listingStructure = await findBestStructure(text, [LISTING_DELIMITER], reportProgress);
  return listingStructure?.positionCount ? listingStructure : structure;
};

export const readCsvLayer = async (
  name: string,
  fileText: string,
  reportProgress: ProgressReporter,
): Promise<SourceLayer> => {
  // Exports of dBASE tables pad text with NUL.
  const normalizedText = fileText.replace(/\r\n?/g, '\n').replace(/\0/g, '');
  const [sepLine = '', declaredDelimiter] = SEP_LINE_PATTERN.exec(normalizedText) ?? [];
  const text = normalizedText.slice(sepLine.length);

  const structure = await detectCsvStructure(text, declaredDelimiter, reportProgress);
  if (!structure) throw new RouteRejectionError({ rejectionReason: 'unrecognized_format' });
  const rows = await readCsvRows(text, structure.delimiter, createStageReporter(reportProgress, 0, 2));
  return buildTableLayer(name, rows, createStageReporter(reportProgress, 1, 2), structure);
};

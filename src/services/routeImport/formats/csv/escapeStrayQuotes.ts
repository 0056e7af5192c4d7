import type { ProgressReporter } from '@/utils/createProgressReporter';

const PROGRESS_INTERVAL_CELL_COUNT = 2000;

/** Matches a cell that starts with a quote. The second group is set if the cell is not valid CSV. */
const buildQuotedCellPattern = (delimiter: string): RegExp => {
  const separators = `${delimiter.replace(/\W/, '\\$&')}\\n`;
  const cellEnd = `(?=[${separators}]|$)`;
  const validCell = `"[^"]*(?:""[^"]*)*" *?${cellEnd}`;
  const truncatedLastCell = `"[^"\\n]*$`;
  const cellWithPairedQuotes = `(?:"[^"\\n]*"[^"${separators}]*){1,20}${cellEnd}`;
  const cellWithLoneQuote = `"[^${separators}]*`;
  return new RegExp(
    `(^|[${separators}])(?:${validCell}|${truncatedLastCell}|(${cellWithPairedQuotes}|${cellWithLoneQuote}))`,
    'g',
  );
};

/** Rewrites a cell such as `"Les Aulnes" road` as valid CSV. Its first quote would otherwise merge the next rows. */
export const escapeStrayQuotes = async (
  text: string,
  delimiter: string,
  reportProgress: ProgressReporter,
): Promise<string> => {
  const parts: string[] = [];
  let copiedLength = 0;
  let cellCount = 0;
  for (const { 1: separator = '', 2: invalidCell, index } of text.matchAll(buildQuotedCellPattern(delimiter))) {
    cellCount += 1;
    if (cellCount % PROGRESS_INTERVAL_CELL_COUNT === 0) await reportProgress(index / text.length);
    if (invalidCell === undefined) continue;
    const cellOffset = index + separator.length;
    parts.push(
      text.slice(copiedLength, cellOffset),
      `"${invalidCell.replace(/^"(.+)"$/, '$1').replaceAll('"', '""')}"`,
    );
    copiedLength = cellOffset + invalidCell.length;
  }
  return parts.join('') + text.slice(copiedLength);
};

import type { FeatureProperty } from '../createFeatureLayerBuilder';
import { loadHtmlLibrary } from '../deferredLibraries';

interface HtmlRow {
  cells: string[];
  hasOnlyHeaderCells: boolean;
}

/** Plain text such as `rack <A3>` has none of these. */
const HTML_PATTERN = /<\/\w|<(br|hr|img|p|li)\b|&#?\w+;/i;
const HIDDEN_TAG_NAMES = new Set(['script', 'style', 'title']);
const LINE_BREAK_TAG_PATTERN = /^(br|hr|p|div|li|h\d|table)$/;
/** ArcGIS writes this for a missing value. */
const NULL_TEXT = '<Null>';

const normalizeWhitespace = (text: string): string =>
  text.trim().replace(/\s{2,}|[^\S\n ]/g, (whitespace) => (whitespace.includes('\n') ? '\n' : ' '));

/** Turns a header row above one row of values into one row for each field, and drops a `Field, Value` header. */
const listFieldRows = (rows: HtmlRow[]): string[][] => {
  const [firstRow, ...otherRows] = rows;
  if (!firstRow?.hasOnlyHeaderCells || firstRow.cells.length < 2) return rows.map(({ cells }) => cells);
  if (otherRows.length !== 1) return otherRows.map(({ cells }) => cells);
  return firstRow.cells.map((name, index) => [name, otherRows[0]?.cells[index] ?? '']);
};

/** Returns each field of the HTML tables in a description as a property, and its other text as `description`. */
export const parseKmlDescription = (html: string): FeatureProperty[] => {
  if (!HTML_PATTERN.test(html)) return [{ name: 'description', text: normalizeWhitespace(html) }];

  const fields: FeatureProperty[] = [];
  const openTables: HtmlRow[][] = [];
  // The text of the description, then of each open cell or hidden element.
  const openTexts = [''];
  const appendText = (text: string): void => {
    openTexts[openTexts.length - 1] += text;
  };

  const closeTable = (): void => {
    for (const cells of listFieldRows(openTables.pop() ?? [])) {
      const [name, text = ''] = cells;
      if (name && cells.length === 2)
        fields.push({ name: name.replace(/ ?:$/, ''), text: text === NULL_TEXT ? '' : text });
      else appendText(`\n${cells.join(' ')}`);
    }
  };

  const closeCell = (tagName: string): void => {
    const text = normalizeWhitespace(openTexts.pop() ?? '');
    const row = openTables.at(-1)?.at(-1);
    if (!row) return appendText(` ${text}`);
    row.cells.push(text);
    row.hasOnlyHeaderCells &&= tagName === 'th';
  };

  const { Parser } = loadHtmlLibrary();
  new Parser({
    ontext: appendText,
    onopentagname: (tagName) => {
      if (tagName === 'td' || tagName === 'th' || HIDDEN_TAG_NAMES.has(tagName)) openTexts.push('');
      else if (tagName === 'tr') openTables.at(-1)?.push({ cells: [], hasOnlyHeaderCells: true });
      else if (tagName === 'table') openTables.push([]);
      else if (LINE_BREAK_TAG_PATTERN.test(tagName)) appendText('\n');
    },
    onclosetag: (tagName) => {
      if (tagName === 'td' || tagName === 'th') return closeCell(tagName);
      if (HIDDEN_TAG_NAMES.has(tagName)) openTexts.pop();
      if (tagName === 'table') closeTable();
      if (LINE_BREAK_TAG_PATTERN.test(tagName)) appendText('\n');
    },
  }).end(html);
  return [{ name: 'description', text: normalizeWhitespace(openTexts[0] ?? '') }, ...fields];
};

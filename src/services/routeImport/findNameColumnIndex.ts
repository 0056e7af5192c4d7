import { normalizeHeader } from './headerMatching';
import { isSourcePosition, type RouteRow, sampleEvenly } from './sourceLayer';

interface Column {
  index: number;
  /** Lowercase words without accents. */
  header: string;
  /** The non-empty values of the sampled rows. */
  values: string[];
  isMostlyFilled: boolean;
  /** True if the values only number the rows. */
  isCounter: boolean;
}

const SAMPLE_ROW_COUNT = 200;
const COUNTER_ROW_COUNT = 10;

const ASSET_WORD =
  '(appui|poteau|pole|support|pylone?|tower|asset|facility|structure|chambre|manhole|ouvrage|noeud|node|site|point|pt)';
const IDENTIFIER_WORD = '(id|ident|identifiant|ref|reference|code|tag|n|no|nr|nbr|num|numero|number)';

const NAME_HEADER_PATTERN = /^(name|nom)$/;
const BARE_NUMBER_HEADER_PATTERN = /^(n|no|nr|num|numero|number)$/;
/** In order of precedence. */
const SPECIFIC_HEADER_PATTERNS = [
  NAME_HEADER_PATTERN,
  /^(point name|nom (du )?point)$/,
  /^(label|libelle|title|titre|designation|intitule)$/,
  /name\b|\bnom\b/,
  /^(ref|reference|repere|matricule)$/,
  new RegExp(`\\b${ASSET_WORD} ?${IDENTIFIER_WORD}\\b|\\b${IDENTIFIER_WORD}( | d\\w? | de l\\w? )?${ASSET_WORD}\\b`),
  new RegExp(`^${ASSET_WORD}$`),
];
const GENERIC_HEADER_PATTERNS = [
  /^(id|ident|identifiant|code)$/,
  /\b(label|libelle|ref|reference|id|identifiant)\b/,
  /^(?=.* )(n |no |.*\b(num|numero|number|no|nr|code|tag)\b)/,
  /[a-z]{2}(id|num|nbr|number|code|ref|tag)$|^(id|num(?!ero$|ber$)|code)[a-z]{2,}$/,
  BARE_NUMBER_HEADER_PATTERN,
];
const ADDRESS_HEADER_PATTERN = /\brue\b|voie|street(?! ?l)|\broad|add?ress|\baddr|house/;
/** Names and numbers of something other than the point. */
const UNRELATED_HEADER_PATTERN =
  /commune|insee|post(al| ?code)|zip|ville|\bcity|town|\btel|phone|\bfile|fichier|folder|owner|proprietaire|\buser|technici|surveyor/;
const SURROGATE_HEADER_PATTERN = /^(object ?id|(ogc )?fid|gid|oid|global ?id|[gu]uid)$/;
const UUID_PATTERN = /^\{?[\da-f]{8}-[\da-f]{4}-/i;
const CODE_PATTERN = /^(?!\d{4}-\d\d-\d\d)(?=.*\d)(?=.*[a-z])[^\s.,:]{2,30}$|^0\d+$/i;
/** Excludes numbers, timestamps, links, structured values and long text. */
const LABEL_PATTERN = /^(?!\d{4}-\d\d-\d\d|\w+:\/\/|[[{])(?=.*[a-z]).{1,60}$/i;

const hasMostlyDistinctValues = ({ values }: Column): boolean => new Set(values).size > values.length / 2;

const hasMostlyMatchingValues = ({ values }: Column, pattern: RegExp): boolean =>
  values.filter((value) => pattern.test(value)).length > values.length / 2;

const findByHeader = (columns: Column[], patterns: RegExp[]): Column | undefined =>
  patterns.flatMap((pattern) => columns.filter(({ header }) => pattern.test(header)))[0];

const describeColumns = (headers: string[], allRows: RouteRow[]): Column[] => {
  const pointRows = allRows.filter(({ position }) => isSourcePosition(position));
  const rows = pointRows.length > 0 ? pointRows : allRows;
  const sampleRows = sampleEvenly(rows, SAMPLE_ROW_COUNT);
  const firstRows = rows.slice(0, COUNTER_ROW_COUNT);
  return headers.map((header, index) => {
    const values = sampleRows.map(({ cells }) => cells[index] ?? '').filter(Boolean);
    const isCounter = [0, 1].some((start) => firstRows.every(({ cells }, rank) => cells[index] === `${start + rank}`));
    const isMostlyFilled = values.length > sampleRows.length / 2;
    return { index, header: normalizeHeader(header), values, isMostlyFilled, isCounter };
  });
};

/**
 * Returns the column that best names the points, in any format: a filled `Name`, or else a filled column of distinct
 * values, judged by its header and then by its values. `coordinateIndexes` are the coordinate columns of a table.
 */
export const findNameColumnIndex = (
  headers: string[],
  rows: RouteRow[],
  coordinateIndexes: number[] = [],
): number | null => {
  const columns = describeColumns(headers, rows).filter(
    ({ index, values }) => values.length > 0 && !coordinateIndexes.includes(index),
  );
  const hasAddress = columns.some(({ header }) => ADDRESS_HEADER_PATTERN.test(header));
  const isAboutPoint = ({ header }: Column): boolean =>
    !ADDRESS_HEADER_PATTERN.test(header) &&
    !UNRELATED_HEADER_PATTERN.test(header) &&
    !(hasAddress && BARE_NUMBER_HEADER_PATTERN.test(header));
  const isSurrogateKey = (column: Column): boolean =>
    column.isCounter || SURROGATE_HEADER_PATTERN.test(column.header) || hasMostlyMatchingValues(column, UUID_PATTERN);
  // A number after the coordinates is usually an altitude.
  const isPointNumber = (column: Column): boolean =>
    column.index === 0 && coordinateIndexes.length > 0 && hasMostlyMatchingValues(column, /^\d+$/);

  const filledColumns = columns.filter(({ isMostlyFilled }) => isMostlyFilled);
  const distinctColumns = filledColumns.filter(hasMostlyDistinctValues);
  const keyColumns = distinctColumns.filter(isAboutPoint);
  const naturalKeyColumns = keyColumns.filter((column) => !isSurrogateKey(column));

  const nameColumn =
    findByHeader(filledColumns, [NAME_HEADER_PATTERN]) ??
    findByHeader(keyColumns, SPECIFIC_HEADER_PATTERNS) ??
    findByHeader(naturalKeyColumns, GENERIC_HEADER_PATTERNS) ??
    naturalKeyColumns.find((column) => isPointNumber(column) || hasMostlyMatchingValues(column, CODE_PATTERN)) ??
    findByHeader(keyColumns, GENERIC_HEADER_PATTERNS) ??
    keyColumns.find(isPointNumber) ??
    distinctColumns.find((column) => hasMostlyMatchingValues(column, LABEL_PATTERN)) ??
    findByHeader(columns.filter(isAboutPoint), [...SPECIFIC_HEADER_PATTERNS, ...GENERIC_HEADER_PATTERNS]);
  return nameColumn?.index ?? null;
};

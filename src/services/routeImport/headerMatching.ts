import { removeDiacritics } from '@/utils/text';

export interface CoordinateColumns {
  latColumnIndex: number;
  lonColumnIndex: number;
  /** True when other columns match equally well. */
  isAmbiguous: boolean;
}

/** Words that give a coordinate's unit or system, but not its axis. */
const QUALIFIER_PATTERN =
  /^(wgs|rgf|epsg|lambert|l|cc|utm|gps|geo|dd|dms|d|m|en|in|dec(imale?s?|imaux)?|deg(ree?s?)?|coord\w*|point|pos(ition)?)$/;

// Each list of patterns is in order of precedence.
const AXIS_PATTERNS = [
  { lat: /^latitude$/, lon: /^longitude$/ },
  { lat: /^(y ?)?lat(t?itude)?( y| n)?$/, lon: /^(x ?)?(lon|long|lng|longitude)( x| e)?$/ },
  { lat: /^(y|north(ing)?|nord)$/, lon: /^(x|east(ing)?|est)$/ },
  { lat: /\blat(itude)?\b/, lon: /\b(lon|long|lng|longitude)\b/ },
  { lat: /\b(y|ycoord|coordy|northing)\b/, lon: /\b(x|xcoord|coordx|easting)\b/ },
];
const PAIR_PATTERNS = [
  /\blat(itude)? ?(lon|long|lng|longitude)\b|\b(lon|long|lng|longitude) ?lat(itude)?\b/,
  /\b(coord(s|inates?|onnees?)?|gps|geo ?point|geoloc\w*|x ?y)\b|^(position|location|localisation)$/,
  /^(wkt( geom)?|(the )?geom(etry|etrie)?|geo ?json|geo shape)$/,
];
const MAX_HEADER_LENGTH = 100;

/** Splits `Coordonnée_Y (L93)` into `coordonnee`, `y` and `l`. */
const splitHeaderWords = (header: string): string[] =>
  removeDiacritics(header.slice(0, MAX_HEADER_LENGTH))
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .match(/[a-z]+/g) ?? [];

export const normalizeHeader = (header: string): string => splitHeaderWords(header).join(' ');

const findMatchingIndexes = (headers: string[], pattern: RegExp): number[] =>
  [...headers.keys()].filter((index) => pattern.test(headers[index] ?? ''));

export const findUtmZoneColumnIndex = (headers: string[]): number | null =>
  findMatchingIndexes(headers.map(normalizeHeader), /^(utm ?zone|zone utm|fuseau( utm)?)$/)[0] ?? null;

/** Returns the axis that the header of a column with both coordinates names first, if it names them. */
export const findFirstAxis = (header: string): 'x' | 'y' | null => {
  const normalizedHeader = normalizeHeader(header);
  if (/\b(lon|long|lng|longitude) ?lat|\bx ?y\b/.test(normalizedHeader)) return 'x';
  return /\blat(itude)? ?(lon|lng)|\by ?x\b/.test(normalizedHeader) ? 'y' : null;
};

/** Returns the system that a header such as `X_L93` or `Y (EPSG:3946)` names. */
export const findHeaderCrs = (header: string): string | null => {
  if (/l(amb(ert)?)?[\s_-]?93/i.test(header)) return 'EPSG:2154';
  const [, code, conicZone] = /epsg[\s_:]?(\d{4,5})|cc[\s_-]?(\d\d)/i.exec(header) ?? [];
  if (conicZone) return `EPSG:39${conicZone}`;
  return code ? `EPSG:${code}` : null;
};

/** Returns `S` or `W` for a header such as `Latitude Sud`, whose unsigned values are negative. Empty otherwise. */
export const findHeaderHemisphere = (header: string): string => {
  const normalizedHeader = normalizeHeader(header);
  if (/\blat(itude)? (s|south|sud)$/.test(normalizedHeader)) return 'S';
  return /\blon(g|gitude)? (w|o|west|ouest)$/.test(normalizedHeader) ? 'W' : '';
};

/** Returns the columns that `headers` name as coordinates, best match first. */
export const matchCoordinateColumns = (headers: string[]): CoordinateColumns[] => {
  const headerWords = headers.map(splitHeaderWords);
  const axisHeaders = headerWords.map((words) => words.filter((word) => !QUALIFIER_PATTERN.test(word)).join(' '));
  const pairHeaders = headerWords.map((words) => words.join(' '));
  const matches: CoordinateColumns[] = [];

  // Jalon's own export has these two first, and can repeat them with a qualifier among the imported columns.
  const lowercaseHeaders = headers.map((header) => header.toLowerCase());
  const [exactLatIndex, repeatedLatIndex] = findMatchingIndexes(lowercaseHeaders, /^latitude$/);
  const [exactLonIndex] = findMatchingIndexes(lowercaseHeaders, /^longitude$/);
  if (exactLatIndex !== undefined && exactLonIndex !== undefined && repeatedLatIndex === undefined) {
    matches.push({ latColumnIndex: exactLatIndex, lonColumnIndex: exactLonIndex, isAmbiguous: false });
  }

  for (const patterns of AXIS_PATTERNS) {
    const [latColumnIndex, otherLatIndex] = findMatchingIndexes(axisHeaders, patterns.lat);
    if (latColumnIndex === undefined) continue;
    const [lonColumnIndex, otherLonIndex] = findMatchingIndexes(axisHeaders, patterns.lon);
    if (lonColumnIndex === undefined) continue;
    matches.push({ latColumnIndex, lonColumnIndex, isAmbiguous: (otherLatIndex ?? otherLonIndex) !== undefined });
  }
  for (const pattern of PAIR_PATTERNS) {
    const indexes = findMatchingIndexes(pairHeaders, pattern);
    const isAmbiguous = indexes.length > 1;
    matches.push(
      ...indexes.slice(0, 2).map((index) => ({ latColumnIndex: index, lonColumnIndex: index, isAmbiguous })),
    );
  }
  return matches;
};

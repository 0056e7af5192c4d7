import { isMetricPosition, isSourcePosition, type ParsedPosition } from './sourceLayer';

interface CoordinateValue {
  value: number;
  /** Set when a hemisphere letter identifies the axis. */
  axis?: 'x' | 'y';
}

// Bounds the backtracking of the patterns below.
const MAX_COORDINATE_LENGTH = 60;

const PLAIN_ANGLE_PATTERN = /^-?\d{1,3}\.\d+$/;
const DECIMAL_PATTERN = /^[+-]?(?:\d+|\d*[.,](\d+))(?:e([+-]?\d{1,3}))?$/i;
const GROUPED_DECIMAL_PATTERN = /^(\d{1,3}([\s'’.,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
const HEMISPHERE_PATTERN = /^([NSEWO]?)\s*(.*?)\s*([NSEWO]?)$/;
const DMS_PATTERN = /^([+-]?)([\d.]+)(?:[°D:\s]+(?:([\d.]+)(?:[':\s]+(?:([\d.]+)\s*(?:"|'')?)?)?)?)?$/;
const WKT_PATTERN = /^(?:SRID=\d+;)?((?:MULTI)?(?:POINT|LINESTRING|POLYGON)|GEOMETRYCOLLECTION)\s?Z?M?\s?\(/i;
const SINGLE_MULTIPOINT_PATTERN = /^(?:SRID=\d+;)?MULTI(POINT\s?Z?M?\s?)\({1,2}([^(),]+)\){1,2}$/i;
/** Ways to write two coordinates in one cell, in order of precedence. A lone decimal comma matches none. */
const PAIR_PATTERNS = [
  /^(?=.*(?:[.,°]|\d{4}))([^;/|]+)[;/|]([^;/|]+)$/,
  /^(.+),\s(.+)$/,
  /^(?=.*[.°])([^,]+),([^,]+)$/,
  /^([^,]+,\d+),([^,]+,\d+)$/,
  /^(\d.*[NSEWO])[\s,]*(\d.*[NSEWO])$/i,
  /^([NSEWO].+?)[\s,]*([NSEWO].+)$/i,
  /^(\S+)\s+(\S+)$/,
];
/** Two decimals, then an altitude and possibly an accuracy, as in an ODK geopoint. */
const PAIR_WITH_ALTITUDE_PATTERNS = [
  /^(-?\d+\.\d+)[\s,;]+(-?\d+\.\d+)(?:[\s,;]+-?[\d.]+(?: ?m)?){1,2}$/,
  /^(-?\d+,\d+)[\s;]+(-?\d+,\d+)(?:[\s;]+-?[\d,]+(?: ?m)?){1,2}$/,
];
/** Members of JSON or of a Python dictionary, and labels as in `Lat: 45.7 Lon: 3.08`. */
const LABELLED_X_PATTERN =
  /\b(?:lon|long|lng|longitude|x)["']?\s*[:=]\s*["']?(-?\d+(?:[.,]\d+)?(?:e-\d+)?)(?=\s*(?:["']?\s*[,;}]|$|l|y))/i;
const LABELLED_Y_PATTERN =
  /\b(?:lat|latitude|y)["']?\s*[:=]\s*["']?(-?\d+(?:[.,]\d+)?(?:e-\d+)?)(?=\s*(?:["']?\s*[,;}]|$|l|x))/i;
const GEOJSON_COORDINATES_PATTERN = /["']coordinates["']\s*:\s*[[(]([^\])]*)/;

const parseDecimal = (text: string): CoordinateValue | null => {
  const match = DECIMAL_PATTERN.exec(text);
  if (!match) return null;
  // A spreadsheet's `6,52E+06` has lost kilometres of precision.
  const hasLostDigits = match[2] !== undefined && Number(match[2]) > (match[1]?.length ?? 0) + 1;
  return hasLostDigits ? null : { value: Number(text.replace(',', '.')) };
};

const parseGroupedDecimal = (text: string): CoordinateValue | null => {
  const [, integerPart, , fractionPart = '0'] = GROUPED_DECIMAL_PATTERN.exec(text) ?? [];
  return integerPart ? { value: Number(`${integerPart.replace(/\D/g, '')}.${fractionPart}`) } : null;
};

const normalizeAngleSymbols = (text: string): string =>
  text
    .toUpperCase()
    .replace(/,/g, '.')
    .replace(/[−–‑]/g, '-')
    .replace(/[º˚ᵒ⁰∘]/g, '°')
    .replace(/^(\D*\d+)O(?=\s*\d)/, '$1°')
    .replace(/[′’‘´ʹʼ`]/g, "'")
    .replace(/[″”“ʺ˝]/g, '"');

/** Parses degrees with optional minutes, seconds and hemisphere letter. `O` is the French for west. */
const parseAngle = (text: string): CoordinateValue | null => {
  const [, prefix = '', angleText = '', suffix = ''] = HEMISPHERE_PATTERN.exec(normalizeAngleSymbols(text)) ?? [];
  const [, sign, ...componentTexts] = DMS_PATTERN.exec(angleText) ?? [];
  const components = componentTexts.filter(Boolean).map(Number);
  const [degrees = NaN, minutes = 0, seconds = 0] = components;
  const magnitude = degrees + minutes / 60 + seconds / 3600;
  const hemisphere = prefix + suffix;
  if (Number.isNaN(magnitude) || hemisphere.length > 1 || minutes > 60 || seconds > 60) return null;
  if (!components.slice(0, -1).every(Number.isInteger)) return null;

  const value = sign === '-' || /[SWO]/.test(hemisphere) ? -magnitude : magnitude;
  return hemisphere === '' ? { value } : { value, axis: /[NS]/.test(hemisphere) ? 'y' : 'x' };
};

const parseCoordinate = (text: string): CoordinateValue | null =>
  text.length > MAX_COORDINATE_LENGTH ? null : (parseDecimal(text) ?? parseGroupedDecimal(text) ?? parseAngle(text));

/** Alone, `706,760` is a decimal. Beside `6,519,720`, its separator groups thousands. */
const removeSharedGroupSeparator = (xText: string, yText: string): string => {
  const groupSeparator = /^\d([.,])\d{3}\1\d{3}/.exec(yText)?.[1];
  return groupSeparator && /^\d{2,3}[.,]\d{3}$/.test(xText) ? xText.replace(groupSeparator, '') : xText;
};

/** Parses a longitude or X and a latitude or Y. Hemisphere letters on both values override the argument order. */
export const parsePosition = (untrimmedXText = '', untrimmedYText = ''): ParsedPosition => {
  // Fast path for the form that GPS tools write.
  if (PLAIN_ANGLE_PATTERN.test(untrimmedXText) && PLAIN_ANGLE_PATTERN.test(untrimmedYText)) {
    return { x: Number(untrimmedXText), y: Number(untrimmedYText) };
  }
  const xText = untrimmedXText.trim();
  const yText = untrimmedYText.trim();
  if (xText === '' || yText === '') return 'missing_coordinate';
  const x = parseCoordinate(removeSharedGroupSeparator(xText, yText));
  const y = parseCoordinate(yText);
  if (!x || !y) return 'invalid_coordinate';
  if (x.axis === 'y' && y.axis === 'x') return { x: y.value, y: x.value };
  return x.axis === 'y' || y.axis === 'x' ? 'invalid_coordinate' : { x: x.value, y: y.value };
};

/** Parses a GeoJSON geometry, or two labelled values. Returns null for other text. */
const parseStructuredPosition = (text: string): ParsedPosition | null => {
  const coordinatesText = GEOJSON_COORDINATES_PATTERN.exec(text)?.[1];
  if (coordinatesText !== undefined) {
    const [xText, yText] = coordinatesText.split(',');
    return /[[(]/.test(coordinatesText) ? 'not_a_point' : parsePosition(xText, yText);
  }
  const xText = LABELLED_X_PATTERN.exec(text)?.[1];
  return xText === undefined ? null : parsePosition(xText, LABELLED_Y_PATTERN.exec(text)?.[1]);
};

/** True if a coordinate cell identifies its axes itself, through a hemisphere, a label or a geometry type. */
export const identifiesAxes = (cellText: string): boolean => /[nsxy]|lat/i.test(cellText);

/** Parses one cell with both coordinates. Without `firstAxis`, two bare values are X, Y or latitude, longitude. */
export const parsePositionPair = (cellText: string, firstAxis: 'x' | 'y' | null = null): ParsedPosition => {
  if (cellText === '') return 'missing_coordinate';
  const structuredPosition = parseStructuredPosition(cellText);
  if (structuredPosition) return structuredPosition;

  const text = cellText.replace(SINGLE_MULTIPOINT_PATTERN, '$1($2)');
  const [wktPrefix = '', geometryType] = WKT_PATTERN.exec(text) ?? [];
  if (geometryType && geometryType.toUpperCase() !== 'POINT') return 'not_a_point';
  if (text.length > 2 * MAX_COORDINATE_LENGTH) return 'invalid_coordinate';

  const pairText = text
    .slice(wktPrefix.length)
    .replace(/^[([]|[)\]]$/g, '')
    .trim();
  if (geometryType) {
    const [xText, yText] = pairText.split(/\s+/);
    return parsePosition(xText, yText);
  }
  for (const pattern of [...PAIR_WITH_ALTITUDE_PATTERNS, ...PAIR_PATTERNS]) {
    const [, firstText, secondText] = pattern.exec(pairText) ?? [];
    const position = parsePosition(firstText, secondText);
    if (!isSourcePosition(position)) continue;
    const isXFirst = firstAxis ? firstAxis === 'x' : isMetricPosition(position);
    return isXFirst ? position : parsePosition(secondText, firstText);
  }
  return 'invalid_coordinate';
};

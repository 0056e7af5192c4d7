import { escapeMarkup } from '../formats/escapeMarkup';

const SCHEMAS = 'http://schemas.openxmlformats.org';
const RELATIONSHIP_SCHEMA = `${SCHEMAS}/officeDocument/2006/relationships`;
const MEDIA_TYPE_PREFIX = 'application/vnd.openxmlformats-officedocument.spreadsheetml';

export const WORKBOOK_MIME_TYPE = `${MEDIA_TYPE_PREFIX}.sheet`;
export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
export const NAMESPACES = `xmlns="${SCHEMAS}/spreadsheetml/2006/main" xmlns:r="${RELATIONSHIP_SCHEMA}"`;

/** Indexes into `cellXfs` of `STYLES_XML`. */
export const CELL_STYLES = {
  number: 0,
  text: 1,
  header: 2,
  date: 3,
  time: 4,
  dateTime: 5,
  link: 6,
  defect: 7,
  paragraph: 8,
} as const;

const formatFont = (properties: string, color: string): string =>
  `<font>${properties}<sz val="11"/><color rgb="FF${color}"/><name val="Calibri"/></font>`;

const formatFill = (color: string): string =>
  `<fill><patternFill patternType="solid"><fgColor rgb="FF${color}"/></patternFill></fill>`;

// A cell in this built-in format stays text when the user edits it.
const TEXT_FORMAT_ID = 49;

/** Numbers are left-aligned too: in a column fitted to a long header, they would seem to be under the next one. */
const formatCellStyle = (numberFormatId: number, { fontId = 0, fillId = 0, wrapsText = false } = {}): string =>
  `<xf numFmtId="${numberFormatId}" fontId="${fontId}" fillId="${fillId}" borderId="0" xfId="0"` +
  ' applyNumberFormat="1" applyFont="1" applyFill="1" applyAlignment="1">' +
  `<alignment horizontal="left" vertical="top" wrapText="${Number(wrapsText)}"/></xf>`;

export const STYLES_XML = [
  `${XML_DECLARATION}<styleSheet ${NAMESPACES}><numFmts count="3">`,
  '<numFmt numFmtId="164" formatCode="yyyy\\-mm\\-dd"/>',
  '<numFmt numFmtId="165" formatCode="hh:mm:ss"/>',
  '<numFmt numFmtId="166" formatCode="yyyy\\-mm\\-dd\\ hh:mm:ss"/>',
  '</numFmts><fonts count="4">',
  formatFont('', '000000'),
  formatFont('<b/>', 'FFFFFF'),
  formatFont('<u/>', '0563C1'),
  formatFont('<b/>', '9C0006'),
  '</fonts><fills count="4">',
  // The format reserves the first two fills.
  '<fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill>',
  formatFill('023047'),
  formatFill('FFC7CE'),
  '</fills><borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>',
  '<cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs><cellXfs count="9">',
  formatCellStyle(0),
  formatCellStyle(TEXT_FORMAT_ID),
  formatCellStyle(TEXT_FORMAT_ID, { fontId: 1, fillId: 2 }),
  formatCellStyle(164),
  formatCellStyle(165),
  formatCellStyle(166),
  formatCellStyle(TEXT_FORMAT_ID, { fontId: 2 }),
  formatCellStyle(TEXT_FORMAT_ID, { fontId: 3, fillId: 3, wrapsText: true }),
  formatCellStyle(TEXT_FORMAT_ID, { wrapsText: true }),
  '</cellXfs><cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles></styleSheet>',
].join('');

export interface Relationship {
  type: 'officeDocument' | 'worksheet' | 'styles' | 'hyperlink';
  target: string;
}

/** The id of a relationship is `rId` followed by its one-based position. */
export function* formatRelationships(relationships: Relationship[]): Generator<string> {
  yield `${XML_DECLARATION}<Relationships xmlns="${SCHEMAS}/package/2006/relationships">`;
  for (const [index, { type, target }] of relationships.entries()) {
    const mode = type === 'hyperlink' ? ' TargetMode="External"' : '';
    yield `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIP_SCHEMA}/${type}" Target="${escapeMarkup(target)}"${mode}/>`;
  }
  yield '</Relationships>';
}

export const formatContentTypes = (sheetPaths: string[]): string[] => [
  `${XML_DECLARATION}<Types xmlns="${SCHEMAS}/package/2006/content-types">`,
  '<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>',
  '<Default Extension="xml" ContentType="application/xml"/>',
  `<Override PartName="/xl/workbook.xml" ContentType="${MEDIA_TYPE_PREFIX}.sheet.main+xml"/>`,
  `<Override PartName="/xl/styles.xml" ContentType="${MEDIA_TYPE_PREFIX}.styles+xml"/>`,
  ...sheetPaths.map((path) => `<Override PartName="/xl/${path}" ContentType="${MEDIA_TYPE_PREFIX}.worksheet+xml"/>`),
  '</Types>',
];

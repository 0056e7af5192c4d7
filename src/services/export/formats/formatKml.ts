import { sanitizeFileName } from '@/utils/sanitizeFileName';
import type { PhotoEntry, Table, TableColumn } from '@/types/export.types';
import { createNameAllocator } from '@/utils/createNameAllocator';
import { getArchivePath } from '../archive/photoEntries';
import { createValueFormatter, type ValueFormatter } from './createValueFormatter';
import { escapeMarkup } from './escapeMarkup';

interface KmlField extends Pick<TableColumn<PhotoEntry>, 'getValue'> {
  dataName: string;
  escapedHeader: string;
}

const BALLOON_IMAGE_WIDTH = 400;
const MAX_DATA_NAME_LENGTH = 60;
/** GDAL reads data with one of these names into the placemark's own field, replacing its value. */
const RESERVED_DATA_NAMES =
  'name description timestamp begin end altitudeMode tessellate extrude visibility drawOrder icon snippet'.split(' ');

/** Data names are ASCII, because GDAL replaces each byte of an accented letter with an underscore. */
const buildFields = (columns: TableColumn<PhotoEntry>[]): KmlField[] => {
  const { allocateName } = createNameAllocator();
  RESERVED_DATA_NAMES.forEach(allocateName);
  return columns.map(({ header, getValue }) => ({
    dataName: allocateName(sanitizeFileName(header, MAX_DATA_NAME_LENGTH).replace(/-/g, '_') || 'field'),
    escapedHeader: escapeMarkup(header),
    getValue,
  }));
};

const formatPlacemark = (fields: KmlField[], row: PhotoEntry, formatValue: ValueFormatter): string => {
  const { photo, baseName } = row;
  const imagePath = getArchivePath(row, 'image');
  const balloonRows: string[] = [];
  const dataElements: string[] = [];
  for (const { dataName, escapedHeader, getValue } of fields) {
    const value = getValue(row);
    if (value === null) continue;
    const text = typeof value === 'number' ? String(value) : escapeMarkup(formatValue(value));
    balloonRows.push(`<tr><td>${escapedHeader}</td><td>${text.replace(/\n/g, '<br>')}</td></tr>`);
    dataElements.push(`<Data name="${dataName}"><value>${text}</value></Data>`);
  }
  const image = `<a href="${imagePath}"><img src="${imagePath}" width="${BALLOON_IMAGE_WIDTH}"></a>`;

  return [
    `<Placemark><name>${baseName}</name>`,
    `<description><![CDATA[${image}<table>${balloonRows.join('')}</table>]]></description>`,
    `<ExtendedData>${dataElements.join('')}</ExtendedData>`,
    photo.lat === null ? '' : `<Point><coordinates>${photo.lon},${photo.lat}</coordinates></Point>`,
    '</Placemark>',
  ].join('');
};

/** Yields one placemark per photo, whose balloon links to the image by a relative path. */
export function* formatKml({ columns, rows }: Table<PhotoEntry>): Generator<string> {
  const fields = buildFields(columns);
  const formatValue = createValueFormatter();
  yield '<?xml version="1.0" encoding="UTF-8"?>\n';
  yield '<kml xmlns="http://www.opengis.net/kml/2.2"><Document><name>photos</name>\n';
  for (const row of rows) yield `${formatPlacemark(fields, row, formatValue)}\n`;
  yield '</Document></kml>\n';
}

import { formatTemplateValue } from '@/i18n/localizedFormats';
import type { ArchivedPhoto, TableColumn } from '@/types/export.types';

const BALLOON_IMAGE_WIDTH = 400;

const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

/** Escapes text for XML and HTML, and replaces the characters that XML 1.0 forbids with a space. */
const escapeMarkup = (text: string): string =>
  text.replace(/[&<>"]|[^\t\n\r\u0020-\ufffd]/g, (character) => ENTITIES[character] ?? ' ');

const formatPlacemark = (columns: TableColumn<ArchivedPhoto>[], row: ArchivedPhoto): string => {
  const { photo, baseName, imagePath } = row;
  const balloonRows: string[] = [];
  const dataElements: string[] = [];
  for (const { header, getValue } of columns) {
    const value = getValue(row);
    if (value === null) continue;
    const name = escapeMarkup(header);
    const text = typeof value === 'number' ? String(value) : escapeMarkup(formatTemplateValue(value));
    balloonRows.push(`<tr><td>${name}</td><td>${text.replace(/\n/g, '<br>')}</td></tr>`);
    dataElements.push(`<Data name="${name}"><value>${text}</value></Data>`);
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

/** Formats one placemark per photo, whose balloon links to the image by a relative path. */
export const formatKml = (columns: TableColumn<ArchivedPhoto>[], rows: ArchivedPhoto[]): string =>
  [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<kml xmlns="http://www.opengis.net/kml/2.2"><Document><name>photos</name>',
    ...rows.map((row) => formatPlacemark(columns, row)),
    '</Document></kml>\n',
  ].join('\n');

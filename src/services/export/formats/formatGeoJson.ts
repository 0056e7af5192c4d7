import type { ArchivedPhoto, TableColumn } from '@/types/export.types';

const formatFeature = (columns: TableColumn<ArchivedPhoto>[], row: ArchivedPhoto): string => {
  const { lat, lon } = row.photo;
  return JSON.stringify({
    type: 'Feature',
    // RFC 7946 defines a third coordinate as ellipsoidal height, so the sea-level altitude stays a property.
    geometry: lat === null || lon === null ? null : { type: 'Point', coordinates: [lon, lat] },
    properties: Object.fromEntries(columns.map(({ header, getValue }) => [header, getValue(row)])),
  });
};

/** Formats a feature collection with one feature per line. */
export const formatGeoJson = (columns: TableColumn<ArchivedPhoto>[], rows: ArchivedPhoto[]): string =>
  `{"type":"FeatureCollection","features":[\n${rows.map((row) => formatFeature(columns, row)).join(',\n')}\n]}\n`;

import type { TableColumn } from '@/types/export.types';
import type { Photo } from '@/types/photo.types';

/** Formats a feature collection with one feature per line. */
export const formatGeoJson = <Row>(
  columns: TableColumn<Row>[],
  rows: Row[],
  getPosition: (row: Row) => Pick<Photo, 'lat' | 'lon'>,
): string => {
  const features = rows.map((row) => {
    const { lat, lon } = getPosition(row);
    return JSON.stringify({
      type: 'Feature',
      // RFC 7946 defines a third coordinate as ellipsoidal height, so the sea-level altitude stays a property.
      geometry: lat === null || lon === null ? null : { type: 'Point', coordinates: [lon, lat] },
      properties: Object.fromEntries(columns.map(({ header, getValue }) => [header, getValue(row)])),
    });
  });
  return `{"type":"FeatureCollection","features":[\n${features.join(',\n')}\n]}\n`;
};

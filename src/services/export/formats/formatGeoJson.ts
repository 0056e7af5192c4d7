import type { Geometry } from 'geojson';
import type { Table } from '@/types/export.types';
import type { Photo } from '@/types/photo.types';

// RFC 7946 defines a third coordinate as ellipsoidal height, so the sea-level altitude stays a property.
export const buildPointGeometry = ({ lat, lon }: Pick<Photo, 'lat' | 'lon'>): Geometry | null =>
  lat === null || lon === null ? null : { type: 'Point', coordinates: [lon, lat] };

/** Yields a feature collection with one feature per line. */
export function* formatGeoJson<Row>(
  { columns, rows }: Table<Row>,
  getGeometry: (row: Row) => Geometry | null,
): Generator<string> {
  yield '{"type":"FeatureCollection","features":[';
  for (const [index, row] of rows.entries()) {
    const properties = Object.fromEntries(columns.map(({ header, getValue }) => [header, getValue(row)]));
    yield `${index === 0 ? '' : ','}\n${JSON.stringify({ type: 'Feature', geometry: getGeometry(row), properties })}`;
  }
  yield '\n]}\n';
}

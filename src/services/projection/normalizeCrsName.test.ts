import { normalizeCrsName } from './normalizeCrsName';

it.each([
  ['urn:ogc:def:crs:OGC:1.3:CRS84', 'EPSG:4326'],
  ['WGS84', 'EPSG:4326'],
  ['epsg:2154', 'EPSG:2154'],
  ['urn:ogc:def:crs:EPSG::32635', 'EPSG:32635'],
  ['urn:ogc:def:crs:EPSG:6.18.3:3946', 'EPSG:3946'],
  ['http://www.opengis.net/def/crs/EPSG/0/2154', 'EPSG:2154'],
  ['EPSG:9794', 'EPSG:2154'],
  ['EPSG:25831', 'EPSG:32631'],
  ['Local grid', 'Local grid'],
])('normalizes %s to %s', (crsName, expected) => {
  expect(normalizeCrsName(crsName)).toBe(expected);
});

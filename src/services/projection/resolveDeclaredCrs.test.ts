import { createProjection } from './createProjection';
import { resolveDeclaredCrs, WGS_84_SYSTEM } from './resolveDeclaredCrs';

const GRS_80 = 'SPHEROID["GRS_1980",6378137,298.257222101]';
const INTERNATIONAL_1924 = 'SPHEROID["International_1924",6378388,297]';

const formatGeographicWkt = (datumName, spheroid) =>
  `GEOGCS["Base",DATUM["${datumName}",${spheroid}],PRIMEM["Greenwich",0],UNIT["Degree",0.0174532925199433]]`;

const formatProjectedWkt = (geographicWkt, method, parameters, unit = '"Meter",1') => {
  const parameterTexts = Object.entries(parameters).map(([name, value]) => `PARAMETER["${name}",${value}]`);
  return `PROJCS["Office_grid",${geographicWkt},PROJECTION["${method}"],${parameterTexts},UNIT[${unit}]]`;
};

const formatMercatorWkt = (geographicWkt, centralMeridian, unit?) =>
  formatProjectedWkt(
    geographicWkt,
    'Transverse_Mercator',
    {
      False_Easting: 500_000,
      False_Northing: 0,
      Central_Meridian: centralMeridian,
      Scale_Factor: 0.9996,
      Latitude_Of_Origin: 0,
    },
    unit,
  );

it('recognizes Belgian Lambert 72 by its parameters, whatever its name', () => {
  const wkt = formatProjectedWkt(formatGeographicWkt('D_Belge_1972', INTERNATIONAL_1924), 'Lambert_Conformal_Conic', {
    False_Easting: 150_000.013,
    False_Northing: 5_400_088.438,
    Central_Meridian: 4.36748666666667,
    Standard_Parallel_1: 49.8333339,
    Standard_Parallel_2: 51.1666672333333,
    Latitude_Of_Origin: 90,
  });

  expect(resolveDeclaredCrs({ wkt }).crs).toBe('EPSG:31370');
});

it('recognizes a UTM zone on a datum that needs no shift', () => {
  const wkt = formatMercatorWkt(formatGeographicWkt('D_ETRS_1989', GRS_80), 9);

  expect(resolveDeclaredCrs({ wkt }).crs).toBe('EPSG:32632');
});

it.each(['D_North_American_1983', 'GDA2020', 'D_RGF_1993'])('takes degrees on %s as WGS 84', (datumName) => {
  expect(resolveDeclaredCrs({ wkt: formatGeographicWkt(datumName, GRS_80) })).toBe(WGS_84_SYSTEM);
});

it('converts from a system in feet that only the file defines', () => {
  const wkt = formatMercatorWkt(formatGeographicWkt('D_North_American_1983', GRS_80), -74, '"Foot",0.3048');

  const coordinates = createProjection(resolveDeclaredCrs({ wkt })).toCoordinates({ x: 500_000, y: 0 });

  expect(coordinates).toEqual({ lat: expect.closeTo(0, 8), lon: expect.closeTo(-74, 8) });
});

it('uses the datum shift that the file gives', () => {
  const wkt = formatMercatorWkt(formatGeographicWkt('Local', `${INTERNATIONAL_1924},TOWGS84[-87,-98,-121,0,0,0,0]`), 3);

  const coordinates = createProjection(resolveDeclaredCrs({ wkt })).toCoordinates({ x: 500_000, y: 5_000_000 });

  expect(coordinates).toEqual({ lat: expect.closeTo(45.1516346, 6), lon: expect.closeTo(2.9988134, 6) });
});

it('refuses by name a datum whose shift the file omits', () => {
  const wkt = formatMercatorWkt(formatGeographicWkt('D_European_1950', INTERNATIONAL_1924), 3);

  expect(resolveDeclaredCrs({ wkt })).toEqual({ unsupportedName: 'Office grid' });
});

it('takes a local system as no declaration', () => {
  expect(resolveDeclaredCrs({ wkt: 'LOCAL_CS["Unknown",UNIT["Meter",1]]' })).toBeNull();
});

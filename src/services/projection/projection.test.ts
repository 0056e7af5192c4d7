import fc from 'fast-check';
import { createProjection } from './createProjection';
import { findProjectedSystem } from './projectedSystems';

describe('createProjection', () => {
  it.each([
    ['EPSG:2154', { lat: 46.5, lon: 3 }, 700_000, 6_600_000],
    ['EPSG:3942', { lat: 42, lon: 3 }, 1_700_000, 1_200_000],
    ['EPSG:3950', { lat: 50, lon: 3 }, 1_700_000, 9_200_000],
    ['EPSG:32631', { lat: 0, lon: 3 }, 500_000, 0],
    ['EPSG:32740', { lat: 0, lon: 57 }, 500_000, 10_000_000],
  ])('maps the origin of %s to its false easting and northing', (crs, origin, x, y) => {
    const position = createProjection(findProjectedSystem(crs)).toProjected(origin);

    expect(position).toEqual({ x: expect.closeTo(x, 3), y: expect.closeTo(y, 3) });
  });

  // The expected positions are those of GDAL 3.6.
  it.each([
    ['EPSG:3857', 264_310, 6_247_120, 48.8362383, 2.3743371],
    ['EPSG:27572', 658_400, 2_086_500, 45.7763004, 3.0874113],
    ['EPSG:27561', 601_000, 128_000, 48.8524599, 2.3501326],
    ['EPSG:27562', 658_400, 86_500, 45.7763004, 3.0874113],
    ['EPSG:27563', 527_000, 145_000, 43.6013187, 1.4323607],
    ['EPSG:27564', 530_000, 178_000, 41.9156116, 8.728597],
    ['EPSG:27573', 527_000, 3_145_000, 43.6013187, 1.4323607],
    ['EPSG:31370', 185_230, 128_410, 50.465459, 4.8649688],
    ['EPSG:3812', 685_230, 628_410, 50.4654148, 4.8649069],
    ['EPSG:2056', 2_538_420, 1_152_610, 46.5219478, 6.636118],
    ['EPSG:27700', 529_400, 181_000, 51.5131151, -0.1366272],
  ])('converts a position from %s', (crs, x, y, lat, lon) => {
    const coordinates = createProjection(findProjectedSystem(crs)).toCoordinates({ x, y });

    expect(coordinates).toEqual({ lat: expect.closeTo(lat, 6), lon: expect.closeTo(lon, 6) });
  });

  it.each(['EPSG:2154', 'EPSG:3946', 'EPSG:32631'])('round-trips French positions through %s', (crs) => {
    const { toProjected, toCoordinates } = createProjection(findProjectedSystem(crs));
    const createRange = (min, max) => fc.double({ min, max, noNaN: true });

    fc.assert(
      fc.property(createRange(42, 51), createRange(-4, 9), (lat, lon) => {
        expect(toCoordinates(toProjected({ lat, lon }))).toEqual({
          lat: expect.closeTo(lat, 8),
          lon: expect.closeTo(lon, 8),
        });
      }),
    );
  });
});

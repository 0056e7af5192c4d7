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

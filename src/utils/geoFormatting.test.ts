import fc from 'fast-check';
import { coordinatesArbitrary } from '@test/support/arbitraries';
import { formatCoordinates, formatDirection, formatLength } from './geoFormatting';

describe('formatCoordinates', () => {
  it.each([
    [{ lat: 45.777222, lon: 3.087025 }, '45°46′38.0″N 3°05′13.3″E'],
    [{ lat: -0.25, lon: -0.75 }, '0°15′00.0″S 0°45′00.0″W'],
    [{ lat: 9.99999, lon: 10.49999 }, '10°00′00.0″N 10°30′00.0″E'],
  ])('formats %j in DMS as %s', (coordinates, expected) => {
    expect(formatCoordinates(coordinates, 'dms')).toBe(expected);
  });

  it('keeps DMS within 0.05″ of the input', () => {
    fc.assert(
      fc.property(coordinatesArbitrary, (coordinates) => {
        const [degrees, minutes, seconds] = formatCoordinates(coordinates, 'dms')
          .match(/^(\d+)°([0-5]\d)′([0-5]\d\.\d)″/)
          .slice(1)
          .map(Number);
        expect(Math.abs(degrees * 3600 + minutes * 60 + seconds - Math.abs(coordinates.lat) * 3600)).toBeLessThan(
          0.0501,
        );
      }),
    );
  });

  it('omits the sign of a decimal value that rounds to zero', () => {
    expect(formatCoordinates({ lat: -1e-9, lon: -70.5 }, 'dd')).toBe('0.000000, -70.500000');
  });
});

describe('formatLength', () => {
  it.each([
    [396.4, 'm', '396 m'],
    [396.4, 'ft', '1301 ft'],
    [-0.2, 'm', '0 m'],
    [-28, 'm', '-28 m'],
  ])('formats %d m in %s as %s', (lengthM, units, expected) => {
    expect(formatLength(lengthM, units)).toBe(expected);
  });
});

describe('formatDirection', () => {
  it('wraps a value that rounds to 360', () => {
    expect(formatDirection(359.7)).toBe('0°');
  });
});

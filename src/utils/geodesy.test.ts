import fc from 'fast-check';
import { coordinatesArbitrary } from '@test/support/arbitraries';
import { computeGreatCircleDistance, computeInitialBearing } from './geodesy';

describe('computeGreatCircleDistance', () => {
  it('measures one degree across the antimeridian', () => {
    expect(computeGreatCircleDistance({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 })).toBeCloseTo(111_195.08, 1);
  });

  it('is symmetric', () => {
    fc.assert(
      fc.property(coordinatesArbitrary, coordinatesArbitrary, (from, to) => {
        expect(computeGreatCircleDistance(from, to)).toBeCloseTo(computeGreatCircleDistance(to, from), 3);
      }),
    );
  });
});

describe('computeInitialBearing', () => {
  it.each([
    [{ lat: 1, lon: 0 }, 0],
    [{ lat: 0, lon: 1 }, 90],
    [{ lat: -1, lon: 0 }, 180],
    [{ lat: 0, lon: -1 }, 270],
  ])('from the origin to %j is %d degrees', (to, expected) => {
    expect(computeInitialBearing({ lat: 0, lon: 0 }, to)).toBeCloseTo(expected);
  });
});

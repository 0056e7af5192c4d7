import fc from 'fast-check';
import { findNearestUnvisitedPoint, isAtPoint, sortByDistance } from './pointProximity';

const METRES_PER_DEGREE = 111_195;
const ORIGIN = { lat: 45, lon: 3 };

it.each([
  { distanceM: 24.9, accuracyM: 10, expected: true },
  { distanceM: 25.1, accuracyM: 10, expected: false },
  { distanceM: 0, accuracyM: 10.1, expected: false },
])('isAtPoint is $expected at $distanceM m with an accuracy of $accuracyM m', ({ distanceM, accuracyM, expected }) => {
  const point = { ...ORIGIN, lat: ORIGIN.lat + distanceM / METRES_PER_DEGREE };

  expect(isAtPoint({ ...ORIGIN, accuracyM }, point)).toBe(expected);
});

it('finds the first unvisited point of the nearest-first order', () => {
  const pointArbitrary = fc.record({
    lat: fc.integer({ min: -90, max: 90 }),
    lon: fc.integer({ min: -180, max: 180 }),
    visited: fc.boolean(),
  });

  fc.assert(
    fc.property(fc.array(pointArbitrary), (points) => {
      const expected = sortByDistance(points, ORIGIN).find(({ visited }) => !visited) ?? null;

      expect(findNearestUnvisitedPoint(points, ORIGIN)).toBe(expected);
    }),
  );
});

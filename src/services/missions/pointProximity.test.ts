import fc from 'fast-check';
import { findNearestPointToVisit, findReachedPoint, isAtPoint, sortByDistance } from './pointProximity';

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

      expect(findNearestPointToVisit(points, ORIGIN)).toBe(expected);
    }),
  );
});

describe('findReachedPoint', () => {
  const buildPoint = (id, distanceM, overrides = {}) => ({
    ...ORIGIN,
    id,
    lat: ORIGIN.lat + distanceM / METRES_PER_DEGREE,
    missionId: 'current',
    visited: false,
    ...overrides,
  });

  const findReachedId = (points, selectedPointId) =>
    findReachedPoint({ ...ORIGIN, accuracyM: 5 }, points, { selectedPointId, currentMissionId: 'current' })?.id;

  it.each([
    { otherDistanceM: 14, expectedId: 'other' },
    { otherDistanceM: 16, expectedId: 'selected' },
  ])('returns the $expectedId point at ±5 m for 20 m against $otherDistanceM m', ({ otherDistanceM, expectedId }) => {
    const points = [buildPoint('selected', 20), buildPoint('other', otherDistanceM)];

    expect(findReachedId(points, 'selected')).toBe(expectedId);
  });

  it('prefers the current mission to a nearer point of another', () => {
    const points = [buildPoint('foreign', 0, { missionId: 'other' }), buildPoint('own', 20)];

    expect(findReachedId(points, null)).toBe('own');
  });

  it('returns a visited point that is nearer than the selected one', () => {
    const points = [buildPoint('selected', 20), buildPoint('visited', 0, { visited: true })];

    expect(findReachedId(points, 'selected')).toBe('visited');
  });

  it('ignores visited points without a selection', () => {
    const points = [buildPoint('visited', 0, { visited: true }), buildPoint('pending', 20)];

    expect(findReachedId(points, null)).toBe('pending');
  });
});

import { classifyGuidance, findRelativeDirection } from './guidanceRules';

it.each([
  [38, 4, 'approaching'],
  [5.1, 5, 'approaching'],
  [5, 5, 'arrived'],
  [20, 25, 'arrived'],
  [1.5, 0.02, 'arrived'],
  [2.5, 0.02, 'approaching'],
  [300, 800, 'uncertain'],
  [900, 800, 'approaching'],
])('classifies %d m with an accuracy of %d m as %s', (distanceM, accuracyM, expectedStatus) => {
  expect(classifyGuidance(distanceM, accuracyM)).toBe(expectedStatus);
});

it.each([
  [0, 0, 'ahead'],
  [350, 10, 'ahead'],
  [10, 350, 'ahead'],
  [0, 44, 'aheadRight'],
  [300, 30, 'right'],
  [0, 179, 'behind'],
  [0, 181, 'behind'],
  [0, 225, 'behindLeft'],
  [30, 300, 'left'],
  [20, 335, 'aheadLeft'],
])('describes heading %d° and bearing %d° as %s', (headingDeg, bearingDeg, expectedDirection) => {
  expect(findRelativeDirection(headingDeg, bearingDeg)).toBe(expectedDirection);
});

import { classifyAccuracy } from './accuracy';

it.each([
  [10, 'good'],
  [10.01, 'fair'],
  [30, 'fair'],
  [30.01, 'poor'],
  [null, 'none'],
])('classifies an accuracy of %p m as %s', (accuracyM, expected) => {
  expect(classifyAccuracy(accuracyM)).toBe(expected);
});

import { abbreviatePointName } from './abbreviatePointName';

it.each([
  ['E000757/63041-ab', 'E000757/63041-ab'],
  ['Shared pole, Acacia estate, E000757/63041', 'Share…0757/63041'],
])('abbreviates the point name "%s" as "%s"', (name, expectedText) => {
  expect(abbreviatePointName(name)).toBe(expectedText);
});

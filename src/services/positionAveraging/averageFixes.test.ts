import fc from 'fast-check';
import { GOOD_FIX } from '@test/fakes/createFakeLocation';
import { computeDestination, computeGreatCircleDistance } from '@/utils/geodesy';
import { averageFixes } from './averageFixes';

const createFix = (northM, accuracyM) => ({ ...computeDestination(GOOD_FIX, 0, northM), accuracyM });

it('weights a fix by the inverse square of its accuracy', () => {
  const position = averageFixes([createFix(0, 5), createFix(10, 10)]);

  expect(computeGreatCircleDistance(GOOD_FIX, position)).toBeCloseTo(2, 2);
});

it('gains no accuracy from repeated fixes', () => {
  expect(averageFixes(Array(20).fill(GOOD_FIX))).toMatchObject({ accuracyM: GOOD_FIX.accuracyM, fixCount: 20 });
});

it('reports the spread of fixes that disagree', () => {
  expect(averageFixes([createFix(0, 3), createFix(20, 3)]).accuracyM).toBeCloseTo(10, 2);
});

it('averages across the antimeridian', () => {
  const fixes = [179.99999, -179.99997].map((lon) => ({ ...GOOD_FIX, lon }));

  expect(averageFixes(fixes).lon).toBe(-179.99999);
});

it('never claims an accuracy better than half of the fixes', () => {
  const fixArbitrary = fc.tuple(fc.nat(50), fc.nat(30)).map(([northM, accuracyM]) => createFix(northM, accuracyM));
  const property = fc.property(fc.array(fixArbitrary, { minLength: 1 }), (fixes) => {
    const { accuracyM } = averageFixes(fixes);
    expect(fixes.filter((fix) => fix.accuracyM <= accuracyM).length).toBeGreaterThan(fixes.length / 2);
  });

  fc.assert(property, { seed: 1 });
});

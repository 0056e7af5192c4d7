import fc from 'fast-check';
import { countFigures, splitEntry, splitIntoVolumes } from './splitIntoVolumes';

const MAX_FIGURE_COUNT = 10;

/** Takes the number of figures of each survey of each point. */
const buildEntries = (figureCounts) =>
  figureCounts.map((counts, pointIndex) => ({
    hasSheet: counts.length > 0,
    surveys: counts.map((length, surveyIndex) => ({
      figures: Array.from({ length }, (_, figureIndex) => `${pointIndex}/${surveyIndex}/${figureIndex}`),
    })),
  }));
const listFigures = (entries) => entries.flatMap(({ surveys }) => surveys).flatMap(({ figures }) => figures);
const splitEntries = (entries) => {
  const parts = entries.flatMap((entry) => splitEntry(entry, MAX_FIGURE_COUNT));
  const outlines = parts.map((part) => ({ ...part, figureCount: countFigures(part) }));
  return splitIntoVolumes(outlines, MAX_FIGURE_COUNT);
};
const assertForAnyEntries = (assertVolumes) =>
  fc.assert(
    fc.property(fc.array(fc.array(fc.nat(25), { maxLength: 3 })).map(buildEntries), (entries) =>
      assertVolumes(splitEntries(entries), entries),
    ),
    { seed: 17 },
  );

it('keeps every figure, in order', () => {
  assertForAnyEntries((volumes, entries) => expect(listFigures(volumes.flat())).toEqual(listFigures(entries)));
});

it('never exceeds the limit', () => {
  assertForAnyEntries((volumes) =>
    expect(Math.max(...volumes.map((entries) => listFigures(entries).length))).toBeLessThanOrEqual(MAX_FIGURE_COUNT),
  );
});

it('does not split a point that fits in a volume', () => {
  const volumes = splitEntries(buildEntries([[4], [4], [], [2, 2]]));

  expect(volumes.map((entries) => entries.map(countFigures))).toEqual([[4, 4, 0], [4]]);
});

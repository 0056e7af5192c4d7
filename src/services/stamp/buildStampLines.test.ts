import { buildStampContent } from '@test/support/buildStampContent';
import { buildStampLines } from './buildStampLines';

const buildLines = (overrides) => buildStampLines(buildStampContent(overrides));

it('lists the position, time, point and note', () => {
  expect(
    buildLines({
      azimuthDeg: 247,
      azimuthRef: 'true',
      pointName: 'P-012',
      missionName: 'Clermont nord',
      photoStep: 'Head',
      note: 'Pole 12',
    }),
  ).toEqual([
    '45.777222, 3.087025 · ±5 m · Alt. 396 m',
    '2027-01-07 14:32:05 · Az. 247° T',
    'P-012 · Clermont nord · Head',
    'Pole 12',
  ]);
});

it.each([
  ['omits a missing altitude', { altitude: null }, '45.777222, 3.087025 · ±5 m'],
  ['rounds the accuracy up', { accuracyM: 4.1 }, '45.777222, 3.087025 · ±5 m · Alt. 396 m'],
  ['labels a mock provider', { isMocked: true }, '45.777222, 3.087025 · ±5 m external · Alt. 396 m'],
  [
    'keeps the accuracy in metres with feet and DMS',
    { stampOptions: { units: 'ft', coordFormat: 'dms' } },
    '45°46′38.0″N 3°05′13.3″E · ±5 m · Alt. 1299 ft',
  ],
  ['uses the language of the photo', { lat: null, lon: null, stampOptions: { language: 'fr' } }, 'Sans position'],
])('%s', (_title, overrides, expected) => {
  expect(buildLines(overrides)[0]).toBe(expected);
});

it('keeps the end of a point name of over 40 characters', () => {
  const pointName = 'Shared pole at the corner of Mill Road, E000757/63041';

  expect(buildLines({ pointName, missionName: null, photoStep: null })).toContain(
    'Shared pole a…f Mill Road, E000757/63041',
  );
});

it('truncates the note to 120 characters', () => {
  expect(buildLines({ note: 'é'.repeat(121) }).at(-1)).toBe(`${'é'.repeat(120)}…`);
});

it('replaces line breaks in the note with spaces', () => {
  expect(buildLines({ note: 'one\n\ntwo\nthree' }).at(-1)).toBe('one two three');
});

it.each([
  ['keeps a reference that ends at the limit', 106, '[REF:CAB-0043]…'],
  ['omits a reference that ends one character past the limit', 107, '…'],
  ['omits a reference of which only the bracket fits', 119, '…'],
])('%s', (_title, prefixLength, expectedSuffix) => {
  const prefix = 'e\u0301'.repeat(prefixLength);

  expect(buildLines({ note: `${prefix}[REF:CAB-0043] and more` }).at(-1)).toBe(prefix + expectedSuffix);
});

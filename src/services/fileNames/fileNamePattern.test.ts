import fc from 'fast-check';
import { DEFAULT_SETTINGS } from '@/services/settings/storedSettings';
import { FILE_NAME_TOKENS, findPatternError, formatBaseName, togglePatternToken } from './fileNamePattern';

const VALUES = { pointName: 'P-012', photoIndex: '02', photoStep: '', date: '2027-01-07' };

describe('formatBaseName', () => {
  it.each([
    ['E000757/63041', 'E000757-63041'],
    ['tête', 'tete'],
    ['Cœur de l’îlot', 'Coeur-de-l-ilot'],
    ['../../P 1.', 'P-1'],
    ['AUX', 'AUX_photo'],
    ['Łódź', 'Lodz'],
    ['Опора 12', 'Opora-12'],
    ['東京', 'DongJing'],
    ['🚧', 'photo'],
  ])('converts %s to %s', (pointName, expectedName) => {
    expect(formatBaseName('{pointName}', { pointName })).toBe(expectedName);
  });

  it.each(['{pointName}_{photoStep}_{date}', '{photoStep}-{pointName}_{date}', '{pointName}_{date} ({photoStep})'])(
    'leaves no separator for the empty token of %s',
    (pattern) => {
      expect(formatBaseName(pattern, VALUES)).toBe('P-012_2027-01-07');
    },
  );

  it('keeps the index and the date after a very long point name', () => {
    const baseName = formatBaseName(DEFAULT_SETTINGS.fileNamePattern, { ...VALUES, pointName: 'A'.repeat(300) });

    expect(baseName).toBe(`${'A'.repeat(40)}_02_2027-01-07`);
  });

  it('returns a short ASCII name for any values', () => {
    const textArbitrary = fc.oneof(fc.string({ maxLength: 60, size: 'max' }), fc.string({ unit: 'binary' }));
    const valuesArbitrary = fc.record(Object.fromEntries(FILE_NAME_TOKENS.map((token) => [token, textArbitrary])));
    const pattern = FILE_NAME_TOKENS.reduce(togglePatternToken, '');

    fc.assert(
      fc.property(valuesArbitrary, (values) => {
        expect(formatBaseName(pattern, values)).toMatch(/^(?=.{1,120}$)[a-z\d]+([-_][a-z\d]+)*$/i);
      }),
    );
  });
});

describe('findPatternError', () => {
  it.each([
    [DEFAULT_SETTINGS.fileNamePattern, null],
    ['{date}_{pole}', { reason: 'unknownToken', token: '{pole}' }],
    ['{column:INSEE}_{date}', null],
    ['{column:INSE}_{date}', { reason: 'unknownToken', token: '{column:INSE}' }],
    ['{field:INSEE}_{date}', { reason: 'unknownToken', token: '{field:INSEE}' }],
    ['{date}_{time', { reason: 'unmatchedBrace' }],
    ['survey', { reason: 'noToken' }],
  ])('validates %s', (pattern, expectedError) => {
    expect(findPatternError(pattern, [...FILE_NAME_TOKENS, 'column:INSEE'])).toEqual(expectedError);
  });
});

describe('togglePatternToken', () => {
  it.each([
    ['', '{time}'],
    ['{date}', '{date}_{time}'],
    ['{date}-', '{date}-{time}'],
    ['{time}_{date}', '{date}'],
    ['{date}_{time}_{pointName}', '{date}_{pointName}'],
  ])('changes "%s" to "%s"', (pattern, expectedPattern) => {
    expect(togglePatternToken(pattern, 'time')).toBe(expectedPattern);
  });
});

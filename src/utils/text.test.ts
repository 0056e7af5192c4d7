import fc from 'fast-check';
import { normalizeSearchText, splitSearchTerms, truncateText } from './text';

describe('normalizeSearchText', () => {
  it.each([
    ['Côté RUE', 'cote rue'],
    ['Nœud', 'noeud'],
    ['l’appui', 'lappui'],
    ['[REF:CAB-0043], 1,20 m.', 'refcab0043 1.20 m'],
    [' two\n lines ', 'two lines'],
  ])('normalizes %j to %j', (text, expected) => {
    expect(normalizeSearchText(text)).toBe(expected);
  });
});

describe('splitSearchTerms', () => {
  it('removes the trailing zeros of decimal numbers only', () => {
    expect(splitSearchTerms('1,20 8.0 10,00 200')).toEqual(['1.2', '8', '10', '200']);
  });

  it('separates words joined by punctuation', () => {
    expect(splitSearchTerms('Saint-Étienne boîtier,rue')).toEqual(['saint', 'etienne', 'boitier', 'rue']);
  });

  it('keeps a reference as one term', () => {
    expect(splitSearchTerms('P-002 CAB-0043 CH-A12')).toEqual(['p002', 'cab0043', 'cha12']);
  });
});

describe('truncateText', () => {
  it('does not split a grapheme cluster', () => {
    expect(truncateText('a👷‍♀️b', 2)).toBe('a👷‍♀️…');
  });

  it('returns text within the limit unchanged', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme', maxLength: 20 }), (text) => {
        expect(truncateText(text, 20)).toBe(text);
      }),
    );
  });
});

import fc from 'fast-check';
import { normalizeSearchText, truncateText } from './text';

describe('normalizeSearchText', () => {
  it.each([
    ['Côté RUE', 'cote rue'],
    ['Nœud', 'noeud'],
    ['l’appui', "l'appui"],
    [' two\n lines ', 'two lines'],
  ])('normalizes %j to %j', (text, expected) => {
    expect(normalizeSearchText(text)).toBe(expected);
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

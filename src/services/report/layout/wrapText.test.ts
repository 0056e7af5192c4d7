import fc from 'fast-check';
import { createFakeServiceAdapters } from '@test/fakes/createFakeServiceAdapters';
import { loadReportFonts } from './reportFonts';
import { wrapText } from './wrapText';

const FONT_SIZE = 9;
let font;

beforeAll(async () => {
  const { readFont } = await createFakeServiceAdapters();
  font = (await loadReportFonts(readFont)).metrics.regular;
});

const maxWidths = fc.integer({ min: 20, max: 500 });
const frenchTexts = fc.string({ unit: fc.constantFrom(...'Wfil éœç’€✓⌀1/2\n'), maxLength: 300, size: 'max' });
const unicodeTexts = fc.oneof(frenchTexts, fc.string({ unit: 'binary' }), fc.string({ unit: 'grapheme' }));

describe('wrapText', () => {
  it('breaks between words', () => {
    expect(wrapText('cracked concrete base', font, FONT_SIZE, 80)).toEqual(['cracked concrete', 'base']);
  });

  it.each([
    ['replaces an emoji sequence with one symbol', 'ok 👷🏽‍♀️', ['ok �']],
    ['replaces each character of a missing script', '电线杆 12', ['��� 12']],
    ['replaces a lone surrogate', 'a\ud83d', ['a�']],
    ['keeps Greek and Cyrillic', 'στύλος столб', ['στύλος столб']],
    ['keeps symbols, without their emoji selector', '✓✗→←⌀⚠\ufe0f', ['✓✗→←⌀⚠']],
    ['replaces a script that the symbol font has but the layout cannot shape', 'عم', ['��']],
    ['keeps an emoji tick and cross distinct', '✅❌', ['✔✘']],
    ['composes accents', 'te\u0302te', ['tête']],
    ['widens a narrow no-break space', 'cassé\u202f!', ['cassé\u00a0!']],
    ['removes invisible characters', '\u200epo\u00adle', ['pole']],
    ['treats control characters as spaces', 'a\tb\u001dc', ['a b c']],
    ['merges consecutive blank lines', 'a\r\n\r\n\r\nb', ['a', '', 'b']],
    ['returns no line for blank text', ' \n ', []],
  ])('%s', (_title, text, expectedLines) => {
    expect(wrapText(text, font, FONT_SIZE, 500)).toEqual(expectedLines);
  });

  it('never exceeds maxWidth', () => {
    fc.assert(
      fc.property(unicodeTexts, maxWidths, (text, maxWidth) => {
        for (const line of wrapText(text, font, FONT_SIZE, maxWidth)) {
          expect(font.measureWidth(line, FONT_SIZE)).toBeLessThanOrEqual(maxWidth + 1e-6);
        }
      }),
    );
  });

  it('keeps every printable character', () => {
    fc.assert(
      fc.property(frenchTexts, maxWidths, (text, maxWidth) => {
        expect(wrapText(text, font, FONT_SIZE, maxWidth).join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
      }),
    );
  });
});

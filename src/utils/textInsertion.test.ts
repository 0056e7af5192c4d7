import fc from 'fast-check';
import { insertAtCursor, insertFittingWords } from './textInsertion';

/** `|` marks the cursor. */
const parseMarkedText = (markedText) => ({ text: markedText.replace('|', ''), cursorIndex: markedText.indexOf('|') });

const removeSpaces = (text) => text.replaceAll(' ', '');

describe('insertAtCursor', () => {
  it.each([
    ['|', 'X|'],
    ['Pole|', 'Pole X|'],
    ['Pole |12', 'Pole X| 12'],
    ['|Pole', 'X| Pole'],
    ['Pole\n|', 'Pole\nX|'],
    ['Pole (|).', 'Pole (X|).'],
    ['sur l’|', 'sur l’X|'],
  ])('converts %j to %j', (input, expected) => {
    expect(insertAtCursor(parseMarkedText(input), 'X')).toEqual(parseMarkedText(expected));
  });
});

describe('insertFittingWords', () => {
  const inputArbitraries = [fc.string({ maxLength: 10 }), fc.string({ maxLength: 10 }), fc.lorem({ maxCount: 6 })];
  const insertBetween = (prefix, suffix, insertion) =>
    insertFittingWords({ text: prefix + suffix, cursorIndex: prefix.length }, insertion, 30);

  it('splits the insertion between words', () => {
    expect(insertFittingWords(parseMarkedText('Pole|'), 'leans to the road', 15)).toEqual({
      ...parseMarkedText('Pole leans to|'),
      overflowText: 'the road',
    });
  });

  it('never exceeds maxLength', () => {
    fc.assert(
      fc.property(
        ...inputArbitraries,
        (...inputs) => void expect(insertBetween(...inputs).text.length).toBeLessThanOrEqual(30),
      ),
    );
  });

  it('loses no character of the text or the insertion', () => {
    fc.assert(
      fc.property(...inputArbitraries, (prefix, suffix, insertion) => {
        const { text, cursorIndex, overflowText } = insertBetween(prefix, suffix, insertion);

        expect(removeSpaces(text.slice(0, cursorIndex) + overflowText + text.slice(cursorIndex))).toBe(
          removeSpaces(prefix + insertion + suffix),
        );
      }),
    );
  });
});

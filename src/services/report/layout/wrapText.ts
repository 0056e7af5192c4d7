import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { replaceEmojiMarks } from '@/utils/replaceEmojiMarks';
import type { ReportFont } from './reportFonts';

export const REPLACEMENT_CHARACTER = '\ufffd';

const LINE_BREAK_PATTERN = /\r\n|[\n\r\u2028\u2029]/;
/** Control characters, and every kind of breaking space. */
const WORD_SEPARATOR_PATTERN = /[^\u0021-\u007e\u00a0-\uffff]|[\u2000-\u200a\u205f\u3000]/;
/** Soft hyphen, zero-width and bidirectional controls, variation selectors and the byte order mark. */
const INVISIBLE_PATTERN = /[\ufe00-\ufe0f]|[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
/** Latin-1 words between single spaces, which both text fonts have and which need no cleaning. */
const PLAIN_TEXT_PATTERN = /^[!-~¡-¬®-ÿ]+(?: [!-~¡-¬®-ÿ]+)*$/;

/** Replaces each grapheme cluster that `font` cannot draw with one `REPLACEMENT_CHARACTER`. */
const replaceMissingGlyphs = (word: string, font: ReportFont): string =>
  [...splitGraphemes(word)]
    .map((grapheme) => grapheme.replace(INVISIBLE_PATTERN, ''))
    .map((grapheme) => ([...grapheme].every(font.hasGlyph) ? grapheme : REPLACEMENT_CHARACTER))
    .join('');

const wrapParagraph = (paragraph: string, font: ReportFont, size: number, maxWidth: number): string[] => {
  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;

  const appendSegment = (segment: string, separator: string): void => {
    const addition = line === '' ? segment : separator + segment;
    const additionWidth = font.measureWidth(addition, size);
    if (line === '' || lineWidth + additionWidth <= maxWidth) {
      line += addition;
      lineWidth += additionWidth;
    } else {
      lines.push(line);
      line = segment;
      lineWidth = font.measureWidth(segment, size);
    }
  };

  const words = paragraph
    .split(WORD_SEPARATOR_PATTERN)
    .map((word) => (PLAIN_TEXT_PATTERN.test(word) ? word : replaceMissingGlyphs(word, font)));
  for (const word of words.filter(Boolean)) {
    const segments = font.measureWidth(word, size) <= maxWidth ? [word] : [...word];
    segments.forEach((segment, index) => appendSegment(segment, index === 0 ? ' ' : ''));
  }
  return [...lines, line];
};

/**
 * Splits `text` into lines of at most `maxWidth` that `font` can draw. A wider word breaks between characters, and
 * consecutive blank lines become one.
 */
export const wrapText = (text: string, font: ReportFont, size: number, maxWidth: number): string[] => {
  if (text === '') return [];
  if (PLAIN_TEXT_PATTERN.test(text) && font.measureWidth(text, size) <= maxWidth) return [text];
  return (
    replaceEmojiMarks(text)
      .trim()
      .normalize('NFC')
      // French keyboards insert a narrow no-break space, which Roboto Slab lacks.
      .replace(/\u202f/g, '\u00a0')
      .split(LINE_BREAK_PATTERN)
      .flatMap((paragraph) => wrapParagraph(paragraph, font, size, maxWidth))
      .filter((line, index, lines) => line !== '' || Boolean(lines[index - 1]))
  );
};

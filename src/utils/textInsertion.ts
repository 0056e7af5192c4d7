export interface TextWithCursor {
  text: string;
  cursorIndex: number;
}

/** Inserts `insertion` at the cursor, with a space on each side where it would touch a word. The cursor follows it. */
export const insertAtCursor = ({ text, cursorIndex }: TextWithCursor, insertion: string): TextWithCursor => {
  const prefix = text.slice(0, cursorIndex);
  const suffix = text.slice(cursorIndex);
  const leadingSpace = /[^\s('’]$/.test(prefix) ? ' ' : '';
  const trailingSpace = /^[^\s.,)]/.test(suffix) ? ' ' : '';
  const textBeforeCursor = prefix + leadingSpace + insertion;
  return { text: textBeforeCursor + trailingSpace + suffix, cursorIndex: textBeforeCursor.length };
};

/** Inserts the leading words of `insertion` that fit within `maxLength`, and returns the others as `overflowText`. */
export const insertFittingWords = (
  target: TextWithCursor,
  insertion: string,
  maxLength: number,
): TextWithCursor & { overflowText: string } => {
  const words = insertion.split(' ');
  for (let wordCount = words.length; wordCount > 0; wordCount--) {
    const result = insertAtCursor(target, words.slice(0, wordCount).join(' '));
    if (result.text.length <= maxLength) return { ...result, overflowText: words.slice(wordCount).join(' ') };
  }
  return { ...target, overflowText: insertion };
};

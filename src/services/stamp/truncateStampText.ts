import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { findEnclosingReferenceIndex } from '@/utils/scanReference';

/**
 * Keeps at most `maxLength` grapheme clusters of `text`, and appends an ellipsis if any were removed.
 * A scan reference is kept whole or omitted, because a part of one would read as another code.
 */
export const truncateStampText = (text: string, maxLength: number): string => {
  const endIndex = [...splitGraphemes(text)].slice(0, maxLength).join('').length;
  if (endIndex === text.length) return text;
  return `${text.slice(0, findEnclosingReferenceIndex(text, endIndex) ?? endIndex)}…`;
};

import { splitGraphemes } from 'unicode-segmenter/grapheme';

const DEFAULT_MAX_LENGTH = 16;

/** Removes the middle of a long name, since the names of a mission's points usually differ at the end. */
export const abbreviatePointName = (name: string, maxLength = DEFAULT_MAX_LENGTH): string => {
  const graphemes = [...splitGraphemes(name)];
  if (graphemes.length <= maxLength) return name;

  const prefixLength = Math.floor(maxLength / 3);
  const suffixLength = maxLength - prefixLength - 1;
  return [...graphemes.slice(0, prefixLength), '…', ...graphemes.slice(-suffixLength)].join('');
};

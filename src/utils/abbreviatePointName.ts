import { splitGraphemes } from 'unicode-segmenter/grapheme';

const NAME_PREFIX_LENGTH = 5;
const NAME_SUFFIX_LENGTH = 10;

/** Removes the middle of a long name, since the names of a mission's points usually differ at the end. */
export const abbreviatePointName = (name: string): string => {
  const graphemes = [...splitGraphemes(name)];
  if (graphemes.length <= NAME_PREFIX_LENGTH + NAME_SUFFIX_LENGTH + 1) return name;
  return [...graphemes.slice(0, NAME_PREFIX_LENGTH), '…', ...graphemes.slice(-NAME_SUFFIX_LENGTH)].join('');
};

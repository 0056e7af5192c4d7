import { splitGraphemes } from 'unicode-segmenter/grapheme';

const LIGATURE_EXPANSIONS: Record<string, string> = { œ: 'oe', Œ: 'OE', æ: 'ae', Æ: 'AE', ß: 'ss' };

/** Removes accents and expands ligatures, preserving case. */
export const removeDiacritics = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[œŒæÆß]/g, (ligature) => LIGATURE_EXPANSIONS[ligature] ?? ligature);

export const collapseWhitespace = (text: string): string => text.replace(/\s+/g, ' ').trim();

// The first alternative captures the digit before a decimal separator.
const PUNCTUATION_PATTERN = /(\d)[.,](?=\d)|[-_.,;:!?'"()[\]/#‘’ʼ“”«»…–—·]/g;

/** Normalizes both indexed text and queries, so that matching ignores case, accents and punctuation. */
export const normalizeSearchText = (text: string): string =>
  collapseWhitespace(
    removeDiacritics(text.toLowerCase()).replace(PUNCTUATION_PATTERN, (_match, digit?: string) =>
      digit === undefined ? '' : `${digit}.`,
    ),
  );

// It needs two letters on each side, so a reference such as `P-002` stays one term.
const WORD_SEPARATOR_PATTERN = /([a-z]{2})[-,;/]+(?=[a-z]{2})/gi;

/**
 * Words joined by punctuation are separate terms, so that `Saint-Jean` matches "Saint Jean". A decimal number loses its
 * trailing zeros, so that `1,20` matches a stored 1.2.
 */
export const splitSearchTerms = (searchQuery: string): string[] =>
  normalizeSearchText(removeDiacritics(searchQuery).replace(WORD_SEPARATOR_PATTERN, '$1 '))
    .split(' ')
    .filter(Boolean)
    .map((term) => (/^\d+\.\d+$/.test(term) ? term.replace(/\.?0+$/, '') : term));

/** Keeps the first `maxLength` grapheme clusters of `text`, and appends an ellipsis if any were removed. */
export const truncateText = (text: string, maxLength: number): string => {
  const graphemes = [...splitGraphemes(text)];
  return graphemes.length <= maxLength ? text : `${graphemes.slice(0, maxLength).join('')}…`;
};

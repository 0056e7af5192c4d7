import { splitGraphemes } from 'unicode-segmenter/grapheme';

const LIGATURE_EXPANSIONS: Record<string, string> = { œ: 'oe', Œ: 'OE', æ: 'ae', Æ: 'AE', ß: 'ss' };

/** Removes accents and expands ligatures, preserving case. */
export const removeDiacritics = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[œŒæÆß]/g, (ligature) => LIGATURE_EXPANSIONS[ligature] ?? ligature);

export const collapseWhitespace = (text: string): string => text.replace(/\s+/g, ' ').trim();

/** Normalizes both indexed text and queries, so that matching ignores case, accents and apostrophe style. */
export const normalizeSearchText = (text: string): string =>
  collapseWhitespace(removeDiacritics(text.toLowerCase()).replace(/[‘’ʼ]/g, "'"));

export const splitSearchTerms = (searchQuery: string): string[] =>
  normalizeSearchText(searchQuery).split(' ').filter(Boolean);

/** Keeps the first `maxLength` grapheme clusters of `text`, and appends an ellipsis if any were removed. */
export const truncateText = (text: string, maxLength: number): string => {
  const graphemes = [...splitGraphemes(text)];
  return graphemes.length <= maxLength ? text : `${graphemes.slice(0, maxLength).join('')}…`;
};

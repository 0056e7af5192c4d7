import { formatDecimal } from '@/i18n/localizedFormats';

const FORMULA_PATTERN = /^\s*[=+\-@＝＋－＠]/;
const MONTH = '(jan|f[eé][bv]|ma[riy]|a[pv]r|ju[nil]|aug|ao[uû]|sep|oct|nov|d[eé]c)[a-z]{0,6}';

/** Text that French or English Excel converts to a number, a date, a time or a boolean. */
const CONVERTIBLE_PATTERNS = [
  /^[\d\s.,:/()%€$£-]+(e[+-]?\d+|\s[ap]m?)?$/i,
  new RegExp(`^(?=.*\\d)[\\d\\s./-]*${MONTH}[\\d\\s.,/-]*$`, 'i'),
  /^(true|false|vrai|faux)$/i,
];

// Excel shows longer numbers rounded or in scientific notation.
const MAX_EXACT_NUMBER_LENGTH = 11;

const isUnchangedAsNumber = (text: string): boolean => {
  const value = Number(text.replace(',', '.'));
  return text.length <= MAX_EXACT_NUMBER_LENGTH && Number.isFinite(value) && formatDecimal(value) === text;
};

/**
 * Prefixes a tab to text that a spreadsheet would evaluate or alter. Unlike an apostrophe, the tab is invisible in
 * the cell, and route import trims it.
 */
export const escapeSpreadsheetText = (text: string): string => {
  const isInterpreted = FORMULA_PATTERN.test(text) || CONVERTIBLE_PATTERNS.some((pattern) => pattern.test(text));
  return isInterpreted && !isUnchangedAsNumber(text) ? `\t${text}` : text;
};

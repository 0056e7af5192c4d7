import transliterate from 'any-ascii';
import { sanitizeFileName } from '@/utils/sanitizeFileName';
import { removeDiacritics } from '@/utils/text';

export const FILE_NAME_TOKENS = [
  'pointName',
  'photoIndex',
  'photoNumber',
  'photoStep',
  'stepNumber',
  'date',
  'time',
  'missionName',
  'orderReference',
  'templateName',
  'surveyorName',
  'scanReference',
] as const;

/** Stands for an imported column of the photo's point, or for a field of its survey. */
type DataToken = `${'column' | 'field'}:${string}`;

export type FileNameToken = (typeof FILE_NAME_TOKENS)[number] | DataToken;

export type FileNameValues = Partial<Record<FileNameToken, string>>;

type PatternError = { reason: 'unknownToken'; token: string } | { reason: 'unmatchedBrace' | 'noToken'; token?: never };

export const MAX_PATTERN_LENGTH = 150;

// These keep an extracted path within Windows' limit of 260 characters.
export const MAX_TOKEN_VALUE_LENGTH = 40;
const MAX_BASE_NAME_LENGTH = 120;

const TOKEN_PATTERN = /\{([^{}]*)\}/g;
const WINDOWS_DEVICE_NAME_PATTERN = /^(con|prn|aux|nul|com\d|lpt\d)$/i;

export const FALLBACK_NAME = 'photo';

const isFileNameToken = (name: string): name is FileNameToken =>
  /^(column|field):./.test(name) || FILE_NAME_TOKENS.some((token) => token === name);

/** Like `sanitizeFileName`, but spells the letters and digits of any script in ASCII. */
export const transliterateFileName = (text: string, maxLength: number): string => {
  const composedText = removeDiacritics(text).normalize('NFC');
  return sanitizeFileName(composedText.replace(/(?!\w)[\p{L}\p{M}\p{Nd}]/gu, transliterate), maxLength);
};

/** `availableTokens` are those that can have a value, which excludes a column or a field that does not exist. */
export const findPatternError = (pattern: string, availableTokens: readonly string[]): PatternError | null => {
  const matches = [...pattern.matchAll(TOKEN_PATTERN)];
  const unknownMatch = matches.find(([, name = '']) => !availableTokens.includes(name));
  if (unknownMatch) return { reason: 'unknownToken', token: unknownMatch[0] };
  if (/[{}]/.test(pattern.replace(TOKEN_PATTERN, ''))) return { reason: 'unmatchedBrace' };
  return matches.length === 0 ? { reason: 'noToken' } : null;
};

/** Returns a non-empty ASCII name without extension that is valid on Windows. */
export const formatBaseName = (
  pattern: string,
  values: FileNameValues,
  sanitizeText = transliterateFileName,
): string => {
  const expandedPattern = pattern.replace(TOKEN_PATTERN, (_match, name: string) =>
    isFileNameToken(name) ? sanitizeText(values[name] ?? '', MAX_TOKEN_VALUE_LENGTH) : '',
  );
  const baseName = sanitizeText(expandedPattern, MAX_BASE_NAME_LENGTH) || FALLBACK_NAME;
  return WINDOWS_DEVICE_NAME_PATTERN.test(baseName) ? `${baseName}_${FALLBACK_NAME}` : baseName;
};

export const hasPatternToken = (pattern: string, token: FileNameToken): boolean => pattern.includes(`{${token}}`);

/** Removes `token` and its separator from `pattern`, or appends them if `token` is absent. */
export const togglePatternToken = (pattern: string, token: FileNameToken): string => {
  if (!hasPatternToken(pattern, token)) return `${pattern}${/[^-_]$/.test(pattern) ? '_' : ''}{${token}}`;
  return pattern.replace(/[-_]?\{([^{}]*)\}/g, (match, name) => (name === token ? '' : match)).replace(/^[-_]/, '');
};

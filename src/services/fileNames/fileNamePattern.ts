import { sanitizeFileName } from '@/utils/sanitizeFileName';

export const FILE_NAME_TOKENS = [
  'pointName',
  'photoIndex',
  'photoStep',
  'date',
  'time',
  'missionName',
  'templateName',
  'scanReference',
] as const;

type FileNameToken = (typeof FILE_NAME_TOKENS)[number];

export type FileNameValues = Record<FileNameToken, string>;

type PatternError = { reason: 'unknownToken'; token: string } | { reason: 'unmatchedBrace' | 'noToken'; token?: never };

export const MAX_PATTERN_LENGTH = 150;

// These keep an extracted path within Windows' limit of 260 characters.
export const MAX_TOKEN_VALUE_LENGTH = 40;
const MAX_BASE_NAME_LENGTH = 120;

const TOKEN_PATTERN = /\{([^{}]*)\}/g;
const WINDOWS_DEVICE_NAME_PATTERN = /^(con|prn|aux|nul|com\d|lpt\d)$/i;

export const FALLBACK_NAME = 'photo';

const isFileNameToken = (name: string): name is FileNameToken => FILE_NAME_TOKENS.some((token) => token === name);

export const findPatternError = (pattern: string): PatternError | null => {
  const matches = [...pattern.matchAll(TOKEN_PATTERN)];
  const unknownMatch = matches.find(([, name = '']) => !isFileNameToken(name));
  if (unknownMatch) return { reason: 'unknownToken', token: unknownMatch[0] };
  if (/[{}]/.test(pattern.replace(TOKEN_PATTERN, ''))) return { reason: 'unmatchedBrace' };
  return matches.length === 0 ? { reason: 'noToken' } : null;
};

/** Returns a non-empty ASCII name without extension that is valid on Windows. */
export const formatBaseName = (pattern: string, values: FileNameValues): string => {
  const expandedPattern = pattern.replace(TOKEN_PATTERN, (_match, name: string) =>
    isFileNameToken(name) ? sanitizeFileName(values[name], MAX_TOKEN_VALUE_LENGTH) : '',
  );
  const baseName = sanitizeFileName(expandedPattern, MAX_BASE_NAME_LENGTH) || FALLBACK_NAME;
  return WINDOWS_DEVICE_NAME_PATTERN.test(baseName) ? `${baseName}_${FALLBACK_NAME}` : baseName;
};

export const hasPatternToken = (pattern: string, token: FileNameToken): boolean => pattern.includes(`{${token}}`);

/** Removes `token` and its separator from `pattern`, or appends them if `token` is absent. */
export const togglePatternToken = (pattern: string, token: FileNameToken): string => {
  if (!hasPatternToken(pattern, token)) return `${pattern}${/[^-_]$/.test(pattern) ? '_' : ''}{${token}}`;
  return pattern.replace(new RegExp(`[-_]?\\{${token}\\}`, 'g'), '').replace(/^[-_]/, '');
};

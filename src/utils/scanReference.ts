// A value may itself contain a pair of square brackets.
const REFERENCE_PATTERN = /\[REF:((?:(?!\[REF:)(?:\[[^[\]]*\]|[^\]]))*)\]/g;

/** Replaces line breaks and control characters, such as the field separators of a GS1 code, with spaces. */
export const normalizeScanPayload = (payload: string): string => payload.replace(/[\u0000-\u001f\u007f]+/g, ' ').trim();

export const formatScanReference = (value: string): string => `[REF:${value}]`;

export const extractScanReferences = (note: string): string[] =>
  [...note.matchAll(REFERENCE_PATTERN)].map(([, value = '']) => value);

// A value may itself contain a pair of square brackets.
const REFERENCE_PATTERN = /\[REF:((?:(?!\[REF:)(?:\[[^[\]]*\]|[^\]]))*)\]/g;

/** Replaces line breaks and control characters, such as the field separators of a GS1 code, with spaces. */
export const normalizeScanPayload = (payload: string): string => payload.replace(/[\u0000-\u001f\u007f]+/g, ' ').trim();

export const formatScanReference = (value: string): string => `[REF:${value}]`;

export const extractScanReferences = (note: string): string[] =>
  [...note.matchAll(REFERENCE_PATTERN)].map(([, value = '']) => value);

export const replaceScanReferences = (note: string, replaceReference: (reference: string) => string): string =>
  note.replace(REFERENCE_PATTERN, replaceReference);

/** Returns the start index of the reference that splitting `note` at `splitIndex` would cut, if there is one. */
export const findEnclosingReferenceIndex = (note: string, splitIndex: number): number | undefined =>
  [...note.matchAll(REFERENCE_PATTERN)].find(
    (match) => match.index < splitIndex && splitIndex < match.index + match[0].length,
  )?.index;

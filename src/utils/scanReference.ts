export const formatScanReference = (value: string): string => `[REF:${value}]`;

export const extractScanReferences = (note: string): string[] =>
  [...note.matchAll(/\[REF:([^\]]*)\]/g)].map(([, value = '']) => value);

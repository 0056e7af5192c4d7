/** Patterns over the first bytes of a file, read as Latin-1. */
const SIGNATURES = {
  mbtiles: /^SQLite format 3/,
  pmtiles: /^PMTiles/,
  zip: /^PK/,
  gzip: /^\x1f\x8b/,
  png: /^\x89PNG/,
  jpeg: /^\xff\xd8\xff/,
  webp: /^RIFF[^]{4}WEBP/,
  // The protobuf key of a vector tile's first layer.
  mvt: /^\x1a/,
};

const MAX_SIGNATURE_LENGTH = 16;

type FileFormat = keyof typeof SIGNATURES;

export const detectFormat = (bytes: Uint8Array): FileFormat | null => {
  const prefix = String.fromCharCode(...bytes.subarray(0, MAX_SIGNATURE_LENGTH));
  return (Object.keys(SIGNATURES) as FileFormat[]).find((format) => SIGNATURES[format].test(prefix)) ?? null;
};

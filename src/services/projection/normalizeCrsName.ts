export const WGS_84_CRS = 'EPSG:4326';

/** EPSG codes whose datum is within about a metre of a supported system's: [first, last, equivalent of first]. */
const EQUIVALENT_CODE_RANGES = [
  [4171, 4171, 4326], // RGF93
  [4258, 4258, 4326], // ETRS89
  [4979, 4979, 4326], // WGS 84 with heights
  [5698, 5698, 2154], // Lambert-93 with NGF-IGN69 heights
  [9793, 9793, 2154], // RGF93 v2
  [9794, 9794, 2154], // RGF93 v2b
  [9822, 9830, 3942], // RGF93 v2 conic zones
  [9842, 9850, 3942], // RGF93 v2b conic zones
  [25828, 25837, 32628], // ETRS89 UTM zones
  [2972, 2972, 32622], // French Guiana
  [2975, 2975, 32740], // Réunion
  [4467, 4467, 32621], // Saint Pierre and Miquelon
  [4471, 4471, 32738], // Mayotte
  [5490, 5490, 32620], // Guadeloupe and Martinique
] as const;

/** Converts a code, URN or URL to the form `EPSG:2154`. Returns any other `crsName` unchanged. */
export const normalizeCrsName = (crsName: string): string => {
  if (/(^WGS ?84|CRS:?84h?)$/i.test(crsName.trim())) return WGS_84_CRS;
  const codeText = /EPSG\W{1,2}(?:[\d.]{1,10}\W)?(\d{4,6})$/i.exec(crsName.trim())?.[1];
  if (!codeText) return crsName;
  const code = Number(codeText);
  for (const [firstCode, lastCode, equivalentCode] of EQUIVALENT_CODE_RANGES) {
    if (code >= firstCode && code <= lastCode) return `EPSG:${equivalentCode + code - firstCode}`;
  }
  return `EPSG:${code}`;
};

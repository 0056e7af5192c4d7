export const WGS_84_CRS = 'EPSG:4326';

/** EPSG codes whose datum is within about two metres of a supported system's: [first, last, equivalent of first]. */
const EQUIVALENT_CODE_RANGES = [
  [4171, 4171, 4326], // RGF93
  [4258, 4258, 4326], // ETRS89
  [4979, 4979, 4326], // WGS 84 with heights
  [9777, 9777, 4326], // RGF93 v2
  [9782, 9782, 4326], // RGF93 v2b
  [4269, 4269, 4326], // NAD83
  [4152, 4152, 4326], // NAD83(HARN)
  [4617, 4617, 4326], // NAD83(CSRS)
  [4759, 4759, 4326], // NAD83(NSRS2007)
  [6318, 6318, 4326], // NAD83(2011)
  [4283, 4283, 4326], // GDA94
  [7843, 7843, 4326], // GDA2020 with heights
  [7844, 7844, 4326], // GDA2020
  [4167, 4167, 4326], // NZGD2000
  [4674, 4674, 4326], // SIRGAS 2000
  [3785, 3785, 3857], // Former codes of Web Mercator
  [102100, 102100, 3857],
  [102113, 102113, 3857],
  [900913, 900913, 3857],
  [102110, 102110, 2154], // Esri's former code of Lambert-93
  [27581, 27584, 27571], // Former codes of the NTF Lambert zones
  [27591, 27594, 27561],
  [102581, 102584, 27571],
  [6190, 6190, 31370], // Lambert 72 with Ostend heights
  [7405, 7405, 27700], // British National Grid with ODN heights
  [26901, 26923, 32601], // NAD83 UTM zones
  [6330, 6348, 32601], // NAD83(2011) UTM zones
  [28348, 28358, 32748], // GDA94 MGA zones
  [7846, 7859, 32746], // GDA2020 MGA zones
  [31971, 31976, 32617], // SIRGAS 2000 UTM zones
  [31977, 31985, 32717],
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
  if (/(^WGS ?84|CRS:?8[34]h?)$/i.test(crsName.trim())) return WGS_84_CRS;
  if (/IGNF\W+(LAMB93|RGF93LAMB93)$/i.test(crsName.trim())) return 'EPSG:2154';
  const codeText = /(?:EPSG|ESRI)\W{1,2}(?:[\d.]{1,10}\W)?(\d{4,6})$/i.exec(crsName.trim())?.[1];
  if (!codeText) return crsName;
  const code = Number(codeText);
  for (const [firstCode, lastCode, equivalentCode] of EQUIVALENT_CODE_RANGES) {
    if (code >= firstCode && code <= lastCode) return `EPSG:${equivalentCode + code - firstCode}`;
  }
  return `EPSG:${code}`;
};

const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

// `identifier` is the iOS type. iOS defines those without `parent`, and the app declares the others.
const DOCUMENT_TYPES = [
  {
    identifier: 'public.comma-separated-values-text',
    mimeTypes: ['text/csv', 'text/comma-separated-values', 'application/csv'],
  },
  { identifier: 'public.tab-separated-values-text', mimeTypes: ['text/tab-separated-values'] },
  { identifier: 'public.plain-text', mimeTypes: ['text/plain'] },
  { identifier: 'public.json', mimeTypes: ['application/json'] },
  { identifier: 'public.xml', mimeTypes: ['application/xml', 'text/xml'] },
  { identifier: 'public.zip-archive', mimeTypes: ['application/zip', 'application/x-zip-compressed'] },
  { identifier: 'com.microsoft.excel.xls', mimeTypes: ['application/vnd.ms-excel'] },
  {
    identifier: 'org.openxmlformats.spreadsheetml.sheet',
    mimeTypes: ['application/vnd.openxmlformats-officedocument.spreadsheetml.sheet'],
  },
  {
    identifier: 'org.openxmlformats.spreadsheetml.sheet.macroenabled',
    mimeTypes: ['application/vnd.ms-excel.sheet.macroenabled.12'],
  },
  {
    identifier: 'org.oasis-open.opendocument.spreadsheet',
    parent: 'public.data',
    extension: 'ods',
    mimeTypes: ['application/vnd.oasis.opendocument.spreadsheet'],
  },
  {
    identifier: 'com.topografix.gpx',
    parent: 'public.xml',
    extension: 'gpx',
    mimeTypes: ['application/gpx+xml', 'application/gpx'],
  },
  {
    identifier: 'com.google.earth.kml',
    parent: 'public.xml',
    extension: 'kml',
    mimeTypes: ['application/vnd.google-earth.kml+xml'],
  },
  {
    identifier: 'com.google.earth.kmz',
    parent: 'public.data',
    extension: 'kmz',
    mimeTypes: ['application/vnd.google-earth.kmz'],
  },
  {
    identifier: 'public.geojson',
    parent: 'public.json',
    extension: 'geojson',
    mimeTypes: ['application/geo+json', 'application/vnd.geo+json'],
  },
  {
    identifier: 'org.ogc.geopackage',
    parent: 'public.data',
    extension: 'gpkg',
    mimeTypes: ['application/geopackage+sqlite3'],
  },
  // Mail labels most GIS formats as generic data, and another iOS app can own their extensions under other identifiers.
  { identifier: 'public.data', mimeTypes: ['application/octet-stream'] },
];

const VIEW_INTENT_FILTER = {
  action: 'VIEW',
  category: ['DEFAULT'],
  data: DOCUMENT_TYPES.flatMap(({ mimeTypes }) => mimeTypes).map((mimeType) => ({ scheme: 'content', mimeType })),
};

const DOCUMENT_PLIST_ENTRIES = {
  // iOS then hands over a copy, so the app never holds the user's own file.
  LSSupportsOpeningDocumentsInPlace: false,
  CFBundleDocumentTypes: [
    {
      CFBundleTypeName: 'Point list or template',
      CFBundleTypeRole: 'Viewer',
      LSHandlerRank: 'Alternate',
      LSItemContentTypes: DOCUMENT_TYPES.map(({ identifier }) => identifier),
    },
  ],
  UTImportedTypeDeclarations: DOCUMENT_TYPES.filter(({ parent }) => parent).map(
    ({ identifier, parent, extension, mimeTypes }) => ({
      UTTypeIdentifier: identifier,
      UTTypeConformsTo: [parent],
      UTTypeTagSpecification: { 'public.filename-extension': [extension], 'public.mime-type': mimeTypes },
    }),
  ),
};

/**
 * Adds the filter after the other plugins have run. With `android.intentFilters`, expo-dev-client adds its scheme to
 * this filter instead of creating its own, and its links no longer open the app.
 */
const withViewIntentFilter = (config) =>
  withAndroidManifest(config, (manifestConfig) => ({
    ...manifestConfig,
    modResults: AndroidConfig.IntentFilters.setAndroidIntentFilters(
      { android: { intentFilters: [VIEW_INTENT_FILTER] } },
      manifestConfig.modResults,
    ),
  }));

/** Lists the app under "Open with" for point lists and template files. */
module.exports = (config) =>
  withViewIntentFilter({
    ...config,
    ios: { ...config.ios, infoPlist: { ...config.ios.infoPlist, ...DOCUMENT_PLIST_ENTRIES } },
  });

import type { ExpoConfig } from 'expo/config';
import englishPrompts from './src/i18n/en/permissionPrompts.json';

const APPLICATION_ID = 'app.jalon.field';
const NAVY = '#023047';
const LOGO_PATH = './src/assets/images/logo.png';

const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_API_KEY;

const config: ExpoConfig = {
  name: 'Jalon',
  slug: 'jalon',
  version: '2.0.0',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  backgroundColor: NAVY,
  icon: './src/assets/images/icon.png',
  locales: { en: './src/i18n/en/permissionPrompts.json', fr: './src/i18n/fr/permissionPrompts.json' },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '2',
    config: { usesNonExemptEncryption: false },
    infoPlist: { ...englishPrompts.ios, CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 2,
    adaptiveIcon: { foregroundImage: LOGO_PATH, backgroundColor: NAVY },
    allowBackup: false,
    permissions: ['android.permission.HIGH_SAMPLING_RATE_SENSORS'],
    blockedPermissions: [
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    '@maplibre/maplibre-react-native',
    ['expo-audio', { enableBackgroundPlayback: false }],
    // Built with the iOS 27 SDK, an app without the scene life cycle asserts at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    'expo-camera',
    ['expo-localization', { supportedLocales: ['en', 'fr'], supportsRTL: false }],
    ['expo-location', { locationAlwaysAndWhenInUsePermission: false, locationAlwaysPermission: false }],
    'expo-speech-recognition',
    ['expo-splash-screen', { image: LOGO_PATH, imageWidth: 280, backgroundColor: NAVY }],
    ['react-native-maps', { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
    './plugins/withDocumentTypes.js',
    './plugins/withoutAndroidDataTransfer.js',
    './plugins/withoutMlKitTelemetry.js',
  ],
  extra: {
    hasGoogleMapsKey: { android: Boolean(androidGoogleMapsApiKey), ios: Boolean(iosGoogleMapsApiKey) },
  },
};

export default config;

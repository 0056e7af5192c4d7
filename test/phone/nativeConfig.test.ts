import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { DOMParser } from '@xmldom/xmldom';
import { Platform } from 'react-native';
import englishPrompts from '@/i18n/en/permissionPrompts.json';
import frenchPrompts from '@/i18n/fr/permissionPrompts.json';
import { dependencies } from '../../package.json';

const EXPO_ARGUMENTS = ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'];

// Introspection runs the config plugins in memory, with the results that prebuild would write.
const { modResults, autolinkedModules } = JSON.parse(
  execFileSync(process.execPath, EXPO_ARGUMENTS, { env: { ...process.env, EXPO_OFFLINE: '1' }, encoding: 'utf8' }),
)._internal;

const readXmlElements = (path, tagName) =>
  Array.from(new DOMParser().parseFromString(readFileSync(path, 'utf8'), 'text/xml').getElementsByTagName(tagName));

const listLibraryPermissions = () =>
  [...Object.keys(dependencies), ...autolinkedModules]
    .map((packageName) => `node_modules/${packageName}/android/src/main/AndroidManifest.xml`)
    .filter((path) => existsSync(path))
    .flatMap((path) => readXmlElements(path, 'uses-permission'))
    .map((element) => element.getAttribute('android:name'));

const listNodeNames = (nodes) => nodes.map((node) => node.$['android:name']);

const listRemovedNodeNames = (nodes) => listNodeNames(nodes.filter((node) => node.$['tools:node'] === 'remove'));

const describeAndroidManifest = () => {
  const { manifest } = modResults.android.manifest;
  const [application] = manifest.application;

  it('requests exactly these permissions after the library manifests are merged', () => {
    const declaredNames = new Set([...listNodeNames(manifest['uses-permission']), ...listLibraryPermissions()]);
    listRemovedNodeNames(manifest['uses-permission']).forEach((name) => declaredNames.delete(name));

    expect([...declaredNames].sort()).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.CAMERA',
      'android.permission.HIGH_SAMPLING_RATE_SENSORS',
      'android.permission.INTERNET',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.RECORD_AUDIO',
      'android.permission.VIBRATE',
    ]);
  });

  it.each(['text/csv', 'application/json', 'application/zip', 'application/octet-stream'])(
    'opens %s documents',
    (mimeType) => {
      const viewFilter = application.activity[0]['intent-filter'].find(({ data = [] }) =>
        data.some(({ $ }) => $['android:scheme'] === 'content' && $['android:mimeType'] === mimeType),
      );

      expect(listNodeNames(viewFilter.action)).toEqual(['android.intent.action.VIEW']);
    },
  );

  it('keeps the link of the development client in a filter without MIME types', () => {
    expect(application.activity[0]['intent-filter'].map(({ data }) => data)).toContainEqual([
      { $: { 'android:scheme': 'exp+jalon' } },
    ]);
  });

  it('links the module that names a document', () => {
    expect(autolinkedModules).toContain('document-name');
  });

  it('disables the system backup', () => {
    expect(application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  it.each(['cloud-backup', 'device-transfer'])('excludes every storage domain from %s', (tagName) => {
    const [rules] = readXmlElements('plugins/data_extraction_rules.xml', tagName);
    const domains = Array.from(rules.getElementsByTagName('exclude'), (rule) => rule.getAttribute('domain'));

    expect(domains).toEqual(['root', 'file', 'database', 'sharedpref', 'external']);
  });

  it('removes the transport backend of ML Kit', () => {
    expect(listRemovedNodeNames(application.service)).toEqual([
      'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
    ]);
  });
};

const describeIosProject = () => {
  const { infoPlist, entitlements } = modResults.ios;

  it('has exactly these usage strings', () => {
    const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(usageKeys.sort()).toEqual([
      'NSCameraUsageDescription',
      // expo-dev-client adds this key, and a build phase that removes it from a release build.
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMicrophoneUsageDescription',
      'NSMotionUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
      'NSSpeechRecognitionUsageDescription',
    ]);
  });

  it('keeps the prompts of the app instead of the defaults of the plugins', () => {
    expect(infoPlist).toMatchObject(englishPrompts.ios);
  });

  it('translates every prompt into French', () => {
    expect(Object.keys(frenchPrompts.ios)).toEqual(Object.keys(englishPrompts.ios));
  });

  it('declares the scene delegate that the iOS 27 SDK requires', () => {
    expect(infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
      UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
    });
  });

  it('opens a copy of a list or a template', () => {
    expect(infoPlist).toMatchObject({
      LSSupportsOpeningDocumentsInPlace: false,
      CFBundleDocumentTypes: [{ LSItemContentTypes: expect.arrayContaining(['public.json', 'org.ogc.geopackage']) }],
    });
  });

  it('has no background mode', () => {
    expect(infoPlist.UIBackgroundModes).toBeUndefined();
  });

  it('has no iCloud or other entitlement', () => {
    expect(entitlements).toEqual({});
  });

  it.each(['backup-exclusion', 'camera-interruptions', 'recording-haptics'])(
    'links the local module %s',
    (moduleName) => {
      expect(autolinkedModules).toContain(moduleName);
    },
  );
};

it('links the module that flushes files', () => {
  expect(autolinkedModules).toContain('file-sync');
});

describe('native configuration', Platform.select({ android: describeAndroidManifest, ios: describeIosProject }));

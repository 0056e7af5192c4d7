import { createHash, randomFillSync } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { useEffect, useImperativeHandle } from 'react';
import { NativeModules, Platform } from 'react-native';
import { createFakeExpoSqlite } from './createFakeExpoSqlite';
import { createFakeNativeEmitter } from './createFakeNativeEmitter';
import { installFakeMapLibreModules } from './installFakeMapLibreModules';
import { mockDirectoryMove } from './mockDirectoryMove';

const STAMP_FONT_PATH = 'node_modules/@expo-google-fonts/roboto-condensed/500Medium/RobotoCondensed_500Medium.ttf';
const GRANTED = { status: 'granted', granted: true, canAskAgain: true, expires: 'never' };

const writeCacheFile = (path, bytes) => {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
  return file.uri;
};

const createLocationModule = (coords) => {
  const emitter = createFakeNativeEmitter();
  return {
    ...emitter,
    getForegroundPermissionsAsync: async () => ({
      ...GRANTED,
      [Platform.OS]: { accuracy: Platform.select({ android: 'fine', ios: 'full' }) },
    }),
    hasServicesEnabledAsync: async () => true,
    watchPositionImplAsync: async (watchId) =>
      emitter.emit('Expo.locationChanged', { watchId, location: { coords, timestamp: Date.now() } }),
    removeWatchAsync: async () => {},
  };
};

const createCameraView = (pictureBytes) =>
  function NativeCameraView({ ref, onCameraReady }) {
    useImperativeHandle(ref, () => ({
      takePicture: async () => ({ uri: writeCacheFile('Camera/picture.jpg', pictureBytes) }),
    }));
    useEffect(() => void onCameraReady(), [onCameraReady]);
    return null;
  };

// `expo` has already loaded the native module of expo-asset, so its only caller is replaced instead.
const mockAssetDownload = () =>
  jest.spyOn(Asset.prototype, 'downloadAsync').mockImplementation(async function () {
    // jest-expo gives every font the same module id.
    const path = this.type === 'bin' ? this.uri : STAMP_FONT_PATH;
    const localUri = writeCacheFile(`asset.${this.type}`, readFileSync(path));
    return Object.assign(this, { downloaded: true, localUri });
  });

/**
 * Adds the native modules that jest-expo lacks or leaves empty, so that the libraries' own JavaScript runs on them.
 * Call it before loading an adapter. Returns the options that reach the native share sheet.
 */
export const installFakeNativeModules = ({ connection, coords, pictureBytes }) => {
  const expoModules = {
    CameraInterruptions: createFakeNativeEmitter(),
    ExpoAudio: { AudioPlayer: class {}, AudioRecorder: class {}, getRecordingPermissionsAsync: async () => GRANTED },
    ExpoCamera: { getCameraPermissionsAsync: async () => GRANTED },
    ExpoCrypto: { digest: (algorithm, output, bytes) => output.set(createHash(algorithm).update(bytes).digest()) },
    ExpoLightSensor: {},
    ExpoLocation: createLocationModule(coords),
    ExpoSpeechRecognition: {
      supportsOnDeviceRecognition: () => false,
      getSupportedLocales: async () => ({ locales: [], installedLocales: [] }),
    },
    ExpoSQLite: createFakeExpoSqlite(() => connection),
    FileSync: { syncPaths: async () => {} },
  };
  const expoViews = { ExpoCamera: createCameraView(pictureBytes) };

  const expoCore = jest.requireMock('expo-modules-core');
  const { requireNativeModule, requireNativeViewManager } = expoCore;
  expoCore.requireNativeModule = (name) => expoModules[name] ?? requireNativeModule(name);
  expoCore.requireNativeViewManager = (name) => expoViews[name] ?? requireNativeViewManager(name);
  // react-native-get-random-values reads this module from the global object.
  globalThis.expo.modules.ExpoCrypto = { getRandomValues: randomFillSync };
  mockAssetDownload();
  mockDirectoryMove();
  installFakeMapLibreModules();

  const shareOptions = [];
  Object.assign(NativeModules, {
    RNCAsyncStorage: { multiGet: (_keys, callback) => callback(null, []), multiSet: (_pairs, callback) => callback() },
    RNCDatePicker: {},
    RNCMaterialDatePicker: {},
    RNCMaterialTimePicker: {},
    RNCTimePicker: {},
    RNMapsAirModule: {},
    RNShare: {
      getConstants: () => ({}),
      isBase64File: async () => false,
      open: async (options) => {
        shareOptions.push(options);
        return { success: true };
      },
    },
  });
  return { shareOptions };
};

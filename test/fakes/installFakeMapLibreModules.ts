import { NativeModules } from 'react-native';

const UNUSED_MODULE_NAMES = [
  'GeoJSONSource',
  'Images',
  'Location',
  'MapView',
  'Network',
  'Offline',
  'StaticMap',
  'TransformRequest',
  'VectorSource',
];

/** Adds and returns the native modules that MapLibre requires when it loads. */
export const installFakeMapLibreModules = () => {
  const modules = {
    ...Object.fromEntries(UNUSED_MODULE_NAMES.map((name) => [`MLRN${name}Module`, {}])),
    MLRNCameraModule: { setStop: jest.fn() },
    MLRNLogModule: { onLog: jest.fn(() => ({ remove: () => {} })) },
  };
  Object.assign(NativeModules, modules);
  return modules;
};

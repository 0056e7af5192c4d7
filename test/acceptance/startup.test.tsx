import { screen } from '@testing-library/react-native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import initSqlJs from 'sql.js';
import { installFakeNativeModules } from '@test/fakes/installFakeNativeModules';
import { mountEntryPoint } from '@test/support/mountEntryPoint';
import { deferredScreens } from '@/app/navigation/deferredScreens';

jest.mock('expo/devtools', () => ({ getDevToolsPluginClientAsync: () => new Promise(() => {}) }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

const COORDS = { latitude: 45.777222, longitude: 3.087025, altitude: 447.1, accuracy: 5, altitudeAccuracy: 3 };

const DEFERRED_DIRECTORIES = [
  'src/components/map',
  'src/services/backup',
  'src/services/backupIndex',
  'src/services/export',
  'src/services/map',
  'src/services/mapFiles',
  'src/services/mapStyle',
  'src/services/projection',
  'src/services/report',
  'src/services/restore',
  'src/services/routeImport',
  'node_modules/@cantoo/fontkit',
  'node_modules/@cantoo/pdf-lib',
  'node_modules/@maplibre',
  'node_modules/fflate',
  'node_modules/papaparse',
  'node_modules/pmtiles',
  'node_modules/proj4',
  'node_modules/react-native-maps',
  'node_modules/saxes',
];

const listLoadedModulePaths = () => Object.keys(require.cache).map((path) => path.replaceAll('\\', '/'));

const filterByDirectory = (modulePaths, directory) => modulePaths.filter((path) => path.includes(`/${directory}/`));

describe('modules loaded by index.ts', () => {
  let firstFramePaths;
  let finalPaths;

  beforeAll(async () => {
    installFakeNativeModules({ connection: new (await initSqlJs()).Database(), coords: COORDS });
    // The app hides the splash screen once it has committed its first frame.
    hideSplashScreen.mockImplementation(() => (firstFramePaths = listLoadedModulePaths()));
    mountEntryPoint();

    await screen.findByText('Good ±5 m', {}, { timeout: 60_000 });
    for (const loadScreen of Object.values(deferredScreens)) loadScreen();
    const { DeviceMapView } = jest.requireActual('@/adapters/DeviceMapView');
    for (const type of ['online', 'offline']) DeviceMapView({ base: { type } });
    finalPaths = listLoadedModulePaths();
    screen.unmount();
  });

  it.each(DEFERRED_DIRECTORIES)('include nothing from %s at the first frame', (directory) => {
    expect(filterByDirectory(firstFramePaths, directory)).toEqual([]);
  });

  // Without this, the check above would pass for a directory that has been renamed.
  it.each(DEFERRED_DIRECTORIES)('include %s after the first fix and the deferred screens', (directory) => {
    expect(filterByDirectory(finalPaths, directory)).not.toEqual([]);
  });
});

import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs from 'sql.js';
import { createMemoryFileStorage } from '@dev/adapters/createMemoryFileStorage';
import { createMemoryMapFileAccess } from '@dev/adapters/map/createMemoryMapFileAccess';
import { openSqlJsDatabase, runSqlJsTransaction } from '@dev/adapters/openSqlJsDatabase';
import { openMemoryDatabaseFile } from '@dev/adapters/openMemoryDatabaseFile';
import { runWorkletDirectly } from '@dev/adapters/runWorkletDirectly';
import { createEmitter } from '@/utils/createEmitter';
import { createFakeAudio } from './createFakeAudio';
import { createFakeCompassSensors } from './createFakeCompassSensors';
import { createFakeDictation } from './createFakeDictation';
import { createFakeExternalStorage } from './createFakeExternalStorage';
import { createFakeLocation } from './createFakeLocation';
import { createFakePermission } from './createFakePermission';

const FONT_PATHS = {
  stamp: '@expo-google-fonts/roboto-condensed/500Medium/RobotoCondensed_500Medium.ttf',
  regular: '@expo-google-fonts/roboto-slab/400Regular/RobotoSlab_400Regular.ttf',
  medium: '@expo-google-fonts/roboto-slab/500Medium/RobotoSlab_500Medium.ttf',
  bold: '@expo-google-fonts/roboto-slab/700Bold/RobotoSlab_700Bold.ttf',
  symbols: 'dejavu-fonts-ttf/ttf/DejaVuSansCondensed.ttf',
};

/** The adapters of one simulated phone, with real SQLite. They also run in plain Node, for the benchmarks. */
export const createFakeServiceAdapters = async (databaseBytes?: Uint8Array) => {
  const sqlJs = await initSqlJs();
  let connection = new sqlJs.Database(databaseBytes);
  let database = drizzle(connection);
  const preferenceValues = new Map();
  // Tests set `freeBytes`, `pickedFile` and `shareOutcome` (an array for several files), and read the rest.
  const system = {
    freeBytes: 50e9,
    pickedFile: null,
    incomingFiles: createEmitter(),
    shareOutcome: 'shared',
    shareRequests: [],
    openedSettingsPages: [],
    navigationDestinations: [],
    backHandlers: new Set(),
  };
  const fileStorage = { ...createMemoryFileStorage(), getFreeBytes: async () => system.freeBytes };

  return {
    system,
    connection,
    database,
    openDatabase: () => database,
    runTransactionAsync: (statements) => runSqlJsTransaction(database, connection, statements),
    // A test passes the damaged file as `databaseBytes`.
    moveDatabase: async (targetPath) => {
      fileStorage.writeFile(targetPath, databaseBytes);
      connection = new sqlJs.Database();
      database = drizzle(connection);
    },
    openTemporaryDatabase: async (bytes) => openSqlJsDatabase(sqlJs, bytes),
    openDatabaseFile: (path) => openMemoryDatabaseFile(sqlJs, fileStorage, path),
    fileStorage,
    externalStorage: createFakeExternalStorage(fileStorage),
    mapFileAccess: createMemoryMapFileAccess(
      fileStorage,
      async () => system.pickedFile,
      async () => new Uint8Array(readFileSync('src/assets/glyphs/notoSans.zip')),
    ),
    preferences: {
      getItem: async (key) => preferenceValues.get(key) ?? null,
      setItem: async (key, value) => void preferenceValues.set(key, value),
    },
    cameraPermission: createFakePermission(),
    location: createFakeLocation(),
    compassSensors: createFakeCompassSensors(),
    audio: createFakeAudio(fileStorage),
    dictation: createFakeDictation(),
    computeSha256: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
    readFont: async (font) => new Uint8Array(readFileSync(`node_modules/${FONT_PATHS[font]}`)),
    runWorklet: runWorkletDirectly,
    pickFile: async () => system.pickedFile,
    pickFiles: async () => [system.pickedFile ?? []].flat(),
    subscribeToIncomingFiles: system.incomingFiles.subscribe,
    shareFiles: async (request) => {
      system.shareRequests.push(request);
      return system.shareOutcome;
    },
    openSystemSettings: async (page) => void system.openedSettingsPages.push(page),
    openNavigationApp: async (destination) => void system.navigationDestinations.push(destination),
    interceptBackButton: (onPress) => {
      system.backHandlers.add(onPress);
      return () => void system.backHandlers.delete(onPress);
    },
  };
};

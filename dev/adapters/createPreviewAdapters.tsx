import { toHex } from '@exodus/bytes/hex.js';
import { Asset } from 'expo-asset';
import initSqlJs from 'sql.js';
import sqliteWasm from 'sql.js/dist/sql-wasm-browser.wasm';
import { bundledFonts } from '@/assets/bundledFonts';
import glyphArchive from '@/assets/glyphs/notoSans.zip';
import type { Adapters } from '@/types/adapters.types';
import { updateSimulator } from '../simulator/simulatorState';
import { createMemoryDrive } from './createMemoryDrive';
import { createPreviewAudio } from './createPreviewAudio';
import { createPreviewDatabase } from './createPreviewDatabase';
import { createPreviewFileStorage } from './createPreviewFileStorage';
import { createPreviewPermission } from './createPreviewPermission';
import { createMemoryMapFileAccess } from './map/createMemoryMapFileAccess';
import { PreviewMapView } from './map/PreviewMapView';
import { registerMapProtocols } from './map/registerMapProtocols';
import { openMemoryDatabaseFile } from './openMemoryDatabaseFile';
import { openSqlJsDatabase } from './openSqlJsDatabase';
import { PreviewCamera } from './PreviewCamera';
import { previewCompassSensors } from './previewCompassSensors';
import { PreviewDatePicker } from './PreviewDatePicker';
import { previewDictation } from './previewDictation';
import { incomingFileEmitter, pickPreviewFile, pickPreviewFiles, sharePreviewFiles } from './previewFileExchange';
import { previewLocation } from './previewLocation';
import { PreviewScannerView } from './PreviewScannerView';
import { runWorkletDirectly } from './runWorkletDirectly';

const interceptEscapeKey = (onPress: () => void): (() => void) => {
  const handleKeyDown = (event: KeyboardEvent): void => {
    if (event.key === 'Escape') onPress();
  };
  document.addEventListener('keydown', handleKeyDown);
  return () => document.removeEventListener('keydown', handleKeyDown);
};

const readAsset = async (assetModuleId: number): Promise<Uint8Array> =>
  new Uint8Array(await (await fetch(Asset.fromModule(assetModuleId).uri)).arrayBuffer());

export const createPreviewAdapters = async (storageName: string): Promise<Adapters> => {
  const sqlJs = await initSqlJs({ locateFile: () => Asset.fromModule(sqliteWasm).uri });
  const fileStorage = await createPreviewFileStorage(storageName);
  // Every `?seed=` has the same drive, so that one can restore the backup of another.
  const drive = createMemoryDrive(fileStorage, await createPreviewFileStorage('jalon-external-drive'));
  registerMapProtocols(sqlJs, fileStorage);
  return {
    ...(await createPreviewDatabase(sqlJs, storageName, fileStorage)),
    openTemporaryDatabase: (bytes) => Promise.resolve(openSqlJsDatabase(sqlJs, bytes)),
    openDatabaseFile: (path) => openMemoryDatabaseFile(sqlJs, fileStorage, path),
    fileStorage,
    externalStorage: { pickDirectory: () => Promise.resolve(drive) },
    mapFileAccess: createMemoryMapFileAccess(fileStorage, pickPreviewFile, () => readAsset(glyphArchive)),
    preferences: {
      getItem: (key) => Promise.resolve(localStorage.getItem(`${storageName}-${key}`)),
      setItem: (key, value) => Promise.resolve(localStorage.setItem(`${storageName}-${key}`, value)),
    },
    cameraPermission: createPreviewPermission('camera'),
    location: previewLocation,
    compassSensors: previewCompassSensors,
    audio: createPreviewAudio(fileStorage),
    dictation: previewDictation,
    computeSha256: async (bytes) =>
      toHex(new Uint8Array(await crypto.subtle.digest('SHA-256', bytes as Uint8Array<ArrayBuffer>))),
    readFont: (font) => readAsset(bundledFonts[font]),
    runWorklet: runWorkletDirectly,
    pickFile: pickPreviewFile,
    pickFiles: pickPreviewFiles,
    subscribeToIncomingFiles: incomingFileEmitter.subscribe,
    shareFiles: sharePreviewFiles,
    openSystemSettings: () => Promise.resolve(updateSimulator({ isPanelOpen: true })),
    openNavigationApp: async ({ lat, lon }) => {
      await sharePreviewFiles({ files: [], mimeType: 'text/plain', message: `Navigation app: ${lat}, ${lon}` });
    },
    interceptBackButton: interceptEscapeKey,
    CameraPreview: (props) => <PreviewCamera {...props} fileStorage={fileStorage} />,
    ScannerView: PreviewScannerView,
    MapView: PreviewMapView,
    DatePicker: PreviewDatePicker,
  };
};

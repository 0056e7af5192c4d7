import type { ComponentType } from 'react';
import type { AudioAdapter } from './audio.types';
import type { CameraPreviewProps, ScannerViewProps } from './camera.types';
import type { CompassSensors } from './compass.types';
import type { DatePickerProps } from './datePicker.types';
import type { DictationAdapter } from './dictation.types';
import type { ExternalStorage } from './externalStorage.types';
import type { Coordinates } from './geo.types';
import type { BundledFont } from './graphics.types';
import type { MapFileAccess } from './mapFile.types';
import type { MapViewProps } from './mapView.types';
import type { PermissionAdapter } from './permission.types';
import type { LocationAdapter } from './position.types';
import type {
  Database,
  DatabaseFile,
  FileStorage,
  PickedFile,
  PreferenceStorage,
  ShareOutcome,
  ShareRequest,
  TemporaryDatabase,
} from './storage.types';

/** Adapters that do not depend on React. */
export interface ServiceAdapters {
  openDatabase: () => Database;
  /** Runs `statements` on the app's database in one transaction. On a phone, it runs outside the JavaScript thread. */
  runTransactionAsync: (statements: string[]) => Promise<void>;
  /** Closes the app's database and moves it to `targetPath` of `fileStorage`. `openDatabase` then gives an empty one. */
  moveDatabase: (targetPath: string) => Promise<void>;
  openTemporaryDatabase: (bytes: Uint8Array) => Promise<TemporaryDatabase>;
  /** Opens the file at `path` of `fileStorage`, and creates it if it does not exist. */
  openDatabaseFile: (path: string) => DatabaseFile;
  fileStorage: FileStorage;
  externalStorage: ExternalStorage;
  mapFileAccess: MapFileAccess;
  preferences: PreferenceStorage;
  cameraPermission: PermissionAdapter;
  location: LocationAdapter;
  compassSensors: CompassSensors;
  audio: AudioAdapter;
  dictation: DictationAdapter;
  /** Resolves to lowercase hexadecimal. */
  computeSha256: (bytes: Uint8Array) => Promise<string>;
  readFont: (font: BundledFont) => Promise<Uint8Array>;
  /**
   * Runs `worklet` on another thread. It and every function that it calls need the `'worklet'` directive.
   * Arguments and results are copied, except Skia objects, which are shared. An error loses its class.
   */
  runWorklet: <Arguments extends unknown[], Result>(
    worklet: (...workletArguments: Arguments) => Result,
    ...workletArguments: Arguments
  ) => Promise<Result>;
  /** Resolves to null if the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  /** Allows several files, such as the parts of a shapefile. Resolves to an empty array if the user cancels. */
  pickFiles: () => Promise<PickedFile[]>;
  /** Reports each file that another app opens with Jalon, including the one that launched it. */
  subscribeToIncomingFiles: (onFile: (file: PickedFile) => void) => () => void;
  /** The files must come from `createShareDirectoryPath`. */
  shareFiles: (request: ShareRequest) => Promise<ShareOutcome>;
  openSystemSettings: (page: 'app' | 'location') => Promise<void>;
  /** Hands `destination` to the user's navigation app. */
  openNavigationApp: (destination: Coordinates) => Promise<void>;
  /** Handles Android's back button until the returned function is called. */
  interceptBackButton: (onPress: () => void) => () => void;
}

export interface ViewAdapters {
  CameraPreview: ComponentType<CameraPreviewProps>;
  ScannerView: ComponentType<ScannerViewProps>;
  MapView: ComponentType<MapViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
}

export type Adapters = ServiceAdapters & ViewAdapters;

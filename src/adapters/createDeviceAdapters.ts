import AsyncStorage from '@react-native-async-storage/async-storage';
import { Camera } from 'expo-camera';
import type { Adapters } from '@/types/adapters.types';
import { createDeviceAudio } from './createDeviceAudio';
import { createPermissionAdapter } from './createPermissionAdapter';
import { createWorkletRunner } from './createWorkletRunner';
import { readDeviceFont } from './deviceAssets';
import { DeviceCameraPreview } from './DeviceCameraPreview';
import { deviceCompassSensors } from './deviceCompassSensors';
import { moveDeviceDatabase, openDeviceDatabase, openDeviceDatabaseFile, runDeviceTransaction } from './deviceDatabase';
import { DeviceDatePicker } from './DeviceDatePicker';
import { deviceDictation } from './deviceDictation';
import { deviceExternalStorage } from './deviceExternalStorage';
import { pickDeviceFile, pickDeviceFiles } from './deviceFilePicker';
import { deviceFileStorage } from './deviceFileStorage';
import { computeDeviceSha256 } from './deviceHashing';
import { subscribeToDeviceIncomingFiles } from './deviceIncomingFiles';
import { deviceLocation } from './deviceLocation';
import { deviceMapFileAccess } from './deviceMapFileAccess';
import { DeviceMapView } from './DeviceMapView';
import { openDeviceNavigationApp } from './deviceNavigationApp';
import { DeviceScannerView } from './DeviceScannerView';
import { shareDeviceFiles } from './deviceSharing';
import { interceptDeviceBackButton, openDeviceSettings } from './deviceSystem';
import { openDeviceTemporaryDatabase } from './deviceTemporaryDatabase';

export const createDeviceAdapters = (): Adapters => ({
  openDatabase: openDeviceDatabase,
  runTransactionAsync: runDeviceTransaction,
  moveDatabase: moveDeviceDatabase,
  openTemporaryDatabase: openDeviceTemporaryDatabase,
  openDatabaseFile: openDeviceDatabaseFile,
  fileStorage: deviceFileStorage,
  externalStorage: deviceExternalStorage,
  mapFileAccess: deviceMapFileAccess,
  preferences: AsyncStorage,
  cameraPermission: createPermissionAdapter(Camera.getCameraPermissionsAsync, Camera.requestCameraPermissionsAsync),
  location: deviceLocation,
  compassSensors: deviceCompassSensors,
  audio: createDeviceAudio(),
  dictation: deviceDictation,
  computeSha256: computeDeviceSha256,
  readFont: readDeviceFont,
  runWorklet: createWorkletRunner(),
  pickFile: pickDeviceFile,
  pickFiles: pickDeviceFiles,
  subscribeToIncomingFiles: subscribeToDeviceIncomingFiles,
  shareFiles: shareDeviceFiles,
  openSystemSettings: openDeviceSettings,
  openNavigationApp: openDeviceNavigationApp,
  interceptBackButton: interceptDeviceBackButton,
  CameraPreview: DeviceCameraPreview,
  ScannerView: DeviceScannerView,
  MapView: DeviceMapView,
  DatePicker: DeviceDatePicker,
});

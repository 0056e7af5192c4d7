import { useSyncExternalStore } from 'react';
import type { PermissionStatus } from '@/types/permission.types';
import type { ShareOutcome } from '@/types/storage.types';
import { createEmitter } from '@/utils/createEmitter';
import { SAMPLE_POSITION } from '../sampleData/samplePosition';

export type PermissionKey = 'cameraPermission' | 'locationPermission' | 'microphonePermission';

const initialState = {
  ...SAMPLE_POSITION,
  altitude: 396,
  accuracyM: 5,
  azimuthDeg: 247,
  freeMegabytes: 20_000,
  scannedCode: 'CAB-0043',
  dictatedText: 'Slack guy wire on the road side',
  cameraImage: null as Blob | null,
  cameraPermission: 'granted' as PermissionStatus,
  locationPermission: 'granted' as PermissionStatus,
  microphonePermission: 'granted' as PermissionStatus,
  requestedPermissions: [] as PermissionKey[],
  isLocationEnabled: true,
  isLocationPrecise: true,
  hasCompass: true,
  hasOnDeviceDictation: true,
  shareOutcome: 'shared' as ShareOutcome,
  sharedContent: '',
  isPanelOpen: false,
};

export type SimulatorState = typeof initialState;

const emitter = createEmitter();
let state = initialState;

export const getSimulatorState = (): SimulatorState => state;

export const subscribeToSimulator = emitter.subscribe;

export const updateSimulator = (changes: Partial<SimulatorState>): void => {
  state = { ...state, ...changes };
  emitter.emit();
};

export const useSimulatorState = (): SimulatorState => useSyncExternalStore(subscribeToSimulator, getSimulatorState);

import type { PermissionStatus } from '@/types/permission.types';
import { getSimulatorState, subscribeToSimulator, updateSimulator, type PermissionKey } from './simulatorState';

const PERMISSION_KEYS: PermissionKey[] = ['cameraPermission', 'locationPermission', 'microphonePermission'];

/** Restores the permissions of the installation `storageName`, and stores every later change. */
export const persistPermissions = (storageName: string, initialStatus: PermissionStatus): void => {
  for (const key of PERMISSION_KEYS) {
    const storageKey = `${storageName}-${key}`;
    updateSimulator({ [key]: localStorage.getItem(storageKey) ?? initialStatus });
    subscribeToSimulator(() => localStorage.setItem(storageKey, getSimulatorState()[key]));
  }
};

/** Shows the system's prompt if the permission is undetermined, and resolves to its status once it is not. */
export const requestSimulatedPermission = (key: PermissionKey): Promise<PermissionStatus> =>
  new Promise((resolve) => {
    const unsubscribe = subscribeToSimulator(() => {
      const status = getSimulatorState()[key];
      if (status === 'undetermined') return;
      unsubscribe();
      resolve(status);
    });
    updateSimulator({ requestedPermissions: [...new Set([...getSimulatorState().requestedPermissions, key])] });
  });

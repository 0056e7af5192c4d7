import type { PermissionAdapter, PermissionStatus } from '@/types/permission.types';
import { getSimulatorState } from '../simulator/simulatorState';

export const createPreviewPermission = (name: 'camera' | 'location' | 'microphone'): PermissionAdapter => {
  const getStatus = (): Promise<PermissionStatus> => Promise.resolve(getSimulatorState()[`${name}Permission`]);
  return { getStatus, requestAccess: getStatus };
};

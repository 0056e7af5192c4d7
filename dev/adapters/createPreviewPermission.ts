import type { PermissionAdapter } from '@/types/permission.types';
import { requestSimulatedPermission } from '../simulator/simulatedPermissions';
import { getSimulatorState } from '../simulator/simulatorState';

export const createPreviewPermission = (name: 'camera' | 'location' | 'microphone'): PermissionAdapter => ({
  getStatus: () => Promise.resolve(getSimulatorState()[`${name}Permission`]),
  requestAccess: () => requestSimulatedPermission(`${name}Permission`),
});

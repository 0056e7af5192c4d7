import type { PermissionResponse } from 'expo';
import type { PermissionAdapter, PermissionStatus } from '@/types/permission.types';

const toPermissionStatus = ({ granted, canAskAgain }: PermissionResponse): PermissionStatus => {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
};

export const createPermissionAdapter = (
  getPermission: () => Promise<PermissionResponse>,
  requestPermission: () => Promise<PermissionResponse>,
): PermissionAdapter => ({
  getStatus: async () => toPermissionStatus(await getPermission()),
  requestAccess: async () => ((await requestPermission()).granted ? 'granted' : 'denied'),
});

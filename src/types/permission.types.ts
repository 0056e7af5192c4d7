/** `undetermined` means that a request would show the system prompt. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface PermissionAdapter {
  getStatus: () => Promise<PermissionStatus>;
  requestAccess: () => Promise<PermissionStatus>;
}

export type PermissionKind = 'camera' | 'microphone';
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface Permissions {
  getStatus(kind: PermissionKind): Promise<PermissionStatus>;
  /** Shows the system prompt while the status is 'undetermined'. */
  requestAccess(kind: PermissionKind): Promise<PermissionStatus>;
  openSystemSettings(): Promise<void>;
}

import type { PermissionKind, Permissions, PermissionStatus } from '@/types/permissions';

export class FakePermissions implements Permissions {
  readonly statuses: Record<PermissionKind, PermissionStatus> = {
    camera: 'granted',
    microphone: 'granted',
  };
  /** The user's answer to the system prompt. */
  promptResult: Exclude<PermissionStatus, 'undetermined'> = 'granted';
  readonly requestedKinds: PermissionKind[] = [];
  openSettingsCount = 0;

  async getStatus(kind: PermissionKind): Promise<PermissionStatus> {
    return this.statuses[kind];
  }

  async requestAccess(kind: PermissionKind): Promise<PermissionStatus> {
    this.requestedKinds.push(kind);
    if (this.statuses[kind] === 'undetermined') this.statuses[kind] = this.promptResult;
    return this.statuses[kind];
  }

  async openSystemSettings(): Promise<void> {
    this.openSettingsCount += 1;
  }
}

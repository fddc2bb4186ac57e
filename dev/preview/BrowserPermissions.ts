import { FakePermissions } from '@/dev/FakePermissions';
import type { PermissionKind, PermissionStatus } from '@/types/permissions';

import { setUrlParameter } from './urlParameters';

/** Keeps the answer to a prompt in the URL, so that it outlives a reload. */
export class BrowserPermissions extends FakePermissions {
  override async requestAccess(kind: PermissionKind): Promise<PermissionStatus> {
    const status = await super.requestAccess(kind);
    setUrlParameter(kind, status);
    return status;
  }
}

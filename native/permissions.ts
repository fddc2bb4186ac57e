import { Linking } from 'react-native';

import type { MediaPermissionsModule } from '@/modules/ar-session/MediaPermissionsModule';
import type { Permissions } from '@/types/permissions';

/** With a null `nativeModule` nothing can use the camera or microphone, so both are 'denied'. */
export function createNativePermissions(nativeModule: MediaPermissionsModule | null): Permissions {
  return {
    getStatus: async (kind) => nativeModule?.getStatus(kind) ?? 'denied',
    requestAccess: async (kind) => nativeModule?.requestAccess(kind) ?? 'denied',
    openSystemSettings: () => Linking.openSettings(),
  };
}

import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/useServices';
import type { PermissionStatus } from '@/types/permissions';

interface CameraPermission {
  /** Null until the first answer. */
  status: PermissionStatus | null;
  requestAccess(): Promise<void>;
}

/** Reads the status again on each return to the foreground, since Settings can change it. */
export function useCameraPermission(): CameraPermission {
  const { device, permissions } = useServices();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    const refreshStatus = (): void => void permissions.getStatus('camera').then(setStatus);
    refreshStatus();
    return device.addForegroundListener((isInForeground) => {
      if (isInForeground) refreshStatus();
    });
  }, [device, permissions]);

  return { status, requestAccess: () => permissions.requestAccess('camera').then(setStatus) };
}

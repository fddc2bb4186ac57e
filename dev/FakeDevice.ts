import { createNanoEvents } from 'nanoevents';

import packageManifest from '@/package.json';
import type { Device } from '@/types/device';
import type { UnitSystem } from '@/types/settings';
import type { Unsubscribe } from '@/types/subscription';

export class FakeDevice implements Device {
  appVersion = packageManifest.version;
  regionUnits: UnitSystem = 'metric';

  private readonly emitter = createNanoEvents<{ change(isInForeground: boolean): void }>();

  getRandomBytes(byteCount: number): Uint8Array {
    return crypto.getRandomValues(new Uint8Array(byteCount));
  }

  addForegroundListener(listener: (isInForeground: boolean) => void): Unsubscribe {
    return this.emitter.on('change', listener);
  }

  setInForeground(isInForeground: boolean): void {
    this.emitter.emit('change', isInForeground);
  }
}

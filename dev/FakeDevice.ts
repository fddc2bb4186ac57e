import { createNanoEvents } from 'nanoevents';

import packageManifest from '@/package.json';
import type { Device } from '@/types/device';
import type { AppearancePreference, UnitSystem } from '@/types/settings';
import type { Unsubscribe } from '@/types/subscription';

export class FakeDevice implements Device {
  appVersion = packageManifest.version;
  regionUnits: UnitSystem = 'metric';
  appearance: AppearancePreference = 'system';

  private readonly backButtonListeners = new Set<() => void>();
  private readonly emitter = createNanoEvents<{ change(isInForeground: boolean): void }>();

  getRandomBytes(byteCount: number): Uint8Array {
    return crypto.getRandomValues(new Uint8Array(byteCount));
  }

  addForegroundListener(listener: (isInForeground: boolean) => void): Unsubscribe {
    return this.emitter.on('change', listener);
  }

  setAppearance(appearance: AppearancePreference): void {
    this.appearance = appearance;
  }

  addBackButtonListener(listener: () => void): Unsubscribe {
    this.backButtonListeners.add(listener);
    return () => {
      this.backButtonListeners.delete(listener);
    };
  }

  pressBackButton(): void {
    [...this.backButtonListeners].at(-1)?.();
  }

  setInForeground(isInForeground: boolean): void {
    this.emitter.emit('change', isInForeground);
  }
}

import { requireNativeView } from 'expo';
import type { ComponentType } from 'react';
import { View, type ViewProps } from 'react-native';

import type { ArSessionModule } from '@/modules/ar-session/ArSessionModule';

/** With a null `nativeModule` there is no camera image, and the result is an empty view. */
export function createNativeArView(nativeModule: ArSessionModule | null): ComponentType<ViewProps> {
  return nativeModule === null ? View : requireNativeView<ViewProps>('ArSession');
}

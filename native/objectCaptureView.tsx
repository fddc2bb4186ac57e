import { requireNativeView } from 'expo';
import type { ComponentType } from 'react';
import { View, type ViewProps } from 'react-native';

import type { ObjectCaptureModule } from '@/modules/object-capture/ObjectCaptureModule';

/** Where object capture is unsupported, the result is an empty view. */
export function createNativeObjectCaptureView(
  nativeModule: ObjectCaptureModule | null,
): ComponentType<ViewProps> {
  return nativeModule?.isSupported ? requireNativeView<ViewProps>('ObjectCapture') : View;
}

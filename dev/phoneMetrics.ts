import type { Metrics } from 'react-native-safe-area-context';
import type { ViewSize } from '@/types/geometry';

export const STANDARD_PHONE_SIZE: ViewSize = { width: 393, height: 852 };
export const SMALL_PHONE_SIZE: ViewSize = { width: 320, height: 568 };

/** Taller iPhones have a sensor housing and a home indicator instead. */
const MAX_HOME_BUTTON_PHONE_HEIGHT = 736;

export function getPhoneMetrics(size: ViewSize): Metrics {
  const hasHomeButton = size.height <= MAX_HOME_BUTTON_PHONE_HEIGHT;
  const verticalInsets = hasHomeButton ? { top: 20, bottom: 0 } : { top: 59, bottom: 34 };
  return { frame: { x: 0, y: 0, ...size }, insets: { left: 0, right: 0, ...verticalInsets } };
}

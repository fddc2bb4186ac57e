import { useMemo, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { App } from '@/app/App';
import { getPhoneMetrics } from '@/dev/phoneMetrics';
import type { PlatformServices } from '@/types/platformServices';

/** The app, with the safe-area insets of a phone that has the window's size. */
export function PhoneApp({ services }: { services: PlatformServices }): ReactElement {
  const { width, height } = useWindowDimensions();
  const { frame, insets } = useMemo(() => getPhoneMetrics({ width, height }), [width, height]);
  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={insets}>
        <App services={services} />
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}

import { type ReactElement, useEffect } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import Animated, { SlideInDown, SlideOutDown } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { ModalLayer } from '@/components/ui/ModalLayer';
import { useStores } from '@/hooks/useStores';

import { PaywallScreen } from './PaywallScreen';

/** The Paywall is a layer instead of a route, so the AR session and an open sheet stay as they are. */
export function PaywallHost(): ReactElement | null {
  const { reason, closePaywall } = useStore(useStores().paywallStore);

  useEffect(() => {
    if (reason) Keyboard.dismiss();
  }, [reason]);

  if (!reason) return null;
  return (
    <ModalLayer kind="paywall" label="Roomtack Pro" onDismiss={closePaywall}>
      <Animated.View entering={SlideInDown} exiting={SlideOutDown} style={StyleSheet.absoluteFill}>
        <PaywallScreen reason={reason} onClose={closePaywall} />
      </Animated.View>
    </ModalLayer>
  );
}

import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PaywallHero } from '@/components/billing/PaywallHero';
import { ProBenefits } from '@/components/billing/ProBenefits';
import { PurchaseControls } from '@/components/billing/PurchaseControls';
import { IconButton } from '@/components/ui/IconButton';
import { PRO_UNLOCKED_MESSAGE } from '@/config/billingMessages';
import { GUTTER, MAX_CONTENT_WIDTH, SPACING } from '@/config/designTokens';
import { usePalette } from '@/hooks/usePalette';
import { useServices } from '@/hooks/useServices';
import { useEntitlement } from '@/hooks/useStoredData';
import { useToast } from '@/hooks/useToast';
import type { PaywallReason } from '@/types/entitlement';

interface PaywallScreenProps {
  reason: PaywallReason;
  onClose(): void;
}

/** Closes itself when Pro becomes active, whether by a purchase, a restore or a later approval. */
export function PaywallScreen({ reason, onClose }: PaywallScreenProps): ReactElement {
  const { haptics } = useServices();
  const { hasFreeLimits } = useEntitlement();
  const { showToast } = useToast();
  const palette = usePalette();
  const insets = useSafeAreaInsets();

  const handleUnlock = useEffectEvent(() => {
    haptics.playFeedback('success');
    showToast(PRO_UNLOCKED_MESSAGE, 'success');
    onClose();
  });
  useEffect(() => {
    if (!hasFreeLimits) handleUnlock();
  }, [hasFreeLimits]);

  return (
    <View style={[styles.screen, { backgroundColor: palette.screen }]}>
      <StatusBar style="light" />
      <ScrollView bounces={false} tabIndex={0}>
        <PaywallHero reason={reason} />
        <View style={[styles.column, styles.benefits]}>
          <ProBenefits reason={reason} />
        </View>
      </ScrollView>
      <View
        style={[
          styles.column,
          styles.footer,
          { paddingBottom: Math.max(insets.bottom, SPACING.xs) },
        ]}
      >
        <PurchaseControls />
      </View>
      <IconButton
        icon="close"
        label="Close"
        iconColor={palette.onFill}
        onPress={() => onClose()}
        style={[
          styles.closeButton,
          { top: insets.top + SPACING.xxs, backgroundColor: palette.backdrop },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: GUTTER,
  },
  benefits: { paddingVertical: SPACING.md },
  footer: { paddingTop: SPACING.xs },
  closeButton: { position: 'absolute', right: SPACING.sm },
});

import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { Banner } from '@/components/ui/Banner';
import { Typography } from '@/components/ui/Typography';
import { STORE_UNAVAILABLE_MESSAGE } from '@/config/billingMessages';
import { SPACING } from '@/config/designTokens';
import { useProPurchase } from '@/hooks/billing/useProPurchase';
import { useRestorePurchases } from '@/hooks/billing/useRestorePurchases';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { PriceResult, PurchaseResult } from '@/types/billing';

function getBannerProps(
  result: PurchaseResult | PriceResult | null,
): ComponentProps<typeof Banner> | null {
  switch (result?.status) {
    case 'failed':
      return {
        icon: 'alert-circle',
        hue: 'danger',
        title: "The purchase didn't go through",
        message: result.message,
      };
    case 'pending':
      return {
        icon: 'time',
        title: 'Waiting for approval',
        message: 'Pro unlocks as soon as it is approved.',
      };
    case 'unavailable':
      return {
        icon: 'cloud-offline',
        hue: 'warning',
        title: STORE_UNAVAILABLE_MESSAGE.title,
        message: STORE_UNAVAILABLE_MESSAGE.detail,
      };
    default:
      return null;
  }
}

export function PurchaseControls(): ReactElement {
  const { price, purchaseResult, isBuying, reloadPrice, buyPro } = useProPurchase();
  const { isRestoring, restorePurchases } = useRestorePurchases();
  const bannerProps = getBannerProps(purchaseResult ?? price);
  useAnnouncement(bannerProps && `${bannerProps.title}. ${bannerProps.message}`);

  return (
    <View style={styles.controls}>
      {bannerProps ? (
        <Banner {...bannerProps} />
      ) : (
        <Typography variant="footnote" tone="secondaryText" isCentered>
          Pay once and keep it. No subscription.
        </Typography>
      )}
      {price === null && <ActionButton label="Getting the price" isBusy />}
      {price?.status === 'unavailable' && (
        <ActionButton label="Try again" icon="refresh" onPress={reloadPrice} />
      )}
      {price?.status === 'success' && (
        <ActionButton
          label={`Buy for ${price.displayPrice}`}
          isBusy={isBuying}
          disabled={isRestoring}
          onPress={buyPro}
        />
      )}
      <ActionButton
        label="Restore purchases"
        variant="plain"
        isCompact
        isBusy={isRestoring}
        disabled={isBuying}
        onPress={restorePurchases}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.xs },
});

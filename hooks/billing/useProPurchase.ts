import { useEffect, useState } from 'react';

import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import type { PriceResult, PurchaseResult } from '@/types/billing';

interface ProPurchase {
  /** Null while it loads. */
  price: PriceResult | null;
  /** The result of the latest attempt, or null while there is none. */
  purchaseResult: PurchaseResult | null;
  isBuying: boolean;
  reloadPrice(): void;
  buyPro(): Promise<void>;
}

export function useProPurchase(): ProPurchase {
  const { billing, entitlement } = useServices();
  const { isRunning, runAction } = useAsyncAction();
  const [price, setPrice] = useState<PriceResult | null>(null);
  const [purchaseResult, setPurchaseResult] = useState<PurchaseResult | null>(null);

  useEffect(() => {
    if (price === null) void billing.getPrice().then(setPrice);
  }, [billing, price]);

  return {
    price,
    purchaseResult,
    isBuying: isRunning,
    reloadPrice: () => setPrice(null),
    buyPro: () =>
      runAction(async () => {
        setPurchaseResult(null);
        setPurchaseResult(await entitlement.buyPro());
      }),
  };
}

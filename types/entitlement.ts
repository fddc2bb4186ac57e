export interface Entitlement {
  /** Never cleared once a purchase was verified. */
  isPro: boolean;
  productId: string;
  transactionId: string | null;
  /** ISO 8601. */
  verifiedAt: string | null;
  /** The store last reported the purchase revoked or unverified, so the free limits apply. */
  hasFailedVerification: boolean;
}

/** Why the Paywall opened. */
export type PaywallReason =
  'spaceLimit' | 'importLimit' | 'animation' | 'objectCapture' | 'upgrade';

import type { Unsubscribe } from './subscription';

/** What the store reports about the Pro product. */
export type StoreEntitlement =
  | { status: 'verified'; transactionId: string }
  | { status: 'revoked' | 'unverified' | 'none' | 'unavailable' };

export type PriceResult = { status: 'success'; displayPrice: string } | { status: 'unavailable' };

export type PurchaseResult =
  | { status: 'success'; transactionId: string }
  | { status: 'failed'; message: string }
  | { status: 'cancelled' | 'pending' | 'unavailable' };

export type RestoreResult =
  | { status: 'success'; transactionId: string }
  | { status: 'failed'; message: string }
  | { status: 'cancelled' | 'nothingToRestore' | 'unavailable' };

/** The app store. Outcomes are values: no call rejects. */
export interface Billing {
  getPrice(): Promise<PriceResult>;
  buy(): Promise<PurchaseResult>;
  /** Prompts for the store account, so only the Restore button calls it. */
  restore(): Promise<RestoreResult>;
  currentEntitlement(): Promise<StoreEntitlement>;
  /** Call once Pro is stored. Until then the store delivers the transaction again at launch. */
  finishTransaction(transactionId: string): Promise<void>;
  /** Reports changes made outside the app, such as an Ask to Buy approval or a refund. */
  addEntitlementListener(listener: (entitlement: StoreEntitlement) => void): Unsubscribe;
}

import { createNanoEvents } from 'nanoevents';

import type {
  Billing,
  PriceResult,
  PurchaseResult,
  RestoreResult,
  StoreEntitlement,
} from '@/types/billing';
import type { Unsubscribe } from '@/types/subscription';

const TRANSACTION_ID = '2000000000000001';

/** A store account. Passing one instance to a second, empty installation simulates a reinstall. */
export class FakeBilling implements Billing {
  /** While false, every call reports 'unavailable'. */
  isAvailable = true;
  purchaseStatus: PurchaseResult['status'] = 'success';
  /** 'success' reports 'nothingToRestore' unless the account owns Pro. */
  restoreStatus: RestoreResult['status'] = 'success';
  /** What the account holds. A successful purchase sets it to 'verified'. */
  ownership: Exclude<StoreEntitlement['status'], 'unavailable'> = 'none';
  displayPrice = '$14.99';
  failureMessage = 'Your payment method was declined.';
  responseDelayMs = 0;
  readonly finishedTransactionIds: string[] = [];

  private readonly emitter = createNanoEvents<{ change(entitlement: StoreEntitlement): void }>();

  async getPrice(): Promise<PriceResult> {
    await this.waitForResponse();
    if (!this.isAvailable) return { status: 'unavailable' };
    return { status: 'success', displayPrice: this.displayPrice };
  }

  async buy(): Promise<PurchaseResult> {
    await this.waitForResponse();
    const status = this.isAvailable ? this.purchaseStatus : 'unavailable';
    if (status === 'failed') return { status, message: this.failureMessage };
    if (status !== 'success') return { status };
    this.ownership = 'verified';
    return { status, transactionId: TRANSACTION_ID };
  }

  async restore(): Promise<RestoreResult> {
    await this.waitForResponse();
    const status = this.isAvailable ? this.restoreStatus : 'unavailable';
    if (status === 'failed') return { status, message: this.failureMessage };
    if (status !== 'success') return { status };
    if (this.ownership !== 'verified') return { status: 'nothingToRestore' };
    return { status, transactionId: TRANSACTION_ID };
  }

  async currentEntitlement(): Promise<StoreEntitlement> {
    await this.waitForResponse();
    return this.isAvailable ? this.getEntitlement() : { status: 'unavailable' };
  }

  async finishTransaction(transactionId: string): Promise<void> {
    this.finishedTransactionIds.push(transactionId);
  }

  addEntitlementListener(listener: (entitlement: StoreEntitlement) => void): Unsubscribe {
    return this.emitter.on('change', listener);
  }

  /** A change made outside the app: 'verified' is an Ask to Buy approval, 'revoked' a refund. */
  emitOwnershipChange(ownership: FakeBilling['ownership']): void {
    this.ownership = ownership;
    this.emitter.emit('change', this.getEntitlement());
  }

  private getEntitlement(): StoreEntitlement {
    return this.ownership === 'verified'
      ? { status: 'verified', transactionId: TRANSACTION_ID }
      : { status: this.ownership };
  }

  private async waitForResponse(): Promise<void> {
    if (this.responseDelayMs === 0) return;
    await new Promise((resolve) => setTimeout(resolve, this.responseDelayMs));
  }
}

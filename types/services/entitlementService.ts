import type { PurchaseResult, RestoreResult } from '../billing';
import type { Entitlement } from '../entitlement';
import type { Subscribable, Unsubscribe } from '../subscription';

export interface EntitlementService extends Subscribable {
  getEntitlement(): Entitlement;
  /** Whether object capture and animation playback are unlocked. */
  hasProFeatures(): boolean;
  /** Whether the free limits on Spaces and imports apply. */
  hasFreeLimits(): boolean;
  /** On 'success', Pro is active by the time this resolves. */
  buyPro(): Promise<PurchaseResult>;
  restorePro(): Promise<RestoreResult>;
  /** Queries the store in the background, and follows its changes until unsubscribed. */
  observeStore(): Unsubscribe;
}

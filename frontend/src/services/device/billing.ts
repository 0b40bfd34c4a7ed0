import type { PurchaseProof } from '@reading-focus/domain/api/subscription';

export interface BillingStatus {
  isPremium: boolean;
  /** What the backend verifies with the store. Null without a subscription. */
  proof: PurchaseProof | null;
}

export interface PurchaseResult extends BillingStatus {
  outcome: 'purchased' | 'cancelled' | 'pending';
}

export interface SubscriptionOffer {
  /** Formatted by the store in the user's currency. */
  localizedPrice: string;
  /** An ISO 8601 duration, such as `P1M`. */
  billingPeriod: string;
}

/** Each method rejects when the store fails or cannot be reached. */
export interface Billing {
  getStatus(): Promise<BillingStatus>;
  getOffer(): Promise<SubscriptionOffer>;
  purchase(): Promise<PurchaseResult>;
  restore(): Promise<BillingStatus>;
  openSubscriptionSettings(): Promise<void>;
}

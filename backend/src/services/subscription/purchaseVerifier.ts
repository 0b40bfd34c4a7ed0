import type { PurchaseProof } from '@reading-focus/domain/api/subscription';

/** A Premium subscription as its store reports it. */
export interface VerifiedPurchase {
  /** The store's identifier for the whole subscription; it may differ from the token sent. */
  purchaseToken: string;
  /** The earlier purchase that this one continues after a resubscription or a plan change. */
  linkedPurchaseToken: string | null;
  /** The end of the paid or grace period. Null if expired, paused, on hold or revoked. */
  expiresAt: Date | null;
}

export interface PurchaseVerifier {
  /**
   * Resolves with null if the store has no Premium purchase for `proof`.
   * Rejects if the store gives no answer.
   */
  verifyPurchase(proof: PurchaseProof): Promise<VerifiedPurchase | null>;
}

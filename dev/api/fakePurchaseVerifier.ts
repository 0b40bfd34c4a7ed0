import type { PurchaseVerifier } from '../../backend/src/services/subscription/purchaseVerifier';

// Later than any time that a test clock is set to.
const EXPIRES_AT = new Date('2100-01-01T00:00:00Z');

/** Stands in for both stores. It knows only the tokens that the app's fake billing issues. */
export function createFakePurchaseVerifier(): PurchaseVerifier {
  return {
    verifyPurchase: async ({ purchaseToken }) =>
      purchaseToken.startsWith('dev-purchase-')
        ? { purchaseToken, linkedPurchaseToken: null, expiresAt: EXPIRES_AT }
        : null,
  };
}

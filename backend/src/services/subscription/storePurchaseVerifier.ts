import {
  createAppStoreVerifier,
  type AppStoreOptions,
} from './appStoreVerifier';
import {
  createPlayStoreVerifier,
  type PlayStoreOptions,
} from './playStoreVerifier';
import type { PurchaseVerifier } from './purchaseVerifier';

/** A store is null if the app is not sold there. */
export interface StoreOptions {
  appStore: AppStoreOptions | null;
  playStore: PlayStoreOptions | null;
}

/** Sends each proof to the store that issued it. */
export function createStorePurchaseVerifier({
  appStore,
  playStore,
}: StoreOptions): PurchaseVerifier {
  const verifiers = {
    appStore: appStore && createAppStoreVerifier(appStore),
    playStore: playStore && createPlayStoreVerifier(playStore),
  };
  return {
    async verifyPurchase(proof) {
      const verifier = verifiers[proof.billingProvider];
      if (!verifier) {
        throw new Error(
          `No credentials are configured for billingProvider "${proof.billingProvider}"`,
        );
      }
      return verifier.verifyPurchase(proof);
    },
  };
}

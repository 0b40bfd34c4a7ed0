import { Linking, Platform } from 'react-native';
import { storeBillingModule } from '../../modules/store-billing';
import type { Billing, BillingStatus } from '../services/device/billing';

const SUBSCRIPTION_SETTINGS_URLS = {
  appStore: 'https://apps.apple.com/account/subscriptions',
  playStore: 'https://play.google.com/store/account/subscriptions',
};

const billingProvider = Platform.OS === 'ios' ? 'appStore' : 'playStore';

function createStatus(purchaseToken: string | null): BillingStatus {
  return purchaseToken
    ? { isPremium: true, proof: { billingProvider, purchaseToken } }
    : { isPremium: false, proof: null };
}

export function createStoreBilling(productId: string): Billing {
  async function getStatus(): Promise<BillingStatus> {
    return createStatus(await storeBillingModule.getPurchaseToken(productId));
  }

  return {
    getStatus,
    getOffer: () => storeBillingModule.getOffer(productId),
    async purchase() {
      const outcome = await storeBillingModule.purchase(productId);
      return { outcome, ...(await getStatus()) };
    },
    async restore() {
      return createStatus(
        await storeBillingModule.restorePurchaseToken(productId),
      );
    },
    openSubscriptionSettings: () =>
      Linking.openURL(SUBSCRIPTION_SETTINGS_URLS[billingProvider]),
  };
}

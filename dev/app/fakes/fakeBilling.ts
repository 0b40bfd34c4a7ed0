import type {
  Billing,
  BillingStatus,
} from '../../../frontend/src/services/device/billing';
import type { FakeDevice } from './fakeDevice';

export function createFakeBilling(
  device: FakeDevice,
  createId: () => string,
): Billing {
  function assertStoreReachable(): void {
    const { isOnline, purchaseBehavior } = device.getState();
    if (!isOnline || purchaseBehavior === 'fails') {
      throw new Error(
        `Fake store failed: isOnline=${isOnline}, purchaseBehavior=${purchaseBehavior}`,
      );
    }
  }

  async function getStatus(): Promise<BillingStatus> {
    assertStoreReachable();
    const { purchaseToken } = device.getState();
    return {
      isPremium: purchaseToken !== null,
      proof: purchaseToken
        ? { billingProvider: 'appStore', purchaseToken }
        : null,
    };
  }

  return {
    getStatus,
    restore: getStatus,
    async getOffer() {
      assertStoreReachable();
      return { localizedPrice: '$3.99', billingPeriod: 'P1M' };
    },
    async purchase() {
      assertStoreReachable();
      const { purchaseBehavior } = device.getState();
      if (purchaseBehavior === 'cancelled' || purchaseBehavior === 'pending') {
        return { ...(await getStatus()), outcome: purchaseBehavior };
      }
      device.setState({ purchaseToken: `dev-purchase-${createId()}` });
      return { ...(await getStatus()), outcome: 'purchased' };
    },
    /** The simulated user cancels, with immediate effect. */
    async openSubscriptionSettings() {
      device.setState({ purchaseToken: null });
    },
  };
}

import { Linking, Platform } from 'react-native';
import { storeBillingModule } from '../../modules/store-billing';
import { createStoreBilling } from './storeBilling';

jest.mock('../../modules/store-billing', () => ({ storeBillingModule: {} }));

const PREMIUM_STATUS = {
  isPremium: true,
  proof: {
    billingProvider: Platform.select({ ios: 'appStore', android: 'playStore' }),
    purchaseToken: '2000001',
  },
};
const FREE_STATUS = { isPremium: false, proof: null };

const billing = createStoreBilling('premium');
const tokensByProductId = new Map();

beforeEach(() => {
  tokensByProductId.clear();
  storeBillingModule.getPurchaseToken = async productId =>
    tokensByProductId.get(productId) ?? null;
});

test('an entitlement to another product is not premium', async () => {
  tokensByProductId.set('other', '2000001');

  expect(await billing.getStatus()).toEqual(FREE_STATUS);
});

test('a completed purchase carries the proof for this store', async () => {
  storeBillingModule.purchase = async productId => {
    tokensByProductId.set(productId, '2000001');
    return 'purchased';
  };

  expect(await billing.purchase()).toEqual({
    outcome: 'purchased',
    ...PREMIUM_STATUS,
  });
});

test.each(['cancelled', 'pending'])(
  'a %s purchase grants nothing',
  async outcome => {
    storeBillingModule.purchase = async () => outcome;

    expect(await billing.purchase()).toEqual({ outcome, ...FREE_STATUS });
  },
);

test('restore finds a subscription that the device has not cached', async () => {
  storeBillingModule.restorePurchaseToken = async () => '2000001';

  expect(await billing.restore()).toEqual(PREMIUM_STATUS);
});

test('a store failure rejects instead of reporting no subscription', async () => {
  storeBillingModule.getPurchaseToken = () =>
    Promise.reject(new Error('Store unavailable'));

  await expect(billing.getStatus()).rejects.toThrow('Store unavailable');
});

test('opens the subscription settings of this store', async () => {
  await billing.openSubscriptionSettings();

  expect(Linking.openURL).toHaveBeenCalledWith(
    expect.stringContaining(
      Platform.select({ ios: 'apps.apple.com', android: 'play.google.com' }),
    ),
  );
});

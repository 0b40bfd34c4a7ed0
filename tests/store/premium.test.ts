import assert from 'node:assert/strict';
import { test } from 'node:test';
import { signIn } from '../../frontend/src/store/account';
import {
  claimAdSlot,
  purchasePremium,
  restorePremium,
} from '../../frontend/src/store/premium';
import { selectUserId } from '../../frontend/src/store/profile';
import { selectIsPremium } from '../../frontend/src/store/selectors';
import { launchWithBook } from './support/scenarios';
import { waitUntilIdle } from './support/testPhone';

async function launchWithPremium() {
  const phone = await launchWithBook();
  await purchasePremium(phone.app);
  return phone;
}

for (const purchaseBehavior of ['cancelled', 'pending'] as const) {
  test(`a ${purchaseBehavior} purchase grants nothing`, async () => {
    const phone = await launchWithBook();
    phone.device.setState({ purchaseBehavior });
    await purchasePremium(phone.app);
    assert.equal(selectIsPremium(phone.state), false);
  });
}

test('a purchase takes effect on a full disk', async () => {
  const phone = await launchWithBook();
  phone.failCalls(['setMany']);
  await purchasePremium(phone.app);
  assert.equal(selectIsPremium(phone.state), true);
});

test('a lapsed subscription ends at the next foreground', async () => {
  const phone = await launchWithPremium();
  phone.device.setState({ purchaseToken: null });
  await phone.foregroundApp();
  assert.equal(selectIsPremium(phone.state), false);
});

test('Restore finds a purchase from an earlier install', async () => {
  const phone = await launchWithBook();
  phone.device.setState({ purchaseToken: 'dev-purchase-1' });
  await restorePremium(phone.app);
  assert.equal(selectIsPremium(phone.state), true);
});

test("a guest's purchase is mirrored after sign-in", async () => {
  const phone = await launchWithPremium();
  await signIn(phone.app, 'apple');
  await waitUntilIdle();
  const user = await phone.backend.fetchUser(selectUserId(phone.state));
  assert.equal(user.isPremium, true);
});

test("an account's purchase reaches the server before it lifts a limit", async () => {
  const phone = await launchWithBook();
  await signIn(phone.app, 'apple');
  await waitUntilIdle();
  let wasPremiumAtRequest;
  phone.app.services.backend.mirrorSubscription = async () => {
    wasPremiumAtRequest = selectIsPremium(phone.state);
    return { isPremium: true };
  };
  await purchasePremium(phone.app);
  assert.equal(wasPremiumAtRequest, false);
});

test('a session gets one ad, a restart included', async () => {
  const phone = await launchWithBook();
  const firstClaim = await claimAdSlot(phone.app, 'session');
  await phone.launchApp();
  const secondClaim = await claimAdSlot(phone.app, 'session');
  assert.deepEqual([firstClaim, secondClaim], [true, false]);
});

test('no ad is shown when it cannot be recorded', async () => {
  const phone = await launchWithBook();
  phone.failCalls(['setMany']);
  assert.equal(await claimAdSlot(phone.app, 'session'), false);
});

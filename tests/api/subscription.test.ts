import assert from 'node:assert/strict';
import { beforeEach, describe, it, mock } from 'node:test';
import type { VerifiedPurchase } from '../../backend/src/services/subscription/purchaseVerifier';
import { startTestApi } from './support/testApi';
import { createTestClock } from './support/testClock';

const HOUR_MS = 3_600_000;
const EXPIRES_AT = new Date('2030-02-01T00:00:00Z');
const RENEWED_EXPIRES_AT = new Date('2030-03-01T00:00:00Z');
const PROOF = { billingProvider: 'playStore', purchaseToken: 'token-1' };

const clock = createTestClock();
const verifyPurchase = mock.fn<() => Promise<VerifiedPurchase | null>>();
const api = await startTestApi({ clock, purchaseVerifier: { verifyPurchase } });

function setStorePurchase(fields: Partial<VerifiedPurchase> = {}) {
  verifyPurchase.mock.mockImplementation(async () => ({
    purchaseToken: PROOF.purchaseToken,
    linkedPurchaseToken: null,
    expiresAt: EXPIRES_AT,
    ...fields,
  }));
}

function startStoreOutage() {
  verifyPurchase.mock.mockImplementation(() =>
    Promise.reject(new Error('status 503')),
  );
}

async function putSubscription(subject = 'buyer', fields = {}) {
  const { accessToken } = await api.signIn(subject);
  return api.request('PUT', '/subscription', {
    accessToken,
    body: { ...PROOF, ...fields },
  });
}

async function isPremiumAtSignIn(subject = 'buyer') {
  return (await api.signIn(subject)).user.isPremium;
}

beforeEach(async () => {
  await api.pool.query('DELETE FROM users');
  clock.setTime('2030-01-01T00:00:00Z');
  verifyPurchase.mock.resetCalls();
  setStorePurchase();
});

describe('PUT /subscription', () => {
  it('makes the account premium when the store confirms the purchase', async () => {
    assert.deepEqual((await putSubscription()).body, { isPremium: true });
  });

  it('is idempotent', async () => {
    await putSubscription();

    assert.deepEqual((await putSubscription()).body, { isPremium: true });
  });

  it('leaves other accounts free', async () => {
    await putSubscription();

    assert.equal(await isPremiumAtSignIn('other'), false);
  });

  it('requires an account', async () => {
    const { status } = await api.request('PUT', '/subscription', {
      body: PROOF,
    });

    assert.equal(status, 401);
  });

  it('refuses a malformed purchaseToken', async () => {
    const { status } = await putSubscription('buyer', {
      purchaseToken: '../x',
    });

    assert.equal(status, 400);
  });

  it('ignores what the client claims about an unknown purchase', async () => {
    verifyPurchase.mock.mockImplementation(async () => null);

    const { body } = await putSubscription('buyer', {
      isPremium: true,
      expiresAt: EXPIRES_AT,
    });

    assert.deepEqual(body, { isPremium: false });
  });

  it('grants nothing for a period that has ended', async () => {
    clock.setTime(EXPIRES_AT);

    assert.deepEqual((await putSubscription()).body, { isPremium: false });
  });

  it('ends Premium when the store reports a refund', async () => {
    await putSubscription();
    setStorePurchase({ expiresAt: null });

    assert.deepEqual((await putSubscription()).body, { isPremium: false });
  });

  it('answers 503 during a store outage', async () => {
    startStoreOutage();

    assert.equal((await putSubscription()).status, 503);
  });
});

describe('purchase binding', () => {
  it('admits one of several concurrent accounts', async () => {
    const responses = await Promise.all(
      ['a', 'b', 'c'].map(subject => putSubscription(subject)),
    );

    assert.deepEqual(
      responses.map(({ status }) => status).sort(),
      [200, 409, 409],
    );
  });

  it("uses the store's identifier, not the token sent", async () => {
    await putSubscription();

    const { body } = await putSubscription('other', {
      purchaseToken: 'renewal-id',
    });

    assert.equal(body.error.code, 'purchase_already_bound');
  });

  it("grants nothing for the replacement of another account's purchase", async () => {
    await putSubscription();
    setStorePurchase({
      purchaseToken: 'token-2',
      linkedPurchaseToken: 'token-1',
    });

    await putSubscription('other', { purchaseToken: 'token-2' });

    assert.equal(await isPremiumAtSignIn('other'), false);
  });

  it('covers the token that a purchase replaced', async () => {
    setStorePurchase({
      purchaseToken: 'token-2',
      linkedPurchaseToken: 'token-1',
    });
    await putSubscription('buyer', { purchaseToken: 'token-2' });
    setStorePurchase();

    assert.equal((await putSubscription('other')).status, 409);
  });

  it('ends when the account is deleted', async () => {
    await putSubscription();
    const { accessToken } = await api.signIn('buyer');

    await api.request('DELETE', '/account', { accessToken });

    assert.deepEqual((await putSubscription('other')).body, {
      isPremium: true,
    });
  });
});

describe('stored expiry', () => {
  beforeEach(() => putSubscription());

  it('is trusted until it passes', async () => {
    clock.setTime(new Date(EXPIRES_AT.getTime() - 1));

    assert.equal(await isPremiumAtSignIn(), true);
    assert.equal(verifyPurchase.mock.callCount(), 1);
  });

  it('is extended by a renewal', async () => {
    clock.setTime('2030-02-15T00:00:00Z');
    setStorePurchase({ expiresAt: RENEWED_EXPIRES_AT });

    assert.equal(await isPremiumAtSignIn(), true);
  });

  it('ends Premium without a renewal', async () => {
    clock.setTime(EXPIRES_AT);

    assert.equal(await isPremiumAtSignIn(), false);
  });

  it('is restored when a failed payment later succeeds', async () => {
    clock.setTime(EXPIRES_AT);
    await isPremiumAtSignIn();

    setStorePurchase({ expiresAt: RENEWED_EXPIRES_AT });
    clock.advanceTime(HOUR_MS);

    assert.equal(await isPremiumAtSignIn(), true);
  });

  it('is not overwritten by a slow recheck after a new purchase', async () => {
    clock.setTime(new Date(EXPIRES_AT.getTime() - 1));
    const { accessToken } = await api.signIn('buyer');
    clock.setTime(EXPIRES_AT);
    verifyPurchase.mock.mockImplementation(async () => {
      setStorePurchase({ expiresAt: RENEWED_EXPIRES_AT });
      await api.request('PUT', '/subscription', { accessToken, body: PROOF });
      return null;
    });

    await api.signIn('buyer');

    assert.equal(await isPremiumAtSignIn(), true);
  });

  describe('during a store outage', () => {
    beforeEach(() => {
      clock.setTime(EXPIRES_AT);
      startStoreOutage();
    });

    it('lets the user sign in with Premium', async () => {
      assert.equal(await isPremiumAtSignIn(), true);
    });

    it('ends Premium after 24 hours', async () => {
      clock.advanceTime(24 * HOUR_MS);

      assert.equal(await isPremiumAtSignIn(), false);
    });

    it('is rechecked at most once an hour', async () => {
      await isPremiumAtSignIn();
      verifyPurchase.mock.resetCalls();

      clock.advanceTime(HOUR_MS - 1);
      await isPremiumAtSignIn();

      assert.equal(verifyPurchase.mock.callCount(), 0);
    });
  });
});

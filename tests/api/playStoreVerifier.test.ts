import assert from 'node:assert/strict';
import { describe, it, type TestContext } from 'node:test';
import { exportPKCS8, generateKeyPair, jwtVerify } from 'jose';
import { createStorePurchaseVerifier } from '../../backend/src/services/subscription/storePurchaseVerifier';
import {
  ignoreRequest,
  respondWithJson,
  startStubServer,
} from './stubs/stubServer';

const PROOF = {
  billingProvider: 'playStore',
  purchaseToken: 'abc.AO-J1_x',
} as const;
const EXPIRES_AT = new Date('2030-02-01T00:00:00.123Z');

const keyPair = await generateKeyPair('RS256', { extractable: true });

function respondWithState(state: string, fields = {}) {
  return respondWithJson({
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    lineItems: [
      { productId: 'premium', expiryTime: '2030-02-01T00:00:00.123456789Z' },
    ],
    ...fields,
  });
}

async function startPlayStore(
  context: TestContext,
  {
    api = respondWithState('ACTIVE'),
    tokenEndpoint = respondWithJson({ access_token: 'access-token' }),
    timeoutMs = 30_000,
  } = {},
) {
  const apiServer = await startStubServer(context, api);
  const tokenServer = await startStubServer(context, tokenEndpoint);
  const verifier = createStorePurchaseVerifier({
    appStore: null,
    playStore: {
      packageName: 'com.example.app',
      productId: 'premium',
      serviceAccountEmail: 'api@example.test',
      privateKey: await exportPKCS8(keyPair.privateKey),
      apiUrl: apiServer.url,
      tokenUrl: tokenServer.url,
      timeoutMs,
    },
  });
  return { verifier, apiServer, tokenServer };
}

async function verifyPurchase(
  context: TestContext,
  responders: Parameters<typeof startPlayStore>[1],
) {
  const { verifier } = await startPlayStore(context, responders);
  return verifier.verifyPurchase(PROOF);
}

describe('Play Store verifier', () => {
  it('exchanges an assertion signed by the service account', async context => {
    const { verifier, tokenServer } = await startPlayStore(context);

    await verifier.verifyPurchase(PROOF);

    const form = new URLSearchParams(tokenServer.requests[0].body);
    const { payload } = await jwtVerify(
      form.get('assertion'),
      keyPair.publicKey,
      {
        issuer: 'api@example.test',
        audience: tokenServer.url,
      },
    );
    assert.equal(
      form.get('grant_type'),
      'urn:ietf:params:oauth:grant-type:jwt-bearer',
    );
    assert.equal(
      payload.scope,
      'https://www.googleapis.com/auth/androidpublisher',
    );
  });

  it('asks for the purchase with the access token', async context => {
    const { verifier, apiServer } = await startPlayStore(context);

    await verifier.verifyPurchase(PROOF);

    const [{ url, headers }] = apiServer.requests;
    assert.equal(
      url,
      '/androidpublisher/v3/applications/com.example.app/purchases/subscriptionsv2/tokens/abc.AO-J1_x',
    );
    assert.equal(headers.authorization, 'Bearer access-token');
  });

  const EXPIRY_BY_STATE = {
    ACTIVE: EXPIRES_AT,
    IN_GRACE_PERIOD: EXPIRES_AT,
    CANCELED: EXPIRES_AT,
    PENDING: null,
    ON_HOLD: null,
    PAUSED: null,
    EXPIRED: null,
  };
  for (const [state, expectedExpiry] of Object.entries(EXPIRY_BY_STATE)) {
    it(`grants ${expectedExpiry ? 'the period' : 'nothing'} in state ${state}`, async context => {
      const purchase = await verifyPurchase(context, {
        api: respondWithState(state),
      });

      assert.deepEqual(purchase?.expiresAt, expectedExpiry);
    });
  }

  it('reports the purchase that a resubscription replaces', async context => {
    const purchase = await verifyPurchase(context, {
      api: respondWithState('ACTIVE', { linkedPurchaseToken: 'earlier' }),
    });

    assert.equal(purchase?.linkedPurchaseToken, 'earlier');
  });

  it('ignores another product', async context => {
    const api = respondWithState('ACTIVE', {
      lineItems: [{ productId: 'other' }],
    });

    assert.equal(await verifyPurchase(context, { api }), null);
  });

  for (const status of [400, 404, 410]) {
    it(`returns null when the store answers ${status}`, async context => {
      const api = respondWithJson({}, status);

      assert.equal(await verifyPurchase(context, { api }), null);
    });
  }

  it('rejects when the store is down', async context => {
    await assert.rejects(
      verifyPurchase(context, { api: respondWithJson({}, 503) }),
      /status 503/,
    );
  });

  it('does not mistake refused credentials for an unknown purchase', async context => {
    const tokenEndpoint = respondWithJson({ error: 'invalid_grant' }, 400);

    await assert.rejects(
      verifyPurchase(context, { tokenEndpoint }),
      /status 400/,
    );
  });

  it('times out when the store does not answer', async context => {
    await assert.rejects(
      verifyPurchase(context, { api: ignoreRequest, timeoutMs: 100 }),
      { name: 'TimeoutError' },
    );
  });

  it('does not receive the proof of a store without credentials', async context => {
    const { verifier } = await startPlayStore(context);

    await assert.rejects(
      verifier.verifyPurchase({ ...PROOF, billingProvider: 'appStore' }),
      /No credentials .* "appStore"/,
    );
  });
});

import assert from 'node:assert/strict';
import { describe, it, type TestContext } from 'node:test';
import { exportPKCS8, generateKeyPair, jwtVerify, SignJWT } from 'jose';
import { createAppStoreVerifier } from '../../backend/src/services/subscription/appStoreVerifier';
import {
  ignoreRequest,
  respondWithJson,
  startStubServer,
} from './stubs/stubServer';

const PROOF = { billingProvider: 'appStore', purchaseToken: '2002' } as const;
const EXPIRES_AT = new Date('2030-02-01T00:00:00Z');
const GRACE_EXPIRES_AT = new Date('2030-02-17T00:00:00Z');

const keyPair = await generateKeyPair('ES256', { extractable: true });
const respondNotFound = respondWithJson({ errorCode: 4040010 }, 404);

function signPayload(payload: Record<string, unknown>) {
  return new SignJWT(payload)
    .setProtectedHeader({ alg: 'ES256' })
    .sign(keyPair.privateKey);
}

async function respondWithStatus(status: number, productId = 'premium') {
  const transaction = {
    status,
    originalTransactionId: '1001',
    signedTransactionInfo: await signPayload({
      productId,
      expiresDate: EXPIRES_AT.getTime(),
    }),
    signedRenewalInfo: await signPayload({
      gracePeriodExpiresDate: GRACE_EXPIRES_AT.getTime(),
    }),
  };
  return respondWithJson({ data: [{ lastTransactions: [transaction] }] });
}

async function startAppStore(
  context: TestContext,
  {
    production = respondNotFound,
    sandbox = respondNotFound,
    timeoutMs = 30_000,
  },
) {
  const productionServer = await startStubServer(context, production);
  const sandboxServer = await startStubServer(context, sandbox);
  const verifier = createAppStoreVerifier({
    bundleId: 'com.example.app',
    productId: 'premium',
    issuerId: 'issuer-id',
    keyId: 'key-id',
    privateKey: await exportPKCS8(keyPair.privateKey),
    productionUrl: productionServer.url,
    sandboxUrl: sandboxServer.url,
    timeoutMs,
  });
  return { verifier, requests: productionServer.requests };
}

async function verifyPurchase(
  context: TestContext,
  responders: Parameters<typeof startAppStore>[1],
) {
  const { verifier } = await startAppStore(context, responders);
  return verifier.verifyPurchase(PROOF);
}

describe('App Store verifier', () => {
  it('asks for the statuses of the transaction', async context => {
    const { verifier, requests } = await startAppStore(context, {});

    await verifier.verifyPurchase(PROOF);

    assert.equal(requests[0].url, '/inApps/v1/subscriptions/2002');
  });

  it('authenticates with a token signed by the In-App Purchase key', async context => {
    const { verifier, requests } = await startAppStore(context, {});

    await verifier.verifyPurchase(PROOF);

    const { payload, protectedHeader } = await jwtVerify(
      requests[0].headers.authorization.replace('Bearer ', ''),
      keyPair.publicKey,
      {
        issuer: 'issuer-id',
        audience: 'appstoreconnect-v1',
        requiredClaims: ['iat', 'exp'],
      },
    );
    assert.deepEqual(
      [payload.bid, protectedHeader.kid],
      ['com.example.app', 'key-id'],
    );
  });

  it('reports an active subscription under its original transaction id', async context => {
    const purchase = await verifyPurchase(context, {
      production: await respondWithStatus(1),
    });

    assert.deepEqual(purchase, {
      purchaseToken: '1001',
      linkedPurchaseToken: null,
      expiresAt: EXPIRES_AT,
    });
  });

  it('extends the expiry to the end of a grace period', async context => {
    const purchase = await verifyPurchase(context, {
      production: await respondWithStatus(4),
    });

    assert.deepEqual(purchase?.expiresAt, GRACE_EXPIRES_AT);
  });

  for (const [name, status] of Object.entries({
    expired: 2,
    'in billing retry': 3,
    revoked: 5,
  })) {
    it(`grants nothing for a subscription that is ${name}`, async context => {
      const purchase = await verifyPurchase(context, {
        production: await respondWithStatus(status),
      });

      assert.equal(purchase?.expiresAt, null);
    });
  }

  it('ignores another product', async context => {
    const production = await respondWithStatus(1, 'other');

    assert.equal(await verifyPurchase(context, { production }), null);
  });

  it('finds a sandbox purchase', async context => {
    const purchase = await verifyPurchase(context, {
      sandbox: await respondWithStatus(1),
    });

    assert.deepEqual(purchase?.expiresAt, EXPIRES_AT);
  });

  it("finds a sandbox purchase before the app's first release", async context => {
    const purchase = await verifyPurchase(context, {
      production: respondWithJson({}, 401),
      sandbox: await respondWithStatus(1),
    });

    assert.deepEqual(purchase?.expiresAt, EXPIRES_AT);
  });

  it('returns null for a transaction that neither environment knows', async context => {
    assert.equal(await verifyPurchase(context, {}), null);
  });

  for (const status of [401, 429, 500]) {
    it(`rejects when the store answers ${status}`, async context => {
      await assert.rejects(
        verifyPurchase(context, { production: respondWithJson({}, status) }),
        new RegExp(`status ${status}`),
      );
    });
  }

  it('times out when the store does not answer', async context => {
    await assert.rejects(
      verifyPurchase(context, { production: ignoreRequest, timeoutMs: 100 }),
      { name: 'TimeoutError' },
    );
  });
});

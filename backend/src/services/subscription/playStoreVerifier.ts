import { createPrivateKey } from 'node:crypto';
import { SignJWT } from 'jose';
import { z } from 'zod';
import type { PurchaseVerifier } from './purchaseVerifier';
import {
  fetchPurchaseRecord,
  readJsonBody,
  STORE_TIMEOUT_MS,
} from './storeApi';

export interface PlayStoreOptions {
  packageName: string;
  productId: string;
  serviceAccountEmail: string;
  /** The service account's key, in PEM format. */
  privateKey: string;
  apiUrl?: string;
  tokenUrl?: string;
  timeoutMs?: number;
}

const PUBLISHER_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

// A cancelled subscription runs to the end of its paid period.
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

const tokenResponseSchema = z.object({ access_token: z.string() });

const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  linkedPurchaseToken: z.string().optional(),
  lineItems: z.array(
    // A pending purchase has no expiry yet.
    z.object({ productId: z.string(), expiryTime: z.coerce.date().optional() }),
  ),
});

/** Verifies with the Play Developer API's `purchases.subscriptionsv2.get`. */
export function createPlayStoreVerifier({
  apiUrl = 'https://androidpublisher.googleapis.com',
  tokenUrl = 'https://oauth2.googleapis.com/token',
  timeoutMs = STORE_TIMEOUT_MS,
  ...options
}: PlayStoreOptions): PurchaseVerifier {
  const privateKey = createPrivateKey(options.privateKey);
  const purchasesUrl = `${apiUrl}/androidpublisher/v3/applications/${options.packageName}/purchases`;

  async function fetchAccessToken(signal: AbortSignal): Promise<string> {
    const assertion = await new SignJWT({ scope: PUBLISHER_SCOPE })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(options.serviceAccountEmail)
      .setAudience(tokenUrl)
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(privateKey);
    const response = await fetch(tokenUrl, {
      method: 'POST',
      body: new URLSearchParams({
        grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
        assertion,
      }),
      signal,
    });
    return tokenResponseSchema.parse(await readJsonBody(response)).access_token;
  }

  return {
    async verifyPurchase({ purchaseToken }) {
      const signal = AbortSignal.timeout(timeoutMs);
      const record = await fetchPurchaseRecord(
        `${purchasesUrl}/subscriptionsv2/tokens/${encodeURIComponent(purchaseToken)}`,
        await fetchAccessToken(signal),
        signal,
      );
      if (record === null) {
        return null;
      }
      const subscription = subscriptionSchema.parse(record);
      const lineItem = subscription.lineItems.find(
        item => item.productId === options.productId,
      );
      if (!lineItem) {
        return null;
      }
      const isEntitled = ENTITLED_STATES.includes(
        subscription.subscriptionState,
      );
      return {
        purchaseToken,
        linkedPurchaseToken: subscription.linkedPurchaseToken ?? null,
        expiresAt: isEntitled ? (lineItem.expiryTime ?? null) : null,
      };
    },
  };
}

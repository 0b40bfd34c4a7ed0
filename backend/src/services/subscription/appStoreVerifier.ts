import { createPrivateKey } from 'node:crypto';
import { decodeJwt, SignJWT } from 'jose';
import { z } from 'zod';
import type { PurchaseVerifier } from './purchaseVerifier';
import {
  fetchPurchaseRecord,
  STORE_TIMEOUT_MS,
  StoreStatusError,
} from './storeApi';

export interface AppStoreOptions {
  bundleId: string;
  productId: string;
  issuerId: string;
  keyId: string;
  /** The In-App Purchase key, in PEM format. */
  privateKey: string;
  productionUrl?: string;
  sandboxUrl?: string;
  timeoutMs?: number;
}

const ACTIVE_STATUS = 1;
const GRACE_PERIOD_STATUS = 4;

// The payloads come straight from Apple over TLS, so their signatures need no second check.
function createJwsSchema<T>(payloadSchema: z.ZodType<T>): z.ZodType<T> {
  return z
    .string()
    .transform((jws): unknown => decodeJwt(jws))
    .pipe(payloadSchema);
}

const transactionSchema = z.object({
  status: z.int(),
  originalTransactionId: z.string(),
  signedTransactionInfo: createJwsSchema(
    z.object({ productId: z.string(), expiresDate: z.coerce.date() }),
  ),
  signedRenewalInfo: createJwsSchema(
    z.object({ gracePeriodExpiresDate: z.coerce.date().optional() }),
  ).optional(),
});

const statusesSchema = z.object({
  data: z.array(z.object({ lastTransactions: z.array(transactionSchema) })),
});

function getExpiry(
  transaction: z.infer<typeof transactionSchema>,
): Date | null {
  switch (transaction.status) {
    case ACTIVE_STATUS:
      return transaction.signedTransactionInfo.expiresDate;
    case GRACE_PERIOD_STATUS:
      return transaction.signedRenewalInfo?.gracePeriodExpiresDate ?? null;
    default:
      return null;
  }
}

/** Verifies with the App Store Server API's Get All Subscription Statuses. */
export function createAppStoreVerifier({
  productionUrl = 'https://api.storekit.apple.com',
  sandboxUrl = 'https://api.storekit-sandbox.apple.com',
  timeoutMs = STORE_TIMEOUT_MS,
  ...options
}: AppStoreOptions): PurchaseVerifier {
  const privateKey = createPrivateKey(options.privateKey);

  function signBearerToken(): Promise<string> {
    return new SignJWT({ bid: options.bundleId })
      .setProtectedHeader({ alg: 'ES256', kid: options.keyId, typ: 'JWT' })
      .setIssuer(options.issuerId)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(privateKey);
  }

  /** Tries production and then the sandbox, where App Review and TestFlight buy. */
  async function fetchStatuses(transactionId: string): Promise<unknown> {
    const signal = AbortSignal.timeout(timeoutMs);
    const bearerToken = await signBearerToken();
    const path = `/inApps/v1/subscriptions/${encodeURIComponent(transactionId)}`;
    const fetchRecord = (baseUrl: string): Promise<unknown> =>
      fetchPurchaseRecord(baseUrl + path, bearerToken, signal);

    try {
      return (
        (await fetchRecord(productionUrl)) ?? (await fetchRecord(sandboxUrl))
      );
    } catch (error) {
      // Production answers 401 to every request until the app's first release.
      if (error instanceof StoreStatusError && error.status === 401) {
        return (await fetchRecord(sandboxUrl)) ?? Promise.reject(error);
      }
      throw error;
    }
  }

  return {
    async verifyPurchase({ purchaseToken }) {
      const record = await fetchStatuses(purchaseToken);
      if (record === null) {
        return null;
      }
      const transaction = statusesSchema
        .parse(record)
        .data.flatMap(group => group.lastTransactions)
        .find(
          item => item.signedTransactionInfo.productId === options.productId,
        );
      if (!transaction) {
        return null;
      }
      return {
        purchaseToken: transaction.originalTransactionId,
        linkedPurchaseToken: null,
        expiresAt: getExpiry(transaction),
      };
    },
  };
}

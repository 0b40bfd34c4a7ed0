import {
  authResponseSchema,
  type AuthResponse,
} from '@reading-focus/domain/api/auth';
import { Mutex } from 'async-mutex';
import type { Credentials, CredentialStore } from '../device/credentialStore';
import { ApiError, hasErrorCode } from './apiError';
import type { SendRequest } from './httpTransport';

interface CredentialManager {
  loadCredentials(): Promise<Credentials | null>;
  saveCredentials(response: AuthResponse): Promise<void>;
  /** Resolves with what was stored. */
  clearCredentials(): Promise<Credentials | null>;
  /**
   * If `rejected` is still stored, replaces it with new tokens, or clears it when the server refuses
   * its refresh token. Concurrent calls share one request.
   */
  refreshCredentials(rejected: Credentials): Promise<void>;
}

function extractCredentials({
  user,
  accessToken,
  refreshToken,
}: AuthResponse): Credentials {
  return { userId: user.id, accessToken, refreshToken };
}

export function createCredentialManager(
  store: CredentialStore,
  sendRequest: SendRequest,
): CredentialManager {
  const pendingRefreshes = new Map<string, Promise<void>>();
  const storeMutex = new Mutex();

  /** Serializes store access, so that a sign-out cannot fall between a check and its write. */
  function withStoreLock<T>(operation: () => Promise<T>): Promise<T> {
    return storeMutex.runExclusive(operation).catch(error => {
      throw new ApiError('internal_error', `Credential store failed: ${error}`);
    });
  }

  async function isStored({ refreshToken }: Credentials): Promise<boolean> {
    return (await store.load())?.refreshToken === refreshToken;
  }

  function replaceIfStored(
    expected: Credentials,
    replacement: Credentials | null,
  ): Promise<void> {
    return withStoreLock(async () => {
      if (await isStored(expected)) {
        await (replacement ? store.save(replacement) : store.clear());
      }
    });
  }

  async function rotateTokens(rejected: Credentials): Promise<void> {
    if (!(await withStoreLock(() => isStored(rejected)))) {
      return;
    }
    try {
      const response = await sendRequest({
        method: 'POST',
        path: '/auth/refresh',
        body: { refreshToken: rejected.refreshToken },
        responseSchema: authResponseSchema,
      });
      await replaceIfStored(rejected, extractCredentials(response));
    } catch (error) {
      if (!hasErrorCode(error, 'unauthorized')) {
        throw error;
      }
      await replaceIfStored(rejected, null);
    }
  }

  return {
    loadCredentials: () => withStoreLock(() => store.load()),

    saveCredentials: response =>
      withStoreLock(() => store.save(extractCredentials(response))),

    clearCredentials: () =>
      withStoreLock(async () => {
        // An unreadable keychain entry must still be removable.
        const credentials = await store.load().catch(() => null);
        await store.clear();
        return credentials;
      }),

    refreshCredentials(rejected) {
      const { refreshToken } = rejected;
      const refresh =
        pendingRefreshes.get(refreshToken) ??
        rotateTokens(rejected).finally(() =>
          pendingRefreshes.delete(refreshToken),
        );
      pendingRefreshes.set(refreshToken, refresh);
      return refresh;
    },
  };
}
